import { audienceOf } from '#domain/audiences.js';
import { isPerLocation } from '#domain/tasks.js';
import { settleAssignments } from '#repositories/tasks/locations.js';
import * as placements from '#repositories/tasks/placements.js';
import { recountTask } from '#repositories/tasks/progress.js';
import { lockTask, updateTask } from '#repositories/tasks/tasks.js';
import { holdRoster } from '../members/roster.js';
import { inOrganization } from '../shared/context.js';
import { announceItemChange, notify } from '../shared/notify.js';
import { instantIn } from './calendar.js';

// A sweep brings a task's assignments in line with its audience: 'send' makes them all, 'add' makes the missing ones,
// and 'update' only moves those that exist. Each does the work of the next too. Callers hold the roster and the task.
const SWEEPS = ['send', 'add', 'update'];

/** People in one transaction: few enough that other requests hardly wait for the embedded database. */
export const PEOPLE_AT_ONCE = 2500;

export const notifyPeople = (ctx, taskId, userIds) =>
  notify(ctx, { kind: 'task', id: taskId, audience: audienceOf(userIds) });

async function deadlinesOf(ctx, { dueAt, dueLocal }) {
  if (!dueLocal) return { zones: [], dueAts: [], fallback: dueAt };
  const { own, zones } = await placements.listTimeZones(ctx);
  const [fallback, ...dueAts] = await Promise.all([own, ...zones].map((zone) => instantIn(zone, dueLocal)));
  return { zones, dueAts, fallback };
}

/** One step of a sweep, for the people in `who`. Returns whether any assignment changed. */
export async function reconcile(ctx, task, who, kind) {
  const { changed, addedIds } = await placements.reconcileAssignments(ctx, task, who, {
    deadlines: await deadlinesOf(ctx, task),
    adds: kind !== 'update',
    listsAdded: kind === 'add',
  });
  const settles = changed > 0 && isPerLocation(task) && task.doneCount > 0;
  const settled = new Set(settles ? await settleAssignments(ctx, task.id, who) : []);
  const asked = addedIds.filter((id) => !settled.has(id));
  if (asked.length) await notifyPeople(ctx, task.id, asked);
  return changed > 0;
}

export async function moveLocationDeadlines(ctx, task) {
  await placements.moveLocationDeadlines(ctx, task.id, await deadlinesOf(ctx, task));
}

async function finishSweep(ctx, task, kind) {
  if (kind !== 'send') await moveLocationDeadlines(ctx, task);
  await recountTask(ctx, task);
  if (kind === 'send') await notify(ctx, { kind: 'task', id: task.id, audience: task.audience });
  announceItemChange(ctx, kind === 'send' ? { ...task, live: false } : task);
}

async function sweepNextRange(ctx, id) {
  await holdRoster(ctx);
  const task = await lockTask(ctx, id);
  if (!task.sweep) return false;
  const upTo = await placements.findRangeEnd(ctx, task.sweepAfter, PEOPLE_AT_ONCE);
  await reconcile(ctx, task, { after: task.sweepAfter, upTo }, task.sweep);
  await updateTask(ctx, id, { sweep: upTo && task.sweep, sweepAfter: upTo });
  if (!upTo) await finishSweep(ctx, task, task.sweep);
  return Boolean(upTo);
}

/** Each range commits with the mark of how far it came, so any server can go on from there after a crash. */
export async function continueSweep(runtime, { orgId, id }, actor) {
  while (await inOrganization(runtime, orgId, (ctx) => sweepNextRange({ ...ctx, actor }, id)));
}

/** A few people are dealt with in this transaction; many right after it, before the reply leaves. */
export async function sweep(ctx, task, kind) {
  const userIds = await placements.listConcerned(ctx, task, kind, PEOPLE_AT_ONCE + 1);
  if (userIds.length <= PEOPLE_AT_ONCE) {
    await reconcile(ctx, task, { userIds }, kind);
    if (!task.sweep) return finishSweep(ctx, task, kind);
  }
  const widest = SWEEPS.find((candidate) => candidate === kind || candidate === task.sweep);
  await updateTask(ctx, task.id, { sweep: widest, sweepAfter: null });
  ctx.afterCommit(() => continueSweep(ctx.runtime, task, ctx.actor));
}
