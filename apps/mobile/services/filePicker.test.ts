import { File, Paths } from 'expo-file-system';

import { createNativeError, nativeModules } from '@/test/nativeModules';

import { nativeFilePicker } from './filePicker';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;

async function pickFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, 'copy.csv');
  await file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'cuve.csv' }],
  });
  return nativeFilePicker.pickTextFile();
}

it('returns the original name and the size in bytes', async () => {
  expect(await pickFile('é;1')).toMatchObject({
    name: 'cuve.csv',
    byteCount: 4,
  });
});

it('reads UTF-8 without its byte order mark', async () => {
  const file = await pickFile('\uFEFFé;1');

  expect(await file?.readText()).toBe('é;1');
});

it('reads the digits of a file that is not UTF-8', async () => {
  const file = await pickFile(new Uint8Array([0xe9, 0x3b, 0x31]));

  expect(await file?.readText()).toBe('\uFFFD;1');
});

it('resolves to null after a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickTextFile()).toBeNull();
});

it('rejects when the provider cannot supply the file', async () => {
  getDocumentAsync.mockRejectedValue(createNativeError('ERR_INVALID_FILE'));

  await expect(nativeFilePicker.pickTextFile()).rejects.toThrow(
    'ERR_INVALID_FILE',
  );
});
