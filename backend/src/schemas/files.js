import { clientId } from '#domain/schemas/common.js';
import { yup } from '#domain/validation.js';
import { integer, record, string } from './shapes.js';

export const uploadQuery = yup.object({ clientId: clientId() });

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
