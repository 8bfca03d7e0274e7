import { userChanged } from '@/redux/sessionSlice';
import { store } from '@/redux/store';
import { queryClient } from './cache/queryClient';
import { useOrgMutation } from './resource';

function showChangedUser(user) {
  store.dispatch(userChanged(user));
  // What is cached carries the old name and picture, and is in the old language.
  queryClient.invalidateQueries();
}

export const useChangeProfile = () =>
  useOrgMutation({
    orgId: null,
    request: (api, changes) => api.patch('/me', changes),
    onSuccess: showChangedUser,
  });

export const useChangePassword = () =>
  useOrgMutation({ orgId: null, request: (api, passwords) => api.post('/me/password', passwords) });
