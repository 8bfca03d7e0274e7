import { shownLanguage } from '#domain/languages.js';
import { isLate, stateOf, taskClock, wasSent } from '#domain/tasks.js';
import { seesTotals } from '#policies/items.js';
import { seesSettings } from '#policies/tasks.js';
import { presentItem } from '../items/items.js';

const standingOf = (ctx, task, unit) => ({
  state: stateOf(unit, taskClock(task, ctx.now)),
  dueAt: unit.dueAt,
  doneAt: unit.doneAt,
  late: isLate(unit),
});

export const presentAssignment = (ctx, task, assignment) => ({
  taskId: task.id,
  userId: assignment.userId,
  ...standingOf(ctx, task, assignment),
  counted: assignment.counted,
  checkedIds: assignment.checkedIds,
  responseId: assignment.responseId,
  reopenedAt: assignment.reopenedAt,
  reopenReason: assignment.reopenReason,
});

export const presentAssignee = (ctx, task, row) => ({
  person: row.person,
  locationNames: row.locationNames,
  answeredForLocation: row.answeredForLocation,
  ...presentAssignment(ctx, task, row),
});

/** A location as it stands for one of its people: `answered` says whether they gave an answer themselves. */
export const presentLocation = (ctx, task, location, userId) => ({
  id: location.locationId,
  name: location.name,
  ...standingOf(ctx, task, location),
  doneBy: location.doneBy,
  answered: location.answeredBy.includes(userId),
});

/** Title, description and checklist for a reader. What a translation leaves blank stays in the original. */
export function wordingOf(task, readerLanguage) {
  const language = shownLanguage(readerLanguage, task);
  const translation = language === task.language ? {} : task.translations[language];
  const translated = new Map(translation.checklist?.map(({ id, text }) => [id, text]));
  return {
    shownLanguage: language,
    title: translation.title || task.title,
    description: translation.description || task.description,
    checklist: task.checklist.map((item) => ({ ...item, text: translated.get(item.id) || item.text })),
  };
}

const settingsOf = ({ autoAdd, remindBeforeMinutes, sendAt, repeat, nextRunAt, seriesId }) => ({
  autoAdd,
  remindBeforeMinutes,
  sendAt,
  repeat,
  nextRunAt,
  seriesId,
});

export function presentTask(ctx, task, assignment) {
  const { actor } = ctx;
  return {
    creatorId: task.authorId,
    status: task.status,
    language: task.language,
    attachments: task.attachments,
    formId: task.formId,
    formVersion: task.formVersion,
    completion: task.completion,
    dueAt: task.dueAt,
    dueLocal: task.dueLocal,
    sentAt: task.publishedAt,
    closedAt: task.closedAt,
    assignment: assignment ? presentAssignment(ctx, task, assignment) : null,
    ...wordingOf(task, actor.language),
    ...presentItem(actor, task),
    ...(seesTotals(actor) &&
      wasSent(task) && { progress: { assigned: task.assignedCount, done: task.doneCount } }),
    ...(seesSettings(actor, task) && settingsOf(task)),
  };
}
