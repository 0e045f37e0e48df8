import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { api } from './api/base';
import { answersFromDisk, answersWithinBudget } from './cache/budget';
import { cacheReducer } from './cache/slice';
import { clockSlice, tick } from './clock';
import { linkSlice } from './link';
import { createQueueWork } from './queue/sender';
import { queueSlice } from './queue/slice';
import { savedSlice } from './saved';
import { restoreSession } from './session/actions';
import { ownedByAccount } from './session/ownedByAccount';
import { sessionSlice } from './session/slice';

const CACHE_WRITE_EVERY_MS = 500;

// With no time limit on reading, a slow phone never has its drafts replaced by an empty state.
const persisted = (key, reducer, options) =>
  persistReducer({ key, storage: AsyncStorage, timeout: 0, ...options }, reducer);

/** Returns `{ store, persistor, ready }`; `ready` resolves once all that was stored has been read. */
export function createStore() {
  const store = configureStore({
    reducer: {
      api: api.reducer,
      session: sessionSlice.reducer,
      link: linkSlice.reducer,
      queue: ownedByAccount(queueSlice.reducer),
      clock: persisted('clock', clockSlice.reducer, { whitelist: ['offset'] }),
      saved: persisted('saved', ownedByAccount(savedSlice.reducer)),
      cache: persisted('cache', ownedByAccount(cacheReducer), {
        whitelist: ['ownerUid', 'answers'],
        throttle: CACHE_WRITE_EVERY_MS,
        transforms: [createTransform(answersWithinBudget, answersFromDisk, { whitelist: ['answers'] })],
      }),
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

  let persistor;
  const rehydrated = new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  const ready = rehydrated.then(() => {
    store.dispatch(tick());
    return store.dispatch(restoreSession());
  });
  return { store, persistor, ready };
}
