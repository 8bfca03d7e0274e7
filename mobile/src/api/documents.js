import { holderResource } from './fileCopies/holders';
import { useOrgList, useOrgMutation, useOrgQuery } from './resource';

/** `params` are a `folder` or a search's `q`. */
export const useDocuments = (params) =>
  useOrgList({ kind: 'document', path: '/documents', params, keepPrevious: true });

export const useFolders = () =>
  useOrgList({ kind: 'document', path: '/documents/folders', params: { limit: 100 } });

export const useDocument = (id) => useOrgQuery({ ...holderResource('document', id), enabled: Boolean(id) });

/** Changes the document with that id, or adds one if there is none. */
export const useSaveDocument = (id) =>
  useOrgMutation({
    request: (api, fields) => (id ? api.patch(`/documents/${id}`, fields) : api.create('/documents', fields)),
    onSuccess: (saved, _fields, cache) => cache.patch('document', saved.id, saved),
    refresh: ['document'],
  });

export const useDeleteDocument = () =>
  useOrgMutation({
    request: (api, id) => api.delete(`/documents/${id}`),
    optimistic: (cache, id) => cache.remove('document', id),
    refresh: ['document'],
  });
