const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration for an Expo project at `projectRoot` that renders this app. */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'global.css'),
    // Tailwind's spacing scale is 4, 8, 12, 16 and 24 dp only when one rem is 16 dp.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
