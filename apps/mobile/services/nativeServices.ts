import { nativeBackButton } from './backButton';
import { createSentryCrashReporter } from './crashReporter';
import { nativeDatabase } from './database';
import { NativeDatePicker } from './DatePicker';
import type { DeviceServices } from './deviceServices';
import { nativeFilePicker } from './filePicker';
import { nativeHaptics } from './haptics';
import { createNativeNetwork } from './network';
import { openNativePhotoFiles } from './photoFiles';
import { nativePhotoPicker } from './photoPicker';
import { nativePrinting } from './printing';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';
import { NativeSignInButtons } from './SignInButtons';
import { setNativeAppearance } from './systemAppearance';

export function createNativeServices(apiBaseUrl: string): DeviceServices {
  return {
    apiBaseUrl,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    fetch,
    backButton: nativeBackButton,
    crashReporter: createSentryCrashReporter(
      process.env.EXPO_PUBLIC_SENTRY_DSN,
    ),
    database: nativeDatabase,
    filePicker: nativeFilePicker,
    haptics: nativeHaptics,
    network: createNativeNetwork(),
    openPhotoFiles: openNativePhotoFiles,
    photoPicker: nativePhotoPicker,
    printing: nativePrinting,
    secureStorage: nativeSecureStorage,
    setSystemAppearance: setNativeAppearance,
    sharing: nativeSharing,
    DatePicker: NativeDatePicker,
    SignInButtons: NativeSignInButtons,
  };
}
