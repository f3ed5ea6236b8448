const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');
const { assertPublicUrl } = require('./plugins/publicUrl');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// The web bundle inlines the app's version into a module that Metro would take from its cache.
config.cacheVersion = version;

// Metro calls this once per bundle, even when every module comes from its cache.
config.transformer.getTransformOptions = (entryPoints, options, getDependenciesOf) => {
  if (!options.dev && ['ios', 'android'].includes(options.platform)) assertPublicUrl();
  return getTransformOptions(entryPoints, options, getDependenciesOf);
};

module.exports = config;
