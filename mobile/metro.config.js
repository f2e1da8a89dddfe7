const { getDefaultConfig } = require('expo/metro-config');
const { buildViewer } = require('./build-viewer');

// Here, so that every way of starting or exporting the app has the viewer.
buildViewer();

const config = getDefaultConfig(__dirname);
// SQLite in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
