import { configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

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
    defaults({ immutableCheck: false, serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
});

let persistor;
export const storeRestored = new Promise((resolve) => (persistor = persistStore(store, null, resolve)));

/** redux-persist writes on a timer, which a reload can beat. */
export const saveStoreNow = () => persistor.flush();

export const currentSession = () => store.getState().session;

export const currentUserId = () => currentSession().user?.id;
