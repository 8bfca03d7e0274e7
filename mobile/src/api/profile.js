import { userChanged } from '@/redux/sessionSlice';
import { store } from '@/redux/store';
import { refreshEverything } from './cache/refresh';
import { sendFile } from './files';
import { useOrgMutation } from './resource';

function showChangedUser(user) {
  store.dispatch(userChanged(user));
  // What is cached carries the old name and picture.
  refreshEverything();
}

export const useChangeProfile = () =>
  useOrgMutation({
    orgId: null,
    request: (api, changes) => api.patch('/me', changes),
    onSuccess: showChangedUser,
  });

/** Takes a picked photo, or null to remove the present one. */
export const useChangeAvatar = () =>
  useOrgMutation({
    orgId: null,
    request: (api, photo) =>
      photo ? sendFile(api, { method: 'put', path: '/me/avatar' }, photo) : api.delete('/me/avatar'),
    onSuccess: showChangedUser,
  });

export const useChangePassword = () =>
  useOrgMutation({ orgId: null, request: (api, passwords) => api.post('/me/password', passwords) });
