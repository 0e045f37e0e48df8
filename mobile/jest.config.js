// Packages that publish code which Node cannot run as it is.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'country-to-currency',
  'immer',
  'react-redux',
  'uuid',
];

const EVERY_TEST = ['<rootDir>/test/**/*.test.js?(x)'];
// The rest run no code that differs between the presets, or only screens that these open too.
const PLATFORM_TESTS = ['<rootDir>/test/**/*.test.jsx', '<rootDir>/test/app/**/*.test.js'];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch,
  modulePathIgnorePatterns: ['<rootDir>/.expo'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/standIns.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/patience.js'],
  // Inside Jest's sandbox, each look-up of a global is slow.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  // The status bar would pass a fake immediate to Node's real clearImmediate, after which Node runs none.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/setup/transform.js', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@rules/(.*)$': '<rootDir>/../rules/$1',
    // The real sheet, because the library's mock shows its content even when closed.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
});

module.exports = {
  projects: [
    project('ios', process.env.LONG_TESTS ? EVERY_TEST : PLATFORM_TESTS),
    project('android', EVERY_TEST),
  ],
};
