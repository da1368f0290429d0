const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const dotenv = require('dotenv');

dotenv.config({ path: path.join(__dirname, 'phone.xcconfig'), quiet: true });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Workspaces keep node_modules and the shared package above this folder.
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel writes these into the entry points, so a change must empty the cache.
  cacheVersion: `${process.env.SERVER_HOST} ${process.env.DEV_SERVER_HOST}`,
});
