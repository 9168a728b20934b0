import { File, Paths } from 'expo-file-system';

import { createNativeError, nativeModules } from '@/test/nativeModules';

import { nativePrinting } from './printing';
import { nativeSharing } from './sharing';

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
