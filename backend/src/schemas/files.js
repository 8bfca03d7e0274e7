import { clientId, text } from '#domain/schemas/common.js';
import { yup } from '#domain/validation.js';
import { integer, record, string } from './shapes.js';

/** `name` replaces the one in the multipart body. */
export const uploadQuery = yup.object({ clientId: clientId(), name: text(1000) });

/** Only a picture has a size in pixels and a thumbnail. */
export const attachment = record({
  url: string,
  name: string,
  mime: string,
  sizeBytes: integer,
  width: integer.nullable(),
  height: integer.nullable(),
  thumbnailUrl: string.nullable(),
});
