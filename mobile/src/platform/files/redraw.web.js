import { blobOf, blobOfCanvas, fileOfBlob } from './blobs';

export async function redraw(file, { maxSide, mime, quality }) {
  const bitmap = await createImageBitmap(await blobOf(file));
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const size = { width: Math.ceil(bitmap.width * scale), height: Math.ceil(bitmap.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return { ...fileOfBlob(await blobOfCanvas(canvas, mime, quality), file.name), ...size };
}
