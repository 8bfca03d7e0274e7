import FolderInput from 'lucide-react-native/icons/folder-input';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useChangeMember, useTakeOver } from '@/api/members';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { personName } from '@/i18n/people';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';
import { memberAsPerson } from './MemberCard';

/** Deactivates or reactivates a member, and takes over the items that they can no longer run. */
export function StandingActions({ member }) {
  const { t } = useTranslation('admin');
  const change = useChangeMember(member.userId);
  const takeOver = useTakeOver(member.userId);
  const name = personName(memberAsPerson(member));

  async function deactivate() {
    const question = {
      title: t('member.deactivateQuestion', { name }),
      message: t('member.deactivateEffect'),
      confirmLabel: t('member.deactivate'),
      destructive: true,
    };
    if (await confirm(question)) change.mutate({ status: 'deactivated' });
  }

  async function takeItems() {
    const question = { title: t('member.takeOver'), message: t('member.takeOverEffect', { name }) };
    const onSuccess = ({ count }) =>
      showToast({ tone: 'success', message: t('member.takenOver', { number: count }) });
    if (await confirm(question)) takeOver.mutate(undefined, { onSuccess });
  }

  const row = { chevron: false, disabled: change.isPending || takeOver.isPending };
  return (
    <SettingsGroup>
      {member.status === 'active' ? (
        <SettingsRow {...row} destructive icon={UserX} label={t('member.deactivate')} onPress={deactivate} />
      ) : (
        <SettingsRow
          {...row}
          icon={UserCheck}
          label={t('member.reactivate')}
          onPress={() => change.mutate({ status: 'active' })}
        />
      )}
      {member.hasItemsToTakeOver && (
        <SettingsRow {...row} icon={FolderInput} label={t('member.takeOver')} onPress={takeItems} />
      )}
    </SettingsGroup>
  );
}
