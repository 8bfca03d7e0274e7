import { foldText } from '#domain/text.js';

/** Inviting an address again replaces its open invite. */
export function upsertInvite({ db, orgId, now }, { id, email, role, groupIds, displayName, language }) {
  const offer = {
    role,
    groupIds,
    displayName: displayName || null,
    language: language ?? null,
    sortName: foldText(displayName || email),
    invitedAt: now,
  };
  return db
    .insertInto('invites')
    .values({ id, orgId, email, ...offer })
    .onConflict((conflict) => conflict.columns(['orgId', 'email']).doUpdateSet(offer))
    .returning('id')
    .executeTakeFirst();
}

export const findInviteWithOrganization = (db, id) =>
  db
    .selectFrom('invites')
    .innerJoin('organizations', 'organizations.id', 'invites.orgId')
    .selectAll('invites')
    .select(['organizations.name as orgName', 'organizations.defaultLanguage'])
    .where('invites.id', '=', id)
    .executeTakeFirst();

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
