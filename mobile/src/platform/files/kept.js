import { Directory, File, Paths } from 'expo-file-system';

// A picker's file lies in a cache that the system may empty. A kept one stays until it is dropped.
// Its key is `<userId>/<id>`: the app's own folder moves with each update on iOS.

const ROOT = 'kept-files';

const fileAt = (key) => new File(Paths.document, ROOT, key);

export async function putKept(key, { uri }) {
  fileAt(key).parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(fileAt(key));
}

export async function putKeptBytes(key, bytes) {
  fileAt(key).parentDirectory.create({ intermediates: true, idempotent: true });
  fileAt(key).write(new Uint8Array(bytes));
}

export const keptBytes = (key) => fileAt(key).bytes();

/** Where to read the file, or null if it is gone. */
export const keptUri = async (key) => (fileAt(key).exists ? fileAt(key).uri : null);

export async function dropKept(key) {
  if (fileAt(key).exists) fileAt(key).delete();
}

export async function dropAllKept(userId) {
  const folder = new Directory(Paths.document, ROOT, userId);
  if (folder.exists) folder.delete();
}
