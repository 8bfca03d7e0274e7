import { csvDownload } from '#core/csv.js';
import { found } from '#core/errors.js';
import { allItems, readCursor, toPage } from '#core/paging.js';
import { wordingForActor } from '#core/wording.js';
import { responseReach, selectResponses } from '#policies/forms.js';
import { findVersions } from '#repositories/forms/forms.js';
import { findResponse, listResponseRows } from '#repositories/forms/responses.js';
import { columnsFor } from './columns.js';
import { presentVersion } from './forms.js';
import { describeResponses } from './summary.js';
import { audit } from '../shared/audit.js';

const EXPORT_PAGE = 1000;
const LEADING_COLUMNS = ['submittedAt', 'filledAt', 'person', 'locations', 'version'];

export async function listResponses(ctx, formId, { taskId, version, cursor, limit }) {
  const selection = { ...(await selectResponses(ctx, formId, taskId)), version };
  const before = readCursor(cursor, 'time', 'id');
  const rows = await listResponseRows(ctx, selection, { before, limit: limit + 1 });
  return toPage(rows, limit, (row) => [row.submittedAt, row.id]);
}

/** A response with the version of the form that it answers. */
export async function getResponse(ctx, id) {
  const response = found(await findResponse(ctx, id, responseReach(ctx.actor)));
  const [asked] = await findVersions(ctx, response.formId, [response.formVersion]);
  return { ...response, form: presentVersion(ctx.actor, response.formId, asked) };
}

/** Each page is a transaction of its own, so a slow download holds no connection, and ends if access does. */
export async function exportResponses(caller, formId, query) {
  const { actor, runtime } = caller;
  const read = (work) => caller.transact(work, { readOnly: true });
  const { title, fields } = await read((ctx) => describeResponses(ctx, formId, query));
  await caller.transact((ctx) => audit(ctx, 'form.exported', formId));
  const t = wordingForActor(actor);
  const { header, cells } = columnsFor(caller, fields);

  async function* rows() {
    const page = (cursor) =>
      read((ctx) => listResponses(ctx, formId, { ...query, cursor, limit: EXPORT_PAGE }));
    for await (const { id, submittedAt, filledAt, person, locations, formVersion, answers } of allItems(
      page,
    )) {
      const name = person.displayName ?? t('forms:csv.formerMember');
      const link = `${runtime.publicUrl}/responses/${id}`;
      yield [submittedAt, filledAt, name, locations.join(' | '), formVersion, ...cells(answers), link];
    }
  }

  return csvDownload({
    name: title,
    language: actor.language,
    header: [...LEADING_COLUMNS.map((key) => t(`forms:csv.${key}`)), ...header, t('forms:csv.link')],
    rows: rows(),
  });
}
