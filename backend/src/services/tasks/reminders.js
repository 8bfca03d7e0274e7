import { found, Refusal } from '#core/errors.js';
import { coversGroup } from '#policies/people.js';
import { loadFollowedTask, requireRunning } from '#policies/tasks.js';
import { findGroups } from '#repositories/members/groups.js';
import { countReminded, listReminded, listUnremindedDeadlines } from '#repositories/tasks/assignments.js';
import { findLastReminder, insertEvent } from '#repositories/tasks/events.js';
import { lockTask, updateTask } from '#repositories/tasks/tasks.js';
import { inOrganization } from '../shared/context.js';
import { notifyPeople, PEOPLE_AT_ONCE } from './assigning.js';

const QUIET_MS = 3600_000;

async function remind(ctx, reminder) {
  await insertEvent(ctx, { kind: 'reminded', ...reminder });
  await ctx.enqueue('deliver-task-reminder', { orgId: ctx.orgId, reminder });
}

/** Tells one page of those who are still pending, and queues the next. */
export const deliverReminder = (runtime, { orgId, reminder, after }) =>
  inOrganization(runtime, orgId, async (ctx) => {
    if ((await lockTask(ctx, reminder.taskId)).status !== 'sent') return;
    const userIds = await listReminded(ctx, reminder, { after, limit: PEOPLE_AT_ONCE });
    if (userIds.length) await notifyPeople(ctx, reminder.taskId, userIds);
    if (userIds.length < PEOPLE_AT_ONCE) return;
    await ctx.enqueue('deliver-task-reminder', { orgId, reminder, after: userIds.at(-1) });
  });

/** The part of a group that lies in a manager's scope, as group ids. Null is everyone. */
async function groupsToRemind(ctx, scope, groupId) {
  if (!groupId) return scope.groupIds ?? null;
  const group = found((await findGroups(ctx, [groupId]))[0]);
  if (coversGroup(scope, group)) return [groupId];
  return (await findGroups(ctx, scope.groupIds))
    .filter(({ path }) => path.includes(groupId))
    .map(({ id }) => id);
}

export async function remindPending(ctx, id, { groupId }) {
  const { task, scope } = await loadFollowedTask(ctx, id, { lock: true });
  requireRunning(task);
  const reminder = {
    taskId: id,
    actorId: ctx.actor.userId,
    groupIds: await groupsToRemind(ctx, scope, groupId),
  };
  const count = await countReminded(ctx, reminder);
  if (!count) return { count };
  const last = await findLastReminder(ctx, id, reminder.groupIds);
  const waitMs = last ? +last.at + QUIET_MS - ctx.now : 0;
  if (waitMs > 0)
    throw new Refusal('REMINDED_RECENTLY', { details: { retryAfterSeconds: Math.ceil(waitMs / 1000) } });
  await remind(ctx, reminder);
  return { count };
}

/** A local deadline is a different instant in each zone, and each gets its reminder once. */
export async function remindBeforeDeadlines(ctx, id) {
  const task = await lockTask(ctx, id);
  if (!task.nextReminderAt) return;
  const remindAt = (deadline) => new Date(deadline - task.remindBeforeMinutes * 60_000);
  const ahead = await listUnremindedDeadlines(ctx, task);
  const deadlines = ahead.filter((deadline) => remindAt(deadline) <= ctx.now);
  if (deadlines.length) await remind(ctx, { taskId: id, deadlines });
  const next = ahead[deadlines.length];
  await updateTask(ctx, id, { nextReminderAt: next ? remindAt(next) : null });
}
