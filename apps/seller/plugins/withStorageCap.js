const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Room for several large companies, each with two downloads side by side while the new one is written.
const CAP_MB = '512';

/** Android caps all of async-storage at 6 MB, which one catalogue of 20,000 products nearly fills. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      CAP_MB,
    ),
  }));
