import { isAdmin, isPartner } from '#domain/roles.js';
import { found, Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { ADMINS } from '#policies/actors.js';
import { transferItems } from '#repositories/items/items.js';
import { placeInGroups } from '#repositories/members/groupMembers.js';
import { findGroups } from '#repositories/members/groups.js';
import {
  findMember,
  hasOtherAdmin,
  listRoster,
  updateMembership,
} from '#repositories/members/memberships.js';
import { audit } from '../shared/audit.js';
import { callHooks } from '../shared/hooks.js';
import { announceChange } from '../shared/notify.js';
import { checkGroupsFor, lockRoster, rosterChanged } from './roster.js';

export const presentMember = ({ key, sortName, ...member }) => member;

export const announceMemberChange = (ctx, id) => announceChange(ctx, { kind: 'member', id }, [ADMINS]);

export async function listMembers(ctx, { cursor, limit, ...filters }) {
  const rows = await listRoster(ctx, {
    ...filters,
    after: readCursor(cursor, 'text', 'id'),
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => [row.sortName, row.key], presentMember);
}

export const getMember = async (ctx, userId) => presentMember(found(await findMember(ctx, userId)));

const isActiveAdmin = ({ role, status }) => isAdmin(role) && status === 'active';

/** Someone who becomes a partner keeps only their partner groups. */
async function groupsKept(ctx, member, role) {
  if (!isPartner(role)) return member.groupIds;
  return (await findGroups(ctx, member.groupIds))
    .filter(({ kind }) => kind === 'partner')
    .map(({ id }) => id);
}

export async function changeMember(ctx, userId, changes) {
  await lockRoster(ctx);
  const member = await getMember(ctx, userId);
  const { role, status } = { ...member, ...changes };
  if (isActiveAdmin(member) && !isActiveAdmin({ role, status }) && !(await hasOtherAdmin(ctx, userId))) {
    throw new Refusal('LAST_ADMIN');
  }
  const groupIds = changes.groupIds ?? (await groupsKept(ctx, member, role));
  await checkGroupsFor(ctx, role, groupIds);
  await updateMembership(ctx, userId, { role, status: changes.status });
  await placeInGroups(ctx, [{ userId, groupIds }]);
  await audit(ctx, 'member.changed', userId, changes);
  await rosterChanged(ctx, [userId]);
  announceMemberChange(ctx, userId);
  return getMember(ctx, userId);
}

export async function takeOverItems(ctx, userId) {
  if ((await getMember(ctx, userId)).status === 'active') throw new Refusal('MEMBER_STILL_ACTIVE');
  const itemIds = await transferItems(ctx, { from: userId, to: ctx.actor.userId });
  await audit(ctx, 'member.itemsTakenOver', userId, { count: itemIds.length });
  await callHooks(ctx, 'itemsTakenOver', itemIds);
  return { count: itemIds.length };
}
