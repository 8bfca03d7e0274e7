export const ASSIGNMENT_STATES = ['open', 'overdue', 'done'];
export const COMPLETIONS = ['everyone', 'onePerLocation'];
export const FREQUENCIES = ['daily', 'weekly', 'monthly'];

export const TASK_LIMITS = {
  description: 10_000,
  checklist: 100,
  checklistText: 500,
  reason: 1000,
  days: 31,
};

/** Whether the first answer from a location settles the task for everyone there. */
export const isPerLocation = (task) => task.completion === 'onePerLocation';

/** Whether it has gone out. A series never does: its runs do. */
export const wasSent = (task) => !task.repeat && (task.status === 'sent' || task.status === 'closed');

/** The time by which a task's deadlines are judged: closing stops the clock. */
export const taskClock = (task, now) => task.closedAt ?? now;

const isAfter = (time, deadline) => Boolean(time && deadline) && new Date(time) > new Date(deadline);

/** The state of an assignment or a location at `clock`. */
export function stateOf({ dueAt, doneAt, withdrawnAt }, clock) {
  if (doneAt) return 'done';
  if (withdrawnAt) return 'withdrawn';
  return isAfter(clock, dueAt) ? 'overdue' : 'open';
}

export const isLate = ({ dueAt, doneAt }) => isAfter(doneAt, dueAt);

export const missingTicks = (checklist, checkedIds) =>
  checklist.filter(({ id, required }) => required && !checkedIds.includes(id)).map(({ id }) => id);
