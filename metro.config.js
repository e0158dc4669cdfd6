const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads SQLite as WebAssembly in a browser, where the emoji font is WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
