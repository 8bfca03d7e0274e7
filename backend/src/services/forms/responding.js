import { checkAnswer, checkAnswers } from '#domain/forms/answers.js';
import { isFileField } from '#domain/forms/fields.js';
import { problem } from '#domain/validation.js';
import { found, invalid, Refusal } from '#core/errors.js';
import { mayAnswerWith, responseReach } from '#policies/forms.js';
import { loadItem, ownersOf } from '#policies/items.js';
import { findFiles, replaceHolds } from '#repositories/files/files.js';
import { findCurrentVersion, findVersions } from '#repositories/forms/forms.js';
import { findReadablePin } from '#repositories/forms/pins.js';
import { findResponse, insertResponse } from '#repositories/forms/responses.js';
import { findItem } from '#repositories/items/items.js';
import { presentFile } from '../files/files.js';
import { referencedId } from '../files/holding.js';
import { createOnce } from '../shared/createOnce.js';
import { callHooks } from '../shared/hooks.js';
import { announceChange } from '../shared/notify.js';

export const responseHolder = ({ id, formId, taskId }) => ({
  kind: 'response',
  id,
  itemId: taskId ?? formId,
});

const unknownVersion = () => invalid({ formVersion: problem('forms:problems.unknownVersion') });

async function versionInTask(ctx, formId, { taskId, formVersion }) {
  const pinned = found(await findReadablePin(ctx, formId, taskId));
  if (formVersion && formVersion !== pinned.version) throw unknownVersion();
  return { asked: pinned, items: [await findItem(ctx, 'form', formId), await findItem(ctx, 'task', taskId)] };
}

/** Any version that was published will do: someone may have begun on it, or been offline since. */
async function publishedVersion(ctx, formId, { formVersion }) {
  const item = await loadItem(ctx, 'form', formId, { lock: 'share' });
  if (!item.live) throw new Refusal('FORM_NOT_OPEN');
  const [asked] = formVersion
    ? await findVersions(ctx, formId, [formVersion])
    : [await findCurrentVersion(ctx, formId)];
  if (!asked?.published) throw unknownVersion();
  return { asked, items: [item] };
}

/** The answers to store and the files among them. What is stored about a file comes from the server's record. */
async function acceptAnswers(ctx, fields, sent) {
  const { answers, problems } = checkAnswers(fields, sent);
  const withFile = fields.filter((field) => isFileField(field) && answers[field.id]);
  const ids = withFile.map(({ id }) => referencedId(ctx, answers[id].url ?? ''));
  const files = ids.length ? await findFiles(ctx, ids.filter(Boolean)) : [];
  withFile.forEach((field, index) => {
    const file = files.find(({ id }) => id === ids[index]);
    const checked =
      file?.width && mayAnswerWith(ctx.actor, file)
        ? checkAnswer(field, presentFile(file))
        : { problem: problem('forms:problems.notOwnPicture') };
    if (checked.problem) problems[field.id] = checked.problem;
    else answers[field.id] = checked.value;
  });
  if (Object.keys(problems).length) throw invalid(problems);
  return { answers, fileIds: files.map(({ id }) => id) };
}

export async function respond(ctx, formId, input) {
  const { taskId = null, filledAt = null, clientId } = input;
  const responseId = await createOnce(ctx, 'response', clientId, async (id) => {
    const { asked, items } = await (taskId ? versionInTask : publishedVersion)(ctx, formId, input);
    const { answers, fileIds } = await acceptAnswers(ctx, asked.fields, input.answers);
    const response = {
      id,
      formId,
      formVersion: asked.version,
      taskId,
      userId: ctx.actor.userId,
      answers,
      filledAt,
    };
    await insertResponse(ctx, response);
    if (fileIds.length) await replaceHolds(ctx, responseHolder(response), fileIds);
    if (taskId) await callHooks(ctx, 'taskResponded', { taskId, responseId: id });
    const owners = items.flatMap((item) => ownersOf(item));
    announceChange(ctx, { kind: 'response', id: formId }, owners);
  });
  return found(await findResponse(ctx, responseId, responseReach(ctx.actor)));
}
