const { execSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Here, so that every way of building the app bundles the bank as it is now.
execSync('npm run --silent generate', { cwd: __dirname, stdio: 'inherit' });

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Escaping the bank's Japanese would double its size.
config.transformer.minifierConfig.output.ascii_only = false;

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'zod/mini' ? `${__dirname}/src/generated/slim-zod.js` : name, platform);

module.exports = config;
