import type { PhotoFiles } from '../src';

export class MemoryPhotoFiles implements PhotoFiles {
  readonly bytesByPhotoId = new Map<string, Uint8Array>();

  async hasPhoto(photoId: string) {
    return this.bytesByPhotoId.has(photoId);
  }

  async readPhoto(photoId: string) {
    const bytes = this.bytesByPhotoId.get(photoId);
    if (!bytes) {
      throw new Error(`photo ${photoId} does not exist`);
    }
    return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
  }

  async writePhoto(photoId: string, bytes: Uint8Array) {
    this.bytesByPhotoId.set(photoId, bytes);
  }

  async getPhotoUri(photoId: string) {
    return `file:///photos/${photoId}.jpg`;
  }

  async deletePhoto(photoId: string) {
    this.bytesByPhotoId.delete(photoId);
  }

  async deleteAllPhotos() {
    this.bytesByPhotoId.clear();
  }
}
