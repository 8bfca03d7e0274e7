import { found } from '#core/errors.js';
import { coversGroup } from '#policies/people.js';
import { historyScope, loadTask, seesAnswerOf, seesWhoActed } from '#policies/tasks.js';
import { listAssignees } from '#repositories/tasks/assignments.js';
import { listEvents } from '#repositories/tasks/events.js';
import { presentAssignee, presentLocation } from './presenting.js';
import { locationsOf } from './reading.js';

const LEAVES_PENDING = { done: false, withdrawn: false, reopened: true, returned: true };

/** A reminder is stored once for a whole group, but only reached those who were pending at the time. */
function withoutMissedReminders(events, { assignedAt, counted }) {
  let pending = counted;
  return events.filter(({ kind, at }) => {
    pending = LEAVES_PENDING[kind] ?? pending;
    return kind !== 'reminded' || (pending && at >= assignedAt);
  });
}

function presentEvent({ actor }, task, event) {
  const { kind, at, locationName, deviceAt, checkedIds, reason } = event;
  return {
    ...{ kind, at, locationName, deviceAt, checkedIds, reason },
    actor: seesWhoActed(actor, task, event.actorId) ? event.actor : null,
    responseId: seesAnswerOf(actor, event.userId) ? event.responseId : null,
  };
}

export async function getHistory(ctx, id, userId) {
  const task = await loadTask(ctx, id);
  const scope = historyScope(ctx.actor, task);
  const assignment = found((await listAssignees(ctx, id, { scope, userId, limit: 1 }))[0]);
  const locations = (await locationsOf(ctx, task, assignment)).filter(
    (location) => userId === ctx.actor.userId || coversGroup(scope, location),
  );
  const locationIds = locations.map(({ locationId }) => locationId);
  const events = withoutMissedReminders(await listEvents(ctx, assignment, locationIds), assignment);
  const history = [
    { kind: 'assigned', at: assignment.assignedAt },
    ...events.map((event) => presentEvent(ctx, task, event)),
  ];
  return {
    ...presentAssignee(ctx, task, assignment),
    locations: locations.map((location) => presentLocation(ctx, task, location, userId)),
    history: history.sort((a, b) => a.at - b.at),
  };
}
