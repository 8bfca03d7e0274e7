import { deliverPush, PUSH_JOB } from '#services/notifications/push.js';

// A push that is hours late helps nobody, so it is given up sooner than mail.
export default [{ name: PUSH_JOB, run: deliverPush, options: { retryLimit: 8 } }];
