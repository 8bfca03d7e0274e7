import { problem } from '#domain/validation.js';
import { found, invalid, Refusal } from '#core/errors.js';
import { coversGroup } from '#policies/people.js';
import { loadFollowedTask, requireRunning } from '#policies/tasks.js';
import {
  findAssignment,
  listAssignees,
  listUnfinished,
  updateAssignment,
} from '#repositories/tasks/assignments.js';
import { insertEvent } from '#repositories/tasks/events.js';
import { reopenLocation } from '#repositories/tasks/locations.js';
import { recountTask } from '#repositories/tasks/progress.js';
import { holdRoster } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { announceProgress } from './announcing.js';
import { moveLocationDeadlines, notifyPeople, reconcile } from './assigning.js';
import { presentAssignment } from './presenting.js';
import { locationsOf } from './reading.js';

async function reopenForLocation(ctx, task, candidates, event) {
  if (!candidates.length) throw new Refusal('TASK_NOT_DONE');
  if (candidates.length > 1) throw invalid({ locationId: problem('tasks:problems.chooseLocation') });
  const [location] = candidates;
  await insertEvent(ctx, { ...event, locationId: location.locationId, userId: location.answeredBy[0] });
  const userIds = await reopenLocation(ctx, location, event.reason);
  await moveLocationDeadlines(ctx, [task]);
  return userIds;
}

async function reopenForPerson(ctx, assignment, event) {
  if (!assignment.doneAt || !assignment.counted) throw new Refusal('TASK_NOT_DONE');
  const { userId } = assignment;
  await insertEvent(ctx, { ...event, userId });
  await updateAssignment(ctx, assignment, {
    doneAt: null,
    responseId: null,
    reopenedAt: ctx.now,
    reopenReason: event.reason,
  });
  return [userId];
}

export async function reopen(ctx, id, userId, { reason, locationId }) {
  await holdRoster(ctx);
  const { task, scope } = await loadFollowedTask(ctx, id, { lock: true });
  requireRunning(task);
  const assignment = found((await listAssignees(ctx, id, { scope, userId, limit: 1 }))[0]);
  const locations = await locationsOf(ctx, task, assignment);
  const candidates = locations.filter(
    (location) =>
      location.doneAt && coversGroup(scope, location) && (!locationId || location.locationId === locationId),
  );
  const event = { taskId: id, kind: 'reopened', reason: reason || null };
  const userIds = await (locations.length
    ? reopenForLocation(ctx, task, candidates, event)
    : reopenForPerson(ctx, assignment, event));

  // Completed work had stopped following the roster and the deadline.
  await reconcile(ctx, [{ task, userIds, adds: false }]);
  await recountTask(ctx, task);
  await audit(ctx, 'task.reopened', id, { userId });
  await notifyPeople(ctx, id, await listUnfinished(ctx, id, userIds));
  await announceProgress(ctx, task, userId, userIds);
  return presentAssignment(ctx, task, await findAssignment(ctx, id, userId));
}
