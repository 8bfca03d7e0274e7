import { wordForm, wordHeading } from '#domain/forms/wording.js';
import { found } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { managesItem, ownsItem } from '#policies/items.js';
import { findFormDetails, listFormRows } from '#repositories/forms/forms.js';
import { findReadablePin } from '#repositories/forms/pins.js';
import { findReadableItem } from '#repositories/items/items.js';
import { presentItem } from '../items/items.js';

const VIEWS = {
  open: { as: 'reader' },
  owned: { as: 'owner' },
  attachable: { as: 'any', statuses: ['draft', 'published'] },
};

export const presentVersion = (actor, formId, version) => ({
  id: formId,
  version: version.version,
  ...wordForm(version, actor.language),
});

const presentListing = (actor, form) => ({
  ...presentItem(actor, form),
  ...wordHeading(form, actor.language),
  status: form.status,
  version: form.version,
  fieldCount: form.fieldCount,
  inAudience: form.inAudience,
  updatedAt: form.updatedAt,
  respondedAt: form.respondedAt,
  ...(managesItem(actor, form) && { inTasks: form.inTasks, responseCount: form.responseCount }),
});

function asWritten({ title, description, language, translations, fields }) {
  return { title, description, shownLanguage: language, machineTranslated: false, translations, fields };
}

export async function presentInFull(ctx, item, { original }) {
  const form = { ...item, ...(await findFormDetails(ctx, item.id)) };
  const wording = original ? asWritten(form) : wordForm(form, ctx.actor.language);
  return { ...presentListing(ctx.actor, form), ...wording };
}

/** In the reader's language or, with `original`, as its owners wrote it, translations included. */
export async function getForm(ctx, id, { original } = {}) {
  const { actor } = ctx;
  const item = await findReadableItem(ctx, 'form', id);
  if (!item) return presentVersion(actor, id, found(await findReadablePin(ctx, id)));
  return presentInFull(ctx, item, { original: original && ownsItem(actor, item) });
}

export async function listForms(ctx, { view, status, cursor, limit }) {
  const rows = await listFormRows(ctx, {
    ...VIEWS[view],
    ...(status && { statuses: [status] }),
    before: readCursor(cursor, 'time', 'id'),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.listedAt, row.id],
    (row) => presentListing(ctx.actor, row),
  );
}
