import { sql } from 'kysely';
import { foldText } from '#domain/text.js';
import { andIf, json, rowsOf } from '../shared/sql.js';

export const insertSavedAudience = ({ db, orgId }, { id, name, audience, creatorId }) =>
  db
    .insertInto('savedAudiences')
    .values({ id, orgId, name, sortName: foldText(name), audience: json(audience), creatorId })
    .execute();

export const findSavedAudience = ({ db, orgId }, id) =>
  db
    .selectFrom('savedAudiences')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();

export const listSavedAudiences = ({ db, orgId }, { after, limit }) =>
  rowsOf(
    db,
    sql`select * from saved_audiences where org_id = ${orgId}
        ${andIf(after, ([name, id]) => sql`(sort_name, id) > (${name}, ${id})`)}
        order by sort_name, id limit ${limit}`,
  );

export const deleteSavedAudience = ({ db, orgId }, id) =>
  db.deleteFrom('savedAudiences').where('orgId', '=', orgId).where('id', '=', id).execute();
