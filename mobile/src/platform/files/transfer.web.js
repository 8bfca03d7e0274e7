const SAVING_MS = 60_000;

export { blobOf as formPartOf } from './blobs';

export async function saveDownload({ name, bytes }) {
  // A blob has the app's own origin, so it gets a type that no browser opens as a page.
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVING_MS);
}

/** A browser holds pictures only in the query cache, and saved files are the person's own. */
export async function forgetDownloads() {}
