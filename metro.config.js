const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {withInlineRequires} = require('./metro.inlineRequires');

module.exports = withNativeWind(
  withInlineRequires(getDefaultConfig(__dirname)),
  {
    input: './global.css',
    inlineRem: 16,
  },
);
