import { newId } from '@/platform/ids';
import { currentSession } from '@/redux/store';

import { showFailure } from '../failures';
import { allEntries, findEntry, removeEntry, saveEntry } from './entries';
import { isBeingSent, sendWaiting, sendWaitingNow } from './runner';
import { releaseSteps } from './stepTypes';

let lastPosition = 0;

/** After every other entry, even if the device's clock was set back. */
function nextPosition() {
  lastPosition = Math.max(Date.now(), lastPosition + 1, (allEntries().at(-1)?.position ?? 0) + 1);
  return lastPosition;
}

export async function discardEntry(id) {
  const entry = findEntry(id);
  if (!entry) return;
  await removeEntry(entry);
  await releaseSteps(entry);
}

/**
 * Stores work on the device, then sends it when it can. Resolves to the entry once it is stored.
 * docs/app-data.md describes the fields.
 */
export async function enqueue({ id = newId(), orgId, lane = id, refresh = [], ...work }) {
  const queued = findEntry(id);
  if (queued?.status === 'waiting') return queued;
  const { user, activeOrgId } = currentSession();
  const entry = {
    ...work,
    id,
    userId: user.id,
    orgId: orgId ?? activeOrgId,
    lane,
    refresh,
    position: nextPosition(),
    createdAt: new Date().toISOString(),
    status: 'waiting',
    results: [],
    failures: 0,
    error: null,
  };
  const outdated = allEntries().filter(
    (other) => work.replaces && other.replaces === work.replaces && other.id !== id && !isBeingSent(other),
  );
  await saveEntry(entry).catch((error) => {
    showFailure(error);
    throw error;
  });
  await Promise.all(outdated.map(removeEntry));
  sendWaiting();
  return entry;
}

/** Tries again at once. Steps that already succeeded are not repeated. */
export async function retryEntry(id) {
  const entry = findEntry(id);
  if (entry?.status === 'refused') await saveEntry({ ...entry, status: 'waiting', failures: 0, error: null });
  sendWaitingNow();
}

/** Whether losing the entry would lose something that the person entered. */
export const isUnsentWork = (entry) => !entry.silent && entry.status !== 'sent';
