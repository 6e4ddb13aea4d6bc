module.exports = { ...require('../jest.node-preset'), displayName: 'domain' };
