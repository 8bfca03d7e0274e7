import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { holderResource } from './fileCopies/holders';
import { recordQuery, useOrgList, useOrgMutation, useOrgQuery } from './resource';
import { useScope } from './scope';

const PREFETCHED = 20;

const partOf = (id, path = '', params) => ({ kind: 'task', id, path: `/tasks/${id}${path}`, params });

/** `params` is `{ state }` for the person's own assignments, or `{ owned }`. */
export const useTasks = (params) => useOrgList({ kind: 'task', path: '/tasks', params });

export const useTask = (id) => useOrgQuery(holderResource('task', id));

/** Always fetched afresh, so that nobody edits what a co-owner has changed since. */
export const useTaskToEdit = (id) =>
  useOrgQuery({ ...partOf(id, '', { edit: true }), persist: false, gcTime: 0 });

/** What tells, from a task's row in a list, that its saved copy is behind. */
const standingOf = ({ title, description, assignment }) =>
  hashKey([title, description, assignment?.state, assignment?.dueAt, assignment?.reopenedAt]);

/** Fetches the most urgent tasks with their forms, so that they open later where there is no signal. */
export function usePrefetchedTasks(tasks) {
  const queryClient = useQueryClient();
  const { userId, orgId } = useScope();
  useEffect(() => {
    for (const task of tasks.slice(0, PREFETCHED)) {
      const query = recordQuery(userId, orgId, holderResource('task', task.id));
      const saved = queryClient.getQueryData(query.queryKey);
      if (!saved || standingOf(saved) !== standingOf(task)) queryClient.prefetchQuery(query);
    }
  }, [tasks, queryClient, userId, orgId]);
}

export const useSaveTask = () =>
  useOrgMutation({
    request: (api, { id, ...task }) => (id ? api.patch(`/tasks/${id}`, task) : api.create('/tasks', task)),
    refresh: ['task'],
  });

export const useDeleteTask = () =>
  useOrgMutation({
    request: (api, id) => api.delete(`/tasks/${id}`),
    optimistic: (cache, id) => cache.remove('task', id),
    refresh: ['task'],
  });

const STATUS_AFTER = { close: 'closed', pause: 'paused', resume: 'scheduled' };

/** `mutate('close' | 'pause' | 'resume')`. */
export const useTaskTransition = (id) =>
  useOrgMutation({
    request: (api, transition) => api.post(`/tasks/${id}/${transition}`),
    optimistic: (cache, transition) => cache.patch('task', id, { status: STATUS_AFTER[transition] }),
    refresh: ['task'],
  });

// Figures move with the clock and the roster too, and other people's names are not written to the device.
const LIVE = { staleTime: 0, refetchInterval: 60_000 };
const NAMED = { ...LIVE, persist: false };

export const useProgress = (id) => useOrgQuery({ ...partOf(id, '/progress'), ...LIVE });

export const useBreakdown = (id, groupId) =>
  useOrgQuery({ ...partOf(id, '/progress/groups', { groupId }), ...LIVE });

/** `filter` is `{ state }`, `{ locationId }` or `{ withoutLocation }`. */
export const useAssignees = (id, filter) => useOrgList({ ...partOf(id, '/assignments', filter), ...NAMED });

export const useAssignment = (id, userId) =>
  useOrgQuery({ ...partOf(id, `/assignments/${userId}`), ...NAMED });

export const useNewcomers = (id) => useOrgQuery({ ...partOf(id, '/newcomers'), ...LIVE });

const useFollowUp = (id, path) =>
  useOrgMutation({ request: (api, body) => api.post(`/tasks/${id}/${path}`, body), refresh: ['task'] });

export const useAddNewcomers = (id) => useFollowUp(id, 'newcomers');
export const useRemind = (id) => useFollowUp(id, 'remind');
export const useReopen = (id, userId) => useFollowUp(id, `assignments/${userId}/reopen`);
