// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { defineBackgroundWork } from '@/services/backgroundWork';
import { createStore } from '@/store/createStore';
import { runInBackground } from '@/store/runInBackground';

const state = createStore();

defineBackgroundWork(() => runInBackground(state));

registerRootComponent(function Root() {
  return <App state={state} />;
});
