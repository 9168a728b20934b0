/** The receipt photos of one user and organisation on this device. */
export interface PhotoFiles {
  hasPhoto(photoId: string): Promise<boolean>;
  /** Returns the multipart file of an upload. */
  readPhoto(photoId: string): Promise<Blob>;
  writePhoto(photoId: string, bytes: Uint8Array): Promise<void>;
  /** Returns the source of a stored photo for an image view. */
  getPhotoUri(photoId: string): Promise<string>;
  deletePhoto(photoId: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}
