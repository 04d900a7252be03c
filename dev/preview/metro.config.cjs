const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// class-validator crashes in a browser under Expo's default import handling.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
