import { useOrgList, useOrgMutation } from './resource';

const FRESH = { persist: false, staleTime: 0 };

export const useSignIns = () => useOrgList({ ...FRESH, orgId: null, kind: 'signIn', path: '/me/sessions' });

export const useEndSignIn = () =>
  useOrgMutation({
    orgId: null,
    request: (api, id) => api.delete(`/me/sessions/${id}`),
    optimistic: (cache, id) => cache.remove('signIn', id),
    refresh: ['signIn'],
  });

export const useDeleteAccount = () =>
  useOrgMutation({ orgId: null, request: (api, body) => api.post('/me/deletion', body) });

export const useAuditLog = (area) =>
  useOrgList({ ...FRESH, kind: 'audit', path: '/audit', params: { area, limit: 50 } });
