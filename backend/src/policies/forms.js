import { found } from '#core/errors.js';
import { findReadablePin, ownsTaskWithForm } from '#repositories/forms/pins.js';
import { findReadableItem } from '#repositories/items/items.js';
import { managesItem, seesTotals } from './items.js';
import { ownGroupsScope } from './people.js';

/**
 * Which responses the actor reads: their own and, for a manager, all to the forms and tasks that they own, and those
 * of their own groups (`followsUp`) to the others that they read.
 */
export const responseReach = (actor) => ({ followsUp: seesTotals(actor) && ownGroupsScope(actor) });

/** The way to a form's responses, or to those given through one task: 404 unless the actor reads the form or task. */
export async function selectResponses(ctx, formId, taskId) {
  const form = await findReadableItem(ctx, 'form', formId);
  const pin = taskId || !form ? found(await findReadablePin(ctx, formId, taskId)) : null;
  const task = taskId && (await findReadableItem(ctx, 'task', taskId));
  const everything = [form, task].some((item) => item && managesItem(ctx.actor, item));
  if (everything) return { formId, taskId, pin, reach: { everything } };
  const reach = responseReach(ctx.actor);
  const ownsNone = reach.followsUp && (Boolean(taskId) || !(await ownsTaskWithForm(ctx, formId)));
  return { formId, taskId, pin, reach: { ...reach, ownsNone } };
}

/** A photo or signature is evidence from the person who answers, so being able to read a file is not enough. */
export const mayAnswerWith = (actor, file) => file.uploaderId === actor.userId;
