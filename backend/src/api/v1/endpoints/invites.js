import { acceptInviteSchema, linkSchema } from '#domain/schemas/accounts.js';
import { inviteSchema } from '#domain/schemas/members.js';
import { invitePreview } from '#schemas/accounts.js';
import { member } from '#schemas/members.js';
import { acceptInvite, previewInvite } from '#services/accounts/joining.js';
import { invite, resendInvite, revokeInvite } from '#services/members/invites.js';
import { sessionRoute } from '../sessionRoute.js';

export default [
  {
    route: 'POST /invites',
    summary: 'Invite someone by e-mail, or change their open invite',
    access: 'admin',
    body: inviteSchema,
    returns: member,
    run: (ctx, { body }) => invite(ctx, body),
  },
  {
    route: 'POST /invites/:id/resend',
    summary: 'Mail an invite again',
    access: 'admin',
    run: (ctx, { params }) => resendInvite(ctx, params.id),
  },
  {
    route: 'DELETE /invites/:id',
    summary: 'Revoke an invite',
    access: 'admin',
    run: (ctx, { params }) => revokeInvite(ctx, params.id),
  },
  {
    route: 'POST /invites/preview',
    summary: 'See what an invite offers, without spending it',
    access: 'public',
    body: linkSchema,
    returns: invitePreview,
    run: (ctx, { body }) => previewInvite(ctx, body.token),
  },
  sessionRoute({
    route: 'POST /invites/accept',
    summary: 'Accept an invite, with a new account or the password of an existing one',
    body: acceptInviteSchema,
    run: (caller, { body, device }) => acceptInvite(caller, body, device),
  }),
];
