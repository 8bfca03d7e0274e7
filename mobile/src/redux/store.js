import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { rawStorage } from '@/platform/storage';

import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';

// Tokens are never in the store, so they cannot be persisted with it.
const session = persistReducer(
  { key: 'session', storage: rawStorage, blacklist: ['endedBecause'], timeout: 0 },
  sessionSlice.reducer,
);

export const store = configureStore({
  reducer: { session, outbox: outboxSlice.reducer },
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
});

export const storeRestored = new Promise((resolve) => persistStore(store, null, resolve));

export const currentSession = () => store.getState().session;

export const currentUserId = () => currentSession().user?.id;
