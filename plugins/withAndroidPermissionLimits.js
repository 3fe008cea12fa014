const { withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// Debug builds keep INTERNET for Metro and SYSTEM_ALERT_WINDOW for React Native's overlays.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** expo-image-picker's camera requires the permission up to Android 9 (API 28). */
function withStoragePermissionCap(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      (element) => element.$['android:name'] === WRITE_STORAGE_PERMISSION,
    );
    permission.$['android:maxSdkVersion'] = '28';
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return modConfig;
  });
}

/** The limits that `android.blockedPermissions` cannot express: per build type and API level. */
module.exports = function withAndroidPermissionLimits(config) {
  return withPlugins(config, [
    withStoragePermissionCap,
    [
      withAndroidSourceFile,
      { relativePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST },
    ],
  ]);
};
