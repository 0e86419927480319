// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { iosPermissionTexts } from './src/locales/ios-permissions';
import { colors } from './src/theme/tokens';

const APP_ID = process.env.APP_ID || 'app.dockbeam.handheld';
const ANDROID_FIREBASE_FILE = process.env.GOOGLE_SERVICES_JSON || undefined;
const IOS_FIREBASE_FILE = process.env.GOOGLE_SERVICE_INFO_PLIST || undefined;

// These plugins fail without a service file. Without them the app starts with no Firebase app and reports nothing.
const FIREBASE_PLUGINS =
  ANDROID_FIREBASE_FILE || IOS_FIREBASE_FILE
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

/** Converts 1.2.3 to 1002003, so that a higher version always installs as an upgrade. */
const toVersionCode = (semanticVersion: string) =>
  semanticVersion.split('.').reduce((code, part) => code * 1000 + Number(part), 0);

const config: ExpoConfig = {
  name: 'Dockbeam',
  slug: 'dockbeam',
  scheme: 'dockbeam',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  primaryColor: colors.primary,
  backgroundColor: colors.background,
  experiments: { typedRoutes: true },
  locales: Object.fromEntries(Object.entries(iosPermissionTexts).map(([language, ios]) => [language, { ios }])),
  android: {
    package: APP_ID,
    versionCode: toVersionCode(version),
    googleServicesFile: ANDROID_FIREBASE_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.surface,
    },
    // The database holds the device id and the outbox, which must exist on one device only. Device-to-device
    // transfer ignores allowBackup; expo-secure-store's extraction rules leave the database out of it.
    allowBackup: false,
    // Expo's template and libraries request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: version,
    googleServicesFile: IOS_FIREBASE_FILE,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...iosPermissionTexts.en,
      // For iPhones, which are tilted to aim at a label. An iPad rotates.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.background }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-build-properties',
      {
        android: {
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          // The debug manifest overrides this.
          usesCleartextTraffic: false,
        },
        // React Native Firebase installs Firebase with Swift Package Manager, which needs dynamic frameworks.
        ios: { useFrameworks: 'dynamic' },
      },
    ],
    './plugins/with-handheld-hardware.ts',
    './plugins/with-database-backup-exclusion.ts',
    ...FIREBASE_PLUGINS,
  ],
};

export default config;
