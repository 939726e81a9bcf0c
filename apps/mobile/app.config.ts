import { APP_PATH, PRODUCT_NAME } from '@coursemate/contract';
import { palettes } from '@coursemate/design';
import type { ExpoConfig } from 'expo/config';

const slug = PRODUCT_NAME.toLowerCase();
const applicationId = `ng.${slug}.app`;

export default {
  name: PRODUCT_NAME,
  slug,
  scheme: slug,
  version: '0.1.0',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palettes.light.cover,
    },
    // Cached chats belong to one sign-in on one phone, so they stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-NG' },
  experiments: { baseUrl: APP_PATH },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: palettes.light.cover,
        dark: { backgroundColor: palettes.dark.cover },
      },
    ],
  ],
} satisfies ExpoConfig;
