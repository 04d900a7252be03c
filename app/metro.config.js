const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module runs at its first use, so the start does not wait for every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
