import {
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_JPEG_QUALITY,
} from '@/services/photoFormat';
import type { PhotoPickerService } from '@/services/photoPicker';

import { pickBrowserFile } from './browserFiles';

/** Opens the file dialog for both the camera and the library. */
export const browserPhotoPicker: PhotoPickerService = {
  async pickPhoto() {
    const file = await pickBrowserFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const bitmap = await createImageBitmap(file);
    const longerSide = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / longerSide);
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY,
    });
    return {
      status: 'picked',
      jpegBytes: new Uint8Array(await jpeg.arrayBuffer()),
    };
  },
  getPendingPhoto: async () => ({ status: 'cancelled' }),
  openSettings: async () => {},
};
