import { isPartner } from '#domain/roles.js';
import { forbidden, found, Refusal } from '#core/errors.js';
import { findReadableTask } from '#repositories/tasks/tasks.js';
import { followUpScope, managesItem, ownsItem, seesTotals } from './items.js';

/** The way to a task: 404 unless the actor may read it. Whatever changes it or its assignments takes `lock`. */
export const loadTask = async (ctx, id, options) => found(await findReadableTask(ctx, id, options));

export async function loadManagedTask(ctx, id, options = { lock: true }) {
  const task = await loadTask(ctx, id, options);
  if (!managesItem(ctx.actor, task)) throw forbidden();
  return task;
}

/** A task, and the people whose work on it the actor may see, remind and reopen. */
export async function loadFollowedTask(ctx, id, options) {
  const task = await loadTask(ctx, id, options);
  return { task, scope: followUpScope(ctx.actor, task) };
}

/** Assignments change only between sending and closing. */
export function requireRunning(task) {
  if (task.status === 'closed') throw new Refusal('TASK_CLOSED');
  if (task.status !== 'sent') throw new Refusal('TASK_NOT_SENT');
}

/** Schedule, translations and co-owners. */
export const seesSettings = (actor, task) => !isPartner(actor.role) && ownsItem(actor, task);

/** A partner's history names nobody but the partner and the task's author. */
export const seesWhoActed = (actor, task, userId) =>
  !isPartner(actor.role) || userId === actor.userId || userId === task.authorId;

/** Colleagues see who answered for their location, but not the answer. */
export const seesAnswerOf = (actor, userId) => seesTotals(actor) || userId === actor.userId;

/** Whose history the actor reads: a manager's is that of everyone they follow up, and anyone else's their own. */
export const historyScope = (actor, task) =>
  seesTotals(actor) ? followUpScope(actor, task) : { userId: actor.userId, groupIds: [] };
