const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// expo-notifications always links Firebase on Android, although Sayso's alerts are all local.
const FIREBASE_FLAGS = [
  'firebase_analytics_collection_enabled',
  'firebase_messaging_auto_init_enabled',
];

module.exports = function withFirebaseDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);

    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });
};
