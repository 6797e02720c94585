const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/model-runtime[/\\]third_party[/\\]/] },
});

// A rem of 16 makes sizes on the phone equal to those in the browser.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
