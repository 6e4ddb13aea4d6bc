// The sync engine imports nothing from React Native, so its tests run in plain Node.
module.exports = {
  ...require('../../jest.node-preset'),
  displayName: 'sync',
  testMatch: ['<rootDir>/test/sync/**/*.test.ts'],
};
