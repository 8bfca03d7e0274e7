import { Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { hashPassword } from '#core/passwords.js';
import * as organizations from '#repositories/accounts/organizations.js';
import { isSetUp } from '#repositories/accounts/users.js';
import { lockExclusively } from '#repositories/shared/locks.js';
import { issueInvite } from '../members/invites.js';
import { admit, lockRoster } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { acrossOrganizations, switchScope } from '../shared/context.js';
import { createOnce } from '../shared/createOnce.js';
import { callHooks } from '../shared/hooks.js';
import { announceChange } from '../shared/notify.js';
import { createUser } from './joining.js';
import { issueLink, readLink, spendLink } from './links.js';
import { startSession } from './sessions.js';

/** Makes an organization, and runs `populate` inside it. */
export async function foundOrganization(ctx, settings, populate) {
  const organization = await organizations.insertOrganization(ctx.db, {
    id: newId(),
    ...settings,
    createdAt: ctx.now,
  });
  await switchScope(ctx, organization.id, async (inside) => {
    await audit(inside, 'organization.created', organization.id);
    await populate(inside);
  });
  return organization;
}

/** A link for whoever sets the installation up, or null once that is done. */
export const issueSetupLink = (runtime) =>
  acrossOrganizations(runtime, async (ctx) => ((await isSetUp(ctx.db)) ? null : issueLink(ctx, 'setup')));

export async function setUp({ transact }, { token, email, password, displayName, organization }, device) {
  await transact((ctx) => readLink(ctx, 'setup', token));
  const passwordHash = await hashPassword(password);
  return transact(async (ctx) => {
    // Each start prints a link of its own, and only one of them may win.
    await lockExclusively(ctx.db, 'setup');
    await spendLink(ctx, 'setup', token);
    if (await isSetUp(ctx.db)) throw new Refusal('LINK_INVALID');
    const user = await createUser(ctx, { email, displayName, passwordHash, isOperator: true });
    const { id } = await foundOrganization({ ...ctx, user }, organization, (inside) =>
      admit(inside, user, { role: 'admin', groupIds: [] }),
    );
    return { ...(await startSession(ctx, user, device)), orgId: id };
  });
}

/** The operator gets no membership by this: the first admin is invited. */
export async function createOrganization(ctx, { adminEmail, clientId, ...settings }) {
  const inviteAdmin = (inside) => issueInvite(inside, { email: adminEmail, role: 'admin', groupIds: [] });
  const orgId = await createOnce(ctx, 'organization', clientId, (id) =>
    foundOrganization(ctx, { id, ...settings }, inviteAdmin),
  );
  return organizations.findOrganization(ctx.db, orgId);
}

export const getOrganization = (ctx) => organizations.findOrganization(ctx.db, ctx.orgId);

export async function changeOrganization(ctx, changes) {
  // Deadlines follow the zone as they follow the roster, so a task that is being sent must not miss the change.
  await lockRoster(ctx);
  const before = await getOrganization(ctx);
  const organization = await organizations.updateOrganization(ctx.db, ctx.orgId, changes);
  const { name, ...settings } = changes;
  await audit(ctx, 'organization.changed', ctx.orgId, {
    ...settings,
    renamed: organization.name !== before.name,
  });
  await callHooks(ctx, 'organizationChanged', organization, before);
  announceChange(ctx, { kind: 'organization', id: ctx.orgId }, [ctx.orgId]);
  return organization;
}
