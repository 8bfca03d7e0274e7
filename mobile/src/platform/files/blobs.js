/** A browser's Blob in the form in which a phone's pickers give a file. */
export const fileOfBlob = (blob, name) => ({
  uri: URL.createObjectURL(blob),
  name,
  mime: blob.type || 'application/octet-stream',
  sizeBytes: blob.size,
});

export const blobOf = async ({ uri }) => (await fetch(uri)).blob();

export const blobOfCanvas = (canvas, mime, quality) =>
  new Promise((resolve) => canvas.toBlob(resolve, mime, quality));
