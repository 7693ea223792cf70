// Node 20 lacks Promise.withResolvers, and without it every reload fails with HTTP 500.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

const config = require('expo/metro-config').getDefaultConfig(__dirname);
// The same module transform as in a release.
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;

// The app's source and node_modules are in the parent directory.
config.watchFolders = [require('node:path').dirname(__dirname)];
// Writing a screenshot must not reload the app.
config.resolver.blockList = [config.resolver.blockList, /\/screenshots\/\d+-/].flat();

module.exports = config;
