import { itemPrincipals } from '#policies/items.js';
import { listAssignmentsOf } from '#repositories/tasks/assignments.js';
import { eraseReasonsAbout, listEventsAbout } from '#repositories/tasks/events.js';
import { countToDo } from '#repositories/tasks/lists.js';
import { followGroupMove } from '#repositories/tasks/locations.js';
import { recountTask } from '#repositories/tasks/progress.js';
import {
  listTaskIdsTouching,
  listTasksBy,
  lockTask,
  sweepLocalDeadlines,
} from '#repositories/tasks/tasks.js';
import { announceChange } from '../shared/notify.js';
import { continueSweep, reconcile } from './assigning.js';
import { moveSeriesToZone } from './schedules.js';

export { keepResponse as taskResponded } from './doing.js';

export async function membersChanged(ctx, userIds) {
  for (const id of await listTaskIdsTouching(ctx, userIds)) {
    const task = await lockTask(ctx, id);
    if (task.status !== 'sent') continue;
    if (!(await reconcile(ctx, task, { userIds }, task.autoAdd ? 'add' : 'update'))) continue;
    await recountTask(ctx, task);
    // The people themselves fetch everything again anyway, as their access has changed.
    announceChange(ctx, task, itemPrincipals(task).owners);
  }
}

async function followZones(ctx) {
  for (const id of await sweepLocalDeadlines(ctx)) {
    ctx.afterCommit(() => continueSweep(ctx.runtime, { orgId: ctx.orgId, id }));
  }
}

export async function groupChanged(ctx, group, before) {
  const moved = group.parentId !== before.parentId;
  if (moved) await followGroupMove(ctx, group.id);
  if (moved || group.timeZone !== before.timeZone) await followZones(ctx);
}

export async function organizationChanged(ctx, { timeZone }, before) {
  if (timeZone === before.timeZone) return;
  await moveSeriesToZone(ctx, before.timeZone, timeZone);
  await followZones(ctx);
}

export const countUnread = async (ctx, actors) => ({ tasks: await countToDo(ctx, actors) });

export const exportPerson = async (ctx, userId) => ({
  tasks: await listTasksBy(ctx, userId),
  assignments: await listAssignmentsOf(ctx, userId),
  assignmentHistory: await listEventsAbout(ctx, userId),
});

export const erasePerson = eraseReasonsAbout;
