const { execSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Here, so that every way of building the app bundles the bank as it is now.
execSync('npm run --silent generate', { cwd: __dirname, stdio: 'inherit' });

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: true, inlineRequires: true } });

module.exports = config;
