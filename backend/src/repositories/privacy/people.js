import { sql } from 'kysely';
import { rowsOf } from '../shared/sql.js';

// Sorts after every name.
const NO_NAME = '\u{10FFFF}';

/** All of a person's memberships, ended ones too. Across organizations. */
export const listAllMemberships = (db, userId) =>
  rowsOf(
    db,
    sql`select m.org_id, o.name as organization, m.role, m.status, m.joined_at, m.access_ends_at, m.last_active_at,
          m.linked, m.barred, array(select g.name from group_members gm join groups g on g.id = gm.group_id
            where gm.org_id = m.org_id and gm.user_id = m.user_id and gm.direct order by g.sort_name) as groups
        from memberships m join organizations o on o.id = m.org_id where m.user_id = ${userId} order by m.org_id`,
  );

export const listInvitesTo = (db, email) =>
  rowsOf(
    db,
    sql`select o.name as organization, i.role, i.display_name, i.language, i.invited_at
        from invites i join organizations o on o.id = i.org_id where i.email = ${email}`,
  );

export const listSessionsOf = (db, userId) =>
  db
    .selectFrom('sessions')
    .select(['id', 'userAgent', 'createdAt', 'refreshedAt'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();

/** Leaves of a membership only the id that content points to. */
export const anonymizeMembership = ({ db, orgId }, userId) =>
  db
    .updateTable('memberships')
    .set({
      status: 'deactivated',
      linked: false,
      barred: true,
      email: null,
      displayName: null,
      sortName: NO_NAME,
    })
    .set({ avatarUrl: null, language: null, lastActiveAt: null, accessEndsAt: null })
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .execute();

export const markForErasure = (db, userId, now) =>
  db.updateTable('users').set({ deletionRequestedAt: now }).where('id', '=', userId).execute();

export const lockNextUserToErase = (db) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', 'is not', null)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();

export async function deleteAccount(db, { id, email }) {
  await db.deleteFrom('invites').where('email', '=', email).execute();
  await db.deleteFrom('users').where('id', '=', id).execute();
}

export async function deleteTracesIn({ db, orgId }, userId) {
  for (const table of ['groupMembers', 'clientRequests', 'linkPeople']) {
    await db.deleteFrom(table).where('orgId', '=', orgId).where('userId', '=', userId).execute();
  }
}
