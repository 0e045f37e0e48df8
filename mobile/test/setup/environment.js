const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands the tests Node's own networking, which the presets replace with stubs. */
module.exports = class extends PhoneEnvironment {
  constructor(...settings) {
    super(...settings);
    this.global.nodeNetworking = { fetch, AbortController, AbortSignal, TextDecoder };
  }
};
