import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inviteSchema } from '#domain/schemas/members.js';
import { useInvite } from '@/api/members';
import { LanguageField } from '@/components/fields/LanguageField';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useMembership } from '@/hooks/useSession';
import { useSubmit } from '@/hooks/useSubmit';
import { languageName } from '@/i18n/format';
import { schemaResolver } from '@/i18n/validation';
import { hasKeyboard } from '@/platform/keyboard';
import { AccessFields } from './components/AccessFields';

export default function InviteScreen({ route }) {
  const { t } = useTranslation('admin');
  const { defaultLanguage } = useMembership();
  const { groupId, role = 'member' } = route.params ?? {};
  const form = useForm({
    resolver: schemaResolver(inviteSchema),
    defaultValues: { email: '', role, groupIds: groupId ? [groupId] : [], language: null },
  });
  const sending = useSubmit(form, useInvite(), {
    label: t('invite.send'),
    icon: Send,
    another: { label: t('invite.another'), field: 'email' },
    done: ({ email }) => t('invite.sent', { email }),
  });
  return (
    <ComposerScreen title={t('invite.title')} {...sending}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="off"
        autoFocus={hasKeyboard()}
        icon={Mail}
        label={t('invite.email')}
      />
      <AccessFields form={form} />
      <LanguageField
        control={form.control}
        name="language"
        label={t('invite.language')}
        placeholder={languageName(defaultLanguage)}
      />
    </ComposerScreen>
  );
}
