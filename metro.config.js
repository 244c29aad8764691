const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines READING_URL, so a cached transform is valid for one value only.
  cacheVersion: process.env.READING_URL ?? '',
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The default of 14 would shift the 4 pt spacing grid.
  inlineRem: 16,
});
