import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecideOnPeople, useLinkPeople } from '@/api/partners';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SearchField } from '@/components/fields/SearchField';
import { FilterChips } from '@/components/FilterChips';
import { PersonRow } from '@/components/PersonRow';
import { QueryList } from '@/components/query/QueryList';
import { useSearch } from '@/hooks/useSearch';
import { formatDate } from '@/i18n/format';
import { confirm } from '@/utils/confirm';

const STATES = ['approved', 'waiting', 'barred'];
const MOST_AT_ONCE = 1000;
const FOUND_AT_A_GLANCE = 10;

/** The host's list of the people whom a link brings, to approve or bar. */
export function LinkPeople({ link, header }) {
  const { t } = useTranslation('partners');
  const [state, setState] = useState(link.waitingCount ? 'waiting' : 'approved');
  const search = useSearch();
  const people = useLinkPeople(link.id, { state, q: search.q });
  const decide = useDecideOnPeople(link.id);

  const approve = (chosen) =>
    decide.mutate({ decision: 'approve', userIds: chosen.map(({ userId }) => userId) });
  async function bar({ userId, displayName: name }) {
    const question = {
      title: t('people.barQuestion', { name }),
      message: t('people.barEffect'),
      confirmLabel: t('people.bar'),
      destructive: true,
    };
    if (await confirm(question)) decide.mutate({ decision: 'bar', userIds: [userId] });
  }

  const listed = people.items.slice(0, MOST_AT_ONCE);
  const counts = { approved: link.peopleCount, waiting: link.waitingCount };
  const button = (decision, { displayName: name }) => ({
    size: 'small',
    label: t(`people.${decision}`),
    'aria-label': `${t(`people.${decision}`)} ${name}`,
    disabled: decide.isPending,
  });
  return (
    <QueryList
      dense
      query={people}
      keyExtractor={(person) => person.userId}
      empty={{ icon: UsersRound, message: search.q ? t('common:noMatches') : t(`people.nobody.${state}`) }}
      header={
        <>
          {header}
          <FilterChips
            options={STATES.map((value) => ({ value, label: t(`people.${value}`), count: counts[value] }))}
            value={state}
            onChange={setState}
          />
          {counts.approved + counts.waiting > FOUND_AT_A_GLANCE && (
            <SearchField label={t('common:search')} {...search.props} />
          )}
          {state === 'waiting' && listed.length > 1 && (
            <Button
              label={t('people.approveListed', { number: listed.length })}
              busy={decide.isPending}
              onPress={() => approve(listed)}
            />
          )}
        </>
      }
      renderItem={({ item }) => (
        <Card flush className="flex-row flex-wrap items-center justify-end gap-2 p-3">
          <View className="min-w-48 flex-1">
            <PersonRow
              person={{ ...item, external: true }}
              detail={t('people.added', { date: formatDate(item.addedAt) })}
            />
          </View>
          <View className="flex-row gap-2">
            {state !== 'barred' && (
              <Button {...button('bar', item)} variant="secondary" onPress={() => bar(item)} />
            )}
            {state !== 'approved' && <Button {...button('approve', item)} onPress={() => approve([item])} />}
          </View>
        </Card>
      )}
    />
  );
}
