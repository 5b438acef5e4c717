const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const {withInlineRequires} = require('../metro.inlineRequires');

const {withLoopbackHandlers} = tsx.require(
  './server/middleware.ts',
  __filename,
);

const appRoot = path.resolve(__dirname, '..');
const config = withInlineRequires(getDefaultConfig(__dirname));

// Metro's default uses only one core of two.
config.maxWorkers = Math.max(2, config.maxWorkers);
config.watchFolders = [appRoot];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = withLoopbackHandlers;

module.exports = withNativeWind(config, {
  input: path.join(appRoot, 'global.css'),
  configPath: path.join(appRoot, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
