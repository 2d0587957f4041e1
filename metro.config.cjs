const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a cached module is valid for one value only.
  cacheVersion: `apiUrl=${process.env.MINTGAUGE_API_URL}`,
});
