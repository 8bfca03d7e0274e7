import { DEVICE_PLATFORMS, NOTIFICATION_TOPICS } from '#domain/notifications.js';
import { boolean, oneOf, record, string, time, uuid } from './shapes.js';

export const device = record({
  userId: uuid,
  pushToken: string,
  platform: oneOf(DEVICE_PLATFORMS),
  lastSeen: time,
  /** Whether the server pushes to it. If not, the app shows notifications from its own socket. */
  viaGateway: boolean,
});

export const preferences = record({
  userId: uuid,
  orgId: uuid,
  ...Object.fromEntries(NOTIFICATION_TOPICS.map((topic) => [topic, boolean])),
});
