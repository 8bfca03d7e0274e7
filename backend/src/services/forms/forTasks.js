import { wordForm } from '#domain/forms/wording.js';
import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { findCurrentVersion } from '#repositories/forms/forms.js';
import { deletePin, findPinnedVersion, savePin } from '#repositories/forms/pins.js';
import { findReadableItem } from '#repositories/items/items.js';
import { columnsFor } from './columns.js';
import { presentVersion } from './forms.js';

async function findAttachable(ctx, formId) {
  if (!ctx.actor || !(await findReadableItem(ctx, 'form', formId, { lock: 'share' }))) return null;
  const current = await findCurrentVersion(ctx, formId);
  return current.status !== 'archived' && current.fields.length ? current : null;
}

/**
 * Attaches the form's current version to a task, and returns its number; a null `formId` detaches. A job, or a
 * co-owner who cannot read the form, leaves the task with the version that it has.
 */
export async function pinForm(ctx, taskId, formId) {
  if (!formId) {
    await deletePin(ctx, taskId);
    return null;
  }
  const current = await findAttachable(ctx, formId);
  if (current) {
    await savePin(ctx, taskId, { formId, version: current.version });
    return current.version;
  }
  const pinned = await findPinnedVersion(ctx, taskId);
  if (pinned?.formId !== formId) throw invalid({ formId: problem('forms:problems.notAttachable') });
  return pinned.version;
}

export async function copyFormPin(ctx, fromTaskId, toTaskId) {
  const pinned = await findPinnedVersion(ctx, fromTaskId);
  if (pinned) await savePin(ctx, toTaskId, pinned);
}

// The caller has loaded the task through its policy before it uses either of these.

export async function formOfTask(ctx, taskId) {
  const pinned = await findPinnedVersion(ctx, taskId);
  return pinned ? presentVersion(ctx.actor, pinned.formId, pinned) : null;
}

export async function answerColumns(ctx, taskId) {
  const pinned = await findPinnedVersion(ctx, taskId);
  return columnsFor(ctx, pinned ? wordForm(pinned, ctx.actor.language).fields : []);
}
