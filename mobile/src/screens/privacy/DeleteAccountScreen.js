import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deletionSchema } from '#domain/schemas/accounts.js';
import { useDeleteAccount } from '@/api/privacy';
import { signOut } from '@/api/session';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PasswordField } from '@/components/fields/PasswordField';
import { OfflineBanner } from '@/components/OfflineBanner';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useSession';
import { schemaResolver, showFieldErrors } from '@/i18n/validation';
import { showToast } from '@/utils/toast';

export default function DeleteAccountScreen() {
  const { t } = useTranslation('privacy');
  const { email } = useUser();
  const deletion = useDeleteAccount();
  const form = useForm({ resolver: schemaResolver(deletionSchema), defaultValues: { password: '' } });

  // The server ends the sign-in, so this screen may be gone before the reply is in.
  const submit = form.handleSubmit(async (values) => {
    try {
      await deletion.mutateAsync(values);
    } catch (error) {
      return showFieldErrors(form, error);
    }
    await signOut();
    showToast({ tone: 'success', message: t('deletion.done') });
  });

  return (
    <DetailScreen
      title={t('deletion.action')}
      subtitle={email}
      footer={
        <>
          <OfflineBanner message={t('deletion.offline')} />
          <Button
            size="large"
            variant="danger"
            label={t('deletion.confirm')}
            busy={deletion.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Banner tone="danger" message={t('deletion.warning')} />
      <Text tone="muted">{t('deletion.effect')}</Text>
      <PasswordField control={form.control} name="password" label={t('more:password.current')} />
    </DetailScreen>
  );
}
