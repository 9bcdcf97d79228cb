const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const ANDROID_9 = '28';

/** Narrows what libraries ask for where their own options cannot. */
module.exports = function trimCapabilities(config) {
  // expo-task-manager adds "fetch", but the calendar refresh is a processing task.
  config = withInfoPlist(config, (mod) => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });

  // Only the camera needs storage, and only up to Android 9.
  return withAndroidManifest(config, (mod) => {
    const storage = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    storage.$['android:maxSdkVersion'] = ANDROID_9;
    return mod;
  });
};
