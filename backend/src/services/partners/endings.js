import { claimEndWarnings, deactivateIfLapsed, listLapsed } from '#repositories/partners/endings.js';
import { findLink } from '#repositories/partners/links.js';
import { lockRoster, rosterChanged } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { acrossOrganizations, inOrganization, switchScope } from '../shared/context.js';
import { tellAdmins } from './adminMail.js';
import { closeLink } from './linkedRoster.js';

const WARNING_MS = 7 * 24 * 3_600_000;

const SETTLE = {
  async partner(ctx, userId) {
    if (!(await deactivateIfLapsed(ctx, userId))) return;
    await audit(ctx, 'member.accessEnded', userId);
    await rosterChanged(ctx, [userId]);
  },
  async link(ctx, id) {
    const link = await findLink(ctx, id);
    if (link.status === 'active' && link.endsAt && link.endsAt <= ctx.now) await closeLink(ctx, link);
  },
};

/** Requests are refused from the very moment of an end. This follows up: assignments, conversations, the log. */
export async function settleLapsedAccess(runtime) {
  for (const { orgId, kind, subjectId } of await acrossOrganizations(runtime, listLapsed, {
    readOnly: true,
  })) {
    await inOrganization(runtime, orgId, async (ctx) => {
      await lockRoster(ctx);
      await SETTLE[kind](ctx, subjectId);
    });
  }
}

export const warnOfEndings = (runtime) =>
  acrossOrganizations(runtime, async (ctx) => {
    for (const { orgId, ...counts } of await claimEndWarnings(ctx, new Date(+ctx.now + WARNING_MS))) {
      await switchScope(ctx, orgId, (inside) => tellAdmins(inside, 'ending', counts));
    }
  });
