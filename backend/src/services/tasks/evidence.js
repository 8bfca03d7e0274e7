import { isLate, isPerLocation, stateOf, taskClock } from '#domain/tasks.js';
import { csvDownload } from '#core/csv.js';
import { allItems, readCursor, toPage } from '#core/paging.js';
import { wordingForActor } from '#core/wording.js';
import { loadFollowedTask } from '#policies/tasks.js';
import { listLocationEvidence, listLocationNames, listPersonEvidence } from '#repositories/tasks/evidence.js';
import { answerColumns } from '../forms/forTasks.js';
import { audit } from '../shared/audit.js';
import { wordingOf } from './presenting.js';

const ROWS_AT_ONCE = 1000;
const COLUMNS = ['region', 'location', 'person', 'state', 'dueAt', 'receivedAt', 'deviceAt', 'reason'];

/** A line for how a person or location stands, and one for each extra or reopened answer. */
function linesOf(unit, clock) {
  const events = unit.events ?? [];
  const lines = events.flatMap((answer, index) => {
    if (answer.kind === 'reopened') return [];
    const reopening = events.slice(index).find(({ kind }) => kind === 'reopened');
    const standing = answer.kind === 'extra' ? 'extra' : isLate(unit) ? 'late' : 'done';
    return [
      { state: reopening ? 'reopened' : standing, person: answer.person, answer, reason: reopening?.reason },
    ];
  });
  return unit.doneAt ? lines : [...lines, { state: stateOf(unit, clock), person: unit.person }];
}

async function describeExport(ctx, id) {
  const { task } = await loadFollowedTask(ctx, id);
  await audit(ctx, 'task.exported', id);
  const form = task.formId ? await answerColumns(ctx, id) : { header: [], cells: () => [] };
  const locations = new Map(
    (await listLocationNames(ctx, id)).map(({ locationId, names }) => [locationId, names]),
  );
  return { task, form, locations, clock: taskClock(task, ctx.now) };
}

function cellsOf({ task, form, locations }, words, unit, { state, person, answer, reason }) {
  const paths = unit.locationIds.map((id) => locations.get(id) ?? []);
  const timeOf = (time) => time && new Date(time);
  return [
    [...new Set(paths.map((names) => names.slice(0, -1).join(' / ')))].join(', '),
    paths.map((names) => names.at(-1)).join(', '),
    person && (person.displayName ?? words.formerMember),
    words.states[state],
    unit.dueAt,
    timeOf(answer?.at),
    timeOf(answer?.deviceAt),
    reason,
    ...task.checklist.map(({ id }) => answer && (answer.checkedIds.includes(id) ? words.yes : words.no)),
    ...(answer?.answers ? form.cells(answer.answers) : form.header.map(() => null)),
  ];
}

/** Each page is a transaction of its own, which checks the caller's access again. */
const unitsOf = (transact, id, list) =>
  allItems((cursor) =>
    transact(
      async (ctx) => {
        const { task, scope } = await loadFollowedTask(ctx, id);
        const rows = await list(ctx, task, {
          scope,
          after: readCursor(cursor, 'id'),
          limit: ROWS_AT_ONCE + 1,
        });
        return toPage(rows, ROWS_AT_ONCE, (row) => [row.id]);
      },
      { readOnly: true },
    ),
  );

export async function exportEvidence({ transact, actor }, id) {
  const { language } = actor;
  const sheet = await transact((ctx) => describeExport(ctx, id));
  const words = wordingForActor(actor)('taskExport:words', { returnObjects: true });
  const { title, checklist } = wordingOf(sheet.task, language);

  async function* rows() {
    const lists = isPerLocation(sheet.task)
      ? [listLocationEvidence, listPersonEvidence]
      : [listPersonEvidence];
    for (const list of lists) {
      for await (const unit of unitsOf(transact, id, list)) {
        for (const line of linesOf(unit, sheet.clock)) yield cellsOf(sheet, words, unit, line);
      }
    }
  }

  const header = [...COLUMNS.map((name) => words.columns[name]), ...checklist.map(({ text }) => text)];
  return csvDownload({
    name: title,
    language,
    header: [...header, ...sheet.form.header],
    rows: rows(),
  });
}
