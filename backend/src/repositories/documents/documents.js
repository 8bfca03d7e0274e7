import { sql } from 'kysely';
import { foldText } from '#domain/text.js';
import { readableBy } from '../items/access.js';
import { exportedWithAuthor } from '../items/authored.js';
import { itemColumns } from '../items/items.js';
import { firstAmong } from '../shared/pages.js';
import { andIf, anyOf, firstOf, holdsWords, json, rowsOf } from '../shared/sql.js';

const withItem = (
  ctx,
  source,
) => sql`select ${itemColumns(ctx)}, d.folder, d.title, d.sort_title, d.file, d.updated_at
  from ${source} d join items i on i.id = d.id`;

const FEW_DOCUMENTS = 300;

const readableIds = ({ orgId, principals }) => sql`(select item_id as id from audience_rows
  where org_id = ${orgId} and kind = 'document' and principal_id = ${anyOf(principals)})`;

export const findReadableDocument = (ctx, id) =>
  firstOf(
    ctx.db,
    sql`${withItem(ctx, sql`documents`)} where d.id = ${id} and ${readableBy(ctx.actor, 'd.id')}`,
  );

export function listDocuments(ctx, { q, folder, after, limit }) {
  const page = firstAmong({
    rows: sql`(select * from documents d where d.org_id = ${ctx.orgId}
      ${andIf(folder !== undefined, () => sql`d.folder = ${folder}`)}
      ${andIf(q, () => holdsWords(sql`d.sort_title || ' ' || d.sort_folder`, q))}
      ${andIf(after, ([title, id]) => sql`(d.sort_title, d.id) > (${title}, ${id})`)})`,
    key: 'id',
    keys: readableIds(ctx.actor),
    few: FEW_DOCUMENTS,
    order: sql`r.sort_title, r.id`,
    limit,
  });
  return rowsOf(ctx.db, sql`${withItem(ctx, page)} order by d.sort_title, d.id`);
}

export const listFolders = (ctx, { after, limit }) =>
  rowsOf(
    ctx.db,
    sql`select d.folder as name, d.sort_folder, count(*) as count from documents d
        where d.org_id = ${ctx.orgId} and d.id in ${readableIds(ctx.actor)} and d.folder <> ''
          ${andIf(after, ([sortName, name]) => sql`(d.sort_folder, d.folder) > (${sortName}, ${name})`)}
        group by d.sort_folder, d.folder order by d.sort_folder, d.folder limit ${limit}`,
  );

// Folding can make a text many times longer, and an index entry has a size limit.
const sortKey = (text) => text && [...foldText(text)].slice(0, 400).join('');

const columnsOf = ({ folder, title, file }, now) => ({
  folder,
  sortFolder: sortKey(folder),
  title,
  sortTitle: sortKey(title),
  file: file && json(file),
  updatedAt: now,
});

export const insertDocument = ({ db, orgId, now }, id, document) =>
  db
    .insertInto('documents')
    .values({ id, orgId, ...columnsOf(document, now) })
    .execute();

/** Leaves the keys that `changes` lacks. */
export const updateDocument = ({ db, now }, id, changes) =>
  db.updateTable('documents').set(columnsOf(changes, now)).where('id', '=', id).execute();

export const listDocumentsBy = (ctx, userId) =>
  rowsOf(
    ctx.db,
    sql`select i.id, d.folder, d.title, d.file, i.created_at from items i join documents d using (id)
        where ${exportedWithAuthor(ctx, userId)} order by i.created_at`,
  );
