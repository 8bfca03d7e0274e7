import { useQuery } from '@tanstack/react-query';

import { serverChosen } from '@/redux/sessionSlice';
import { store } from '@/redux/store';

import { send } from './http';
import { startSession } from './session';

const post = (path, data) => send({ method: 'post', path, data });

export const signIn = (credentials) => startSession('/auth/sign-in', credentials);
export const setUp = (details) => startSession('/setup', details);
export const acceptInvite = (details) => startSession('/invites/accept', details);
export const redeemMagicLink = (link) => startSession('/auth/magic-link/redeem', link);
export const resetPassword = (details) => startSession('/auth/reset-password', details);

export const requestMagicLink = (address) => post('/auth/magic-link', address);
export const requestPasswordReset = (address) => post('/auth/forgot-password', address);

/** Reading an invitation does not spend it. */
export const useInvitePreview = (token) =>
  useQuery({
    queryKey: ['invite', token],
    queryFn: () => post('/invites/preview', { token }),
    staleTime: Infinity,
    gcTime: 0,
    networkMode: 'always',
  });

/** Only a Crewline server answers a request without credentials with this refusal. */
export const isCrewlineServer = (server) =>
  send({ path: '/me', server }).then(
    () => false,
    (error) => error.code === 'NOT_SIGNED_IN',
  );

/** For when nobody is signed in. */
export const chooseServer = (serverUrl) => store.dispatch(serverChosen(serverUrl));
