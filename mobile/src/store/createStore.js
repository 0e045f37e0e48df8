import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { restoreSession } from './account';
import { api } from './api/base';
import { persistCache } from './cache/persistCache';
import { cacheReducer } from './cache/slice';
import { createQueueWork } from './queue/sender';
import { queueSlice } from './queue/slice';
import { SAVED_FORMAT, savedSlice } from './saved';
import { seenSlice } from './seen';
import { clockSlice, tick } from './server/clock';
import { reachabilitySlice } from './server/reachability';
import { ownedByAccount } from './session/ownedByAccount';
import { sessionSlice } from './session/slice';

// With no time limit on reading, a slow phone never has its drafts replaced by an empty state.
const persisted = (key, reducer, options) =>
  persistReducer({ key, storage: AsyncStorage, timeout: 0, ...options }, reducer);

/**
 * Returns `{ store, persistor, ready }`. `ready` resolves once all that was stored has been read.
 * `persistor.flush()` writes out whatever is not on disk yet, and `persistor.pause()` stops writing.
 */
export function createStore() {
  const store = configureStore({
    reducer: {
      api: api.reducer,
      session: sessionSlice.reducer,
      reachability: reachabilitySlice.reducer,
      queue: ownedByAccount(queueSlice.reducer),
      clock: persisted('clock', clockSlice.reducer, { whitelist: ['offset'] }),
      saved: persisted('saved', ownedByAccount(savedSlice.reducer), SAVED_FORMAT),
      seen: persisted('seen', ownedByAccount(seenSlice.reducer)),
      cache: ownedByAccount(cacheReducer),
    },
    // The development checks walk the whole state on every action, which thousands of orders make slow.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { queueWork: createQueueWork() } },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });

  let slices;
  const rehydrated = new Promise((resolve) => (slices = persistStore(store, null, resolve)));
  const cache = persistCache(store);
  const ready = rehydrated.then(async () => {
    store.dispatch(tick());
    await store.dispatch(restoreSession());
    await cache.start();
  });
  const persistor = {
    flush: () => Promise.all([slices.flush(), cache.flush()]),
    pause: () => [slices, cache].forEach((each) => each.pause()),
  };
  return { store, persistor, ready };
}
