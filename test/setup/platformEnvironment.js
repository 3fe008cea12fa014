const { testEnvironment } = require('jest-expo/jest-preset');
const withTimeZoneControl = require('./withTimeZoneControl');

module.exports = withTimeZoneControl(require(testEnvironment));
