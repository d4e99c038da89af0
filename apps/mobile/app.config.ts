import type { ExpoConfig } from 'expo/config';

import privacyManifests from './privacyManifest.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'com.example.creatorplanner';

// Sessions and drafts must not travel unencrypted. Only a development build may use http.
const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (buildProfile !== 'development' && !apiUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with https:// in build profile "${buildProfile}", received "${apiUrl}"`,
  );
}

const config: ExpoConfig = {
  name: 'Creator Planner',
  slug: 'creator-planner',
  scheme: 'creatorplanner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',

  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    privacyManifests,
  },

  android: {
    package: APPLICATION_ID,
    // A restored cache is unreadable without its key, which never leaves the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#D5F65B',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },

  plugins: [
    // The interface is in English, so it is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#16170F',
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission:
          'Creator Planner saves your carousel slides to Photos, so you can post them.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F6F5F1',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F100C' },
      },
    ],
  ],
};

export default config;
