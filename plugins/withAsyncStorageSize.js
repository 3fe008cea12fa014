const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB leaves little room to replace a 1.8 MB document inside a transaction.
const DATABASE_SIZE_MB = 20;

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
