import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useTranslation } from 'react-i18next';

import { useCopies } from '@/hooks/useCopies';
import { formatList } from '@/i18n/format';

import { SettingsGroup, SettingsRow } from '../SettingsRow';

/** Leads from a task or article to its copies, if this device sent it in several organizations. */
export function CopiesRow({ id }) {
  const { t } = useTranslation('copies');
  const navigation = useNavigation();
  const { made, unsent } = useCopies(id);
  const names = [...made, ...unsent].map(({ orgName }) => orgName);
  if (names.length < 2) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon={Columns3}
        label={t('title')}
        description={formatList(names)}
        onPress={() => navigation.navigate('Copies', { id })}
      />
    </SettingsGroup>
  );
}
