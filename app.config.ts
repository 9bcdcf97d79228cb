import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** A publisher sets this to an id that their store accounts own. */
const appId = process.env.MEETING_NOTES_APP_ID ?? 'app.meetingnotes.reminder';

const desk = { light: '#FAF9F5', dark: '#15171C' };
const binding = '#4A1F1C';

const usedApi = (category: string, reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const config: ExpoConfig = {
  name: 'Meeting Notes',
  slug: 'meeting-notes-reminder',
  version,
  scheme: 'meetingnotes',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        usedApi('DiskSpace', ['85F4.1', 'E174.1']),
        usedApi('FileTimestamp', ['3B52.1', 'C617.1']),
        usedApi('SystemBootTime', ['35F9.1']),
        usedApi('UserDefaults', ['CA92.1']),
      ],
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: binding,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Listed first, so that it has the last word.
    './plugins/trim-capabilities',
    './plugins/exclude-from-icloud-backup',
    // One bundle: a desktop window must go on working while its background process is away.
    ['expo-router', { asyncRoutes: false }],
    'expo-background-task',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Meeting Notes reads your calendar to remind you when each meeting ends. It never changes it.',
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: binding, enableRemoteNotifications: false },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Unlock your notes with Face ID.' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: desk.light,
        dark: { backgroundColor: desk.dark },
      },
    ],
  ],
};

export default config;
