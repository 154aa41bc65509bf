import type { ExpoConfig } from 'expo/config';
import { withAndroidBackupRules } from './withAndroidBackupRules';

interface AppVariant {
  readonly name: string;
  readonly slug: string;
  /** The iOS bundle identifier and the Android package name. */
  readonly applicationId: string;
  /** The path of apps/mobile/assets, relative to the Expo project. */
  readonly assetDirectory: string;
}

/**
 * Libraries and Expo's template declare these, but the app reads only through system pickers.
 * WRITE_EXTERNAL_STORAGE stays: up to Android 9, expo-image-picker needs it to open the camera.
 */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** The configuration that the store build and the development build share. */
export function createAppConfig({
  name,
  slug,
  applicationId,
  assetDirectory,
}: AppVariant): ExpoConfig {
  const splashImage = `${assetDirectory}/splash-icon.png`;
  const foregroundImage = `${assetDirectory}/adaptive-icon.png`;

  return withAndroidBackupRules({
    name,
    slug,
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        // The share sheet's Save Image action requires this key.
        NSPhotoLibraryAddUsageDescription: 'Save a picture of your document to Photos.',
      },
    },
    android: {
      package: applicationId,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage,
        monochromeImage: foregroundImage,
        backgroundColor: '#2563EB',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: splashImage,
          imageWidth: 120,
          backgroundColor: '#F5F6F8',
          dark: { image: splashImage, backgroundColor: '#0F1115' },
        },
      ],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Choose a picture to put on your whiteboard.',
          cameraPermission: 'Take a picture of an exercise for your whiteboard.',
          microphonePermission: false,
        },
      ],
      'expo-iap',
    ],
  });
}
