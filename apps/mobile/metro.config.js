// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = config;
