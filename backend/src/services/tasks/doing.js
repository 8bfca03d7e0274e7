import { missingTicks } from '#domain/tasks.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { loadTask, requireRunning } from '#policies/tasks.js';
import { findAssignment, updateAssignment } from '#repositories/tasks/assignments.js';
import { insertEvent } from '#repositories/tasks/events.js';
import { answerForLocation, settleAssignments } from '#repositories/tasks/locations.js';
import { addToDoneCount } from '#repositories/tasks/tasks.js';
import { createOnce } from '../shared/createOnce.js';
import { announceProgress } from './announcing.js';
import { presentAssignment } from './presenting.js';
import { locationsOf } from './reading.js';

/** The actor's assignment on a running task, with the locations that it answers for. */
async function loadWork(ctx, task) {
  requireRunning(task);
  const assignment = await findAssignment(ctx, task.id, ctx.actor.userId);
  if (!assignment || assignment.withdrawnAt) throw new Refusal('TASK_NOT_ASSIGNED');
  return { assignment, locations: await locationsOf(ctx, task, assignment) };
}

/** Someone whose colleague was quicker may still hand in their own answer. */
function requireUnanswered({ assignment, locations }) {
  const answered = locations.length
    ? locations.every(({ answeredBy }) => answeredBy.includes(assignment.userId))
    : assignment.doneAt;
  if (answered) throw new Refusal('TASK_ALREADY_DONE');
}

function knownTicks(task, checkedIds) {
  const known = task.checklist.map(({ id }) => id).filter((id) => checkedIds.includes(id));
  if (known.length < new Set(checkedIds).size)
    throw invalid({ checkedIds: problem('tasks:problems.unknownTick') });
  return known;
}

export async function saveTicks(ctx, id, { checkedIds }) {
  const task = await loadTask(ctx, id, { lock: true });
  const work = await loadWork(ctx, task);
  requireUnanswered(work);
  const ticked = await updateAssignment(ctx, work.assignment, { checkedIds: knownTicks(task, checkedIds) });
  return presentAssignment(ctx, task, ticked);
}

/** A response to the task's form waits on the assignment until it is marked done. */
export async function keepResponse(ctx, { taskId, responseId }) {
  const work = await loadWork(ctx, await loadTask(ctx, taskId, { lock: true }));
  if (!work.assignment.counted) throw new Refusal('TASK_NOT_ASSIGNED');
  requireUnanswered(work);
  await updateAssignment(ctx, work.assignment, { responseId });
}

function requireComplete(task, { checkedIds, responseId }) {
  const missing = missingTicks(task.checklist, checkedIds).map((id) => [
    id,
    problem('tasks:problems.tickMissing'),
  ]);
  if (task.formId && !responseId) missing.push(['form', problem('tasks:problems.responseMissing')]);
  if (missing.length) throw new Refusal('TASK_INCOMPLETE', { fields: Object.fromEntries(missing) });
}

/** The location that was named, or else the only one that the answer can be meant for. */
function chooseLocation({ assignment, locations }, locationId) {
  const named = locations.filter((location) => location.locationId === locationId);
  const outstanding = locations.filter(({ doneAt }) => !doneAt);
  const own = locations.find(({ answeredBy }) => answeredBy.includes(assignment.userId));
  const candidates = locationId ? named : outstanding.length ? outstanding : [own ?? locations[0]];
  if (candidates.length !== 1) throw invalid({ locationId: problem('tasks:problems.chooseLocation') });
  return candidates[0];
}

async function completeForLocation(ctx, task, { assignment, locations }, location, answer) {
  const { userId } = assignment;
  const { locationId } = location;
  await answerForLocation(ctx, location, userId);
  await insertEvent(ctx, { ...answer, kind: location.doneAt ? 'extra' : 'done', locationId });
  // Another of their locations needs ticks and a response of its own.
  const spent =
    locations.length > 1 ? { checkedIds: [], responseId: null } : { checkedIds: answer.checkedIds };
  await updateAssignment(ctx, assignment, spent);
  if (!location.doneAt) await addToDoneCount(ctx, task.id, 1);
  await announceProgress(ctx, task, userId, await settleAssignments(ctx, task.id, { locationId }));
}

async function completeForOneself(ctx, task, assignment, answer) {
  await updateAssignment(ctx, assignment, { doneAt: ctx.now, checkedIds: answer.checkedIds });
  await insertEvent(ctx, { ...answer, kind: 'done' });
  if (assignment.counted) await addToDoneCount(ctx, task.id, 1);
  await announceProgress(ctx, task, assignment.userId);
}

async function complete(ctx, task, { checkedIds, locationId, deviceAt }) {
  const work = await loadWork(ctx, task);
  const { userId, responseId, counted, doneAt } = work.assignment;
  const location = work.locations.length ? chooseLocation(work, locationId) : null;
  if (location ? location.answeredBy.includes(userId) : doneAt) return;

  const ticks = checkedIds ? knownTicks(task, checkedIds) : work.assignment.checkedIds;
  const answer = { taskId: task.id, userId, checkedIds: ticks, responseId, deviceAt };
  // Nothing is asked of someone who only follows along: for them, done takes it off the list.
  if (counted) requireComplete(task, answer);
  if (location) await completeForLocation(ctx, task, work, location, answer);
  else await completeForOneself(ctx, task, work.assignment, answer);
}

export async function markDone(ctx, id, { clientId, ...input }) {
  const task = await loadTask(ctx, id, { lock: true });
  await createOnce(ctx, `task-done:${id}`, clientId, () => complete(ctx, task, input));
  return presentAssignment(ctx, task, await findAssignment(ctx, id, ctx.actor.userId));
}
