const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { addPrintRoute } = require('./printer/addPrintRoute');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// In a browser, SQLite and the barcode decoder are WebAssembly modules.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPrintRoute;

module.exports = config;
