import { ownersOf } from '#policies/items.js';
import { listUserIdsWithin } from '#repositories/members/groupMembers.js';
import { followGroupMove, listTaskIdsDueIn } from '#repositories/tasks/locations.js';
import { listTasksTouching, sweepLocalDeadlines } from '#repositories/tasks/sweeps.js';
import { lockRunningTasks } from '#repositories/tasks/tasks.js';
import { announceChange } from '../shared/notify.js';
import { continueSweep, moveLocationDeadlines, PEOPLE_AT_ONCE, reconcile } from './assigning.js';
import { moveSeriesToZone } from './schedules.js';

// How running tasks follow changes to people, groups and time zones. Callers have locked the roster.

async function followSome(ctx, userIds) {
  const touched = new Map((await listTasksTouching(ctx, userIds)).map((row) => [row.id, row.userIds]));
  if (!touched.size) return [];
  const tasks = await lockRunningTasks(ctx, [...touched.keys()]);
  return reconcile(
    ctx,
    tasks.map((task) => ({ task, userIds: touched.get(task.id), adds: task.autoAdd })),
  );
}

/** Returns the tasks that changed. */
async function followPeople(ctx, userIds) {
  const changed = new Map();
  for (let from = 0; from < userIds.length; from += PEOPLE_AT_ONCE) {
    const tasks = await followSome(ctx, userIds.slice(from, from + PEOPLE_AT_ONCE));
    for (const task of tasks) changed.set(task.id, task);
  }
  return [...changed.values()];
}

export async function membersChanged(ctx, userIds) {
  // The people themselves fetch everything again anyway, as their access has changed.
  for (const task of await followPeople(ctx, userIds)) announceChange(ctx, task, ownersOf(task));
}

async function followZonesEverywhere(ctx) {
  for (const task of await sweepLocalDeadlines(ctx)) ctx.afterCommit(() => continueSweep(ctx.runtime, task));
}

async function followZoneOfLocations(ctx, groupId) {
  const tasks = await lockRunningTasks(ctx, await listTaskIdsDueIn(ctx, groupId));
  await moveLocationDeadlines(ctx, tasks, groupId);
}

/** A few people are dealt with in this transaction, and many by sweeps after it. */
async function followZoneOf(ctx, groupId) {
  const userIds = await listUserIdsWithin(ctx, groupId, PEOPLE_AT_ONCE + 1);
  if (userIds.length > PEOPLE_AT_ONCE) return followZonesEverywhere(ctx);
  await followZoneOfLocations(ctx, groupId);
  for (const task of await followPeople(ctx, userIds)) {
    announceChange(ctx, task, [...ownersOf(task), groupId]);
  }
}

/** The people of a group that moved have been through membersChanged already. */
export async function groupChanged(ctx, group, before) {
  if (group.parentId !== before.parentId) {
    await followGroupMove(ctx, group.id);
    await followZoneOfLocations(ctx, group.id);
  } else if (group.timeZone !== before.timeZone) {
    await followZoneOf(ctx, group.id);
  }
}

export async function organizationChanged(ctx, { timeZone }, before) {
  if (timeZone === before.timeZone) return;
  await moveSeriesToZone(ctx, before.timeZone, timeZone);
  await followZonesEverywhere(ctx);
}
