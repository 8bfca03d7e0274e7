import { audienceOf } from '#domain/audiences.js';
import { isPerLocation } from '#domain/tasks.js';
import { settleAssignments } from '#repositories/tasks/locations.js';
import { recountTask } from '#repositories/tasks/progress.js';
import * as reconciling from '#repositories/tasks/reconciling.js';
import * as sweeps from '#repositories/tasks/sweeps.js';
import { lockTask, updateTask } from '#repositories/tasks/tasks.js';
import { holdRoster } from '../members/roster.js';
import { inOrganization } from '../shared/context.js';
import { announceItemChange, notify } from '../shared/notify.js';
import { withDeadlines } from './deadlines.js';

// A sweep brings a task's assignments in line with its audience: 'send' makes them all, 'add' makes the missing ones,
// and 'update' only moves those that exist. Each does the work of the next too. Callers hold the roster and the task.
const SWEEPS = ['send', 'add', 'update'];

/** People in one transaction: few enough that other requests hardly wait for the embedded database. */
export const PEOPLE_AT_ONCE = 2500;
/** On PostgreSQL, only changes to the same task and to the roster wait for a sweep's transaction. */
const PEOPLE_AT_ONCE_ON_POSTGRES = 25_000;

export const notifyPeople = (ctx, taskId, userIds) =>
  notify(ctx, { kind: 'task', id: taskId, audience: audienceOf(userIds) });

/**
 * Has each `{ task, userIds, adds }` follow the roster for its people, or for a `range` of user ids. Those who are
 * added hear of it, unless `quiet`. Returns the tasks in which any assignment changed.
 */
export async function reconcile(ctx, steps, { range, quiet } = {}) {
  const options = { range, listsAdded: !quiet };
  const changes = await reconciling.reconcileAssignments(ctx, await withDeadlines(ctx, steps), options);
  const stepOf = new Map(steps.map((step) => [step.task.id, step]));
  for (const { taskId, addedIds } of changes) {
    const { task, userIds } = stepOf.get(taskId);
    const settles = isPerLocation(task) && task.doneCount > 0;
    const settled = new Set(settles ? await settleAssignments(ctx, taskId, range ?? { userIds }) : []);
    const asked = addedIds.filter((id) => !settled.has(id));
    if (asked.length) await notifyPeople(ctx, taskId, asked);
  }
  return changes.map(({ taskId }) => stepOf.get(taskId).task);
}

/** A send tells its whole audience at once, when it is through. */
const sweepPeople = (ctx, task, kind, { userIds, range }) =>
  reconcile(ctx, [{ task, userIds, adds: kind !== 'update' }], { range, quiet: kind === 'send' });

/** `groupId` narrows it to the locations at or below that group. */
export async function moveLocationDeadlines(ctx, tasks, groupId) {
  const steps = tasks.map((task) => ({ task }));
  await reconciling.moveLocationDeadlines(ctx, await withDeadlines(ctx, steps), groupId);
}

async function finishSweep(ctx, task, kind) {
  if (kind !== 'send') await moveLocationDeadlines(ctx, [task]);
  await recountTask(ctx, task);
  if (kind === 'send') await notify(ctx, { kind: 'task', id: task.id, audience: task.audience });
  announceItemChange(ctx, kind === 'send' ? { ...task, live: false } : task);
}

/** An update goes through the task's own people, and the other sweeps through the organization's. */
async function nextPart(ctx, task) {
  const after = task.sweepAfter;
  const size = ctx.runtime.database.embedded ? PEOPLE_AT_ONCE : PEOPLE_AT_ONCE_ON_POSTGRES;
  if (task.sweep === 'update') {
    const userIds = await sweeps.listUndone(ctx, task, { after, limit: size });
    return { userIds, upTo: userIds[size - 1] ?? null };
  }
  const upTo = await sweeps.findRangeEnd(ctx, after, size);
  return { range: { after, upTo }, upTo };
}

async function sweepNextRange(ctx, id) {
  await holdRoster(ctx);
  const task = await lockTask(ctx, id);
  if (!task.sweep) return false;
  const { upTo, ...people } = await nextPart(ctx, task);
  await sweepPeople(ctx, task, task.sweep, people);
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
  const userIds = await sweeps.listConcerned(ctx, task, kind, PEOPLE_AT_ONCE + 1);
  if (userIds.length <= PEOPLE_AT_ONCE) {
    await sweepPeople(ctx, task, kind, { userIds });
    if (!task.sweep) return finishSweep(ctx, task, kind);
  }
  const widest = SWEEPS.find((candidate) => candidate === kind || candidate === task.sweep);
  await updateTask(ctx, task.id, { sweep: widest, sweepAfter: null });
  ctx.afterCommit(() => continueSweep(ctx.runtime, task, ctx.actor));
}
