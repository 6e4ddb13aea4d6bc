module.exports = { ...require('../../jest.node-preset'), displayName: 'api-client' };
