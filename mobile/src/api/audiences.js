import { isEmptyAudience } from '#domain/audiences.js';
import { useOrgList, useOrgMutation, useOrgQuery } from './resource';

const askAbout = (path, audience, enabled = true) => ({
  kind: 'member',
  path,
  params: audience,
  request: (api) => api.post(path, audience),
  enabled: enabled && !isEmptyAudience(audience),
  keepPrevious: true,
  persist: false,
  staleTime: 0,
});

export const useAudienceCount = (audience, enabled) =>
  useOrgQuery(askAbout('/audiences/count', audience, enabled));

export const useAudienceBreakdown = (audience) => useOrgQuery(askAbout('/audiences/breakdown', audience));

export const useSavedAudiences = () => useOrgList({ kind: 'audience', path: '/audiences/saved' });

export const useSaveAudience = () =>
  useOrgMutation({ request: (api, saved) => api.create('/audiences/saved', saved), refresh: ['audience'] });

export const useDeleteSavedAudience = () =>
  useOrgMutation({
    request: (api, id) => api.delete(`/audiences/saved/${id}`),
    optimistic: (cache, id) => cache.remove('audience', id),
    refresh: ['audience'],
  });
