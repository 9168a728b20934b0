import Constants from 'expo-constants';
import { Platform } from 'react-native';

function getMetroHostname(): string {
  if (Platform.OS === 'web') {
    return window.location.hostname;
  }
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

/** The dev server runs on the computer that serves the bundle. */
export function getDevApiBaseUrl(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ||
    `http://${getMetroHostname()}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`
  );
}
