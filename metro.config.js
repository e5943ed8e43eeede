/** Metro configuration: https://reactnative.dev/docs/metro */
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines PLATEN_API_URL, so a new value must invalidate the cache.
  cacheVersion: `PLATEN_API_URL=${process.env.PLATEN_API_URL}`,
  resolver: {
    // The server's virtual environment has thousands of files to watch.
    blockList: /[/\\]\.venv[/\\]/,
  },
});
