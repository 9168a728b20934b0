import { Paths } from 'expo-file-system';

import { openNativePhotoFiles } from './photoFiles';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);
const files = openNativePhotoFiles('workspace');

beforeEach(() => files.deleteAllPhotos());

it('stores a photo outside the cache directory', async () => {
  await files.writePhoto('photo', JPEG_BYTES);

  expect(await files.getPhotoUri('photo')).toBe(
    `${Paths.document.uri}photos/workspace/photo.jpg`,
  );
});

it('reads a photo with the file name that a multipart upload needs', async () => {
  await files.writePhoto('photo', JPEG_BYTES);

  const photo = await files.readPhoto('photo');

  expect(photo).toHaveProperty('name', 'photo.jpg');
  expect(new Uint8Array(await photo.arrayBuffer())).toEqual(JPEG_BYTES);
});

it('deletes one photo', async () => {
  await files.writePhoto('photo', JPEG_BYTES);

  await files.deletePhoto('photo');

  expect(await files.hasPhoto('photo')).toBe(false);
});

it('deletes the photos of one workspace only', async () => {
  const otherFiles = openNativePhotoFiles('other');
  await files.writePhoto('photo', JPEG_BYTES);
  await otherFiles.writePhoto('photo', JPEG_BYTES);

  await files.deleteAllPhotos();

  expect(await files.hasPhoto('photo')).toBe(false);
  expect(await otherFiles.hasPhoto('photo')).toBe(true);
});
