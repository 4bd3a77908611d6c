const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Top-level directories that hold no app code, or their own node_modules. */
const EXCLUDED_DIRECTORIES = [
  '__tests__',
  'build',
  'server',
  'test-results',
  'tools',
  'vendor',
];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
});
