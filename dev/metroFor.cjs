const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { transformer } = require('../metro.config.cjs');

/** The app's Metro settings, for a second Expo root inside the repository. */
module.exports = (root) => {
  const config = getDefaultConfig(root);
  config.watchFolders = [path.join(__dirname, '..')];
  config.transformer.getTransformOptions = transformer.getTransformOptions;
  return config;
};
