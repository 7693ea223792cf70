import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const BACKGROUND_COLOR = '#15143C';

const isDevelopment = process.env.APP_VARIANT === 'development';
const bundleIdentifier = isDevelopment ? 'app.kolme.weather.dev' : 'app.kolme.weather';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/** Runs as a prebuild mod, because EAS CLI first evaluates this file without the EAS environment's variables. */
function requireProviderContact<ModConfig>(modConfig: ModConfig): ModConfig {
  if (process.env.APP_VARIANT === 'production' && !process.env.EXPO_PUBLIC_PROVIDER_CONTACT) {
    throw new Error(
      'EXPO_PUBLIC_PROVIDER_CONTACT must be set for APP_VARIANT=production: MET Norway requires a contact in the User-Agent.',
    );
  }
  return modConfig;
}

/** Added by Expo's template or by a library, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.USE_LOCATION_BUTTON',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const ANDROID_WIDGET = {
  initialLayout: './src/widgets/layouts/androidWidgets.tsx',
  minHeight: 150,
  targetCellHeight: 2,
};

/** Each `name` matches a createWidget call in its `initialLayout`. */
const WIDGETS = [
  {
    name: 'Weather',
    displayName: 'Consensus forecast',
    description: 'The weather at your place, and how well the sources agree.',
    ios: {
      initialLayout: './src/widgets/layouts/iosWidget.tsx',
      supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'],
    },
    android: null,
  },
  {
    name: 'WeatherNow',
    displayName: 'Weather now',
    description: 'The temperature, and how well the sources agree.',
    ios: null,
    android: { ...ANDROID_WIDGET, minWidth: 120, targetCellWidth: 2 },
  },
  {
    name: 'WeatherHours',
    displayName: 'Next 6 hours',
    description: 'The consensus forecast, hour by hour.',
    ios: null,
    android: { ...ANDROID_WIDGET, minWidth: 250, targetCellWidth: 4 },
  },
];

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
  locales: { fi: './assets/locales/fi.json' },
  ios: { bundleIdentifier, config: { usesNonExemptEncryption: false } },
  android: {
    package: bundleIdentifier,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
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
    'expo-background-task',
    // The generated scheme depends on the slug, so both variants would claim it.
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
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
        locationFullAccuracyPermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        enableAndroid: true,
        widgets: WIDGETS,
      },
    ],
  ],
};

export default withAndroidManifest(withInfoPlist(config, requireProviderContact), requireProviderContact);
