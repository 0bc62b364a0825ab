const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['server', 'screenshots', 'test-results'];

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // babel.config.js inlines the address, so a cached transform depends on it.
  cacheVersion: `api:${process.env.TROYLINE_API_URL ?? ''}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
