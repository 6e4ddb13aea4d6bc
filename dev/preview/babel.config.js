module.exports = require('@siltline/mobile/babel.config');
