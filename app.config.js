const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default of 6 MB would fill during a long offline evening.
const ANDROID_STORAGE_LIMIT_MB = 500;

// Google Play treats the hardware behind a permission as required, and would hide the app from
// tablets without it.
const OPTIONAL_ANDROID_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
];

function withOptionalAndroidFeatures(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-feature'] = OPTIONAL_ANDROID_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return manifestConfig;
  });
}

function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

/** Adds the settings that differ between builds to app.json. */
module.exports = ({ config }) => {
  const serverUrl = process.env.FOYER_SERVER_URL;
  const isHttpAllowed = process.env.FOYER_BUILD_PROFILE === 'development';
  if (process.env.EAS_BUILD && !isHttpAllowed && !serverUrl?.startsWith('https://')) {
    throw new Error(`FOYER_SERVER_URL must start with https://, but is "${serverUrl ?? ''}"`);
  }
  const extra = { ...config.extra, serverUrl, isHttpAllowed };
  return withOptionalAndroidFeatures(withAndroidStorageLimit({ ...config, extra }));
};
