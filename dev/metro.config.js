const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'modules', 'node_modules', 'src'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
