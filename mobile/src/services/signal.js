import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './serverAddress';

// Left alone, NetInfo on iOS probes a Google address.
NetInfo.configure({
  reachabilityUrl: `${serverAddress()}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
});

/** Tells whether the phone has any network, each time that changes. Returns a way to stop. */
export const watchSignal = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
