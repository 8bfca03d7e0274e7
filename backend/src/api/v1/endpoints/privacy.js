import { deletionSchema } from '#domain/schemas/accounts.js';
import { signIn } from '#schemas/privacy.js';
import { page } from '#schemas/shapes.js';
import { exportOwnData } from '#services/privacy/dataExport.js';
import { requestDeletion } from '#services/privacy/erasure.js';
import { endSignIn, listSignIns } from '#services/privacy/signIns.js';

export default [
  {
    route: 'POST /me/export',
    summary: 'An archive of everything about the caller',
    access: 'signedIn',
    transaction: false,
    produces: 'application/zip',
    run: exportOwnData,
  },
  {
    route: 'POST /me/deletion',
    summary: "Delete the caller's account",
    access: 'signedIn',
    transaction: false,
    body: deletionSchema,
    run: (caller, { body, device }) => requestDeletion(caller, body, device),
  },
  {
    route: 'GET /me/sessions',
    summary: "The caller's sign-ins",
    access: 'signedIn',
    returns: page(signIn),
    run: listSignIns,
  },
  {
    route: 'DELETE /me/sessions/:id',
    summary: "End one of the caller's sign-ins",
    access: 'signedIn',
    run: (ctx, { params }) => endSignIn(ctx, params.id),
  },
];
