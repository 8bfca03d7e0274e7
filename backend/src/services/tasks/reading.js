import { isPerLocation } from '#domain/tasks.js';
import { readCursor, toPage } from '#core/paging.js';
import { EVERYONE } from '#policies/people.js';
import { loadTask, seesSettings } from '#policies/tasks.js';
import { searchPeople } from '#repositories/members/people.js';
import { findAssignment } from '#repositories/tasks/assignments.js';
import { listAssigned, listByDate, NEVER } from '#repositories/tasks/lists.js';
import { findLocations } from '#repositories/tasks/locations.js';
import { formOfTask } from '../forms/forTasks.js';
import { presentLocation, presentTask } from './presenting.js';

export async function listTasks(ctx, { state, owned, cursor, limit }) {
  const page = { after: readCursor(cursor, 'time', 'id'), limit: limit + 1 };
  const rows = await (state ? listAssigned(ctx, { state, ...page }) : listByDate(ctx, { owned, ...page }));
  return toPage(
    rows,
    limit,
    (row) => [row.listedAt ?? row.doneAt ?? row.ownDueAt ?? NEVER, row.id],
    (row) => presentTask(ctx, row, row.userId && { ...row, dueAt: row.ownDueAt }),
  );
}

/** The locations that an assignment answers for: none, unless locations complete the task. */
export const locationsOf = async (ctx, task, assignment) =>
  isPerLocation(task) && assignment?.locationIds.length
    ? findLocations(ctx, task.id, assignment.locationIds)
    : [];

async function sourceOf(ctx, { title, description, checklist, translations, coOwnerIds: userIds }) {
  const rows = userIds.length
    ? await searchPeople(ctx, { scope: EVERYONE, userIds, limit: userIds.length })
    : [];
  return {
    original: { title, description, checklist },
    translations,
    coOwners: rows.map(({ person }) => person),
  };
}

export async function presentInFull(ctx, task) {
  const { userId } = ctx.actor;
  const assignment = await findAssignment(ctx, task.id, userId);
  const locations = assignment?.withdrawnAt ? [] : await locationsOf(ctx, task, assignment);
  const shown = presentTask(ctx, task, assignment);
  return {
    ...shown,
    machineTranslated: Boolean(task.translations[shown.shownLanguage]?.machine),
    form: task.formId ? await formOfTask(ctx, task.id) : null,
    locations: locations.map((location) => presentLocation(ctx, task, location, userId)),
    ...(seesSettings(ctx.actor, task) && (await sourceOf(ctx, task))),
  };
}

export const getTask = async (ctx, id) => presentInFull(ctx, await loadTask(ctx, id));
