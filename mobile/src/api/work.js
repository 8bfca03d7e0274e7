import { useQueries } from '@tanstack/react-query';

import { recordQuery } from './resource';

const PER_SOURCE = 50;

const SOURCES = [
  { kind: 'task', path: '/tasks', params: { state: 'overdue' } },
  { kind: 'task', path: '/tasks', params: { state: 'open' } },
  { kind: 'article', path: '/news', params: { unread: true } },
];

const dueTime = (task) => Date.parse(task.assignment?.dueAt) || Number.MAX_SAFE_INTEGER;
const byUrgency = (a, b) => dueTime(a.item) - dueTime(b.item);
const byRecency = (a, b) => Date.parse(b.item.publishedAt) - Date.parse(a.item.publishedAt);

/**
 * Open tasks and unread news of all the memberships, as rows of `{ id, kind, item, membership }`.
 * Each organization is asked on its own and the answers meet only here, so none learns of another.
 */
export function useMyWork(userId, memberships) {
  const sources = memberships.flatMap((membership) => SOURCES.map((source) => ({ membership, source })));
  const queries = useQueries({
    queries: sources.map(({ membership, source }) =>
      recordQuery(userId, membership.orgId, { ...source, params: { ...source.params, limit: PER_SOURCE } }),
    ),
  });

  // A task that has just become overdue can be in two answers.
  const rows = new Map();
  sources.forEach(({ membership, source: { kind } }, index) => {
    for (const item of queries[index].data?.items ?? []) {
      if (!rows.has(item.id)) rows.set(item.id, { id: item.id, kind, item, membership });
    }
  });
  const rowsOf = (kind) => [...rows.values()].filter((row) => row.kind === kind);
  const namesWhere = (test) => [
    ...new Set(
      sources.filter((_source, index) => test(queries[index])).map(({ membership }) => membership.orgName),
    ),
  ];

  return {
    tasks: rowsOf('task').sort(byUrgency),
    news: rowsOf('article').sort(byRecency),
    isLoading: queries.some((query) => query.isLoading),
    missingFrom: namesWhere((query) => !query.data && !query.isLoading),
    moreIn: namesWhere((query) => query.data?.nextCursor),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
