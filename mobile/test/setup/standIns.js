// Stand-ins for the phone's native modules. Everything above them runs for real.

for (const [name, value] of Object.entries(globalThis.nodeNetworking)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('expo/fetch', () => ({ fetch: (...call) => globalThis.fetch(...call) }));

// A build carries app.json as its manifest.
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));

jest.mock('react-native-get-random-values', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/netinfo', () => require('./netInfo'));

jest.mock('expo-notifications', () => require('./notifications'));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (name) => secrets.get(name) ?? null,
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
    clearSecrets: () => secrets.clear(),
  };
});

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-file-system', () => {
  const written = new Map();
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    write(bytes) {
      written.set(this.uri, bytes);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'cache' } }, written };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IN', regionCode: 'IN', currencyCode: 'INR', decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'Asia/Kolkata' }],
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The sheet asks for its scroll view's native id, which no view has under Jest.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Nothing is laid out under Jest, so the list is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(60),
  };
});
