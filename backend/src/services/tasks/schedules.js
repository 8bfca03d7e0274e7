import { Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { mayActAs } from '#policies/actors.js';
import { eligibleOwners } from '#policies/items.js';
import { loadManagedTask } from '#policies/tasks.js';
import { reachesAnyone } from '#repositories/audiences/recipients.js';
import {
  insertTask,
  listDueWork,
  listRunningSeries,
  lockTask,
  updateTask,
} from '#repositories/tasks/tasks.js';
import { holdFiles } from '../files/holding.js';
import { copyFormPin, pinForm } from '../forms/forTasks.js';
import { createItem } from '../items/items.js';
import { holdRoster } from '../members/roster.js';
import { loadActor } from '../shared/callers.js';
import { acrossOrganizations, inOrganization } from '../shared/context.js';
import { announceItemChange } from '../shared/notify.js';
import { continueSweep } from './assigning.js';
import { latestRun, nextRun, runDeadline, wallClockIn, instantIn } from './calendar.js';
import { getTask } from './reading.js';
import { remindBeforeDeadlines } from './reminders.js';
import { firstRunOf, send } from './sending.js';

const COPIED_TO_RUNS = [
  'language',
  'title',
  'description',
  'checklist',
  'translations',
  'attachments',
  'formId',
  'completion',
  'autoAdd',
  'remindBeforeMinutes',
];

/** Makes a task of one run, by whoever answers for the series. */
async function createRun(ctx, series, steward, dueLocal) {
  const id = newId();
  const coOwnerIds = await eligibleOwners(ctx, series.coOwnerIds);
  await createItem(
    { ...ctx, actor: steward },
    { id, kind: 'task', audience: series.audience, coOwnerIds, live: false },
  );
  const copied = Object.fromEntries(COPIED_TO_RUNS.map((column) => [column, series[column]]));
  // Each run asks the form's newest version.
  const formVersion = series.formId && (await pinForm({ ...ctx, actor: steward }, series.id, series.formId));
  await insertTask(ctx, { ...copied, id, status: 'draft', seriesId: series.id, formVersion, dueLocal });
  if (series.attachments.length) await holdFiles(ctx, { kind: 'item', id }, series.attachments);
  if (series.formId) await copyFormPin(ctx, series.id, id);
  return lockTask(ctx, id);
}

async function runSeries(ctx, series, steward, hasRecipients) {
  const zone = steward.organization.timeZone;
  const nextRunAt = await nextRun(series, zone, ctx.now);
  await updateTask(
    ctx,
    series.id,
    nextRunAt ? { nextRunAt } : { nextRunAt, status: 'closed', closedAt: ctx.now },
  );
  if (!hasRecipients) return;
  const dueLocal = await runDeadline(series.repeat, zone, await latestRun(series, zone, ctx.now));
  await send(ctx, await createRun(ctx, series, steward, dueLocal));
}

/** The time of the next run moves on under the task's lock, so a run happens once however many servers try. */
async function runIfDue(ctx, id) {
  await holdRoster(ctx);
  const task = await lockTask(ctx, id);
  if (!task?.nextRunAt || task.nextRunAt > ctx.now) return;
  const steward = await loadActor(ctx, task.stewardId);
  if (!mayActAs(steward, 'manager')) return;
  const hasRecipients = await reachesAnyone(ctx, task.audience);
  if (task.repeat) await runSeries(ctx, task, steward, hasRecipients);
  else if (hasRecipients) await send(ctx, task);
  else await updateTask(ctx, id, { status: 'draft', nextRunAt: null });
  announceItemChange(ctx, task);
}

const WORK = {
  run: (runtime, { orgId, id }) => inOrganization(runtime, orgId, (ctx) => runIfDue(ctx, id)),
  sweep: continueSweep,
  remind: (runtime, { orgId, id }) => inOrganization(runtime, orgId, (ctx) => remindBeforeDeadlines(ctx, id)),
};

/** Sends what is due, takes up interrupted sweeps, and reminds before deadlines. */
export async function advanceTasks(runtime) {
  for (const due of await acrossOrganizations(runtime, listDueWork, { readOnly: true })) {
    // One task's failure must not hold up everyone else's.
    await WORK[due.work](runtime, due).catch((err) => runtime.log.error({ err, ...due }, 'task work failed'));
  }
}

/** Keeps each series' next run at the same time of day when the organization changes its zone. */
export async function moveSeriesToZone(ctx, from, to) {
  for (const { id, nextRunAt } of await listRunningSeries(ctx)) {
    await updateTask(ctx, id, { nextRunAt: await instantIn(to, await wallClockIn(from, nextRunAt)) });
  }
}

async function changeSeries(ctx, id, changesFor) {
  const series = await loadManagedTask(ctx, id);
  if (series.status === 'closed') throw new Refusal('TASK_CLOSED');
  if (!series.repeat || series.status === 'draft') throw new Refusal('TASK_NOT_SCHEDULED');
  await updateTask(ctx, id, await changesFor(series));
  announceItemChange(ctx, series);
  return getTask(ctx, id);
}

export const pauseSeries = (ctx, id) => changeSeries(ctx, id, () => ({ status: 'paused', nextRunAt: null }));

export const resumeSeries = (ctx, id) =>
  changeSeries(ctx, id, async (series) => ({
    status: 'scheduled',
    nextRunAt: series.nextRunAt ?? (await firstRunOf(ctx, series)),
  }));
