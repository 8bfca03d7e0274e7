import { listAssignmentsOf } from '#repositories/tasks/assignments.js';
import { eraseReasonsAbout, listEventsAbout } from '#repositories/tasks/events.js';
import { countToDo } from '#repositories/tasks/lists.js';
import { listTasksBy } from '#repositories/tasks/tasks.js';

export { keepResponse as taskResponded } from './doing.js';
export { groupChanged, membersChanged, organizationChanged } from './following.js';

export const countUnread = async (ctx, actors) => ({ tasks: await countToDo(ctx, actors) });

export const exportPerson = async (ctx, userId) => ({
  tasks: await listTasksBy(ctx, userId),
  assignments: await listAssignmentsOf(ctx, userId),
  assignmentHistory: await listEventsAbout(ctx, userId),
});

export const erasePerson = eraseReasonsAbout;
