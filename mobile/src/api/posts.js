import { recount } from '#domain/polls.js';
import { cacheOf } from './cache/edits';
import { refreshNow } from './cache/refresh';
import { useOrgList, useOrgMutation, useOrgQuery } from './resource';
import { useScope } from './scope';

const FEED = '/posts';

export const useFeed = () => useOrgList({ kind: 'post', path: FEED });

export const usePostsToModerate = () =>
  useOrgList({ kind: 'post', path: '/posts/moderation', persist: false });

/** Starts from the feed's copy, so that a post opens at once, and offline. */
export function usePost(id) {
  const { orgId } = useScope();
  return useOrgQuery({
    kind: 'post',
    id,
    path: `/posts/${id}`,
    initialData() {
      const listed = cacheOf(orgId).find('post', id);
      // The moderation list holds posts without their content.
      return listed?.kind ? listed : undefined;
    },
    initialDataUpdatedAt: 0,
    // Other people's likes and votes are not announced.
    staleTime: 0,
  });
}

export const useSharePost = () =>
  useOrgMutation({
    request: (api, post) => api.create(FEED, post),
    onSuccess: (post, _input, cache) => cache.prepend('post', FEED, post),
    refresh: ['post'],
  });

export const useEditPost = (id) =>
  useOrgMutation({
    request: (api, changes) => api.patch(`/posts/${id}`, changes),
    onSuccess: (post, _changes, cache) => cache.patch('post', id, post),
  });

export const useDeletePost = () =>
  useOrgMutation({
    request: (api, id) => api.delete(`/posts/${id}`),
    optimistic: (cache, id) => cache.remove('post', id),
    refresh: ['post'],
  });

// Quick taps reach the server in order, and only the answer to the last one replaces what they showed.
const IN_ORDER = { id: 'post reactions' };

export const useLike = () =>
  useOrgMutation({
    scope: IN_ORDER,
    request: (api, { id, liked }) => (liked ? api.put(`/posts/${id}/like`) : api.delete(`/posts/${id}/like`)),
    optimistic: (cache, { id, liked }) =>
      cache.patch('post', id, (post) => ({ liked, likeCount: post.likeCount - post.liked + liked })),
    onSuccess: ({ id, liked, likeCount }, _input, cache) =>
      cache.patch('post', id, (post) => post.liked === liked && { likeCount }),
  });

export function useVote() {
  const { orgId } = useScope();
  const { mutate } = useOrgMutation({
    scope: IN_ORDER,
    request: (api, { id, optionIds }) => api.put(`/posts/${id}/vote`, { optionIds }),
    optimistic: (cache, { id, optionIds }) =>
      cache.patch('post', id, ({ poll }) => ({
        poll: { ...recount(poll, poll.myOptionIds, optionIds), myOptionIds: optionIds },
      })),
    onSuccess: ({ id, poll, canEdit }, { optionIds }, cache) =>
      cache.patch(
        'post',
        id,
        (post) => String(post.poll.myOptionIds) === String(optionIds) && { poll, canEdit },
      ),
  });
  // A refusal means that the poll has closed or gone, which the screen should then show.
  return (id, optionIds) =>
    mutate({ id, optionIds }, { onError: () => refreshNow([{ orgId, kind: 'post', id }]) });
}
