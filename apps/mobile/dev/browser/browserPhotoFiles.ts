import type { OpenPhotoFiles } from '@/services/photoFiles';

/** Keeps photos in Cache Storage, so that they survive a reload. */
export const openBrowserPhotoFiles: OpenPhotoFiles = (workspaceId) => {
  const cacheName = `photos/${workspaceId}`;
  const findPhoto = (photoId: string): Promise<Response | undefined> =>
    caches.match(`/${photoId}`, { cacheName });

  async function readPhoto(photoId: string): Promise<Blob> {
    const response = await findPhoto(photoId);
    if (!response) {
      throw new Error(`photoId "${photoId}" is not stored`);
    }
    return response.blob();
  }

  return {
    hasPhoto: async (photoId) => (await findPhoto(photoId)) !== undefined,
    readPhoto,
    async writePhoto(photoId, bytes) {
      const cache = await caches.open(cacheName);
      const photo = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
      await cache.put(`/${photoId}`, new Response(photo));
    },
    getPhotoUri: async (photoId) =>
      URL.createObjectURL(await readPhoto(photoId)),
    async deletePhoto(photoId) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${photoId}`);
    },
    async deleteAllPhotos() {
      await caches.delete(cacheName);
    },
  };
};
