import { listDevicesOf } from '#repositories/notifications/devices.js';
import { switchScope } from '../shared/context.js';
import { getPreferences } from './settings.js';

export { queuePush as notified } from './push.js';

// Devices need no erasing: they go with the person's sign-ins.
export { deletePreferences as erasePerson } from '#repositories/notifications/preferences.js';

export async function exportPerson(ctx, userId) {
  const devices = await switchScope(ctx, null, ({ db }) => listDevicesOf(db, [userId]));
  return {
    notificationPreferences: [await getPreferences(ctx, userId)],
    devices: devices.map(({ pushToken, platform, lastSeen }) => ({ pushToken, platform, lastSeen })),
  };
}
