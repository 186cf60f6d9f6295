import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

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
  },
  android: {
    package: 'app.wearcast',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F4C753',
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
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
    '@sentry/react-native/expo',
  ],
};

export default withLargeAsyncStorage(config);
