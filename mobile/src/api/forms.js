import { useOrgList, useOrgMutation, useOrgQuery } from './resource';

/** `view` is `open`, `owned` or `attachable`. */
export const useForms = (view, options) =>
  useOrgList({ kind: 'form', path: '/forms', params: { view }, ...options });

export const useFormToFill = (id, options) =>
  useOrgQuery({ kind: 'form', id, path: `/forms/${id}`, ...options });

/** Always fetched afresh, so that nobody edits what a co-owner has changed since. */
export const useFormAsWritten = (id) =>
  useOrgQuery({
    kind: 'form',
    id,
    path: `/forms/${id}`,
    params: { original: true },
    persist: false,
    gcTime: 0,
  });

export const useSaveForm = () =>
  useOrgMutation({
    request: (api, { id, ...form }) => (id ? api.patch(`/forms/${id}`, form) : api.create('/forms', form)),
    refresh: ['form', 'response'],
  });

export const useDeleteForm = () =>
  useOrgMutation({
    request: (api, id) => api.delete(`/forms/${id}`),
    optimistic: (cache, id) => cache.remove('form', id),
    refresh: ['form'],
  });

// Other people's answers are not written to the device. Only owners are told of new ones, so others look on opening.
const responsesOf = (id, path, params) => ({
  kind: 'response',
  id,
  path: `/forms/${id}/${path}`,
  params,
  persist: false,
  staleTime: 0,
  keepPrevious: true,
});

/** `selection` is `{ taskId, version }`. */
export const useResponses = (id, selection) => useOrgList(responsesOf(id, 'responses', selection));

export const useResponseSummary = (id, selection) => useOrgQuery(responsesOf(id, 'summary', selection));

export const useResponse = (id) =>
  useOrgQuery({ kind: 'response', id, path: `/responses/${id}`, persist: false });
