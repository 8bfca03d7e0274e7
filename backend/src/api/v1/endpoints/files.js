import { LIMITS } from '#domain/limits.js';
import { readUpload } from '#core/upload.js';
import { validate } from '#core/validate.js';
import { user } from '#schemas/accounts.js';
import { attachment, uploadQuery } from '#schemas/files.js';
import { downloadAvatar, replaceAvatar, uploadAvatar } from '#services/files/avatars.js';
import { downloadFile, downloadThumbnail } from '#services/files/files.js';
import { uploadFile } from '#services/files/uploads.js';

export default [
  {
    route: 'POST /files',
    summary: 'Upload the multipart field "file", of at most 25 MB',
    access: 'member',
    transaction: false,
    accepts: 'multipart/form-data',
    query: uploadQuery,
    returns: attachment,
    async run(caller, { request, query }) {
      const upload = await readUpload(request, LIMITS.fileBytes, query.name);
      const { clientId } = validate(uploadQuery, { clientId: upload.clientId, ...query });
      return uploadFile(caller, upload, clientId);
    },
  },
  {
    route: 'GET /files/:id',
    summary: 'A file, for its uploader and for those who read something that holds it',
    access: 'member',
    transaction: false,
    produces: 'application/octet-stream',
    run: (caller, { params }) => downloadFile(caller, params.id),
  },
  {
    route: 'GET /files/:id/thumbnail',
    summary: 'A small copy of a picture',
    access: 'member',
    transaction: false,
    produces: 'image/webp',
    run: (caller, { params }) => downloadThumbnail(caller, params.id),
  },
  {
    route: 'PUT /me/avatar',
    summary: 'Set the own picture from the multipart field "file", of at most 10 MB',
    access: 'user',
    transaction: false,
    accepts: 'multipart/form-data',
    returns: user,
    run: async (caller, { request }) => uploadAvatar(caller, await readUpload(request, LIMITS.photoBytes)),
  },
  {
    route: 'DELETE /me/avatar',
    summary: 'Remove the own picture',
    access: 'user',
    returns: user,
    run: (ctx) => replaceAvatar(ctx, ctx.user.id, null),
  },
  {
    route: 'GET /people/:userId/avatar/:id',
    summary: 'The picture of someone whom the caller may know',
    access: 'member',
    transaction: false,
    produces: 'image/webp',
    run: (caller, { params }) => downloadAvatar(caller, params),
  },
];
