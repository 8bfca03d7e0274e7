import { addedTo, audiencePrincipals, EMPTY_AUDIENCE } from '#domain/audiences.js';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { mayAddress } from '#policies/audiences.js';
import * as recipients from '#repositories/audiences/recipients.js';
import { findGroups } from '#repositories/members/groups.js';
import { findStandings } from '#repositories/members/memberships.js';

/** Refuses an audience that the actor may not address, or that newly names an unknown group or person. */
export async function checkAudience(ctx, audience, before = EMPTY_AUDIENCE) {
  if (!mayAddress(ctx.actor, audience)) throw new Refusal('AUDIENCE_NOT_ALLOWED');
  const { groupIds, userIds } = addedTo(before, audience);
  if (groupIds.length && (await findGroups(ctx, groupIds)).length < groupIds.length) {
    throw invalid({ audience: problem('validation:unknownGroup') });
  }
  if (userIds.length && (await findStandings(ctx, userIds)).length < userIds.length) {
    throw invalid({ audience: problem('validation:unknownPerson') });
  }
}

export async function requireRecipients(ctx, audience) {
  const includesActor =
    ctx.actor && audiencePrincipals(ctx.orgId, audience).some((id) => ctx.actor.principals.includes(id));
  if (includesActor || (await recipients.reachesAnyone(ctx, audience))) return;
  throw invalid({ audience: problem('validation:audienceEmpty') });
}

export async function countAudience(ctx, audience) {
  await checkAudience(ctx, audience);
  const counts = await recipients.countRecipients(ctx, audience);
  const partnerGroups = counts.partnerCount ? await recipients.listPartnerGroupsReached(ctx, audience) : [];
  return { ...counts, partnerGroups };
}

export async function breakDownAudience(ctx, audience) {
  await checkAudience(ctx, audience);
  const [locations, languages] = await Promise.all([
    recipients.countByLocation(ctx, audience),
    recipients.countByLanguage(ctx, audience, ctx.actor.organization.defaultLanguage),
  ]);
  return { locations, languages };
}
