// Finds modules as Metro does, except that worklets run without their native half.

const presetResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  workletsResolver(request, {
    ...options,
    defaultResolver: (path, adjusted) =>
      presetResolver(path, {
        ...adjusted,
        defaultResolver: options.defaultResolver,
        packageFilter: preferReactNativeEntry,
      }),
  });
