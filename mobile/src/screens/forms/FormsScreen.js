import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isManager } from '#domain/roles.js';
import { useForms } from '@/api/forms';
import { FilterChips } from '@/components/FilterChips';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { FloatingButton } from '@/components/screen/TabScreen';
import { useMembership } from '@/hooks/useSession';
import { OpenFormCard, OwnedFormCard } from './components/FormCard';

const CARDS = { owned: OwnedFormCard, open: OpenFormCard };

export default function FormsScreen({ navigation }) {
  const { t } = useTranslation('forms');
  const builds = isManager(useMembership().role);
  const [view, setView] = useState(builds ? 'owned' : 'open');
  const forms = useForms(view);
  const FormCard = CARDS[view];
  const views = Object.keys(CARDS).map((value) => ({ value, label: t(`views.${value}`) }));
  return (
    <DetailScreen title={t('title')} scroll={false}>
      <QueryList
        query={forms}
        header={builds && <FilterChips label={t('title')} options={views} value={view} onChange={setView} />}
        empty={{ icon: ClipboardList, message: t(`empty.${view}`) }}
        renderItem={({ item }) => <FormCard form={item} />}
      />
      {builds && <FloatingButton label={t('new')} onPress={() => navigation.navigate('FormBuilder')} />}
    </DetailScreen>
  );
}
