/* global __dirname */
const path = require('node:path');
const { getConfig } = require('expo/config');

// The other fields name files relative to the root, and only native builds use them.
const { name, slug, version, scheme, orientation, userInterfaceStyle, web, extra } = getConfig(
  path.dirname(__dirname),
  { isPublicConfig: true, skipPlugins: true },
).exp;

module.exports = { name, slug, version, scheme, orientation, userInterfaceStyle, web, extra };
