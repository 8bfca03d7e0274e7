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

/** Deactivates a member; or, once that is done, reactivates them or takes over their items. */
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
  return member.status === 'active' ? (
    <SettingsGroup>
      <SettingsRow {...row} destructive icon={UserX} label={t('member.deactivate')} onPress={deactivate} />
    </SettingsGroup>
  ) : (
    <SettingsGroup>
      <SettingsRow
        {...row}
        icon={UserCheck}
        label={t('member.reactivate')}
        onPress={() => change.mutate({ status: 'active' })}
      />
      <SettingsRow {...row} icon={FolderInput} label={t('member.takeOver')} onPress={takeItems} />
    </SettingsGroup>
  );
}
