import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const APPLICATION_ID = 'app.forecount';
const ACCENT_COLOR = '#005EB8';
const DARK_ACCENT_COLOR = '#41B6E6';

const buildNumber = process.env.BUILD_NUMBER || '1';
const googleIosClientId =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ||
  'unconfigured.apps.googleusercontent.com';

/** Android's date and time dialogs and its text selection handles are otherwise teal. */
function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;
  const styledConfig = withAndroidStyles(config, (mod) => ({
    ...mod,
    modResults: Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
  return withAndroidColorsNight(styledConfig, (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, {
      name: 'colorPrimary',
      value: DARK_ACCENT_COLOR,
    }),
  }));
}

/** assetDirectory is relative to the Expo project that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return withAndroidAccentColor({
    name: 'Forecount',
    slug: 'forecount',
    scheme: 'forecount',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber,
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(buildNumber),
      // A restored backup would bring back data that a removal had wiped.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
    },
    locales: {
      fr: {
        ios: {
          NSCameraUsageDescription:
            'Forecount utilise l’appareil photo pour photographier les justificatifs.',
          NSPhotoLibraryUsageDescription:
            'Forecount joint les justificatifs que vous choisissez.',
        },
      },
    },
    plugins: [
      'expo-router',
      'expo-apple-authentication',
      'expo-font',
      'expo-sqlite',
      [
        '@sentry/react-native/expo',
        {
          organization: process.env.SENTRY_ORG,
          project: process.env.SENTRY_PROJECT,
          disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN,
        },
      ],
      '@react-native-community/datetimepicker',
      [
        'expo-image-picker',
        {
          cameraPermission: 'Forecount uses the camera to photograph receipts.',
          photosPermission: 'Forecount attaches the receipt photos you choose.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'fr'] }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: ACCENT_COLOR,
        },
      ],
      [
        'react-native-nitro-google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  });
}

export default createAppConfig('./assets');
