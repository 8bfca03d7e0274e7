import { useQueries } from '@tanstack/react-query';

import { recordQuery } from '../resource';
import { useScope } from '../scope';

// Figures move with the clock and the roster too, of which no event tells.
const LIVE = { staleTime: 0, refetchInterval: 60_000 };

const KINDS = {
  task: {
    paths: (id) => [`/tasks/${id}`, `/tasks/${id}/progress`],
    figuresOf: ({ done, assigned, overdue }) => ({ value: done, total: assigned, overdue }),
  },
  article: {
    paths: (id) => [`/news/${id}`, `/news/${id}/reach`],
    figuresOf: ({ read, recipients, acknowledged }) => ({ value: read, total: recipients, acknowledged }),
  },
};

/**
 * Each copy with its `item` and, once that has gone out, `figures` of `{ value, total }`. Until both are there it
 * has the `pending` query instead. Each organization is asked on its own, and the answers meet only here.
 */
export function useStandings(copies) {
  const { userId } = useScope();
  const queries = useQueries({
    queries: copies.flatMap(({ kind, orgId, id }) =>
      KINDS[kind].paths(id).map((path) => recordQuery(userId, orgId, { kind, id, path, ...LIVE })),
    ),
  });
  return copies.map((copy, index) => {
    const pair = queries.slice(2 * index, 2 * index + 2);
    const pending = pair.find((query) => !query.data);
    if (pending) return { ...copy, pending };
    const [item, tally] = pair.map((query) => query.data);
    const isOut = Boolean(item.sentAt ?? item.publishedAt);
    return { ...copy, item, figures: isOut ? KINDS[copy.kind].figuresOf(tally) : null };
  });
}
