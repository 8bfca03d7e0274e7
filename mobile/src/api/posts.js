import { recount } from '#domain/polls.js';
import { cacheOf } from './cache/edits';
import { refreshNow } from './cache/refresh';
import { useOrgList, useOrgMutation, useOrgQuery } from './resource';
import { useScope } from './scope';

const FEED = '/posts';

// Announcing each like and vote to a whole audience would cost far more than asking does: only those who look ask.
const FEED_PAGE_EVERY_MS = 20_000;
const POST_EVERY_MS = 10_000;

export const useFeed = ({ isInView }) =>
  useOrgList({
    kind: 'post',
    path: FEED,
    refetchInterval: ({ state }) => isInView && FEED_PAGE_EVERY_MS * (state.data?.pages.length ?? 1),
  });

export const usePostsToModerate = () =>
  useOrgList({ kind: 'post', path: '/posts/moderation', persist: false });

/** Starts from the feed's copy, so that a post opens at once, and offline. */
export function usePost(id, { isInView } = {}) {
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
    staleTime: 0,
    refetchInterval: ({ state }) => isInView && !state.error?.isGone && POST_EVERY_MS,
  });
}

export const useSharePost = ({ onShared }) =>
  useOrgMutation({
    request: (api, post) => api.create(FEED, post),
    onSuccess(post, _input, cache) {
      cache.prepend('post', FEED, post);
      onShared();
    },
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
