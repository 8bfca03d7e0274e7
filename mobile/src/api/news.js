import { cacheOf } from './cache/edits';
import { queryClient } from './cache/queryClient';
import { holderResource } from './fileCopies/holders';
import { sendFile } from './files';
import { enqueue } from './outbox';
import { recordQuery, useOrgList, useOrgMutation, useOrgQuery } from './resource';
import { TRANSLATOR_PATIENCE } from './translator';

const kind = 'article';
const refresh = [kind];
const PREFETCH_FRESH_MS = 10 * 60_000;

const resourceOf = (id, part) => ({ kind, id, path: `/news/${id}${part}` });

export const useArticles = (params, options) => useOrgList({ kind, path: '/news', params, ...options });

export const useArticle = (id, options) => useOrgQuery({ ...holderResource(kind, id), ...options });

export const prefetchArticle = ({ userId, orgId }, id) =>
  queryClient.prefetchQuery(
    recordQuery(userId, orgId, { ...holderResource(kind, id), staleTime: PREFETCH_FRESH_MS }),
  );

/** Shows at once, and reaches the server whenever there is a connection. */
export function markArticleRead({ id, orgId }) {
  cacheOf(orgId).patch(kind, id, { unread: false });
  const steps = [{ type: 'request', path: `/news/${id}/read` }];
  return enqueue({ id: `read/${id}`, orgId, silent: true, steps, refresh });
}

/** One entry in the outbox for each article, so that a new acknowledgement replaces a refused one. */
export const acknowledgementIdOf = (article) => `ack/${article.id}`;

/** Names the text that is on screen in `language`, since the article may change before this arrives. */
export function queueAcknowledgement(article, language) {
  const { id, orgId, revision, title, translations } = article;
  const { machine = false, sourceRevision } = translations[language] ?? {};
  return enqueue({
    id: acknowledgementIdOf(article),
    orgId,
    label: title,
    item: { kind, id },
    steps: [
      { type: 'acknowledgement', articleId: id, seen: { revision, language, machine, sourceRevision } },
    ],
    refresh,
  });
}

export const useChangeArticle = (id) =>
  useOrgMutation({
    request: (api, changes) => api.patch(`/news/${id}`, changes),
    optimistic: (cache, changes) => cache.patch(kind, id, changes),
    refresh,
  });

export const useDeleteDraft = (id) =>
  useOrgMutation({
    request: (api) => api.delete(`/news/${id}`),
    onSuccess: (_result, _input, cache) => cache.remove(kind, id),
  });

export const useRevisions = (id) => useOrgList({ ...resourceOf(id, '/revisions'), persist: false });

export const useCoverage = (id) => useOrgQuery(resourceOf(id, '/coverage'));

export const useSaveTranslation = (id, language) =>
  useOrgMutation({
    request: (api, translation) => api.put(`/news/${id}/translations/${language}`, translation),
    refresh,
    quiet: true,
  });

export const useDeleteTranslation = (id, language) =>
  useOrgMutation({ request: (api) => api.delete(`/news/${id}/translations/${language}`), refresh });

export const useMachineDrafts = (id) =>
  useOrgMutation({
    request: (api) => api.post(`/news/${id}/machine-drafts`, {}, TRANSLATOR_PATIENCE),
    refresh,
  });

export const useImportXliff = (id) =>
  useOrgMutation({
    request: (api, file) => sendFile(api, { path: `/news/${id}/xliff` }, file),
    refresh,
    quiet: true,
  });

export const useReach = (id) => useOrgQuery(resourceOf(id, '/reach'));

export const useReachBreakdown = (id) => useOrgQuery(resourceOf(id, '/reach/breakdown'));

export const useArticlePeople = (id, state) =>
  useOrgList({
    ...resourceOf(id, state === 'acknowledged' ? '/acknowledgements' : '/people'),
    params: { state },
    persist: false,
  });

/** `mutate('unread')` or `mutate('pending')`. */
export const useRemind = (id) =>
  useOrgMutation({ request: (api, state) => api.post(`/news/${id}/remind`, { state }) });
