const { createDevMetroConfig } = require('../create-metro-config');

module.exports = createDevMetroConfig(__dirname);
