const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const NODE_CONDITIONS = ['node', 'require', 'default'];

// file-type and its tokenizer export their Node builds only to `import`.
const IMPORT_ONLY_REQUEST = /^(file-type|strtok3)(\/|$)/;

// Only the React Native build of Auth can persist a session in a key-value storage.
const AUTH_REQUEST = /^@firebase\/auth(\/|$)/;

// Screens and server code share one process. React Native's packages resolve as they do on a
// phone; all others resolve to their Node builds, which can open sockets here.
const REACT_NATIVE_REQUEST = /^(@?expo|@?react-native)/;

module.exports = (request, options) => {
  let conditions = NODE_CONDITIONS;
  if (IMPORT_ONLY_REQUEST.test(request)) {
    conditions = [...NODE_CONDITIONS, 'import'];
  } else if (AUTH_REQUEST.test(request) || REACT_NATIVE_REQUEST.test(request)) {
    conditions = options.conditions;
  }
  return resolveWorklets(request, {
    ...options,
    conditions,
    defaultResolver: (path, resolverOptions) =>
      resolveReactNative(path, { ...resolverOptions, defaultResolver: options.defaultResolver }),
  });
};
