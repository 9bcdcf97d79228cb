const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const ANDROID_9 = '28';

/** expo-notifications brings these from Maven, for push messages and launcher badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Narrows what libraries ask for where their own options cannot. */
module.exports = function trimCapabilities(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);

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
