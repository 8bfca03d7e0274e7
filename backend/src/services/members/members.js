import { isAdmin, isPartner } from '#domain/roles.js';
import { found, Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { ADMINS } from '#policies/actors.js';
import { mayBeTakenOver } from '#policies/items.js';
import { answersForItems, transferItems } from '#repositories/items/items.js';
import { placeInGroups } from '#repositories/members/groupMembers.js';
import { findGroups } from '#repositories/members/groups.js';
import {
  findMember,
  hasOtherAdmin,
  listRoster,
  updateMembership,
} from '#repositories/members/memberships.js';
import { setBarred } from '../partners/linkedRoster.js';
import { audit } from '../shared/audit.js';
import { callHooks } from '../shared/hooks.js';
import { announceChange } from '../shared/notify.js';
import { checkAccessEnd, checkGroupsFor, lockRoster, rosterChanged } from './roster.js';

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

/** `hasItemsToTakeOver` tells of items that nobody runs any more, and whose schedules wait. */
export async function getMember(ctx, userId) {
  const member = presentMember(found(await findMember(ctx, userId)));
  return { ...member, hasItemsToTakeOver: mayBeTakenOver(member) && (await answersForItems(ctx, userId)) };
}

const isActiveAdmin = ({ role, status }) => isAdmin(role) && status === 'active';

/** The groups that are the admin's to decide: not those from links, and for a partner only partner groups. */
async function ownGroupIds(ctx, member, { role, groupIds }) {
  const ids = (groupIds ?? member.groupIds).filter((id) => !member.linkedGroupIds.includes(id));
  if (groupIds || !isPartner(role)) return ids;
  return (await findGroups(ctx, ids)).filter(({ kind }) => kind === 'partner').map(({ id }) => id);
}

/** An end date goes with the partner role, and with a reactivation after it has passed. */
function accessEndAfter(ctx, member, { role, status, accessEndsAt }) {
  if (accessEndsAt !== undefined) return accessEndsAt;
  const reactivated = status === 'active' && member.accessEndsAt <= ctx.now;
  return isPartner(role) && !reactivated ? member.accessEndsAt : null;
}

async function changeOwnMember(ctx, member, changes) {
  const { userId } = member;
  const { role, status } = { ...member, ...changes };
  if (isActiveAdmin(member) && !isActiveAdmin({ role, status }) && !(await hasOtherAdmin(ctx, userId))) {
    throw new Refusal('LAST_ADMIN');
  }
  const groupIds = await ownGroupIds(ctx, member, { ...changes, role });
  await checkGroupsFor(ctx, role, groupIds);
  checkAccessEnd(ctx, { ...changes, role });
  await updateMembership(ctx, userId, {
    role,
    status,
    accessEndsAt: accessEndAfter(ctx, member, { ...changes, role }),
  });
  await placeInGroups(ctx, [{ userId, groupIds }]);
  await rosterChanged(ctx, [userId]);
}

/** Links fix the role, groups and end of someone who came by them. The host can only bar them, or lift that. */
async function changeLinkedMember(ctx, member, { role = member.role, groupIds = [], accessEndsAt, status }) {
  const addsGroups = groupIds.some((id) => !member.groupIds.includes(id));
  if (role !== member.role || addsGroups || accessEndsAt !== undefined) throw new Refusal('MEMBER_IS_LINKED');
  if (status) await setBarred(ctx, member.userId, status === 'deactivated');
  if (status && (await findMember(ctx, member.userId))?.status !== status)
    throw new Refusal('MEMBER_IS_LINKED');
}

export async function changeMember(ctx, userId, changes) {
  await lockRoster(ctx);
  const member = await getMember(ctx, userId);
  if (member.displayName === null) throw new Refusal('MEMBER_ERASED');
  await (member.linked ? changeLinkedMember : changeOwnMember)(ctx, member, changes);
  await audit(ctx, 'member.changed', userId, changes);
  announceMemberChange(ctx, userId);
  return getMember(ctx, userId);
}

export async function takeOverItems(ctx, userId) {
  if (!mayBeTakenOver(await getMember(ctx, userId))) throw new Refusal('MEMBER_STILL_ACTIVE');
  const itemIds = await transferItems(ctx, { from: userId, to: ctx.actor.userId });
  await audit(ctx, 'member.itemsTakenOver', userId, { count: itemIds.length });
  await callHooks(ctx, 'itemsTakenOver', itemIds);
  return { count: itemIds.length };
}
