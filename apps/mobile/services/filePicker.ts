import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedTextFile {
  name: string;
  /** Lets the caller refuse a large file before reading it. */
  byteCount: number;
  readText(): Promise<string>;
}

export interface FilePickerService {
  /** Resolves to null when the user cancels. */
  pickTextFile(): Promise<PickedTextFile | null>;
}

// Android file providers label CSV files with any of these types.
const TEXT_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
];

export const nativeFilePicker: FilePickerService = {
  async pickTextFile() {
    const { assets } = await getDocumentAsync({ type: TEXT_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
};
