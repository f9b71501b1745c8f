const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Metro prefers a package's `react-native` entry point to its `main`. */
function preferReactNativeEntry(manifest) {
  return typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

/** Chains both libraries' resolvers, and replaces the preset's `.ios` extensions with those of NATIVE_PLATFORM. */
module.exports = function resolveModule(request, options) {
  return resolveReanimated(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
    extensions: options.extensions?.map((extension) =>
      extension.replace('.ios.', `.${process.env.NATIVE_PLATFORM}.`),
    ),
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
};
