import { mailAdmin } from '#services/partners/adminMail.js';
import { settleLapsedAccess, warnOfEndings } from '#services/partners/endings.js';

export default [
  { name: 'mail-admin', run: mailAdmin },
  { name: 'settle-lapsed-access', cron: '* * * * *', run: settleLapsedAccess },
  { name: 'warn-of-endings', cron: '7 * * * *', run: warnOfEndings },
];
