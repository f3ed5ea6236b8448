const { getDefaultConfig } = require('expo/metro-config');
const { assertPublicUrl } = require('./plugins/publicUrl');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this once per bundle, even when every module comes from its cache.
config.transformer.getTransformOptions = (entryPoints, options, getDependenciesOf) => {
  if (!options.dev && ['ios', 'android'].includes(options.platform)) assertPublicUrl();
  return getTransformOptions(entryPoints, options, getDependenciesOf);
};

module.exports = config;
