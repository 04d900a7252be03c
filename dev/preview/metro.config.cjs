const { readdirSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

const classValidator = dirname(require.resolve('class-validator/package.json'));
const blockList = Object.fromEntries(
  readdirSync(classValidator, { recursive: true }).map(file => [
    join(classValidator, file),
    true,
  ]),
);

// A module runs at its first use, which shortens the start. class-validator
// crashes in a browser under that, and under Expo's default import handling.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: false,
    inlineRequires: { blockList },
  },
});

module.exports = config;
