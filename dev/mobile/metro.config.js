module.exports = { ...require('@dutymark/mobile/metro.config'), projectRoot: __dirname };
