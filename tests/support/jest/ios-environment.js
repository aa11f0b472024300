const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const NODE_GLOBAL_NAMES = [
  'fetch',
  'performance',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'WritableStream',
];

/** Saves the globals that the preset replaces with native stubs, for ios-globals.js to restore. */
module.exports = class IosEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeGlobals = Object.fromEntries(
      NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
  }
};
