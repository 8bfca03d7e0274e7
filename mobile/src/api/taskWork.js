import { discardEntry, enqueue } from './outbox';
import { allEntries } from './outbox/entries';

// Work on a task goes through the outbox, in a lane of the task's own, so that it arrives in order and once.

export const laneOfTask = (id) => `task/${id}`;

/** The location that a queued answer is for, if any. */
export const locationIdOf = (entry) => entry.steps.at(-1).body.locationId;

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
    replaces: `ticks/${task.id}`,
    steps: [{ type: 'request', method: 'put', path: `/tasks/${task.id}/ticks`, body: { checkedIds } }],
  });

/**
 * Queues "Mark done". `formSteps` upload the photos and send the response first.
 * `leavesOpen` says that the person has other locations still to answer for.
 */
export async function queueAnswer(task, { checkedIds, location, leavesOpen, formSteps }) {
  const work = workOn(task);
  const body = { checkedIds, locationId: location?.id, deviceAt: new Date().toISOString() };
  // An answer carries its own ticks, and takes the place of one that was refused for the same location.
  const superseded = allEntries().filter(
    (entry) =>
      entry.lane === work.lane &&
      (!entry.completes || (entry.status === 'refused' && locationIdOf(entry) === location?.id)),
  );
  await enqueue({
    ...work,
    label: task.locations.length > 1 ? `${task.title} · ${location.name}` : task.title,
    checkedIds,
    completes: true,
    leavesOpen,
    steps: [...formSteps, { type: 'request', path: `/tasks/${task.id}/done`, body }],
  });
  await Promise.all(superseded.map(({ id }) => discardEntry(id)));
}
