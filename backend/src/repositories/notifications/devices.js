import { sql } from 'kysely';
import { anyOf } from '../shared/sql.js';

/** The token leaves whoever had it, and replaces the one that this sign-in had. */
export async function saveDevice(db, device) {
  const { sessionId, pushToken } = device;
  await db
    .deleteFrom('devices')
    .where(({ or, eb }) => or([eb('sessionId', '=', sessionId), eb('pushToken', '=', pushToken)]))
    .execute();
  await db
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const listDevicesOf = (db, userIds) =>
  db.selectFrom('devices').selectAll().where('userId', '=', anyOf(userIds)).execute();

export const deleteDevicesByToken = (db, pushTokens) =>
  db
    .deleteFrom('devices')
    .where('pushToken', '=', sql`any(${pushTokens}::text[])`)
    .execute();
