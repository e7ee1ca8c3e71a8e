const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** A ceiling, not a reservation. The library's own is 6 MB, which 200,000 ticks overflow. */
const MEGABYTES = "256";

/** Raises the limit of AsyncStorage's database on Android. */
module.exports = (config) =>
  withGradleProperties(config, (android) => {
    android.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      android.modResults,
      "AsyncStorage_db_size_in_MB",
      MEGABYTES,
    );
    return android;
  });
