import type { PhotoFiles } from '@forecount/offline-store';
import { Directory, File, Paths } from 'expo-file-system';

export type OpenPhotoFiles = (workspaceId: string) => PhotoFiles;

export const openNativePhotoFiles: OpenPhotoFiles = (workspaceId) => {
  // Not the cache directory, which the system may empty before an upload.
  const directory = new Directory(Paths.document, 'photos', workspaceId);
  const getFile = (photoId: string): File =>
    new File(directory, `${photoId}.jpg`);

  return {
    hasPhoto: async (photoId) => getFile(photoId).exists,
    readPhoto: async (photoId) => getFile(photoId),
    async writePhoto(photoId, bytes) {
      directory.create({ intermediates: true, idempotent: true });
      await getFile(photoId).write(bytes);
    },
    getPhotoUri: async (photoId) => getFile(photoId).uri,
    deletePhoto: async (photoId) => getFile(photoId).delete(),
    async deleteAllPhotos() {
      if (directory.exists) {
        directory.delete();
      }
    },
  };
};
