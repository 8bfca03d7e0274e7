import { isDeepStrictEqual } from 'node:util';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { loadManagedItem } from '#policies/items.js';
import { findCurrentVersion, findFormDetails, saveForm } from '#repositories/forms/forms.js';
import { findItemAsSaved } from '#repositories/items/items.js';
import { createItem, removeItem, updateItem } from '../items/items.js';
import { createOnce } from '../shared/createOnce.js';
import { announceItemChange, notify } from '../shared/notify.js';
import { getForm, presentInFull } from './forms.js';

const CONTENT = ['title', 'description', 'language', 'translations', 'fields'];

const isEmpty = (value) =>
  value == null || value === '' || (typeof value === 'object' && Object.values(value).every(isEmpty));

/** Without its empty keys at any depth, so that saving a form unchanged changes nothing, however it is spelled. */
function compact(value) {
  if (typeof value !== 'object' || Array.isArray(value)) return value;
  const kept = Object.entries(value).filter(([, part]) => !isEmpty(part));
  return Object.fromEntries(kept.map(([key, part]) => [key, compact(part)]));
}

const storedField = ({ id = newId(), ...field }) => ({ id, ...compact(field) });

// A language counts as offered even before its title is translated.
const storedTranslations = (translations) =>
  Object.fromEntries(
    Object.entries(translations).map(([tag, { machine, ...words }]) => [
      tag,
      compact({ ...words, machine: machine || null }),
    ]),
  );

/** The form after `changes`. Changing what a frozen version asks starts the next version. */
function revise(before, { fields = before.fields, translations = before.translations, ...changes }) {
  const content = { fields: fields.map(storedField), translations: storedTranslations(translations) };
  const after = { ...before, ...changes, ...content };
  if (before.frozen && CONTENT.some((key) => !isDeepStrictEqual(after[key], before[key]))) {
    Object.assign(after, { version: before.version + 1, frozen: false, published: false });
  }
  if (after.status !== 'published') return after;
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
  // A co-owner may just have stepped down, and still gets this one reply.
  return presentInFull(ctx, await findItemAsSaved(ctx, 'form', id), { original: true });
}

/** Evidence is never deleted with a form: one that has any is archived instead. */
export async function deleteForm(ctx, id) {
  const item = await loadManagedItem(ctx, 'form', id);
  const { inTasks, responseCount } = await findFormDetails(ctx, id);
  if (inTasks || responseCount) throw new Refusal('FORM_IN_USE');
  await removeItem(ctx, item);
}
