// Lets this file import the TypeScript plugins.
import 'tsx/cjs';

import type {ExpoConfig} from 'expo/config';

import {APP_NAME} from './constants/mark';
import {PALETTES} from './constants/theme';

const {
  SPOLIA_APP_ID: appId = 'app.spolia.archive',
  SPOLIA_APPLE_TEAM_ID: appleTeamId,
  SPOLIA_APP_STORE_ID: appStoreId,
  SPOLIA_PLAY_STORE_ID: playStoreId,
  SPOLIA_MAPS_KEY: mapsKey,
} = process.env as Record<string, string | undefined>;

const SHARED_MEDIA_TYPES = ['image/*', 'application/pdf'];
// Up to 100 attachments, of which at least one is a picture or a PDF.
const SHARE_ACTIVATION_RULE = `SUBQUERY(extensionItems, $extensionItem,
  $extensionItem.attachments.@count <= 100 AND
  SUBQUERY($extensionItem.attachments, $attachment,
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.image" OR
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf"
  ).@count >= 1
).@count >= 1`;

const cameraPermission =
  'Spolia uses the camera to photograph your references.';
const microphonePermission = 'Spolia records sound with your videos.';
const photosPermission =
  'Spolia copies the photos and albums you choose into your archive.';
const savePhotosPermission =
  'Spolia saves the references and Boards you choose to your photo library.';
const locationPermission =
  'Spolia notes where you take a photo, so you can find it on the map.';
const motionPermission = 'Spolia uses motion to show the camera’s level.';

const REQUIRED_REASON_APIS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'spolia',
  version: '2.0.1',
  scheme: 'spolia',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: {typedRoutes: true, reactCompiler: true},
  extra: {hasMapsKey: Boolean(mapsKey)},
  ios: {
    bundleIdentifier: appId,
    appleTeamId,
    appStoreUrl: appStoreId
      ? `https://apps.apple.com/app/id${appStoreId}`
      : undefined,
    supportsTablet: true,
    config: {usesNonExemptEncryption: false},
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: appId,
    playStoreUrl: playStoreId
      ? `https://play.google.com/store/apps/details?id=${playStoreId}`
      : undefined,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: PALETTES.light.paper,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
    permissions: ['HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'SYSTEM_ALERT_WINDOW',
    ].map(name => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    // iOS 27 stops an app at launch unless it uses the scene life cycle.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.paper,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: PALETTES.dark.paper,
        },
      },
    ],
    [
      'expo-camera',
      {cameraPermission, microphonePermission, barcodeScannerEnabled: false},
    ],
    [
      'expo-image-picker',
      {cameraPermission, microphonePermission, photosPermission},
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission,
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo', 'video'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: motionPermission,
      },
    ],
    ['expo-sensors', {motionPermission}],
    ['react-native-maps', {androidGoogleMapsApiKey: mapsKey}],
    [
      'expo-share-intent',
      {
        iosActivationRules: SHARE_ACTIVATION_RULE,
        // A hidden extension can finish before it has been presented, which
        // freezes the sending app.
        iosHideView: false,
        androidIntentFilters: SHARED_MEDIA_TYPES,
        androidMultiIntentFilters: SHARED_MEDIA_TYPES,
      },
    ],
    './plugins/withShareExtensionFixes.ts',
    './plugins/withRecreatedActivityFlag.ts',
    './plugins/withCaptureIntent.ts',
    './plugins/withCaptureShortcuts.ts',
    './plugins/withICloudDrive.ts',
    ['./plugins/withAndroidPrivacy.ts', {allowInternet: Boolean(mapsKey)}],
  ],
};

export default config;
