const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The preview writes downloads to .data, which Metro must not crawl or watch.
const DATA_DIRECTORY_PATTERN = /[/\\]\.data[/\\].*/;

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      DATA_DIRECTORY_PATTERN,
    ].flat(),
  },
});
