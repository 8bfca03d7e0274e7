import { DEVICE_PLATFORMS, NOTIFICATION_TOPICS } from '../notifications.js';
import { yup } from '../validation.js';
import { choice, text } from './common.js';

export const deviceSchema = yup.object({
  pushToken: text(1000)
    .matches(/^[!-~]+$/)
    .required(),
  platform: choice(DEVICE_PLATFORMS).required(),
});

export const preferenceChangesSchema = yup.object(
  Object.fromEntries(NOTIFICATION_TOPICS.map((topic) => [topic, yup.boolean()])),
);
