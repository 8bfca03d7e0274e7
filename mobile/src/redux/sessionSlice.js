import { createSlice, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';

import { DEFAULT_SERVER_URL } from '@/platform/defaultServer';

// `memberships` is null until the server has listed them once.
const SIGNED_OUT = { user: null, memberships: null, activeOrgId: null, endedBecause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, serverUrl: DEFAULT_SERVER_URL },
  reducers: {
    serverChosen: (_state, { payload: serverUrl }) => ({ ...SIGNED_OUT, serverUrl }),
    signedIn: ({ serverUrl }, { payload }) => ({ ...SIGNED_OUT, serverUrl, ...payload }),
    signedOut: ({ serverUrl }, { payload: endedBecause = null }) => ({
      ...SIGNED_OUT,
      serverUrl,
      endedBecause,
    }),
    userChanged(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
    membershipsLoaded(state, { payload: memberships }) {
      // They are fetched after every change to a task or a chat, and mostly come back the same.
      state.memberships = replaceEqualDeep(original(state).memberships, memberships);
      if (memberships.some(({ orgId }) => orgId === state.activeOrgId)) return;
      state.activeOrgId = memberships.length === 1 ? memberships[0].orgId : null;
    },
    organizationChosen(state, { payload: orgId }) {
      if (state.memberships?.some((membership) => membership.orgId === orgId)) state.activeOrgId = orgId;
    },
  },
});

export const { serverChosen, signedIn, signedOut, userChanged, membershipsLoaded, organizationChosen } =
  sessionSlice.actions;
