import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@/store/api/base';
import { createStore } from '@/store/createStore';
import { openSession } from '@/store/account';
import { sessionClosed } from '@/store/session/slice';
import { setConnected } from '../setup/netInfo';
import { startFaultyProxy } from './faultyProxy';
import { startRealServer } from './realServer';

const launched = new Set();

/** The store as the app makes it at launch, signed in as `person` if one is given. */
export async function launchStore(person) {
  const state = createStore();
  await state.ready;
  if (person) {
    const { token, ...user } = JSON.parse(JSON.stringify(person));
    await state.store.dispatch(openSession({ token, user }));
  }

  // As when the system ends the app: what is on disk stays, and answers still on their way go unheard.
  function kill() {
    launched.delete(app);
    state.persistor.pause();
    state.store.dispatch(sessionClosed('absent'));
    state.store.dispatch(api.util.resetApiState());
  }
  const app = { ...state, ...state.store, kill };
  launched.add(app);
  return app;
}

/** Ends every launched app, and leaves the phone with nothing stored. */
export async function closeApps() {
  for (const app of launched) {
    app.kill();
    await app.persistor.flush();
  }
  jest.requireMock('expo-secure-store').clearSecrets();
  await AsyncStorage.clear();
}

/** Gives a test file a real `server` behind a `proxy`, and each test a phone with nothing stored. */
export function withRealServer(readSettings) {
  const network = {};
  beforeAll(async () => {
    network.server = await startRealServer(readSettings?.());
    network.proxy = await startFaultyProxy(network.server.url);
    process.env.EXPO_PUBLIC_API_URL = network.proxy.url;
  });
  afterEach(async () => {
    await closeApps();
    network.proxy.faultFor = () => 'none';
    setConnected(true);
  });
  afterAll(async () => {
    network.proxy.stop();
    await network.server.stop();
  });
  return network;
}
