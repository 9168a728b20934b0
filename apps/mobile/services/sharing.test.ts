import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';

import {
  createNativeError,
  nativeModules,
  shareModules,
} from '@/test/nativeModules';

import { nativePrinting } from './printing';
import { nativeSharing } from './sharing';

// jest-expo prefers this package's own mock of its native module to one in nativeModules.
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const { shareAsync } = nativeModules.ExpoSharing;
const { printToFileAsync } = nativeModules.ExpoPrint;
const workspaceId = 'workspace';

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

function shareCsv(chunks: string[] | AsyncIterable<string>) {
  return nativeSharing.shareTextFile({
    workspaceId,
    fileName: 'Dépenses.csv',
    mimeType: 'text/csv',
    chunks,
  });
}

function sharePdf() {
  return nativePrinting.sharePdf({
    workspaceId,
    fileName: 'Bilan.pdf',
    html: '<p>Bilan</p>',
  });
}

describe('shareTextFile', () => {
  it('writes the chunks in order and keeps the byte order mark', async () => {
    await shareCsv(['\uFEFFa', 'é']);

    expect([...(await getSharedFile().bytes())]).toEqual([
      0xef, 0xbb, 0xbf, 0x61, 0xc3, 0xa9,
    ]);
  });

  it('replaces an earlier export with the same name', async () => {
    await shareCsv(['first export']);

    await shareCsv(['second']);

    expect(await getSharedFile().text()).toBe('second');
  });

  it('does not share a partial file', async () => {
    async function* generateChunks() {
      yield 'header';
      throw new Error('read failed');
    }

    await expect(shareCsv(generateChunks())).rejects.toThrow('read failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValue(createNativeError('ERR_SHARING_IN_PROGRESS'));

    await expect(shareCsv(['a'])).rejects.toThrow('ERR_SHARING_IN_PROGRESS');
  });
});

describe('shareMessage', () => {
  /** Android's module returns a promise, and iOS's takes callbacks. Both get the content first. */
  function mockShareSheet(openSheet: (content: unknown) => Promise<boolean>) {
    shareModules.ShareModule.share.mockImplementation((content) =>
      openSheet(content).then(() => ({ action: 'sharedAction' })),
    );
    shareModules.ActionSheetManager.showShareActionSheetWithOptions.mockImplementation(
      (content, onFailure, onSuccess) =>
        openSheet(content).then(onSuccess, onFailure),
    );
  }

  it('passes the message to the system share sheet', async () => {
    const openSheet = jest.fn().mockResolvedValue(true);
    mockShareSheet(openSheet);

    await nativeSharing.shareMessage('Code K7M2QX');

    expect(openSheet).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Code K7M2QX' }),
    );
  });

  it('resolves when the user dismisses the share sheet', async () => {
    mockShareSheet(async () => false);

    await expect(nativeSharing.shareMessage('Code')).resolves.toBeUndefined();
  });

  it('rejects when the share sheet cannot open', async () => {
    mockShareSheet(() => Promise.reject(createNativeError('E_UNABLE_TO_OPEN')));

    await expect(nativeSharing.shareMessage('Code')).rejects.toThrow(
      'E_UNABLE_TO_OPEN',
    );
  });
});

describe('copyText', () => {
  it('writes the text to the clipboard', async () => {
    await nativeSharing.copyText('K7M2QX');

    expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
  });

  it('rejects when the clipboard is unavailable', async () => {
    jest
      .mocked(setStringAsync)
      .mockRejectedValueOnce(createNativeError('ERR_CLIPBOARD_UNAVAILABLE'));

    await expect(nativeSharing.copyText('K7M2QX')).rejects.toThrow(
      'ERR_CLIPBOARD_UNAVAILABLE',
    );
  });
});

describe('sharePdf', () => {
  it('moves the printed file to the export directory under its name', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    await printedFile.write('%PDF');
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

    await sharePdf();

    expect(getSharedFile().uri).toMatch(/exports\/workspace\/Bilan\.pdf$/);
    expect(await getSharedFile().text()).toBe('%PDF');
    expect(printedFile.exists).toBe(false);
  });

  it('shares nothing when printing fails', async () => {
    printToFileAsync.mockRejectedValue(
      createNativeError('ERR_PDF_NOT_RENDERED'),
    );

    await expect(sharePdf()).rejects.toThrow('ERR_PDF_NOT_RENDERED');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

it.each([
  [workspaceId, false],
  ['other', true],
])('deleteExports(%s) keeps the export: %s', async (deletedId, expected) => {
  await shareCsv(['a']);

  await nativeSharing.deleteExports(deletedId);

  expect(getSharedFile().exists).toBe(expected);
});
