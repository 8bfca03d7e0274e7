import { enqueue } from './outbox';

// Work on a task goes through the outbox, in a lane of the task's own, so that it arrives in order and once.

export const laneOfTask = (id) => `task/${id}`;

const workOn = (task) => ({
  orgId: task.orgId,
  lane: laneOfTask(task.id),
  label: task.title,
  item: { kind: 'task', id: task.id },
  refresh: ['task'],
});

export const queueTicks = (task, checkedIds) =>
  enqueue({
    ...workOn(task),
    checkedIds,
    silent: true,
    replaces: `ticks/${task.id}`,
    steps: [{ type: 'request', method: 'put', path: `/tasks/${task.id}/ticks`, body: { checkedIds } }],
  });

/** `formSteps` upload the photos and send the response first. */
export function queueCompletion(task, { checkedIds, locationId, formSteps }) {
  const body = { checkedIds, locationId, deviceAt: new Date().toISOString() };
  return enqueue({
    ...workOn(task),
    checkedIds,
    completes: true,
    replaces: `done/${task.id}`,
    steps: [...formSteps, { type: 'request', path: `/tasks/${task.id}/done`, body }],
  });
}
