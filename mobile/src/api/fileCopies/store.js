import { fileIdOf } from '#domain/files.js';
import { dropKept, keptUri, putKeptBytes } from '@/platform/files/kept';
import { storageOf } from '@/platform/storage';

import { apiFor } from '../client';
import { withinLimits } from './limits';

// The opened files of documents, tasks and articles. Such a holder is `{ orgId, kind, id }`.
// An index of holders with a file's `keptKey` and `sizeBytes`, latest first, says what the device has.

// Devices already have an index under this name, whose entries are documents and name no kind.
const INDEX = 'documentCopies';

const readIndex = async (userId) =>
  ((await storageOf(userId).read(INDEX)) ?? []).map((copy) => ({ kind: 'document', ...copy }));

let turn = Promise.resolve();

const inTurn = (work) => (turn = turn.then(work, work));

/** Replaces the index by what `change` makes of it, and deletes the files that it no longer names. */
async function changeIndex(userId, change) {
  const before = await readIndex(userId);
  const after = change(before);
  await (after.length ? storageOf(userId).write(INDEX, after) : storageOf(userId).remove(INDEX));
  const named = new Set(after.map((copy) => copy.keptKey));
  await Promise.all(before.map(({ keptKey }) => named.has(keptKey) || dropKept(keptKey)));
}

/** Without the holder's id, so that all occurrences of a repeating task share one copy. */
export const keyOfCopy = (userId, { kind }, file, thumbnail) =>
  `${userId}/${kind}-${fileIdOf(file.url)}${thumbnail ? '-thumbnail' : ''}`;

export const copiesHeldBy = async (userId, { orgId, id }) =>
  (await readIndex(userId)).filter((copy) => copy.orgId === orgId && copy.id === id);

/** The copies that are being opened. One that is dropped meanwhile leaves the set, and is not stored. */
const opening = new Set();

/** `{ keptKey, uri }` of a file, or of its `thumbnail`, on this device. It is fetched unless it is here already. */
export function copyOf(userId, holder, file, { thumbnail, signal } = {}) {
  const { orgId, kind, id } = holder;
  const api = apiFor(orgId);
  const keptKey = keyOfCopy(userId, holder, file, thumbnail);
  const [url, mime] = thumbnail ? [file.thumbnailUrl, 'image/webp'] : [file.url, file.mime];
  const isThisFile = (copy) => copy.orgId === orgId && copy.keptKey === keptKey;

  async function findOnDevice() {
    // A file that the index lacks may have been written only in part.
    const known = (await readIndex(userId)).find(isThisFile);
    return known && (await keptUri(keptKey)) ? known : null;
  }

  async function putFirst(copy, bytes) {
    if (bytes) await putKeptBytes(keptKey, bytes, mime);
    await changeIndex(userId, (copies) =>
      withinLimits([copy, ...copies.filter((other) => other.id !== id || !isThisFile(other))]),
    ).catch(async (error) => {
      if (!bytes) return;
      await dropKept(keptKey);
      throw error;
    });
    return { keptKey, uri: await keptUri(keptKey) };
  }

  async function open() {
    const copy = { orgId, kind, id, keptKey };
    opening.add(copy);
    try {
      const known = await inTurn(findOnDevice);
      const bytes = known ? null : await api.get(url, { responseType: 'arraybuffer', signal });
      const sizeBytes = known?.sizeBytes ?? bytes.byteLength;
      const opened = await inTurn(
        async () =>
          opening.has(copy) && (bytes || (await findOnDevice())) && putFirst({ ...copy, sizeBytes }, bytes),
      );
      // Access changed meanwhile, so the server decides anew.
      return opened && opening.has(copy) ? opened : open();
    } finally {
      opening.delete(copy);
    }
  }

  return open();
}

export function dropCopiesWhere(userId, isDropped) {
  opening.forEach((copy) => isDropped(copy) && opening.delete(copy));
  return inTurn(() => changeIndex(userId, (copies) => copies.filter((copy) => !isDropped(copy))));
}

export const dropCopies = ({ userId, orgId }) =>
  dropCopiesWhere(userId, (copy) => !orgId || copy.orgId === orgId);
