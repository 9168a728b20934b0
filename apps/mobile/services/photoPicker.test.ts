import { createNativeError } from '@/test/nativeModules';

import { nativePhotoPicker } from './photoPicker';

const PICKED_URI = 'file:///cache/picked.heic';
const JPEG_URI = 'file:///cache/converted.jpg';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);

const mockFiles = new Map<string, Uint8Array>();
const mockRequestPermission = jest.fn();
const mockLaunchPicker = jest.fn();
const mockGetPendingResult = jest.fn();
const mockManipulate = jest.fn();
const mockSaveImage = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => mockRequestPermission(),
  getPendingResultAsync: () => mockGetPendingResult(),
  launchCameraAsync: () => mockLaunchPicker('camera'),
  launchImageLibraryAsync: () => mockLaunchPicker('library'),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (...args: unknown[]) => mockManipulate(...args),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockLaunchPicker.mockImplementation(async () => {
    mockFiles.set(PICKED_URI, new Uint8Array([1]));
    return { canceled: false, assets: [{ uri: PICKED_URI }] };
  });
  mockSaveImage.mockImplementation(async () => {
    mockFiles.set(JPEG_URI, JPEG_BYTES);
    return { uri: JPEG_URI };
  });
  mockManipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync: mockSaveImage, release: jest.fn() }),
    release: jest.fn(),
  });
});

it('returns a camera photo as a JPEG of at most 2000 pixels a side', async () => {
  const result = await nativePhotoPicker.pickPhoto('camera');

  expect(result).toEqual({ status: 'picked', jpegBytes: JPEG_BYTES });
  expect(mockManipulate).toHaveBeenCalledWith(PICKED_URI, {
    maxWidth: 2000,
    maxHeight: 2000,
  });
  expect(mockSaveImage).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'jpeg' }),
  );
});

it('leaves no file in the cache directory', async () => {
  await nativePhotoPicker.pickPhoto('camera');

  expect(mockFiles.size).toBe(0);
});

it('does not open the camera without permission', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'denied',
  });
  expect(mockLaunchPicker).not.toHaveBeenCalled();
});

it('reports a refused storage permission as a denial', async () => {
  mockLaunchPicker.mockRejectedValue(
    createNativeError('ERR_USER_REJECTED_PERMISSIONS'),
  );

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'denied',
  });
});

it('opens the library without requesting a permission', async () => {
  await nativePhotoPicker.pickPhoto('library');

  expect(mockLaunchPicker).toHaveBeenCalledWith('library');
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

it('reports a cancellation', async () => {
  mockLaunchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    status: 'cancelled',
  });
});

it('rejects and deletes the picked copy when the conversion fails', async () => {
  mockSaveImage.mockRejectedValue(new Error('conversion failed'));

  await expect(nativePhotoPicker.pickPhoto('library')).rejects.toThrow(
    'conversion failed',
  );
  expect(mockFiles.size).toBe(0);
});

describe('getPendingPhoto', () => {
  it('converts the photo that was taken while the app was not running', async () => {
    mockGetPendingResult.mockResolvedValue({
      canceled: false,
      assets: [{ uri: PICKED_URI }],
    });

    expect(await nativePhotoPicker.getPendingPhoto()).toEqual({
      status: 'picked',
      jpegBytes: JPEG_BYTES,
    });
  });

  it('reports a cancellation when there is no pending result', async () => {
    mockGetPendingResult.mockResolvedValue(null);

    expect(await nativePhotoPicker.getPendingPhoto()).toEqual({
      status: 'cancelled',
    });
  });

  it('rejects when the picker failed', async () => {
    mockGetPendingResult.mockResolvedValue({ code: 'ERR_PICK', message: '' });

    await expect(nativePhotoPicker.getPendingPhoto()).rejects.toThrow(
      'ERR_PICK',
    );
  });
});
