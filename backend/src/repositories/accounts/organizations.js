export const insertOrganization = (db, organization) =>
  db.insertInto('organizations').values(organization).returningAll().executeTakeFirst();

export const findOrganization = (db, id) =>
  db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirst();

export const updateOrganization = (db, id, changes) =>
  db
    .updateTable('organizations')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
