import { changePasswordSchema, profileSchema } from '#domain/schemas/accounts.js';
import { pageQuery } from '#domain/schemas/common.js';
import { membership, user } from '#schemas/accounts.js';
import { page } from '#schemas/shapes.js';
import { changePassword } from '#services/accounts/passwords.js';
import { changeProfile, listMemberships, presentUser } from '#services/accounts/profile.js';

export default [
  {
    route: 'GET /me',
    summary: 'The signed-in user',
    access: 'signedIn',
    returns: user,
    run: (ctx) => presentUser(ctx.user),
  },
  {
    route: 'PATCH /me',
    summary: 'Change name or language',
    access: 'user',
    body: profileSchema,
    returns: user,
    run: (ctx, { body }) => changeProfile(ctx, body),
  },
  {
    route: 'POST /me/password',
    summary: 'Change the password, ending all other sign-ins',
    access: 'user',
    transaction: false,
    body: changePasswordSchema,
    run: (caller, { body, device }) => changePassword(caller, body, device),
  },
  {
    route: 'GET /me/memberships',
    summary: 'The organizations that the user has access to, with unread counts',
    access: 'signedIn',
    query: pageQuery(),
    returns: page(membership),
    run: (ctx, { query }) => listMemberships(ctx, query),
  },
];
