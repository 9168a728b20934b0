// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { getTransformOptions } = require('./metroTransformOptions');

// Adds the debug ids that match crash reports to source maps.
const config = getSentryExpoConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
