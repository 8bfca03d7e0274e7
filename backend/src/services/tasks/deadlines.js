import { listTimeZones } from '#repositories/tasks/sweeps.js';
import { instantIn } from './calendar.js';

/** Adds to each `{ task }` its `deadlines`: the instant at which it is due in each of the organization's zones. */
export async function withDeadlines(ctx, steps) {
  const wallClocks = new Set(steps.map(({ task }) => task.dueLocal).filter(Boolean));
  const { own, zones } = wallClocks.size ? await listTimeZones(ctx) : {};
  const local = new Map();
  for (const time of wallClocks) {
    const [fallback, ...dueAts] = await Promise.all([own, ...zones].map((zone) => instantIn(zone, time)));
    local.set(time, { zones, dueAts, fallback });
  }
  return steps.map((step) => ({
    ...step,
    deadlines: local.get(step.task.dueLocal) ?? { zones: [], dueAts: [], fallback: step.task.dueAt },
  }));
}
