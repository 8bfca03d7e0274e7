import { fileIdOf } from '#domain/files.js';
import { isFileField } from '#domain/forms/fields.js';
import { responseReach } from '#policies/forms.js';
import { replaceHolds } from '#repositories/files/files.js';
import { listFormsBy } from '#repositories/forms/forms.js';
import { anyResponseInReach, listResponsesOf, replaceAnswers } from '#repositories/forms/responses.js';
import { responseHolder } from './responding.js';

export const readsFileHolder = (ctx, { kind, ids }) =>
  kind === 'response' && anyResponseInReach(ctx, ids, responseReach(ctx.actor));

const answeredFields = ({ fields, answers }) => fields.filter(({ id }) => id in answers);

export async function exportPerson(ctx, userId) {
  const responses = await listResponsesOf(ctx, userId);
  return {
    forms: await listFormsBy(ctx, userId),
    formResponses: responses.map(({ fields, answers, ...response }) => ({
      ...response,
      answers: answeredFields({ fields, answers }).map(({ id, label }) => ({
        question: label,
        answer: answers[id],
      })),
    })),
  };
}

/** A signature names its writer, so it goes. The other answers stay as evidence. */
export async function erasePerson(ctx, userId) {
  for (const response of await listResponsesOf(ctx, userId)) {
    const answered = answeredFields(response);
    const kept = answered.filter(({ type }) => type !== 'signature');
    if (kept.length === answered.length) continue;
    const answers = Object.fromEntries(kept.map(({ id }) => [id, response.answers[id]]));
    await replaceAnswers(ctx, response.id, answers);
    const fileIds = kept.filter(isFileField).map(({ id }) => fileIdOf(answers[id].url));
    await replaceHolds(ctx, responseHolder(response), fileIds);
  }
}
