import { fixedAnswersOf, isChoice } from '#domain/forms/fields.js';
import { wordForm } from '#domain/forms/wording.js';
import { selectResponses } from '#policies/forms.js';
import { findCurrentVersion, findVersions } from '#repositories/forms/forms.js';
import { countAnswers, countByVersion, countResponses } from '#repositories/forms/tallies.js';

const sum = (rows) => rows.reduce((total, { count }) => total + count, 0);

/** Every field of `forms` once, as the newest has it, with the options that only older ones offered at the end. */
function mergeFields(forms) {
  const merged = new Map();
  for (const field of forms.flatMap((form) => form.fields)) {
    if (!merged.has(field.id)) merged.set(field.id, structuredClone(field));
    const newest = merged.get(field.id);
    if (!isChoice(newest) || !isChoice(field)) continue;
    field.options.forEach((option, index) => {
      if (newest.options.includes(option)) return;
      newest.options.push(option);
      newest.optionLabels.push(field.optionLabels[index]);
    });
  }
  return [...merged.values()];
}

/** What the responses that the actor reads were asked: the `versions` with their counts, and all their `fields`. */
export async function describeResponses(ctx, formId, { taskId, version }) {
  const selection = await selectResponses(ctx, formId, taskId);
  const versions = await countByVersion(ctx, selection);
  const answered = versions.map((row) => row.version).filter((number) => !version || number === version);
  const asked = await findVersions(ctx, formId, answered);
  const current = selection.pin ?? (await findCurrentVersion(ctx, formId));
  const forms = (version && asked.length ? asked : [current, ...asked]).map((one) =>
    wordForm(one, ctx.actor.language),
  );
  return {
    selection: { ...selection, version },
    title: forms[0].title,
    versions,
    fields: mergeFields(forms),
  };
}

function tally(field, rows) {
  const counts = new Map(fixedAnswersOf(field).map((value) => [value, 0]));
  let answered = 0;
  for (const { answer, count } of rows.filter(({ fieldId }) => fieldId === field.id)) {
    const chosen = [answer].flat().filter((value) => counts.has(value));
    chosen.forEach((value) => counts.set(value, counts.get(value) + count));
    if (chosen.length) answered += count;
  }
  return { fieldId: field.id, answered, counts: [...counts].map(([value, count]) => ({ value, count })) };
}

/** `visible` responses are tallied. A manager who follows up on only some of them also learns their `total`. */
export async function summarizeResponses(ctx, formId, query) {
  const { selection, title, versions, fields } = await describeResponses(ctx, formId, query);
  const counted = fields.filter(fixedAnswersOf);
  const rows = await countAnswers(
    ctx,
    selection,
    counted.map(({ id }) => id),
  );
  const visible = sum(versions);
  const hasTotal = !selection.reach.everything && (query.taskId || !selection.pin);
  const total = hasTotal ? Math.max(visible, await countResponses(ctx, selection)) : visible;
  return { title, total, visible, versions, fields, tallies: counted.map((field) => tally(field, rows)) };
}
