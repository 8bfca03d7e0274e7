import { parse, serialize } from 'cookie';
import { session } from '#schemas/accounts.js';
import { REFRESH_TOKEN_SECONDS } from '#services/accounts/sessions.js';

const COOKIE = 'crewline_refresh';

// Another site cannot set this header, so it cannot make the browser use the cookie.
const usesCookie = (request) => Boolean(request.headers['x-refresh-cookie']);

function setCookie({ publicUrl }, { request, reply }, value, maxAge) {
  if (!usesCookie(request)) return;
  const secure = publicUrl.startsWith('https:');
  const options = { httpOnly: true, sameSite: 'strict', path: '/api/v1/auth', secure, maxAge };
  reply.header('set-cookie', serialize(COOKIE, value, options));
}

export const clearRefreshCookie = (runtime, call) => setCookie(runtime, call, '', 0);

export const refreshTokenOf = ({ request, body }) =>
  body.refreshToken ?? (usesCookie(request) ? parse(request.headers.cookie ?? '')[COOKIE] : undefined);

/** A route that answers with a session. A browser gets the refresh token where its scripts cannot read it. */
export const sessionRoute = ({ run, ...definition }) => ({
  ...definition,
  access: 'public',
  transaction: false,
  returns: session,
  async run(caller, call) {
    const { refreshToken, ...rest } = await run(caller, call);
    setCookie(caller.runtime, call, refreshToken, REFRESH_TOKEN_SECONDS);
    return usesCookie(call.request) ? rest : { refreshToken, ...rest };
  },
});
