// @ts-check
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISABLED_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/**
 * Keeps Firebase from registering the installation before the user turns notifications on.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withFirebaseOptIn(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of DISABLED_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });
}

module.exports = { withFirebaseOptIn };
