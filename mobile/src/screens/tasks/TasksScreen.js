import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isManager } from '#domain/roles.js';

import { refreshNow } from '@/api/cache/refresh';
import { useTasks } from '@/api/tasks';
import { Banner } from '@/components/Banner';
import { FilterChips } from '@/components/FilterChips';
import { OpenForms } from '@/components/forms/OpenForms';
import { QueryList } from '@/components/query/QueryList';
import { TabScreen } from '@/components/screen/TabScreen';
import { useMembership } from '@/hooks/useSession';

import { TaskCard } from './components/TaskCard';

const FILTERS = {
  open: { params: { state: 'open' }, icon: ListChecks },
  overdue: { params: { state: 'overdue' }, icon: CircleCheck },
  done: { params: { state: 'done' }, icon: CircleCheck },
  sent: { params: { owned: 'sent' }, icon: Send },
  planned: { params: { owned: 'planned' }, icon: CalendarClock },
};

const SECOND_MS = 1000;
const DAY_MS = 24 * 3600_000;

/** No event says that a deadline has passed, so the lists are fetched again when the nearest one does. */
function useRefreshAtDeadline(orgId, { items: [first], dataUpdatedAt }) {
  const dueAt = first?.assignment.dueAt;
  useEffect(() => {
    if (!dueAt) return undefined;
    const wait = new Date(dueAt) - Date.now();
    // Past by this device's clock and still open by the server's: look again, but not at once.
    const delay = wait > 0 ? Math.min(wait + SECOND_MS, DAY_MS) : 30 * SECOND_MS;
    const timer = setTimeout(() => refreshNow([{ orgId, kind: 'task' }]), delay);
    return () => clearTimeout(timer);
  }, [orgId, dueAt, dataUpdatedAt]);
}

const countOf = (list) => (list && !list.hasNextPage ? list.items.length : undefined);

export default function TasksScreen({ navigation }) {
  const { t } = useTranslation('tasks');
  const { role, orgId } = useMembership();
  const [chosen, setFilter] = useState('open');
  const filters = Object.keys(FILTERS).filter((name) => FILTERS[name].params.state || isManager(role));
  const filter = filters.includes(chosen) ? chosen : 'open';
  const asOwner = Boolean(FILTERS[filter].params.owned);

  const toDo = { open: useTasks(FILTERS.open.params), overdue: useTasks(FILTERS.overdue.params) };
  const shown = useTasks(FILTERS[filter].params);
  useRefreshAtDeadline(orgId, toDo.open);

  const renderCard = useCallback(
    ({ item }) => {
      const open = () =>
        navigation.navigate(asOwner && item.progress ? 'TaskProgress' : 'Task', { id: item.id });
      return <TaskCard task={item} asOwner={asOwner} onPress={open} />;
    },
    [asOwner, navigation],
  );
  const overdueNotice = filter === 'open' && toDo.overdue.items.length > 0 && (
    <Banner
      tone="danger"
      icon={ClockAlert}
      message={t('list.overdueNotice')}
      action={{ label: t('list.show'), onPress: () => setFilter('overdue') }}
    />
  );

  return (
    <TabScreen
      title={t('common:tabs.Tasks')}
      action={
        isManager(role) && { label: t('composer.new'), onPress: () => navigation.navigate('TaskComposer') }
      }
    >
      <View className="px-4 pb-1">
        <FilterChips
          label={t('list.filter')}
          value={filter}
          onChange={setFilter}
          options={filters.map((value) => ({
            value,
            label: t(`states.${value}`),
            count: countOf(toDo[value]),
          }))}
        />
      </View>
      <QueryList
        key={filter}
        query={shown}
        header={overdueNotice}
        footer={
          filter === 'open' && (
            <View className="pt-4">
              <OpenForms />
            </View>
          )
        }
        empty={{ icon: FILTERS[filter].icon, message: t(`list.empty.${filter}`) }}
        renderItem={renderCard}
      />
    </TabScreen>
  );
}
