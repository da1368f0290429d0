const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const dotenv = require('dotenv');

dotenv.config({ path: path.join(__dirname, 'phone.xcconfig'), quiet: true });

const root = path.resolve(__dirname, '../..');
const literally = text => text.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Workspaces keep node_modules and the shared package above this folder.
  watchFolders: [root],
  resolver: {
    // Folders come and go in these, and the watcher dies when one vanishes under it.
    blockList: [
      /\/node_modules\/\.vite/,
      /\/android\/(app\/)?(build|\.cxx|\.gradle)(\/|$)/,
      /\/ios\/(build|Pods)(\/|$)/,
      new RegExp(`^${literally(path.join(root, 'data'))}(/|$)`),
    ],
  },
  // Babel writes these into the entry points, so a change must empty the cache.
  cacheVersion: [process.env.SERVER_HOST, process.env.DEV_SERVER_HOST].join(),
});
