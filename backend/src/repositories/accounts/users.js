import { foldText } from '#domain/text.js';

export const findUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

/** Keeps the account as it is until the transaction ends. */
export const holdUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).forShare().executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const isSetUp = async (db) =>
  Boolean(await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst());

/** Undefined if the address is taken. */
export const insertUser = (db, user) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

/** The part of a profile that each membership keeps a copy of. */
export const profileCopy = ({ displayName, avatarUrl, language }) => ({
  displayName,
  sortName: foldText(displayName),
  avatarUrl,
  language,
});

export async function updateUser(db, id, changes) {
  const user = await db
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  await db.updateTable('memberships').set(profileCopy(user)).where('userId', '=', id).execute();
  return user;
}

/** Makes this account the only operator. */
export const setOperator = (db, id) =>
  db
    .updateTable('users')
    .set((eb) => ({ isOperator: eb('id', '=', id) }))
    .where((eb) => eb('isOperator', '=', true).or('id', '=', id))
    .execute();
