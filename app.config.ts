import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

/** Android caps AsyncStorage at 6 MB by default, which a large closet and its history exceed. */
const withLargeAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
    return gradleConfig;
  });

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const config: ExpoConfig = {
  name: 'Wearcast',
  slug: 'wearcast',
  scheme: 'wearcast',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.wearcast',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet writes to the photo library as this app.
      NSPhotoLibraryAddUsageDescription: 'Wearcast saves the pictures you choose to your photos.',
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: 'app.wearcast',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F4C753',
    },
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FCFAF7',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#171512' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Wearcast uses the photos you choose for your closet and for try-on.',
        cameraPermission: 'Wearcast uses the camera to photograph your clothes and for try-on.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wearcast uses your approximate location to suggest outfits for your weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#F4C753' }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    // The plugin only uploads source maps and symbols, and fails a release build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default withoutPushEntitlement(withLargeAsyncStorage(config));
