import { isPartner } from '#domain/roles.js';
import { csvDownload } from '#core/csv.js';
import { Refusal } from '#core/errors.js';
import { rooms } from '#core/rooms.js';
import { wordingForActor } from '#core/wording.js';
import { insertTopLevelGroups, updateRoles } from '#repositories/imports/roster.js';
import { placeInGroups } from '#repositories/members/groupMembers.js';
import { upsertInvites } from '#repositories/members/invites.js';
import { announceMemberChange } from '../members/members.js';
import { lockRoster, rosterChanged } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { announceChange } from '../shared/notify.js';
import { planImport } from './plan.js';
import { readStaffList } from './reading.js';

const ACTIONS = ['invite', 'change', 'none', 'skip'];
const ROWS_PER_STATEMENT = 2000;

function* chunksOf(rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
}

const toOffer = ({ email, role, groupIds, displayName, language, known }) => ({
  email,
  role,
  groupIds,
  displayName: displayName ?? known?.displayName,
  language: language ?? known?.language,
  accessEndsAt: isPartner(role) ? known?.accessEndsAt : null,
});

async function applyRows(ctx, rows) {
  const inviteIds = await upsertInvites(ctx, rows.filter(({ known }) => !known).map(toOffer));
  await ctx.enqueueAll(
    'mail-invite',
    inviteIds.map((inviteId) => ({ inviteId })),
  );
  await upsertInvites(ctx, rows.filter(({ known }) => known && !known.userId).map(toOffer));

  const members = rows
    .filter(({ known }) => known?.userId)
    .map(({ known, role, groupIds }) => ({ userId: known.userId, role, groupIds }));
  if (!members.length) return;
  await updateRoles(ctx, members);
  await placeInGroups(ctx, members);
  await rosterChanged(
    ctx,
    members.map(({ userId }) => userId),
  );
  await audit(ctx, 'import.membersChanged', ctx.orgId, { members });
}

async function applyPlan(ctx, { rows, newGroups }, summary) {
  const { orgId, actor, runtime } = ctx;
  const work = rows.filter(({ action }) => action === 'invite' || action === 'change');
  if (!work.length) return;
  await insertTopLevelGroups(ctx, newGroups);
  let done = 0;
  for (const chunk of chunksOf(work)) {
    await applyRows(ctx, chunk);
    done += chunk.length;
    // Progress is no fact about stored data, so it need not wait for the commit.
    runtime.sockets.emit({ to: [rooms.member(orgId, actor.userId)], except: [] }, 'import:progress', {
      done,
      total: work.length,
    });
  }
  await audit(ctx, 'import.applied', orgId, { ...summary, groups: newGroups.length });
  announceMemberChange(ctx, orgId);
  if (newGroups.length) announceChange(ctx, { kind: 'group', id: orgId }, [orgId]);
}

function report(actor, list, plan, maxRows) {
  const t = wordingForActor(actor);
  const problems = [...list.problems, ...plan.problems].sort((a, b) => a.row - b.row);
  const count = (wanted) => plan.rows.filter(({ action }) => action === wanted).length;
  return {
    rows: plan.rows.slice(0, maxRows).map(({ known, groupIds, ...row }) => row),
    problems: problems
      .slice(0, maxRows)
      .map(({ why, ...place }) => ({ ...place, message: t(why.key, { ...why.values }) })),
    newGroups: plan.newGroups.map(({ name, kind }) => ({ name, kind })),
    ignoredColumns: list.ignoredColumns,
    summary: {
      ...Object.fromEntries(ACTIONS.map((action) => [action, count(action)])),
      problems: problems.length,
    },
  };
}

/** Says what a staff list would change and, unless it is a dry run, makes all of those changes or none. */
export async function importStaff({ transact }, bytes, { dryRun, encoding, newGroupKind, maxRows }) {
  const list = await readStaffList(bytes, encoding);
  const work = async (ctx) => {
    if (!dryRun) await lockRoster(ctx);
    const plan = await planImport(ctx, list.people, { newGroupKind });
    const result = report(ctx.actor, list, plan, maxRows);
    if (dryRun) return result;
    const [first] = result.problems;
    if (first) {
      const values = { row: first.row, first: first.message };
      throw new Refusal('IMPORT_HAS_PROBLEMS', { values, details: { problems: result.problems } });
    }
    await applyPlan(ctx, plan, result.summary);
    return result;
  };
  return transact(work, { readOnly: dryRun });
}

export const staffListTemplate = ({ actor }) =>
  csvDownload({
    name: wordingForActor(actor)('imports:template'),
    language: actor.language,
    header: ['email', 'name', 'role', 'groups', 'language'],
    rows: [['sample@example.com', 'Sample Person', 'member', 'Store 12|Bakery', 'en']],
  });
