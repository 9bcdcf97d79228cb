const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Every file in src/app is a route, so a test placed there would ship.
config.resolver.blockList = [config.resolver.blockList, /\.test\.tsx?$/].flat();

// On phones, Yjs asks lib0 for random numbers, and lib0 asks an abandoned package.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === 'lib0/webcrypto' && platform !== 'web' ? 'expo-crypto' : name,
    platform,
  );

module.exports = config;
