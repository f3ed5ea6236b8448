// @ts-check
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
const { assertPublicUrl } = require('./publicUrl');

/** @type {<ModConfig>(modConfig: ModConfig) => ModConfig} */
function checkPublicUrl(modConfig) {
  assertPublicUrl();
  return modConfig;
}

/**
 * Fails `expo prebuild` without a valid `PUBLIC_URL`. Mods run only when native projects are
 * generated, so other commands read the configuration without it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withPublicUrlCheck(config) {
  return withInfoPlist(withAndroidManifest(config, checkPublicUrl), checkPublicUrl);
}

module.exports = { withPublicUrlCheck };
