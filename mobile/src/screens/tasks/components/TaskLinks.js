import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import Repeat from 'lucide-react-native/icons/repeat';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { isEmptyAudience } from '#domain/audiences.js';

import { useGroups } from '@/api/groups';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { formatList } from '@/i18n/format';
import { personName } from '@/i18n/people';

const NAMED_GROUPS = 6;

function AudienceRow({ audience: { allOrg, groupIds, userIds } }) {
  const { t } = useTranslation('audience');
  const groups = useGroups().data?.groups.filter(({ id }) => groupIds.includes(id)) ?? [];
  const parts = [
    allOrg && t('everyone'),
    ...groups.slice(0, NAMED_GROUPS).map(({ name }) => name),
    groups.length > NAMED_GROUPS && t('common:andMore', { number: groups.length - NAMED_GROUPS }),
    userIds.length > 0 && t('people', { count: userIds.length }),
  ];
  return <SettingsRow icon={Users} label={t('label')} description={formatList(parts.filter(Boolean))} />;
}

/** What belongs to a task and lies elsewhere, and for its owners whom it goes to. */
export function TaskLinks({ task }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { id, assignment, form, canManage, audience, coOwners, seriesId, progress } = task;
  const opening = (screen, params) => () => navigation.navigate(screen, params);
  const showsAudience = canManage && !isEmptyAudience(audience);
  const rows = [
    coOwners?.length > 0 && {
      icon: UserCog,
      label: t('followUp.coOwners'),
      description: formatList(coOwners.map((person) => personName(person))),
    },
    canManage &&
      seriesId && { icon: Repeat, label: t('viewSeries'), onPress: opening('Task', { id: seriesId }) },
    form &&
      (progress || !assignment?.counted) && {
        icon: ClipboardList,
        label: form.title,
        description: t(progress ? 'progress.responses' : 'form'),
        onPress: progress && opening('FormResponses', { id: task.formId, taskId: id }),
      },
    assignment?.responseId && {
      icon: ClipboardList,
      label: t('history.viewResponse'),
      onPress: opening('FormResponse', { id: assignment.responseId }),
    },
    assignment && {
      icon: History,
      label: t('history.title'),
      onPress: opening('Assignment', { id, userId: assignment.userId }),
    },
  ].filter(Boolean);
  if (!rows.length && !showsAudience) return null;
  return (
    <SettingsGroup>
      {showsAudience && <AudienceRow audience={audience} />}
      {rows.map((row) => (
        <SettingsRow key={row.label} {...row} />
      ))}
    </SettingsGroup>
  );
}
