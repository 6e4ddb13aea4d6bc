module.exports = {
  ...require('../jest.node-preset'),
  displayName: 'backend',
  globalSetup: require.resolve('@siltline/dev/testing/global-setup'),
  globalTeardown: require.resolve('@siltline/dev/testing/global-teardown'),
};
