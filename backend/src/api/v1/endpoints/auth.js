import * as input from '#domain/schemas/accounts.js';
import { requestLink } from '#services/accounts/linkMail.js';
import { setUp } from '#services/accounts/organizations.js';
import { resetPassword, signIn, signInByLink } from '#services/accounts/passwords.js';
import { refreshSession, signOut } from '#services/accounts/sessions.js';
import { clearRefreshCookie, refreshTokenOf, sessionRoute } from '../sessionRoute.js';

const mailsLink = (purpose) => ({
  access: 'public',
  body: input.linkRequestSchema,
  run: (ctx, { body }) => requestLink(ctx, purpose, body.email),
});

export default [
  sessionRoute({
    route: 'POST /setup',
    summary: 'Set the installation up, becoming its operator and the first admin',
    body: input.setupSchema,
    run: (caller, { body, device }) => setUp(caller, body, device),
  }),
  sessionRoute({
    route: 'POST /auth/sign-in',
    summary: 'Sign in with a password',
    body: input.signInSchema,
    run: (caller, { body, device }) => signIn(caller, body, device),
  }),
  sessionRoute({
    route: 'POST /auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    body: input.refreshSchema,
    run: (caller, call) => refreshSession(caller, refreshTokenOf(call)),
  }),
  { route: 'POST /auth/magic-link', summary: 'Mail a sign-in link', ...mailsLink('magic-link') },
  sessionRoute({
    route: 'POST /auth/magic-link/redeem',
    summary: 'Sign in with a mailed link',
    body: input.linkSchema,
    run: ({ transact }, { body, device }) => transact((ctx) => signInByLink(ctx, body.token, device)),
  }),
  {
    route: 'POST /auth/forgot-password',
    summary: 'Mail a link to reset the password',
    ...mailsLink('reset-password'),
  },
  sessionRoute({
    route: 'POST /auth/reset-password',
    summary: 'Set a new password with a mailed link, ending all other sign-ins',
    body: input.resetPasswordSchema,
    run: (caller, { body, device }) => resetPassword(caller, body, device),
  }),
  {
    route: 'POST /auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'public',
    body: input.refreshSchema,
    async run(ctx, call) {
      await signOut(ctx, refreshTokenOf(call));
      clearRefreshCookie(ctx.runtime, call);
    },
  },
];
