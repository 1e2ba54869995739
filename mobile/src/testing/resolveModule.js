const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Firebase's React Native builds need XMLHttpRequest; its Node builds reach the emulators from
// Jest. @firebase/auth needs only fetch. Lucide's React Native build is ES modules.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth)|lucide-react-native)/;

module.exports = function resolveModule(request, options) {
  if (NODE_BUILD_PATTERN.test(request)) {
    const conditions = ['node', 'require', 'default'];
    return options.defaultResolver(request, { ...options, conditions });
  }
  // Metro also bundles this library's source, through its `react-native` field.
  const specifier = request === '@gorhom/bottom-sheet' ? `${request}/src` : request;
  return resolveForWorklets(specifier, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveForReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
