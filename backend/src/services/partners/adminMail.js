import { nameWithin } from '#domain/languages.js';
import { wordingForActor } from '#core/wording.js';
import { mayActAs } from '#policies/actors.js';
import { findGroups } from '#repositories/members/groups.js';
import { findMember, listAdminIds } from '#repositories/members/memberships.js';
import { loadActor } from '../shared/callers.js';
import { inOrganization } from '../shared/context.js';

/** Mails each admin about `topic`. The mail holds counts and no names. */
export async function tellAdmins(ctx, topic, facts) {
  const jobs = (await listAdminIds(ctx)).map((userId) => ({ orgId: ctx.orgId, userId, topic, ...facts }));
  await ctx.enqueueAll('mail-admin', jobs);
}

export async function mailAdmin(runtime, { orgId, userId, topic, groupId, linkId, ...counts }) {
  const mail = await inOrganization(runtime, orgId, async (ctx) => {
    const actor = await loadActor(ctx, userId);
    if (!mayActAs(actor, 'admin')) return null;
    const t = wordingForActor(actor);
    const [group] = await findGroups(ctx, groupId ? [groupId] : []);
    const link = `${runtime.publicUrl}/admin/${linkId ? `links/${linkId}` : 'partners'}`;
    const values = {
      ...counts,
      organization: nameWithin(t.lng, actor.organization.name),
      group: group && nameWithin(t.lng, group.name),
      link,
    };
    const { email } = await findMember(ctx, userId);
    return {
      to: email,
      subject: t(`partners:mail.${topic}.subject`, values),
      text: t(`partners:mail.${topic}.body`, values),
    };
  });
  if (mail) await runtime.mail.send(mail);
}
