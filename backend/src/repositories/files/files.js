import { sql } from 'kysely';
import { readableBy } from '../items/access.js';
import { anyOf, rowsOf } from '../shared/sql.js';

export const fileKey = (id) => `file-${id}`;
export const thumbnailKey = (id) => `thumbnail-${id}`;
export const avatarKey = (avatarUrl) => `avatar-${avatarUrl.split('/').at(-1)}`;
export const keysOfFile = ({ id, width }) => [fileKey(id), ...(width ? [thumbnailKey(id)] : [])];

export const insertFile = (db, file) => db.insertInto('files').values(file).execute();

export const findFiles = ({ db, orgId }, ids) =>
  rowsOf(db, sql`select * from files where org_id = ${orgId} and id = ${anyOf(ids)}`);

/** Each file with `inReadableItem`, and with its other `holders`: ids by kind. */
export const findFilesWithHolders = ({ db, orgId, actor }, ids) =>
  rowsOf(
    db,
    sql`select f.*,
          exists (select from file_holds h where h.file_id = f.id and h.holder_kind = 'item'
            and ${readableBy(actor, 'h.holder_id')}) as in_readable_item,
          (select coalesce(json_object_agg(holder_kind, ids), '{}') from (
            select holder_kind, array_agg(holder_id) as ids from file_holds
            where file_id = f.id and holder_kind <> 'item' group by holder_kind) kinds) as holders
        from files f where f.org_id = ${orgId} and f.id = ${anyOf(ids)}`,
  );

export const findHeldFileIds = async ({ db, orgId }, { kind, id }) =>
  (
    await rowsOf(
      db,
      sql`select file_id from file_holds where org_id = ${orgId} and holder_kind = ${kind} and holder_id = ${id}`,
    )
  ).map(({ fileId }) => fileId);

/** Makes `fileIds` all that the holder holds. A file that has been held needs no time of grace any more. */
export const replaceHolds = ({ db, orgId, now }, { kind, id, itemId = null }, fileIds) =>
  sql`with released as (
        delete from file_holds where org_id = ${orgId} and holder_kind = ${kind} and holder_id = ${id}
          and file_id <> all(${fileIds}::uuid[])),
      used as (update files set keep_until = ${now} where id = ${anyOf(fileIds)} and keep_until > ${now})
      insert into file_holds (org_id, file_id, holder_kind, holder_id, item_id)
      select ${orgId}, unnest(${fileIds}::uuid[]), ${kind}, ${id}, ${kind === 'item' ? id : itemId}
      on conflict do nothing`.execute(db);

export const deleteHolds = ({ db, orgId }, kind, ids) =>
  sql`delete from file_holds where org_id = ${orgId} and holder_kind = ${kind} and holder_id = ${anyOf(ids)}`.execute(
    db,
  );

/** A file that is being attached at this moment is locked, and so is passed over. */
export const deleteUnheldFiles = ({ db, now }, limit) =>
  rowsOf(
    db,
    sql`delete from files where id in (
          select id from files f
          where keep_until <= ${now} and not exists (select from file_holds h where h.file_id = f.id)
          limit ${limit} for update skip locked)
        returning id, width`,
  );

export const listUploadsOf = ({ db, orgId }, userId) =>
  rowsOf(db, sql`select * from files where org_id = ${orgId} and uploader_id = ${userId} order by id`);

export const expireUploadsOf = ({ db, orgId, now }, userId) =>
  sql`update files set keep_until = ${now} where org_id = ${orgId} and uploader_id = ${userId}`.execute(db);

/** Every key in the storage. Needs a context across organizations. */
export async function listStoredKeys(db) {
  const files = await rowsOf(db, sql`select id, width from files`);
  const avatars = await rowsOf(db, sql`select avatar_url from users where avatar_url is not null`);
  return [...files.flatMap(keysOfFile), ...avatars.map(({ avatarUrl }) => avatarKey(avatarUrl))];
}
