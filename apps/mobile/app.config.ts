import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.forecount';
const ACCENT_COLOR = '#005EB8';

const googleIosClientId =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ||
  'unconfigured.apps.googleusercontent.com';

/** assetDirectory is relative to the Expo project that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Forecount',
    slug: 'forecount',
    scheme: 'forecount',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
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
  };
}

export default createAppConfig('./assets');
