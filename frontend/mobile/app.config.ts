import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds an agency's build configuration, read from the environment, to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { SILTLINE_BUNDLE_ID, SILTLINE_SERVER_URL, ANDROID_MAPS_API_KEY } = process.env;
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: SILTLINE_BUNDLE_ID ?? config.ios?.bundleIdentifier },
    android: { ...config.android, package: SILTLINE_BUNDLE_ID ?? config.android?.package },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    ],
    extra: { serverUrl: SILTLINE_SERVER_URL ?? '' },
  };
}
