import { useOrgMutation, useOrgQuery } from './resource';

export const useOrganization = () => useOrgQuery({ kind: 'organization', path: '/organization' });

export const useChangeOrganization = () =>
  useOrgMutation({
    request: (api, changes) => api.patch('/organization', changes),
    onSuccess: (organization, _changes, cache) => cache.patch('organization', organization.id, organization),
    refresh: ['membership'],
  });

export const useCreateOrganization = () =>
  useOrgMutation({ orgId: null, request: (api, organization) => api.create('/organizations', organization) });
