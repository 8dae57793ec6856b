const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../core', '../engine'].map(folder => path.resolve(__dirname, folder)),
  // The two linked packages lie outside app/, yet need its react-native and Babel's helpers.
  resolver: { nodeModulesPaths: [path.resolve(__dirname, 'node_modules')] },
});
