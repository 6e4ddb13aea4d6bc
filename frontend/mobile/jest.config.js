const UNCOMPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'uuid',
  'supercluster',
  'kdbush',
];

module.exports = {
  displayName: 'phone screens',
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/support/environment.js',
  testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
  globalSetup: require.resolve('@siltline/dev/testing/global-setup'),
  globalTeardown: require.resolve('@siltline/dev/testing/global-teardown'),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  // Babel looks for its configuration in the working directory, which may be the repository root.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/(@react-native/babel-|react-native-(reanimated|worklets)/plugin/|react-native-css-interop/(babel|dist/babel))',
  ],
};
