const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { rewriteRequestUrl } = config.server;

config.watchFolders = [path.dirname(__dirname)];
// A lazily bundled module's URL is relative to this directory, so it cannot point into ../src.
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(url).replace('lazy=true', 'lazy=false');

module.exports = config;
