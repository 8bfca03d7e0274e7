import { GROUP_LIMITS } from '#domain/schemas/members.js';
import { problem } from '#domain/validation.js';
import { found, invalid, Refusal } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { knownGroupIds, seesHeadcounts } from '#policies/people.js';
import { listPlacementsWithin, placeInGroups } from '#repositories/members/groupMembers.js';
import * as groups from '#repositories/members/groups.js';
import { audit } from '../shared/audit.js';
import { createOnce } from '../shared/createOnce.js';
import { callHooks } from '../shared/hooks.js';
import { announceChange } from '../shared/notify.js';
import { lockRoster, rosterChanged } from './roster.js';

const present = (actor, group) => ({
  id: group.id,
  orgId: group.orgId,
  name: group.name,
  kind: group.kind,
  parentId: group.parentId,
  timeZone: group.timeZone,
  effectiveTimeZone: group.inheritedTimeZone ?? actor.organization.timeZone,
  archived: group.archived,
  ...(seesHeadcounts(actor) && { memberCount: group.memberCount, childCount: group.childCount }),
});

export async function listGroups(ctx, { cursor, limit, ...filters }) {
  const after = readCursor(cursor, 'text', 'id');
  const rows = await groups.listGroups(ctx, {
    ...filters,
    ids: knownGroupIds(ctx.actor),
    after,
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.id],
    (row) => present(ctx.actor, row),
  );
}

export const getGroupTree = async (ctx) => ({
  groups: await groups.listGroupTree(ctx, knownGroupIds(ctx.actor)),
});

export async function getGroup(ctx, id) {
  const [group] = await groups.listGroups(ctx, { ids: [id], includeArchived: true, limit: 1 });
  return present(ctx.actor, found(group));
}

async function checkParent(ctx, group, levelsBelow) {
  const refuse = (key, values) => invalid({ parentId: problem(key, values) });
  const [parent] = await groups.findGroups(ctx, [group.parentId]);
  if (!parent || (parent.archived && !group.archived)) throw refuse('validation:unknownGroup');
  if (parent.kind === 'partner' || group.kind === 'partner') throw refuse('groups:partnerNesting');
  if (parent.path.includes(group.id)) throw refuse('groups:cycle');
  if (parent.path.length + 1 + levelsBelow > GROUP_LIMITS.depth)
    throw refuse('groups:tooDeep', { max: GROUP_LIMITS.depth });
}

async function storeGroup(ctx, group, { isNew }) {
  const { total, children, namesakes, levelsBelow } = await groups.surveyGroups(ctx, group);
  const max = GROUP_LIMITS.perOrganization;
  if (isNew && total >= max) throw invalid({ name: problem('groups:tooMany', { max }) });
  if (group.parentId) await checkParent(ctx, group, levelsBelow);
  if (group.archived && children) throw new Refusal('GROUP_HAS_CHILDREN');
  if (!group.archived && namesakes) throw new Refusal('GROUP_NAME_TAKEN');
  await groups.saveGroup(ctx, group);
  announceChange(ctx, { kind: 'group', id: group.id }, [ctx.orgId]);
}

export async function createGroup(ctx, { name, kind, parentId = null, timeZone = null, clientId }) {
  const id = await createOnce(ctx, 'group', clientId, async (id) => {
    await lockRoster(ctx);
    await storeGroup(ctx, { id, name, kind, parentId, timeZone, archived: false }, { isNew: true });
    await audit(ctx, 'group.created', id, { kind, parentId });
  });
  return getGroup(ctx, id);
}

export async function changeGroup(ctx, id, changes) {
  await lockRoster(ctx);
  const before = found((await groups.findGroups(ctx, [id]))[0]);
  const group = { ...before, ...changes };
  await storeGroup(ctx, group, { isNew: false });
  if (group.parentId !== before.parentId) {
    const placements = await listPlacementsWithin(ctx, id);
    await placeInGroups(ctx, placements);
    await rosterChanged(
      ctx,
      placements.map(({ userId }) => userId),
    );
  }
  await callHooks(ctx, 'groupChanged', group, before);
  const { name, ...settings } = changes;
  await audit(ctx, 'group.changed', id, { ...settings, renamed: group.name !== before.name });
  return getGroup(ctx, id);
}
