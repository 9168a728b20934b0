import type { OpenPhotoFiles } from '@/services/photoFiles';

/** Keeps photos in Cache Storage, so that they survive a reload. */
export const openBrowserPhotoFiles: OpenPhotoFiles = (workspaceId) => {
  const cacheName = `photos/${workspaceId}`;
  const findPhoto = (photoId: string): Promise<Response | undefined> =>
    caches.match(`/${photoId}`, { cacheName });

  return {
    hasPhoto: async (photoId) => (await findPhoto(photoId)) !== undefined,
    async readPhoto(photoId) {
      const response = await findPhoto(photoId);
      if (!response) {
        throw new Error(`photoId "${photoId}" is not stored`);
      }
      return response.blob();
    },
    async writePhoto(photoId, bytes) {
      const cache = await caches.open(cacheName);
      const photo = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
      await cache.put(`/${photoId}`, new Response(photo));
    },
    async deleteAllPhotos() {
      await caches.delete(cacheName);
    },
  };
};
