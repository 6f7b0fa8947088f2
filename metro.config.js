const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const inside = (folder) => new RegExp(`^${path.join(__dirname, folder, path.sep).replace(/\W/g, '\\$&')}`);
config.resolver.blockList = [config.resolver.blockList, ['dist', 'street-data', 'test-results'].map(inside)].flat();

if (process.env.ROOFWARD_ADAPTERS === 'dev') {
  const { chooseAdapter } = require('./dev/choose-adapter');
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, chooseAdapter(name, context.originModulePath, platform), platform);
} else {
  // A release cannot even see dev/, so an import of it fails the build.
  config.resolver.blockList.push(inside('dev'));
}

// A module runs when it is first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The app's config is inlined into web bundles, and Metro's cache does not know that.
config.cacheVersion = [require('./package.json').version, process.env.ROOFWARD_ADAPTERS].join();

module.exports = config;
