const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android 8 and older allow plain HTTP unless told not to. Debug builds override this for Metro.
module.exports = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return config;
  });
