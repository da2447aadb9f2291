const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_LIMIT_MB = 64;

/** Raises AsyncStorage's 6 MB limit on Android. A restore needs room for two copies of the data. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });
};
