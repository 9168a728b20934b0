import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface ExportTarget {
  /** Names the export directory of one user in one organisation. */
  workspaceId: string;
  fileName: string;
}

export interface TextFileExport extends ExportTarget {
  mimeType: string;
  /** Written in order as UTF-8, so a large export is never held in memory. */
  chunks: readonly string[] | AsyncIterable<string>;
}

export interface SharingService {
  shareTextFile(textFile: TextFileExport): Promise<void>;
  shareMessage(message: string): Promise<void>;
  copyText(text: string): Promise<void>;
  deleteExports(workspaceId: string): Promise<void>;
}

function getExportDirectory(workspaceId: string): Directory {
  return new Directory(Paths.cache, 'exports', workspaceId);
}

/** Creates an empty file, replacing an earlier export with the same fileName. */
export function createExportFile({
  workspaceId,
  fileName,
}: ExportTarget): File {
  const file = new File(getExportDirectory(workspaceId), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const nativeSharing: SharingService = {
  async shareTextFile({ chunks, mimeType, ...target }) {
    const file = createExportFile(target);
    for await (const chunk of chunks) {
      // Bytes, so that no native string conversion can drop a byte order mark.
      await file.write(new TextEncoder().encode(chunk), { append: true });
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: target.fileName });
  },
  async shareMessage(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  async deleteExports(workspaceId) {
    const directory = getExportDirectory(workspaceId);
    if (directory.exists) {
      directory.delete();
    }
  },
};
