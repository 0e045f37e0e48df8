const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and each of these libraries brings its own.
module.exports = (request, options) =>
  reactNativeResolver(request, {
    ...options,
    defaultResolver: (path, inner) =>
      workletsResolver(path, { ...inner, defaultResolver: options.defaultResolver }),
  });
