const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the size limit of AsyncStorage's database on Android. The default, 6 MB, is too small for
 * route history.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
