const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

// Android's default of 6 MB holds about a thousand recipes, and an account may have 20,000.
const STORAGE_MB = 256

module.exports = function withRoomForRecipes(config) {
  return withGradleProperties(config, gradle => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    )
    return gradle
  })
}
