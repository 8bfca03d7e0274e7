import { apiFor } from '../client';
import { dropCopiesOf } from '../fileCopies/holders';
import { partsOf } from './keys';
import { queryClient } from './queryClient';

// Nobody opens an item that has left its list, so the refusal that deletes a withdrawn one has to be asked for.

const cache = queryClient.getQueryCache();
const lastData = new WeakMap();

const idsIn = (list) => new Set(list?.pages?.flatMap(({ items }) => items.map(({ id }) => id)));

function drop({ userId, orgId, kind }, id) {
  const isUnshown = (query) => query.getObserversCount() === 0;
  queryClient.removeQueries({ queryKey: [userId, orgId, kind, id], predicate: isUnshown });
  dropCopiesOf(userId, { orgId, id });
}

const dropIfRefused = (list, id) =>
  apiFor(list.orgId)
    .get(`${list.path}/${id}`)
    .catch((error) => error.isGone && drop(list, id));

cache.subscribe(({ query, action }) => {
  const before = lastData.get(query);
  const { data } = query.state;
  lastData.set(query, data);
  // A change made on the device is not yet the server's word.
  if (before === data || !before?.pages || action?.manual) return;

  const list = partsOf(query.queryKey);
  const ofKind = cache.findAll({ queryKey: [list.userId, list.orgId, list.kind] });
  const saved = new Set(ofKind.map(({ queryKey }) => partsOf(queryKey).id));
  const listed = idsIn(data);
  // A list that was itself refused has no data, and that answers for its items.
  const settle = data ? dropIfRefused : drop;
  for (const id of idsIn(before)) if (saved.has(id) && !listed.has(id)) settle(list, id);
});
