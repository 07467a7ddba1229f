const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without the repository root, Fast Refresh misses edits outside this directory.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
