import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { getNativeErrorCode } from './nativeErrorCode';
import { MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY } from './photoFormat';

const IOS_DISMISSAL_DURATION_MS = 600;

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; jpegBytes: Uint8Array }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoPickerService {
  /** Rejects when the picked file cannot be decoded. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, the result of a picker that outlived the app on Android. */
  getPendingPhoto(): Promise<PhotoPickResult>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

async function convertToJpeg(sourceUri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIDE_PIXELS,
    maxHeight: MAX_PHOTO_SIDE_PIXELS,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  context.release();
  image.release();

  const file = new File(uri);
  const jpegBytes = await file.bytes();
  file.delete();
  return jpegBytes;
}

async function readPickerResult(
  result: ImagePickerResult | null,
): Promise<PhotoPickResult> {
  const asset = result?.assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }
  try {
    return { status: 'picked', jpegBytes: await convertToJpeg(asset.uri) };
  } finally {
    // The picker's copy is in the cache directory, which a wipe does not clear.
    new File(asset.uri).delete();
  }
}

/** iOS returns the result before it dismisses the picker, and has no event for the dismissal. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => {
      setTimeout(resolve, IOS_DISMISSAL_DURATION_MS);
    });
  }
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker needs no permission.
  if (source === 'camera') {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
  }
  const launchPicker =
    source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: 'images' });
  await waitForDismissal();
  return readPickerResult(result);
}

async function getPendingPhoto(): Promise<PhotoPickResult> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) {
    throw new Error(`the pending picker result has error code ${result.code}`);
  }
  return readPickerResult(result);
}

/** On Android 9 and earlier, opening the camera also requests a storage permission. */
function convertDenial(error: unknown): PhotoPickResult {
  if (getNativeErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') {
    return { status: 'denied' };
  }
  throw error;
}

export const nativePhotoPicker: PhotoPickerService = {
  pickPhoto: (source) => pickPhoto(source).catch(convertDenial),
  getPendingPhoto,
  openSettings,
};
