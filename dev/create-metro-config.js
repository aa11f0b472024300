const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const SOURCE_DIRECTORIES = ['assets', 'dev', 'domain', 'node_modules', 'src'];

/** Metro sees only the files under `projectRoot` unless it watches the other directories too. */
module.exports = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: SOURCE_DIRECTORIES.map((name) => path.join(__dirname, '..', name)),
});
