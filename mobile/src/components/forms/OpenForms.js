import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { isManager } from '#domain/roles.js';
import { useForms, useFormToFill } from '@/api/forms';
import { useMembership } from '@/hooks/useSession';
import { formatRelative } from '@/i18n/format';
import { Button } from '../Button';
import { Section } from '../Section';
import { SettingsGroup, SettingsRow } from '../SettingsRow';

const SHOWN = 3;

export const describeOpenForm = (t, { respondedAt, fieldCount }) =>
  respondedAt
    ? t('forms:lastSent', { when: formatRelative(respondedAt) })
    : t('forms:fieldCount', { count: fieldCount });

function FormRow({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Fetched now, so that it opens later where there is no signal.
  useFormToFill(form.id);
  return (
    <SettingsRow
      icon={ClipboardList}
      label={form.title}
      description={describeOpenForm(t, form)}
      onPress={() => navigation.navigate('FormFill', { id: form.id })}
    />
  );
}

/** The newest forms that were published to this person without a task, and the way to all forms. */
export function OpenForms() {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const { role } = useMembership();
  const { items } = useForms('open');
  if (!items.length && !isManager(role)) return null;
  const openAll = () => navigation.navigate('Forms');
  const hasMore = items.length > (isManager(role) ? 0 : SHOWN);
  return (
    <Section
      title={t('title')}
      action={hasMore && <Button variant="text" size="small" label={t('all')} onPress={openAll} />}
    >
      <SettingsGroup>
        {items.slice(0, SHOWN).map((form) => (
          <FormRow key={form.id} form={form} />
        ))}
        {!items.length && <SettingsRow icon={ClipboardList} label={t('all')} onPress={openAll} />}
      </SettingsGroup>
    </Section>
  );
}
