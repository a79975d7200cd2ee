const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');

// A debug build always requests /index.bundle, so the URL selects the dev entry.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/index.'),
  },
});
