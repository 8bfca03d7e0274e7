import { currentUserId } from '@/redux/store';

import { partsOf } from './keys';
import { queryClient } from './queryClient';

const mapPages = (list, change) => ({
  ...list,
  pages: list.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
});

/**
 * Changes to one organization's cached records, in every list and detail that holds them.
 * A change that is `aheadOfServer` holds back the refetches that it interrupts until `resume()`.
 */
export function cacheOf(orgId, { aheadOfServer } = {}) {
  const userId = currentUserId();
  const undoSteps = [];
  const interrupted = [];

  const resume = () =>
    interrupted.splice(0).forEach((queryKey) => queryClient.invalidateQueries({ queryKey, exact: true }));

  /** `change(data, { id, path, params })` returns a query's new data, or nothing to leave it. */
  function update(kind, change) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: [userId, orgId, kind] })) {
      const before = query.state.data;
      const after = before && change(before, partsOf(query.queryKey));
      if (!after || after === before) continue;
      const { isInvalidated, fetchStatus, dataUpdatedAt: updatedAt } = query.state;
      // A reply already on its way is older than this change, and would undo it.
      if (fetchStatus === 'fetching') {
        query.cancel({ revert: true });
        interrupted.push(query.queryKey);
      }
      queryClient.setQueryData(query.queryKey, after, { updatedAt });
      if (isInvalidated) query.invalidate();
      undoSteps.unshift(() => queryClient.setQueryData(query.queryKey, before, { updatedAt }));
    }
    if (!aheadOfServer) resume();
  }

  const holds = (list, id) => list.pages?.some(({ items }) => items.some((item) => item.id === id));

  return {
    update,
    resume,

    /** `change` is the fields to merge, or a function from the record to them. */
    patch(kind, id, change) {
      const apply = (item) =>
        item.id === id ? { ...item, ...(typeof change === 'function' ? change(item) : change) } : item;
      update(kind, (data) => (holds(data, id) ? mapPages(data, (items) => items.map(apply)) : apply(data)));
    },

    remove(kind, id) {
      update(
        kind,
        (data) => holds(data, id) && mapPages(data, (items) => items.filter((it) => it.id !== id)),
      );
    },

    /** Puts a record first in the lists read from `path`, unless it is there already. */
    prepend(kind, path, record) {
      update(kind, (data, key) => {
        if (key.path !== path || !data.pages || holds(data, record.id)) return data;
        return mapPages(data, (items, page) => (page === 0 ? [record, ...items] : items));
      });
    },

    /** The record as some cached list has it, to show while its detail loads. */
    find: (kind, id) =>
      queryClient
        .getQueriesData({ queryKey: [userId, orgId, kind] })
        .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? [])
        .find((item) => item.id === id),

    undo: () => undoSteps.splice(0).forEach((step) => step()),
  };
}
