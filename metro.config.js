const config = require('expo/metro-config').getDefaultConfig(__dirname);

// Babel's module transform gives less Hermes bytecode than Expo's default one; see docs/performance.md.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
