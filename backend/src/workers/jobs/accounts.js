import { mailAccountLink, mailInviteLink } from '#services/accounts/linkMail.js';
import { deleteLapsedCredentials } from '#services/accounts/sessions.js';
import { acrossOrganizations } from '#services/shared/context.js';

export default [
  // Two queues, so that thousands of invites never hold up a sign-in link.
  { name: 'mail-invite', run: mailInviteLink, options: { retryLimit: 16 } },
  { name: 'mail-account-link', run: mailAccountLink },
  {
    name: 'delete-lapsed-credentials',
    cron: '17 * * * *',
    run: (runtime) => acrossOrganizations(runtime, deleteLapsedCredentials),
  },
];
