import type { DatePickerProps } from '@forecount/ui';
import type { ComponentType } from 'react';

import type { BackButtonService } from './backButton';
import type { CrashReporterService } from './crashReporter';
import type { DatabaseService } from './database';
import type { FilePickerService } from './filePicker';
import type { HapticsService } from './haptics';
import type { NetworkService } from './network';
import type { OpenPhotoFiles } from './photoFiles';
import type { PhotoPickerService } from './photoPicker';
import type { PrintingService } from './printing';
import type { SecureStorageService } from './secureStorage';
import type { SharingService } from './sharing';
import type { SignInButtonsProps } from './SignInButtons';
import type { SetSystemAppearance } from './systemAppearance';

/** Everything that the app needs from its device. Each entry point supplies it. */
export interface DeviceServices {
  apiBaseUrl: string;
  privacyPolicyUrl?: string;
  fetch: typeof fetch;
  backButton: BackButtonService;
  crashReporter: CrashReporterService;
  database: DatabaseService;
  filePicker: FilePickerService;
  haptics: HapticsService;
  network: NetworkService;
  openPhotoFiles: OpenPhotoFiles;
  photoPicker: PhotoPickerService;
  printing: PrintingService;
  secureStorage: SecureStorageService;
  setSystemAppearance: SetSystemAppearance;
  sharing: SharingService;
  DatePicker: ComponentType<DatePickerProps>;
  SignInButtons: ComponentType<SignInButtonsProps>;
}
