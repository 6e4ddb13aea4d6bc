module.exports = {
  ...require('../jest.node-preset'),
  displayName: 'dev',
  globalSetup: require.resolve('./testing/global-setup.ts'),
  globalTeardown: require.resolve('./testing/global-teardown.ts'),
};
