import { LIMITS } from '../limits.js';
import { yup } from '../validation.js';
import { audience, clientId, text } from './common.js';

export const folderName = () => text(LIMITS.name);

export const documentChangesSchema = yup.object({
  folder: folderName(),
  title: text(LIMITS.title).notBlank(),
  fileUrl: text(500).notBlank(),
  audience: audience(),
});

const { folder, title, fileUrl } = documentChangesSchema.fields;

export const newDocumentSchema = yup.object({
  folder: folder.default(''),
  title: title.required(),
  fileUrl: fileUrl.required(),
  audience: audience().required(),
  clientId: clientId(),
});
