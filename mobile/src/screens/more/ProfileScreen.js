import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileSchema } from '#domain/schemas/accounts.js';
import { useChangeProfile } from '@/api/profile';
import { TextField } from '@/components/fields/TextField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useUser } from '@/hooks/useSession';
import { useSubmit } from '@/hooks/useSubmit';
import { schemaResolver } from '@/i18n/validation';
import { PhotoEditor } from './components/PhotoEditor';

export default function ProfileScreen() {
  const { t } = useTranslation('more');
  const { displayName, email } = useUser();
  const form = useForm({ resolver: schemaResolver(profileSchema), defaultValues: { displayName } });
  const saving = useSubmit(form, useChangeProfile(), {
    label: t('common:save'),
    done: () => t('common:saved'),
  });
  return (
    <ComposerScreen title={t('profile.title')} subtitle={email} {...saving}>
      <PhotoEditor />
      <TextField
        control={form.control}
        name="displayName"
        icon={UserRound}
        label={t('profile.name')}
        hint={t('profile.hint')}
        autoComplete="name"
      />
    </ComposerScreen>
  );
}
