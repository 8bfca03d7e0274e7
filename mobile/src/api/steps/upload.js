import { dropKeptFile, uploadFile } from '../files';

/** `{ type: 'upload', file }` with a file from `keepFile`. Its result is the attachment. */
export const run = ({ file }, { api, onProgress }) => uploadFile(api, file, onProgress);

/** With `borrowed`, the file belongs to a draft, which outlives a refused entry. */
export const release = ({ file, borrowed }) => !borrowed && dropKeptFile(file);
