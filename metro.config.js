const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getSentryExpoConfig(__dirname), {
  input: './src/global.css',
  // NativeWind's default of 14 would draw every rem-based size smaller than designed.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
