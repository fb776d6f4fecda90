const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default is 6 MB. Fifty apps with full HTML and data need 65 MB besides the chats.
const DATABASE_SIZE_MB = 256;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
