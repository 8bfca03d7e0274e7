import { storageOf } from '@/platform/storage';
import { entryRemoved, entrySaved, outboxLoaded, selectEntries, selectEntry } from '@/redux/outboxSlice';
import { currentUserId, store } from '@/redux/store';

// One record per entry, so that two tabs of a browser never overwrite each other's work.
const PREFIX = 'outbox/';

export const allEntries = () => selectEntries(store.getState());

export const findEntry = (id) => selectEntry(store.getState(), id);

export const storedEntries = async (userId) =>
  (await storageOf(userId).readAll(PREFIX)).map(([, entry]) => entry);

export const loadEntries = async (userId) => store.dispatch(outboxLoaded(await storedEntries(userId)));

export async function saveEntry(entry) {
  await storageOf(entry.userId).write(PREFIX + entry.id, entry);
  if (entry.userId === currentUserId()) store.dispatch(entrySaved(entry));
}

export const eraseStoredEntry = (entry) => storageOf(entry.userId).remove(PREFIX + entry.id);

export function removeEntry(entry) {
  store.dispatch(entryRemoved(entry.id));
  return eraseStoredEntry(entry);
}
