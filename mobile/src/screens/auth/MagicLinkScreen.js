import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { redeemMagicLink } from '@/api/auth';

import { LinkPage } from './components/LinkPage';
import { SubmitButton } from './components/SubmitButton';
import { useAccountForm } from './hooks/useAccountForm';

/** Only the tap spends the link, so a mail scanner that opens it does no harm. */
export function MagicLinkScreen({ link, onClose }) {
  const { t } = useTranslation('auth');
  const form = useAccountForm({ send: () => redeemMagicLink({ token: link.token }).then(onClose) });
  return (
    <LinkPage
      link={link}
      onClose={onClose}
      isDead={form.isLinkDead}
      icon={LogIn}
      title={t('redeem.title')}
      subtitle={t('redeem.subtitle')}
    >
      <SubmitButton form={form} label={t('signIn.submit')} />
    </LinkPage>
  );
}
