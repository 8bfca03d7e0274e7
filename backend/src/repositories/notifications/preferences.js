import { NOTIFICATION_TOPICS } from '#domain/notifications.js';

export const findPreferences = ({ db, orgId }, userId) =>
  db
    .selectFrom('notificationPreferences')
    .select(NOTIFICATION_TOPICS)
    .where(({ and }) => and({ orgId, userId }))
    .executeTakeFirst();

export const savePreferences = ({ db, orgId }, userId, changes) =>
  db
    .insertInto('notificationPreferences')
    .values({ orgId, userId, ...changes })
    .onConflict((conflict) => conflict.columns(['orgId', 'userId']).doUpdateSet({ userId, ...changes }))
    .execute();

export const deletePreferences = ({ db, orgId }, userId) =>
  db
    .deleteFrom('notificationPreferences')
    .where(({ and }) => and({ orgId, userId }))
    .execute();
