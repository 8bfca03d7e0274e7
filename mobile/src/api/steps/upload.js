import { dropKeptFile, uploadFile } from '../files';

/** `{ type: 'upload', file }` with a file from `keepFile`. Its result is the attachment. */
export const run = ({ file }, { api, onProgress }) => uploadFile(api, file, onProgress);

/** A `borrowed` file is deleted by whatever lent it. */
export const release = ({ file, borrowed }) => !borrowed && dropKeptFile(file);
