// Metro calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('../metroTransformOptions');

// Passes the dev server's port into the bundle.
process.env.EXPO_PUBLIC_DEV_API_PORT = process.env.PORT ?? '3000';

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project.
config.watchFolders = [
  path.resolve(__dirname, '..'),
  path.resolve(__dirname, '../../../packages'),
];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
