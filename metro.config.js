const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['android', 'bench', 'build', 'ios', 'server'];

const createDirectoryPattern = directory => {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so cached transforms are valid for one value only.
  cacheVersion: `DAWABAHI_API_URL=${process.env.DAWABAHI_API_URL}`,
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
