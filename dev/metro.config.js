const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// Saving a screenshot would otherwise refresh the page that is being captured.
config.resolver.blockList.push(/\/screenshots\/.*\.png$/);

module.exports = config;
