const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
