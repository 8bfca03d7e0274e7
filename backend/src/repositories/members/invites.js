import { sql } from 'kysely';
import { foldText } from '#domain/text.js';
import { newId } from '#core/ids.js';
import { json, rowsOf } from '../shared/sql.js';

/** Stores invites and returns their ids. Inviting an address again changes its open invite. */
export async function upsertInvites({ db, orgId, now }, offers) {
  const rows = offers.map((offer) => ({
    ...offer,
    id: newId(),
    sortName: foldText(offer.displayName || offer.email),
  }));
  const stored = await rowsOf(
    db,
    sql`insert into invites as i
          (id, org_id, email, role, group_ids, display_name, sort_name, language, access_ends_at, invited_at)
        select id, ${orgId}, email, role, "groupIds", nullif("displayName", ''), "sortName", language, "accessEndsAt", ${now}
        from jsonb_to_recordset(${json(rows)}) as offer (id uuid, email text, role text, "groupIds" uuid[],
          "displayName" text, "sortName" text, language text, "accessEndsAt" timestamptz)
        on conflict (org_id, email) do update set
          (role, group_ids, display_name, sort_name, language, access_ends_at, invited_at) = (excluded.role,
            excluded.group_ids, excluded.display_name, excluded.sort_name, excluded.language, excluded.access_ends_at,
            excluded.invited_at)
        returning id`,
  );
  return stored.map(({ id }) => id);
}

const inviteWithOrganization = (db, id) =>
  db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.id', 'invites.orgId')
    .selectAll('invites')
    .select(['organizations.name as orgName', 'organizations.defaultLanguage'])
    .where('invites.id', '=', id);

export const findInviteWithOrganization = (db, id) => inviteWithOrganization(db, id).executeTakeFirst();

/** Also keeps the invite from being accepted or revoked until the transaction ends. */
export const holdInviteWithOrganization = (db, id) =>
  inviteWithOrganization(db, id).forKeyShare('invites').executeTakeFirst();

export const touchInvite = ({ db, orgId, now }, id) =>
  db
    .updateTable('invites')
    .set({ invitedAt: now })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();

export const deleteInvite = ({ db, orgId }, id) =>
  db.deleteFrom('invites').where('orgId', '=', orgId).where('id', '=', id).returningAll().executeTakeFirst();
