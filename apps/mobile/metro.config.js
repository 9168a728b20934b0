// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = getDefaultConfig(__dirname);
