import sharp from 'sharp';

/** A plain PNG. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
