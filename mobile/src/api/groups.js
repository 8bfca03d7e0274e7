import { useOrgMutation, useOrgQuery } from './resource';

/** All groups that this person may know, archived ones included, in one reply. */
export const useGroups = () => useOrgQuery({ kind: 'group', path: '/groups/tree' });

export const useGroup = (id) => useOrgQuery({ kind: 'group', id, path: `/groups/${id}` });

export const useCreateGroup = () =>
  useOrgMutation({ request: (api, group) => api.create('/groups', group), refresh: ['group'] });

export const useChangeGroup = (id) =>
  useOrgMutation({
    request: (api, changes) => api.patch(`/groups/${id}`, changes),
    onSuccess: (group, _changes, cache) => cache.patch('group', id, group),
    refresh: ['group', 'member'],
  });
