import { isDeepStrictEqual } from 'node:util';
import { wasSent } from '#domain/tasks.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { loadManagedTask } from '#policies/tasks.js';
import { recountTask } from '#repositories/tasks/progress.js';
import { insertTask, lockTask, updateTask } from '#repositories/tasks/tasks.js';
import { holdFiles } from '../files/holding.js';
import { pinForm } from '../forms/forTasks.js';
import { createItem, removeItem, updateItem } from '../items/items.js';
import { holdRoster } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { createOnce } from '../shared/createOnce.js';
import { announceItemChange } from '../shared/notify.js';
import { sweep } from './assigning.js';
import { getTask, presentInFull } from './reading.js';
import { dispatch } from './sending.js';

const BLANK_TASK = {
  status: 'draft',
  description: '',
  checklist: [],
  translations: {},
  attachments: [],
  completion: 'everyone',
  autoAdd: false,
  remindBeforeMinutes: 60,
};

/** The columns that plain input sets. One kind of deadline takes the place of the other. */
function columnsOf({ description, checklist, ...input }) {
  return {
    ...(input.dueAt && { dueLocal: null }),
    ...(input.dueLocal && { dueAt: null }),
    ...input,
    ...(description !== undefined && { description: description ?? '' }),
    ...(checklist && { checklist: checklist.map((item) => ({ ...item, id: item.id ?? newId() })) }),
  };
}

/** Files and forms are reached through the item, so they are linked once it exists. */
async function linkedColumns(ctx, id, { attachments, formId }) {
  return {
    ...(attachments && { attachments: await holdFiles(ctx, { kind: 'item', id }, attachments) }),
    ...(formId !== undefined && { formId, formVersion: await pinForm(ctx, id, formId) }),
  };
}

function checkDeadline({ repeat, dueAt, dueLocal }) {
  if (repeat && (dueAt || dueLocal)) {
    throw invalid({ [dueAt ? 'dueAt' : 'dueLocal']: problem('tasks:problems.seriesDeadline') });
  }
}

export async function createTask(
  ctx,
  { clientId, status, audience, coOwnerIds, attachments, formId, ...input },
) {
  checkDeadline(input);
  const id = await createOnce(ctx, 'task', clientId, async (id) => {
    await holdRoster(ctx);
    await createItem(ctx, { id, kind: 'task', audience, coOwnerIds, live: false });
    const linked = await linkedColumns(ctx, id, { attachments, formId: formId ?? undefined });
    await insertTask(ctx, {
      id,
      ...BLANK_TASK,
      language: ctx.actor.language,
      ...columnsOf(input),
      ...linked,
    });
    await dispatch(ctx, await lockTask(ctx, id), status);
  });
  return getTask(ctx, id);
}

const sameMembers = (a, b) => isDeepStrictEqual(new Set(a), new Set(b));

const sameAudience = (a, b) =>
  a.allOrg === b.allOrg && sameMembers(a.groupIds, b.groupIds) && sameMembers(a.userIds, b.userIds);

/** What people were asked to do stays as it was sent. Repeating it unchanged is no change. */
function withoutFixedParts(
  task,
  { checklist, formId, completion, audience, status, sendAt, repeat, ...free },
) {
  const kept = task.checklist.map(({ id, ...item }, index) =>
    checklist?.[index]?.id ? { id, ...item } : item,
  );
  const changed = [
    checklist && !isDeepStrictEqual(checklist, kept),
    formId !== undefined && formId !== task.formId,
    completion && completion !== task.completion,
    audience && !sameAudience(audience, task.audience),
    sendAt && +new Date(sendAt) !== +task.sendAt,
    status === 'draft',
    repeat,
  ];
  if (changed.some(Boolean)) throw new Refusal('TASK_ALREADY_SENT');
  return free;
}

async function followChange(ctx, before, task) {
  const deadlineMoved = +task.dueAt !== +before.dueAt || task.dueLocal !== before.dueLocal;
  if (deadlineMoved) await sweep(ctx, task, 'update');
  if (task.autoAdd && !before.autoAdd) await sweep(ctx, await lockTask(ctx, task.id), 'add');
  if (task.remindBeforeMinutes !== before.remindBeforeMinutes) await recountTask(ctx, task);
  announceItemChange(ctx, task);
}

export async function changeTask(ctx, id, changes) {
  await holdRoster(ctx);
  const before = await loadManagedTask(ctx, id);
  if (before.status === 'closed') throw new Refusal('TASK_CLOSED');
  // Until a task is sent, each save takes its form's newest version.
  const allowed = wasSent(before)
    ? withoutFixedParts(before, changes)
    : { formId: before.formId, ...changes };
  const { status, audience, coOwnerIds, attachments, formId, ...input } = allowed;
  const columns = { id, ...columnsOf(input), ...(await linkedColumns(ctx, id, { attachments, formId })) };
  checkDeadline({ ...before, ...columns });
  await updateTask(ctx, id, columns);
  if (audience || coOwnerIds) await updateItem(ctx, before, { audience, coOwnerIds });

  const task = await lockTask(ctx, id);
  if (wasSent(before)) await followChange(ctx, before, task);
  else await dispatch(ctx, task, status ?? (before.status === 'draft' ? 'draft' : 'sent'));
  // A co-owner may just have stepped down, and still gets this one reply.
  return presentInFull(ctx, await lockTask(ctx, id));
}

export async function closeTask(ctx, id) {
  const task = await loadManagedTask(ctx, id);
  if (task.status === 'closed') return getTask(ctx, id);
  if (!wasSent(task) && (!task.repeat || task.status === 'draft')) throw new Refusal('TASK_NOT_SENT');
  const stopped = { nextRunAt: null, nextReminderAt: null, sweep: null, sweepAfter: null };
  if (task.sweep) await recountTask(ctx, task);
  await updateTask(ctx, id, { status: 'closed', closedAt: ctx.now, ...stopped });
  await audit(ctx, 'task.closed', id);
  announceItemChange(ctx, task);
  return getTask(ctx, id);
}

export async function deleteTask(ctx, id) {
  const task = await loadManagedTask(ctx, id);
  if (wasSent(task)) throw new Refusal('TASK_ALREADY_SENT');
  await removeItem(ctx, task);
}
