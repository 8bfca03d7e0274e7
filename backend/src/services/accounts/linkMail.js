import { nameWithin } from '#domain/languages.js';
import { wordingFor } from '#core/wording.js';
import { findUser, findUserByEmail } from '#repositories/accounts/users.js';
import { holdInviteWithOrganization } from '#repositories/members/invites.js';
import { countAttempt } from '../shared/attempts.js';
import { loadActors } from '../shared/callers.js';
import { acrossOrganizations } from '../shared/context.js';
import { issueLink } from './links.js';

const MAILS_PER_ADDRESS = 5;

/** Does the same work with and without an account, so that neither the answer nor its timing tells. */
export async function requestLink(ctx, purpose, email) {
  await countAttempt(ctx, { [`${purpose}:${email}`]: MAILS_PER_ADDRESS });
  const user = await findUserByEmail(ctx.db, email);
  await ctx.enqueue('mail-account-link', { purpose, userId: user?.id ?? null });
}

// A link is made by the job that mails it, so that its token is never stored in a queue.
async function sendLink(runtime, compose) {
  const mail = await acrossOrganizations(runtime, compose);
  if (mail) await runtime.mail.send(mail);
}

const worded = (t, purpose, to, values) => ({
  to,
  link: values.link,
  subject: t(`mail:${purpose}.subject`, values),
  text: t(`mail:${purpose}.body`, values),
});

export const mailAccountLink = (runtime, { purpose, userId }) =>
  sendLink(runtime, async (ctx) => {
    const user = await findUser(ctx.db, userId);
    if (!user) return null;
    const [actor] = await loadActors(ctx, userId);
    const t = wordingFor(user.language, actor?.organization.defaultLanguage);
    return worded(t, purpose, user.email, { link: await issueLink(ctx, purpose, { userId }) });
  });

export const mailInviteLink = (runtime, { inviteId }) =>
  sendLink(runtime, async (ctx) => {
    const invite = await holdInviteWithOrganization(ctx.db, inviteId);
    if (!invite) return null;
    const user = await findUserByEmail(ctx.db, invite.email);
    const t = wordingFor(user?.language, invite.language, invite.defaultLanguage);
    return worded(t, 'invite', invite.email, {
      link: await issueLink(ctx, 'invite', { inviteId }),
      role: t(`mail:roles.${invite.role}`),
      organization: nameWithin(t.lng, invite.orgName),
    });
  });
