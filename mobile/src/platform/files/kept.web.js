import { blobOf } from './blobs';

const STORE = 'files';

let database;
const uris = new Map();

function open() {
  const request = indexedDB.open('kept-files');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function transact(mode, ask) {
  const transaction = (await (database ??= open())).transaction(STORE, mode);
  const request = ask(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

// As bytes, because Safari's private windows store no Blobs.
export const putKeptBytes = (key, bytes, type) =>
  transact('readwrite', (store) => store.put({ bytes, type }, key));

export const putKept = async (key, file) =>
  putKeptBytes(key, await (await blobOf(file)).arrayBuffer(), file.mime);

export const keptBytes = async (key) => (await transact('readonly', (store) => store.get(key))).bytes;

export async function keptUri(key) {
  if (!uris.has(key)) {
    const kept = await transact('readonly', (store) => store.get(key));
    if (kept) uris.set(key, URL.createObjectURL(new Blob([kept.bytes], { type: kept.type })));
  }
  return uris.get(key) ?? null;
}

export function dropKept(key) {
  URL.revokeObjectURL(uris.get(key));
  uris.delete(key);
  return transact('readwrite', (store) => store.delete(key));
}

export const dropAllKept = (userId) =>
  transact('readwrite', (store) => store.delete(IDBKeyRange.bound(`${userId}/`, `${userId}/\uffff`)));
