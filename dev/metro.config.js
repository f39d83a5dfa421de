const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser's QR decoder is a WebAssembly file.
config.resolver.assetExts.push('wasm');
// An export inlines this variable, but Metro's cache key does not include it.
config.cacheVersion = `api-port-${process.env.EXPO_PUBLIC_DEV_API_PORT}`;

module.exports = config;
