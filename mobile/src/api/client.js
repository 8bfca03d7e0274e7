import { currentUserId } from '@/redux/store';
import { createEmitter } from '@/utils/emitter';

import { send } from './http';
import { accessTokenOf } from './tokens';

/** Fires with an organization's id when the server says that the membership has ended. */
export const membershipRefused = createEmitter();

export const credentialHeaders = (accessToken, orgId) => ({
  Authorization: `Bearer ${accessToken}`,
  ...(orgId && { 'X-Org-Id': orgId }),
});

/**
 * The API as the person now signed in, within one organization (or none, for their own account).
 * Each method resolves to the reply's `data` or throws an ApiError, and takes axios options last.
 * `create` is a POST that carries `clientId`, so that repeating it makes nothing new.
 */
export function apiFor(orgId, clientId) {
  const userId = currentUserId();

  /** Calls `attempt` with the headers of a request, and once more if their token is turned down. */
  async function authorized(attempt, rejectedToken) {
    const token = await accessTokenOf(userId, rejectedToken);
    try {
      return await attempt(credentialHeaders(token, orgId));
    } catch (error) {
      if (error.needsSignIn && !rejectedToken) return authorized(attempt, token);
      if (error.code === 'NO_ACTIVE_MEMBERSHIP' && orgId) membershipRefused.emit(orgId);
      throw error;
    }
  }

  const request = (method, path, data, { headers, ...config } = {}) =>
    authorized((own) => send({ method, path, data, headers: { ...headers, ...own }, ...config }));

  return {
    orgId,
    clientId,
    authorized,
    get: (path, config) => request('get', path, undefined, config),
    delete: (path, config) => request('delete', path, undefined, config),
    post: (path, data = {}, config) => request('post', path, data, config),
    put: (path, data = {}, config) => request('put', path, data, config),
    patch: (path, data, config) => request('patch', path, data, config),
    create: (path, data, config) => request('post', path, { ...data, clientId }, config),
  };
}
