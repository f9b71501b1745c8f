const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['core', 'node_modules'].map((directory) => path.join(workspaceRoot, directory)),
  // Babel inlines the host, so a cached module would keep the previous build's value.
  cacheVersion: `host:${process.env.TUITION_SERVER_HOST}`,
});
