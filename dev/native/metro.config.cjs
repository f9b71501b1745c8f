const appConfig = require('../../app/metro.config.js');

// A debug build asks Metro for `index`, which this project root resolves to the dev entry point.
module.exports = {
  ...appConfig,
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, appConfig.projectRoot, require('node:path').dirname(__dirname)],
};
