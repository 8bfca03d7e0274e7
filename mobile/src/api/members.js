import { useOrgList, useOrgMutation, useOrgQuery } from './resource';

// Lists of people are not worth the room on the device, and should not linger on a shared one.
const DIRECTORY = { kind: 'member', keepPrevious: true, persist: false };
const PAGE = { limit: 40 };

export const usePeople = ({ q, managersOnly }) =>
  useOrgList({ ...DIRECTORY, path: '/people', params: { q, managers: managersOnly, ...PAGE } });

export const usePeopleById = (userIds) =>
  useOrgQuery({
    ...DIRECTORY,
    path: '/people/lookup',
    params: { userIds },
    request: (api) => api.post('/people/lookup', { userIds }),
    enabled: userIds.length > 0,
  });

export const useMembers = (filters) =>
  useOrgList({ ...DIRECTORY, path: '/members', params: { ...filters, ...PAGE } });

/** Whether this admin is the only one who is in the organization or invited to it. */
export const useIsAlone = () =>
  useOrgList({ kind: 'member', path: '/members', params: { limit: 2 }, persist: false }).items.length === 1;

export const useMember = (id) => useOrgQuery({ kind: 'member', id, path: `/members/${id}`, persist: false });

export const useChangeMember = (id) =>
  useOrgMutation({
    request: (api, changes) => api.patch(`/members/${id}`, changes),
    onSuccess: (member, _changes, cache) =>
      cache.update('member', (_data, { path }) => path === `/members/${id}` && member),
    // The member may be the admin who is making the change.
    refresh: ['member', 'group', 'membership'],
  });

const withChange = (list, { userId, ...change }) => ({
  ...list,
  pages: list.pages.map((page) => ({
    ...page,
    items: page.items.map((member) => (member.userId === userId ? { ...member, ...change } : member)),
  })),
});

/** Takes `{ userId, groupIds }`, and shows it in the lists at once. */
export const useChangeGroupsOf = () =>
  useOrgMutation({
    scope: { id: 'member groups' },
    request: (api, { userId, groupIds }) => api.patch(`/members/${userId}`, { groupIds }),
    optimistic: (cache, change) =>
      cache.update('member', (list, { path }) => path === '/members' && withChange(list, change)),
    refresh: ['member', 'group', 'membership'],
  });

export const useTakeOver = (id) =>
  useOrgMutation({
    request: (api) => api.post(`/members/${id}/takeover`),
    refresh: ['member', 'task', 'article', 'form', 'document'],
  });

export const useInvite = () =>
  useOrgMutation({ request: (api, invite) => api.create('/invites', invite), refresh: ['member'] });

export const useResendInvite = () =>
  useOrgMutation({ request: (api, id) => api.post(`/invites/${id}/resend`), refresh: ['member'] });

export const useRevokeInvite = () =>
  useOrgMutation({ request: (api, id) => api.delete(`/invites/${id}`), refresh: ['member'] });
