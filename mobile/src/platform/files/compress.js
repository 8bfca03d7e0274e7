import { LIMITS } from '#domain/limits.js';
import { redraw } from './redraw';

// Enough to read a lot number on a label, and small enough for a stockroom's signal.
const MAX_SIDE = 2560;

const fits = (file) => file.sizeBytes <= LIMITS.photoBytes;

/** A photo of any format that the device reads, as one that the server reads, within the limit for photos. */
export async function compressPhoto(file) {
  if (file.mime === 'image/gif' && fits(file)) return file;
  if (file.mime === 'image/png') {
    const lossless = await redraw(file, { maxSide: MAX_SIDE, mime: 'image/png', quality: 1 });
    if (fits(lossless)) return lossless;
  }
  const photo = await redraw(file, { maxSide: MAX_SIDE, mime: 'image/jpeg', quality: 0.8 });
  return { ...photo, name: file.mime === photo.mime ? file.name : `${file.name.replace(/\.\w+$/, '')}.jpg` };
}
