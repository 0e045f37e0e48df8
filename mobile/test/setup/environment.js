const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const serverHost = require('./serverHost');

/**
 * Hands the tests Node's own networking, which the presets replace with stubs.
 * As on a phone, the app's timers (a retry, a toast) end with the app.
 */
module.exports = class extends PhoneEnvironment {
  #timers = [];

  constructor(...settings) {
    super(...settings);
    this.global.nodeNetworking = { fetch, AbortController, AbortSignal, TextDecoder };
    this.global.serverHost = serverHost;
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...call) => {
        const timer = start(...call);
        this.#timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    await super.teardown();
    for (const timer of this.#timers) clearTimeout(timer);
  }
};
