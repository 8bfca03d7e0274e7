import { ownersOf } from '#policies/items.js';
import { listManagersOver } from '#repositories/tasks/assignments.js';
import { announceChange } from '../shared/notify.js';

/** Tells whoever a change to one person's work concerns, rather than the whole audience each time. */
export async function announceProgress(ctx, task, userId, colleagueIds = []) {
  const managerIds = await listManagersOver(ctx, task.id, userId);
  announceChange(ctx, task, [...ownersOf(task), ...managerIds, userId, ...colleagueIds]);
}
