// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match crash reports to source maps.
module.exports = getSentryExpoConfig(__dirname);
