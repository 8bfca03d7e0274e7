import { isDeepStrictEqual } from 'node:util';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { loadManagedItem } from '#policies/items.js';
import { findCurrentVersion, findFormDetails, saveForm } from '#repositories/forms/forms.js';
import { createItem, removeItem, updateItem } from '../items/items.js';
import { createOnce } from '../shared/createOnce.js';
import { announceItemChange, notify } from '../shared/notify.js';
import { getForm } from './forms.js';

const CONTENT = ['title', 'description', 'language', 'translations', 'fields'];

const isSet = (value) => value != null && value !== '' && !isDeepStrictEqual(value, {});

/** A field as it is stored: with an id, and without empty keys, so that saving it unchanged changes nothing. */
const storedField = ({ id = newId(), ...field }) => ({
  id,
  ...Object.fromEntries(Object.entries(field).filter(([, value]) => isSet(value))),
});

/** The form after `changes`. Changing what a frozen version asks starts the next version. */
function revise(before, { status = before.status, fields, ...changes }) {
  const sent = JSON.parse(JSON.stringify({ ...changes, fields: fields?.map(storedField) }));
  const after = { ...before, ...sent, status };
  if (before.frozen && CONTENT.some((key) => !isDeepStrictEqual(after[key], before[key]))) {
    Object.assign(after, { version: before.version + 1, frozen: false, published: false });
  }
  if (status !== 'published') return after;
  if (!after.fields.length) throw invalid({ fields: problem('forms:problems.noFields') });
  return { ...after, frozen: true, published: true };
}

const tellAudience = (ctx, { id, audience }) => notify(ctx, { kind: 'form', id, audience });

export async function createForm(ctx, { clientId, audience, coOwnerIds, ...content }) {
  const formId = await createOnce(ctx, 'form', clientId, async (id) => {
    const blank = { description: '', language: ctx.actor.language, translations: {}, fields: [] };
    const form = revise({ id, version: 1, frozen: false, published: false, ...blank }, content);
    const item = await createItem(ctx, { id, kind: 'form', audience, coOwnerIds, live: form.published });
    await saveForm(ctx, form);
    announceItemChange(ctx, item);
    if (item.live) await tellAudience(ctx, item);
  });
  return getForm(ctx, formId, { original: true });
}

export async function changeForm(ctx, id, { audience, coOwnerIds, ...changes }) {
  const before = await loadManagedItem(ctx, 'form', id);
  const form = revise({ id, ...(await findCurrentVersion(ctx, id)) }, changes);
  const item = await updateItem(ctx, before, { audience, coOwnerIds, live: form.status === 'published' });
  await saveForm(ctx, form);
  announceItemChange(ctx, item);
  if (item.live && !before.publishedAt) await tellAudience(ctx, item);
  return getForm(ctx, id, { original: true });
}

/** Evidence is never deleted with a form: one that has any is archived instead. */
export async function deleteForm(ctx, id) {
  const item = await loadManagedItem(ctx, 'form', id);
  const { inTasks, responseCount } = await findFormDetails(ctx, id);
  if (inTasks || responseCount) throw new Refusal('FORM_IN_USE');
  await removeItem(ctx, item);
}
