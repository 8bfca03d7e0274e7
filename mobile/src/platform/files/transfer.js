import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { letModalsClose } from '../presenting';

const downloads = () => new Directory(Paths.cache, 'downloads');

// Android reads a file's address with java.net.URI, which refuses some signs that the address leaves as they are.
const safeName = (name) => name.replace(/[/\\:%#?[\]|]|^\.+/g, '_');

/** What FormData takes for a file on the device. */
export const formPartOf = async ({ uri, name, mime }) => ({ uri, name, type: mime });

/** Hands a download to the system's share sheet, from which it is opened, saved or sent on. */
export async function saveDownload({ name, bytes }) {
  downloads().create({ idempotent: true });
  const file = new File(downloads(), safeName(name));
  file.write(new Uint8Array(bytes));
  await letModalsClose();
  await shareAsync(file.uri);
}

/** Deletes the copies of the server's files, pictures included. */
export async function forgetDownloads() {
  if (downloads().exists) downloads().delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
