import { useOrgList, useOrgMutation } from './resource';

/** The id of a comment that is on its way. One is sent at a time. */
const UNSENT = 'unsent';

const pathOf = (postId) => `/posts/${postId}/comments`;

const addToCount = (cache, postId, change) =>
  cache.patch('post', postId, ({ commentCount }) => ({ commentCount: commentCount + change }));

export const useComments = (postId) => useOrgList({ kind: 'comment', id: postId, path: pathOf(postId) });

export const useAddComment = (postId, author) =>
  useOrgMutation({
    request: (api, text) => api.create(pathOf(postId), { text }),
    optimistic(cache, text) {
      cache.prepend('comment', pathOf(postId), { id: UNSENT, author, text });
      addToCount(cache, postId, 1);
    },
    onSuccess: (comment, _text, cache) => cache.patch('comment', UNSENT, comment),
    refresh: ['comment'],
  });

export const useEditComment = (postId) =>
  useOrgMutation({
    request: (api, { id, text }) => api.patch(`${pathOf(postId)}/${id}`, { text }),
    optimistic: (cache, { id, text }) => cache.patch('comment', id, { text }),
    onSuccess: (comment, _input, cache) => cache.patch('comment', comment.id, comment),
  });

export const useDeleteComment = (postId) =>
  useOrgMutation({
    request: (api, id) => api.delete(`${pathOf(postId)}/${id}`),
    optimistic(cache, id) {
      cache.remove('comment', id);
      addToCount(cache, postId, -1);
    },
  });
