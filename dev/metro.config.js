const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
// In a browser, SQLite and the barcode decoder are WebAssembly files.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: path.join(root, 'global.css'), inlineRem: 16 });
