import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { updateTask } from '#repositories/tasks/tasks.js';
import { requireRecipients } from '../audiences/audiences.js';
import { updateItem } from '../items/items.js';
import { announceItemChange } from '../shared/notify.js';
import { sweep } from './assigning.js';
import { nextRun } from './calendar.js';

/** Opens a task to its audience, and assigns it to whoever is in that audience now. */
export async function send(ctx, task) {
  const live = await updateItem(ctx, task, { live: true });
  await updateTask(ctx, task.id, { status: 'sent', nextRunAt: null });
  await sweep(ctx, live, 'send');
}

export async function firstRunOf(ctx, series) {
  const runAt = await nextRun(series, ctx.actor.organization.timeZone, ctx.now);
  if (!runAt) throw invalid({ 'repeat.until': problem('tasks:problems.noRuns') });
  return runAt;
}

async function planOf(ctx, task) {
  await requireRecipients(ctx, task.audience);
  if (!task.repeat) return { status: 'scheduled', nextRunAt: task.sendAt };
  if (task.status === 'paused') return { status: 'paused', nextRunAt: null };
  // An edit must not swallow a run that is due and about to leave.
  const due = task.nextRunAt && task.nextRunAt <= ctx.now;
  return { status: 'scheduled', nextRunAt: due ? task.nextRunAt : await firstRunOf(ctx, task) };
}

/** Does with an unsent task what its owner asks: keeps it as a 'draft', or has it 'sent' now, later or repeatedly. */
export async function dispatch(ctx, task, wish) {
  if (wish === 'sent' && !task.repeat && !(task.sendAt > ctx.now)) return send(ctx, task);
  await updateTask(
    ctx,
    task.id,
    wish === 'draft' ? { status: 'draft', nextRunAt: null } : await planOf(ctx, task),
  );
  announceItemChange(ctx, task);
}
