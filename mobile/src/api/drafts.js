import { reportError } from '@/platform/crashReports';
import { storageOf } from '@/platform/storage';

const PREFIX = 'draft/';

let owner = null;
// Held in memory too, so that a screen opens with its draft in the first frame.
let drafts = new Map();

const nameOf = (orgId, item) => `${PREFIX}${orgId}/${item}`;

export async function openDrafts(userId) {
  drafts = new Map(await storageOf(userId).readAll(PREFIX));
  owner = userId;
}

export function closeDrafts() {
  owner = null;
  drafts = new Map();
}

export const countDrafts = () => drafts.size;

export const readDraft = (orgId, item) => drafts.get(nameOf(orgId, item));

/** Saves what is being typed. Nothing, or an empty text, removes the draft. */
export function writeDraft({ userId, orgId }, item, value) {
  if (userId !== owner) return;
  const name = nameOf(orgId, item);
  if (value == null || value === '') {
    drafts.delete(name);
    storageOf(userId).remove(name).catch(reportError);
  } else {
    drafts.set(name, value);
    storageOf(userId).write(name, value).catch(reportError);
  }
}
