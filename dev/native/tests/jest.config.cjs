const path = require('node:path');

const appDirectory = path.resolve(__dirname, '../../../app');
/** Packages that ship Flow, TypeScript or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@orpc',
  '@shopify',
  'lucide-react-native',
  'nanoid',
  'react-freeze',
  'd3-[^/]+',
  'internmap',
  'standard-navigation',
];

// The configuration is the same for both platforms, so that they share one transform cache.
module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.spec.ts?(x)'],
  testEnvironment: './support/PhoneEnvironment.cjs',
  resolver: './support/resolveModule.cjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './support/setUpRuntime.ts',
  ],
  setupFilesAfterEnv: ['./support/setUpTests.ts'],
  moduleNameMapper: {
    // Metro follows engine.io's `browser` field away from these Node modules. Jest ignores that field.
    '^(\\..*(?:globals|websocket|polling-xhr))\\.node\\.js$': '$1.js',
  },
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      {
        cwd: appDirectory,
        babelrc: false,
        configFile: path.join(appDirectory, 'babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  clearMocks: true,
  // The first test of a file also transforms the modules that it loads.
  testTimeout: 300_000,
};
