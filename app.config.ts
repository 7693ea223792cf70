import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BACKGROUND_COLOR = '#15143C';

const isDevelopment = process.env.APP_VARIANT === 'development';
const bundleIdentifier = isDevelopment ? 'app.kolme.weather.dev' : 'app.kolme.weather';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

if (process.env.APP_VARIANT === 'production' && !process.env.EXPO_PUBLIC_PROVIDER_CONTACT) {
  throw new Error(
    'EXPO_PUBLIC_PROVIDER_CONTACT must be set for APP_VARIANT=production: MET Norway requires a contact in the User-Agent.',
  );
}

const config: ExpoConfig = {
  name: isDevelopment ? 'Kolme Dev' : 'Kolme',
  slug: 'kolme',
  scheme: isDevelopment ? 'kolme-dev' : 'kolme',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier, config: { usesNonExemptEncryption: false } },
  android: {
    package: bundleIdentifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  plugins: [
    'expo-router',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'fi'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Kolme uses your approximate location to show the forecast for where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

export default config;
