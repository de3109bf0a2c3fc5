import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Alcove',
  slug: 'alcove',
  version: '1.0.0',
  scheme: 'alcove',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.alcove.mobile',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.alcove.mobile',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#C2410C',
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'nl', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F1F5F9',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverUrl: process.env.ALCOVE_APP_SERVER_URL },
};

export default config;
