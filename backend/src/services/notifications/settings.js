import { NOTIFICATION_TOPICS } from '#domain/notifications.js';
import { gatewayReaches } from '#adapters/pushGateway.js';
import { saveDevice } from '#repositories/notifications/devices.js';
import { findPreferences, savePreferences } from '#repositories/notifications/preferences.js';
import { announceChange } from '../shared/notify.js';

const ALL_ON = Object.fromEntries(NOTIFICATION_TOPICS.map((topic) => [topic, true]));

export async function getPreferences(ctx, userId = ctx.actor.userId) {
  return { userId, orgId: ctx.orgId, ...ALL_ON, ...(await findPreferences(ctx, userId)) };
}

export async function changePreferences(ctx, changes) {
  const { userId } = ctx.actor;
  await savePreferences(ctx, userId, changes);
  announceChange(ctx, { kind: 'notificationPreferences', id: userId }, [userId]);
  return getPreferences(ctx);
}

export async function registerDevice(ctx, { pushToken, platform }) {
  const device = { userId: ctx.user.id, pushToken, platform, lastSeen: ctx.now };
  await saveDevice(ctx.db, { ...device, sessionId: ctx.sessionId });
  return { ...device, viaGateway: gatewayReaches(ctx.runtime.config, platform) };
}
