const MAX_PIXELS = 64e6;
const THUMBNAIL_SIDE = 720;
const AVATAR_SIDE = 256;

const ENCODINGS = {
  'image/jpeg': ['jpeg', { quality: 85 }],
  'image/png': ['png'],
  'image/apng': ['png'],
  'image/webp': ['webp', { quality: 85, effort: 1 }],
  'image/gif': ['gif', { effort: 1 }],
  'image/avif': ['avif', { effort: 0 }],
};

/** `tooLarge` tells a picture with too many pixels from a damaged one. */
export class PictureError extends Error {
  constructor(cause) {
    super('The picture cannot be read', { cause });
    Object.assign(this, { tooLarge: /pixel limit/.test(cause.message), megapixels: MAX_PIXELS / 1e6 });
  }
}

export const isPicture = (mime) => mime in ENCODINGS;

async function openUpright(path, options) {
  const { default: sharp } = await import('sharp');
  // Each picture is read once, so a cache would only hold on to memory and open files.
  sharp.cache(false);
  return sharp(path, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error', ...options });
}

function unreadable(error) {
  throw new PictureError(error);
}

/** Writes the picture upright and without metadata to `target`, and makes its thumbnail. */
export async function cleanPicture(path, mime, target) {
  const picture = await openUpright(path, { animated: mime === 'image/gif' || mime === 'image/webp' });
  const written = await picture
    .toFormat(...ENCODINGS[mime])
    .toFile(target)
    .catch(unreadable);
  const thumbnail = await (
    await openUpright(target)
  )
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 1 })
    .toBuffer()
    .catch(unreadable);
  const { size: sizeBytes, width, height, pageHeight = height } = written;
  return { sizeBytes, width, height: pageHeight, thumbnail };
}

export const squarePicture = async (path) =>
  (await openUpright(path)).resize(AVATAR_SIDE, AVATAR_SIDE).webp().toBuffer().catch(unreadable);
