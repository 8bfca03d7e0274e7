import { loadManagedTask, requireRunning } from '#policies/tasks.js';
import * as sweeps from '#repositories/tasks/sweeps.js';
import { holdRoster } from '../members/roster.js';
import { sweep } from './assigning.js';

export async function countNewcomers(ctx, id) {
  const task = await loadManagedTask(ctx, id, { lock: false });
  return { count: task.status === 'sent' && !task.sweep ? await sweeps.countNewcomers(ctx, task) : 0 };
}

export async function addNewcomers(ctx, id) {
  await holdRoster(ctx);
  const task = await loadManagedTask(ctx, id);
  requireRunning(task);
  const count = await sweeps.countNewcomers(ctx, task);
  await sweep(ctx, task, 'add');
  return { count };
}
