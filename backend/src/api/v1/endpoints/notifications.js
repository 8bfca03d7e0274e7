import { deviceSchema, preferenceChangesSchema } from '#domain/schemas/notifications.js';
import { device, preferences } from '#schemas/notifications.js';
import { changePreferences, getPreferences, registerDevice } from '#services/notifications/settings.js';

export default [
  {
    route: 'POST /me/devices',
    summary: "Register this sign-in's push token, taking it from whoever had it",
    access: 'user',
    body: deviceSchema,
    returns: device,
    run: (ctx, { body }) => registerDevice(ctx, body),
  },
  {
    route: 'GET /notification-preferences',
    summary: 'What the caller is notified of in this organization',
    access: 'member',
    returns: preferences,
    run: (ctx) => getPreferences(ctx),
  },
  {
    route: 'PATCH /notification-preferences',
    summary: 'Turn notifications of news, tasks, chat or polls on or off',
    access: 'member',
    body: preferenceChangesSchema,
    returns: preferences,
    run: (ctx, { body }) => changePreferences(ctx, body),
  },
];
