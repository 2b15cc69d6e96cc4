const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, about 19,000 entries. The cap reserves no space.
const STORAGE_CAP_MB = 1024;

module.exports = (appConfig) =>
  withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return config;
  });
