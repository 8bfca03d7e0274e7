import { readDraft } from './drafts';
import { dropKeptFile } from './files';
import { allEntries } from './outbox/entries';

/** The photos and signatures among what was entered. */
export const keptFilesIn = (values) => Object.values(values ?? {}).filter((value) => value?.keptKey);

export const responseStepOf = (entry) => entry?.steps.find((step) => step.type === 'response');

/** A draft and a queued response can share a photo. It is deleted when the last of them lets go. */
export function dropUnusedFiles({ orgId, draftName }, files) {
  const users = [readDraft(orgId, draftName), ...allEntries().map(responseStepOf)];
  const used = new Set(users.flatMap((user) => keptFilesIn(user?.values)).map((file) => file.keptKey));
  return Promise.all(files.filter((file) => !used.has(file.keptKey)).map(dropKeptFile));
}
