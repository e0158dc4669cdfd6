const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite loads SQLite as WebAssembly in a browser, where the emoji font is WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

// These are written into the compiled files, so a change must not be answered from the cache.
config.cacheVersion += Object.entries(process.env)
    .filter(([name]) => /^EXPO_PUBLIC_(API_URL|SENTRY_DSN)$/.test(name))
    .join();

module.exports = config;
