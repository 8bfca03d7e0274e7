import { taskClock } from '#domain/tasks.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadFollowedTask } from '#policies/tasks.js';
import { findGroups } from '#repositories/members/groups.js';
import * as assignments from '#repositories/tasks/assignments.js';
import { listLocationPaths, tallyByLocations, tallyTask } from '#repositories/tasks/progress.js';
import { presentAssignee } from './presenting.js';

const withPending = (tally) => ({ ...tally, pending: tally.assigned - tally.done - tally.overdue });

function sumOf(tallies) {
  const sum = (count) => tallies.reduce((total, tally) => total + tally[count], 0);
  return withPending({
    assigned: sum('assigned'),
    done: sum('done'),
    late: sum('late'),
    overdue: sum('overdue'),
  });
}

export async function getProgress(ctx, id) {
  const { task } = await loadFollowedTask(ctx, id);
  return withPending(await tallyTask(ctx, task, taskClock(task, ctx.now)));
}

/**
 * Sorts tallies by the group at `depth` on the way down to their locations. A level with a single region says
 * nothing, and is passed through.
 */
function branchesOf(tallies, pathTo, depth = 0) {
  const branches = new Map();
  for (const tally of tallies) {
    const ids = tally.locationIds.filter((id) => pathTo.has(id)).map((id) => pathTo.get(id)[depth] ?? id);
    for (const id of new Set(ids)) {
      if (!branches.has(id)) branches.set(id, []);
      branches.get(id).push(tally);
    }
  }
  const [only] = branches.keys();
  return branches.size === 1 && !pathTo.has(only) ? branchesOf(tallies, pathTo, depth + 1) : branches;
}

const furthestBehind = (a, b) => a.done / a.assigned - b.done / b.assigned || a.name.localeCompare(b.name);

export async function getBreakdown(ctx, id, { groupId = null }) {
  const { task, scope } = await loadFollowedTask(ctx, id);
  const [tallies, paths] = await Promise.all([
    tallyByLocations(ctx, task, scope, taskClock(task, ctx.now)),
    listLocationPaths(ctx, id, groupId),
  ]);
  const pathTo = new Map(paths.map(({ locationId, below }) => [locationId, below]));
  const branches = branchesOf(tallies, pathTo);
  const groups = (await findGroups(ctx, [...branches.keys()]))
    .map((group) => ({
      groupId: group.id,
      name: group.name,
      isLocation: pathTo.has(group.id),
      ...sumOf(branches.get(group.id)),
    }))
    .sort(furthestBehind);
  const elsewhere = groupId ? [] : tallies.filter(({ locationIds }) => !locationIds.length);
  if (elsewhere.length) groups.push({ groupId: null, name: null, isLocation: true, ...sumOf(elsewhere) });
  return { groups };
}

export async function listAssignees(ctx, id, { cursor, limit, ...filters }) {
  const { task, scope } = await loadFollowedTask(ctx, id);
  const rows = await assignments.listAssignees(ctx, id, {
    ...filters,
    scope,
    clock: taskClock(task, ctx.now),
    after: readCursor(cursor, 'text', 'id'),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.userId],
    (row) => presentAssignee(ctx, task, row),
  );
}
