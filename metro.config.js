const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The page engine and the sample books ship as they are. Metro already counts html, otf and pdf as assets.
config.resolver.assetExts.push('wasm', 'worker', 'cbz');

module.exports = config;
