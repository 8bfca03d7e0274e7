import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useAssignees } from '@/api/tasks';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/query/QueryList';
import { formatList } from '@/i18n/format';

import { labelOfAssignment, StatePill } from './StatePill';

export function AssigneeRow({ assignee }) {
  const { t } = useTranslation('tasks');
  const places = formatList(assignee.locationNames);
  return (
    <PersonRow
      person={assignee.person}
      detail={assignee.answeredForLocation ? `${t('progress.answered')} · ${places}` : places}
    >
      <StatePill state={labelOfAssignment(assignee)} />
    </PersonRow>
  );
}

export function Assignees({ task: { id }, filter, header }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <QueryList
      dense
      query={useAssignees(id, filter)}
      header={header}
      empty={{ icon: Users, message: t('progress.nobody') }}
      renderItem={({ item }) => (
        <Card onPress={() => navigation.navigate('Assignment', { id, userId: item.userId })}>
          <AssigneeRow assignee={item} />
        </Card>
      )}
    />
  );
}
