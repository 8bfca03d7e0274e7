import { currentUserId } from '@/redux/store';

import { enqueue } from '../outbox';
import { contentOf } from './content';
import { recordCopy } from './records';

function stepsOf(kind, original, audience) {
  const { input, files, formId } = contentOf(kind, original);
  const from = original.orgId;
  const distinct = new Map(files.map((file) => [file.url, file]));
  return [
    ...[...distinct.values()].map((file) => ({ type: 'copyFile', from, file })),
    ...(formId ? [{ type: 'copyForm', from, formId }] : []),
    { type: 'copyItem', kind, input, audience },
  ];
}

/**
 * Queues a copy of a task or article for each organization in `audiences`, a map from its id to the audience there.
 * Each is an entry of the outbox, so one that fails holds up no other, and a repeat makes nothing twice.
 */
export async function sendCopies(kind, original, audiences) {
  const { id, orgId } = original;
  await recordCopy(currentUserId(), { originalId: id, kind, orgId, id });
  for (const [otherOrgId, audience] of Object.entries(audiences)) {
    await enqueue({
      orgId: otherOrgId,
      originalId: id,
      label: original.original.title,
      item: { orgId, kind: 'copies', id },
      steps: stepsOf(kind, original, audience),
      refresh: [kind],
    });
  }
}

export const audienceOfEntry = (entry) => entry.steps.at(-1).audience;

/** Sends a refused copy to another audience. It keeps its id, and so the files and form that it has by now. */
export const readdressCopy = (entry, audience) =>
  enqueue({ ...entry, steps: [...entry.steps.slice(0, -1), { ...entry.steps.at(-1), audience }] });
