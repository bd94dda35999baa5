const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../contract'].map(folder =>
    path.resolve(__dirname, folder),
  ),
});
