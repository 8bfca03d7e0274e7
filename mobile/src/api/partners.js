import { useOrgList, useOrgMutation, useOrgQuery } from './resource';

// An admin's view of who has access is always fetched fresh, and never kept on the device.
const LINKS = { kind: 'link', persist: false };
const PARTNERS = { kind: 'member', persist: false, staleTime: 0 };

const useLinkChange = (request, options) =>
  useOrgMutation({ request, refresh: ['link', 'member'], ...options });

export const useLinks = () => useOrgList({ ...LINKS, path: '/links' });
export const useGroupLinks = (groupId) =>
  useOrgList({ ...LINKS, path: '/links', params: { groupId, limit: 100 } });
export const useLink = (id) => useOrgQuery({ ...LINKS, id, path: `/links/${id}` });
export const useLinkPeople = (id, filter) =>
  useOrgList({
    ...LINKS,
    keepPrevious: Boolean(filter.q),
    path: `/links/${id}/people`,
    params: { ...filter, limit: 100 },
  });

export const useOfferGroup = () => useLinkChange((api, offer) => api.create('/links', offer));
export const usePreviewOffer = () =>
  useOrgMutation({ request: (api, body) => api.post('/links/preview', body) });
export const useAcceptOffer = () => useLinkChange((api, body) => api.post('/links/accept', body));
export const useChangeLink = (id) => useLinkChange((api, changes) => api.patch(`/links/${id}`, changes));
export const useEndLink = (id) => useLinkChange((api) => api.post(`/links/${id}/end`));
export const useDecideOnPeople = (id) =>
  useLinkChange((api, decision) => api.post(`/links/${id}/people`, decision));

export const usePartners = (q) =>
  useOrgList({ ...PARTNERS, keepPrevious: true, path: '/partners', params: { q } });
export const usePartnerReview = (id) => useOrgQuery({ ...PARTNERS, id, path: `/partners/${id}` });
export const usePartnerContacts = (id) => useOrgList({ ...PARTNERS, path: `/partners/${id}/people` });
