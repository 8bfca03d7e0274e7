import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useResendInvite, useRevokeInvite } from '@/api/members';
import { ActionSheet } from '@/components/ActionMenu';
import { formatDateTime } from '@/i18n/format';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';

export function InviteActions({ invitee, onClose }) {
  const { t } = useTranslation('admin');
  const resend = useResendInvite();
  const revoke = useRevokeInvite();
  if (!invitee) return null;
  const { inviteId, email, invitedAt } = invitee;
  const tell = (message) => ({ onSuccess: () => showToast({ tone: 'success', message }) });

  async function askAndRevoke() {
    const question = {
      title: t('invite.revokeQuestion'),
      message: t('invite.revokeEffect', { email }),
      confirmLabel: t('invite.revoke'),
      destructive: true,
    };
    if (await confirm(question)) revoke.mutate(inviteId, tell(t('invite.revoked')));
  }

  const actions = [
    {
      label: t('invite.resend'),
      description: t('invite.lastSent', { time: formatDateTime(invitedAt) }),
      icon: Send,
      onPress: () => resend.mutate(inviteId, tell(t('invite.sent', { email }))),
    },
    { label: t('invite.revoke'), icon: MailX, destructive: true, onPress: askAndRevoke },
  ];
  return <ActionSheet visible title={email} actions={actions} onClose={onClose} />;
}
