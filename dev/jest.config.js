module.exports = {
  ...require('../jest.node-preset'),
  displayName: 'dev',
  // Global lookups are slow in Jest's sandbox, and the backlog test makes millions of them.
  sandboxInjectedGlobals: [
    'Array',
    'ArrayBuffer',
    'DataView',
    'Date',
    'Map',
    'Object',
    'RegExp',
    'Set',
  ],
  globalSetup: require.resolve('./testing/global-setup.ts'),
  globalTeardown: require.resolve('./testing/global-teardown.ts'),
};
