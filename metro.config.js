const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A release inlines this address, and Metro's cache would otherwise supply an earlier build's.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;
}

// NativeWind's rem is 14 on native by default, which would shrink the 4 dp grid.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
