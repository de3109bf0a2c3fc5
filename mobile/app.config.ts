import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

type PermissionKey =
  'NSCameraUsageDescription' | 'NSPhotoLibraryUsageDescription' | 'NFCReaderUsageDescription';

const permissionTexts: Record<'en' | 'nl' | 'de', Record<PermissionKey, string>> = {
  en: {
    NSCameraUsageDescription: 'Alcove uses the camera to scan stickers and to take photos of spaces.',
    NSPhotoLibraryUsageDescription: 'Alcove uses the photo that you choose to show colleagues a space.',
    NFCReaderUsageDescription: 'Alcove uses NFC to read the sticker on a desk, room or locker.',
  },
  nl: {
    NSCameraUsageDescription:
      'Alcove gebruikt de camera om stickers te scannen en foto’s van plekken te maken.',
    NSPhotoLibraryUsageDescription:
      'Alcove gebruikt de foto die je kiest om collega’s een plek te laten zien.',
    NFCReaderUsageDescription: 'Alcove gebruikt NFC om de sticker op een bureau, ruimte of kluisje te lezen.',
  },
  de: {
    NSCameraUsageDescription:
      'Alcove nutzt die Kamera, um Sticker zu scannen und Räume und Plätze zu fotografieren.',
    NSPhotoLibraryUsageDescription:
      'Alcove nutzt das Foto, das du auswählst, um anderen einen Raum oder Platz zu zeigen.',
    NFCReaderUsageDescription:
      'Alcove nutzt NFC, um den Sticker an einem Platz, Raum oder Schließfach zu lesen.',
  },
};

const serverUrl = process.env.ALCOVE_APP_SERVER_URL;
/** The server's host, which names this build in its association files. Passkeys and sticker links need that. */
const associatedHosts = serverUrl ? [new URL(serverUrl).hostname] : [];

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
    associatedDomains: associatedHosts.flatMap((host) => [`webcredentials:${host}`, `applinks:${host}`]),
    config: { usesNonExemptEncryption: false },
    // A debug build loads its bundle from the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'app.alcove.mobile',
    allowBackup: false,
    intentFilters: associatedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/s/' },
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#C2410C',
    },
    // Without it, Android 12 and later may deliver a scheduled reminder an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    googleServicesFile: process.env.ALCOVE_APP_GOOGLE_SERVICES_FILE,
    // WRITE_EXTERNAL_STORAGE stays: the image picker needs it to take a photo before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  locales: {
    en: { ios: permissionTexts.en },
    nl: { ios: permissionTexts.nl },
    de: { ios: permissionTexts.de },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'nl', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'react-native-nfc-manager',
      { nfcPermission: permissionTexts.en.NFCReaderUsageDescription, includeNdefEntitlement: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#C2410C' }],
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
  extra: { serverUrl },
};

// The offline cache holds plans of up to 5 MB each, and Android's default limit is 6 MB in total.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
  return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key, value: '100' }] };
});
