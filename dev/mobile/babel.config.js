module.exports = require('@dutymark/mobile/babel.config');
