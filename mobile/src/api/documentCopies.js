import { fileIdOf } from '#domain/files.js';
import { dropKept, keptUri, putKeptBytes } from '@/platform/files/kept';
import { storageOf } from '@/platform/storage';

import { apiFor } from './client';

// The files of opened documents. An index of `{ id, orgId, keptKey, sizeBytes }`, latest first, bounds their size.

const COPIES_BYTES = 200 * 2 ** 20;
const INDEX = 'documentCopies';

const readIndex = async (userId) => (await storageOf(userId).read(INDEX)) ?? [];

let turn = Promise.resolve();

/** Replaces the index by what `change` makes of it, and deletes the files that it no longer names. */
function changeIndex(userId, change) {
  async function run() {
    const before = await readIndex(userId);
    const after = await change(before);
    await (after.length ? storageOf(userId).write(INDEX, after) : storageOf(userId).remove(INDEX));
    const dropped = before.filter((old) => !after.some(({ keptKey }) => keptKey === old.keptKey));
    await Promise.all(dropped.map(({ keptKey }) => dropKept(keptKey)));
  }
  turn = turn.then(run, run);
  return turn;
}

function withinLimit(copies) {
  let room = COPIES_BYTES;
  return copies.filter(({ sizeBytes }) => (room -= sizeBytes) >= 0);
}

/** `{ keptKey, uri }` of a document's file on this device. It is fetched unless it is here already. */
export async function copyOf(userId, { id, orgId, file }, signal) {
  const keptKey = `${userId}/document-${fileIdOf(file.url)}`;
  // A file that the index lacks may have been written only in part.
  const isHere =
    (await readIndex(userId)).some((copy) => copy.keptKey === keptKey) && (await keptUri(keptKey));
  const bytes = isHere ? null : await apiFor(orgId).get(file.url, { responseType: 'arraybuffer', signal });
  await changeIndex(userId, async (copies) => {
    // The cache may have been dropped during the download.
    if (signal.aborted) return copies;
    if (bytes) await putKeptBytes(keptKey, bytes, file.mime);
    return withinLimit([
      { id, orgId, keptKey, sizeBytes: file.sizeBytes },
      ...copies.filter((copy) => copy.id !== id),
    ]);
  });
  return { keptKey, uri: await keptUri(keptKey) };
}

const dropWhere = (userId, isDropped) =>
  changeIndex(userId, (copies) => copies.filter((copy) => !isDropped(copy)));

export const dropCopies = ({ userId, orgId }) => dropWhere(userId, (copy) => !orgId || copy.orgId === orgId);

export const dropCopy = (userId, id) => dropWhere(userId, (copy) => copy.id === id);

/** After a document has changed: its copy goes if the server no longer shows it to this person. */
export async function reviewCopy(userId, { orgId, id }) {
  if (!(await readIndex(userId)).some((copy) => copy.id === id)) return;
  await apiFor(orgId)
    .get(`/documents/${id}`)
    .catch((error) => error.isGone && dropCopy(userId, id));
}
