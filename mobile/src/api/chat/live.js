import { currentUserId } from '@/redux/store';

import { queryClient } from '../cache/queryClient';
import { refreshSoon } from '../cache/refresh';

/**
 * Writes what the server has just said into one cached query. A reply on its way may be older or newer than that,
 * so it is not cancelled: the change is made again on top of it, and must be safe to repeat.
 */
function applyTo(orgId, kind, id, change) {
  const [query] = queryClient.getQueryCache().findAll({ queryKey: [currentUserId(), orgId, kind, id] });
  if (!query) return;
  const apply = () => query.state.data && query.setState({ data: change(query.state.data) });
  apply();
  if (query.state.fetchStatus !== 'idle') query.promise.then(apply, () => {});
}

/** Pages run from newest to oldest. A message that is older than all of them is left to its own page. */
function withMessage(history, message) {
  const { seq } = message;
  const home = history.pages.findIndex(({ items, nextCursor }) => !nextCursor || seq >= items.at(-1).seq);
  const place = (items) =>
    [message, ...items.filter((other) => other.seq !== seq)].sort((a, b) => b.seq - a.seq);
  const pages = history.pages.map((page, index) =>
    index === home ? { ...page, items: place(page.items) } : page,
  );
  return { ...history, pages };
}

/** Shows a new or changed message, and fetches any that were missed before it. */
export function storeMessage(message) {
  const { orgId, conversationId: id, seq } = message;
  applyTo(orgId, 'message', id, (history) => {
    if (seq > (history.pages[0].items[0]?.seq ?? 0) + 1) refreshSoon({ orgId, kind: 'message', id });
    return withMessage(history, message);
  });
  refreshSoon({ orgId, kind: 'conversation', id });
}

export function storeReadMark({ orgId, conversationId: id, userId, seq }) {
  if (userId === currentUserId()) return refreshSoon({ orgId, kind: 'conversation', id });
  const advance = (seat) =>
    seat.person.userId === userId && seat.readSeq < seq ? { ...seat, readSeq: seq } : seat;
  applyTo(orgId, 'conversation', id, (conversation) => ({
    ...conversation,
    others: conversation.others.map(advance),
  }));
}
