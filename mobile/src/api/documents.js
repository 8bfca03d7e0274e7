import { useQuery } from '@tanstack/react-query';

import { queryKeyOf } from './cache/keys';
import { copyOf, dropCopy } from './documentCopies';
import { useOrgList, useOrgMutation, useOrgQuery } from './resource';
import { useScope } from './scope';

/** `params` are a `folder` or a search's `q`. */
export const useDocuments = (params) =>
  useOrgList({ kind: 'document', path: '/documents', params, keepPrevious: true });

export const useFolders = () =>
  useOrgList({ kind: 'document', path: '/documents/folders', params: { limit: 100 } });

export function useDocument(id) {
  const { userId } = useScope();
  const path = `/documents/${id}`;
  const request = (api) =>
    api.get(path).catch(async (error) => {
      if (error.isGone) await dropCopy(userId, id);
      throw error;
    });
  return useOrgQuery({ kind: 'document', id, path, request, enabled: Boolean(id) });
}

/** The document's file on this device, which needs no connection once it has been fetched. */
export function useDocumentCopy(document) {
  const { userId, orgId } = useScope();
  return useQuery({
    queryKey: queryKeyOf(userId, orgId, { kind: 'documentCopy', id: document.id, path: document.fileUrl }),
    queryFn: ({ signal }) => copyOf(userId, document, signal),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });
}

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
