module.exports = { ...require('../jest.node-preset'), displayName: 'tiles' };
