import type { SqliteConnection } from '@forecount/offline-store';
import { MemoryPhotoFiles } from '@forecount/offline-store/test/memoryPhotoFiles';
import { openNodeConnection } from '@forecount/offline-store/test/nodeConnection';
import type { DatePickerProps } from '@forecount/ui';
import { TextInput } from 'react-native';

import { TestLoginButtons } from '@/dev/TestLoginButtons';
import { nativeBackButton } from '@/services/backButton';
import type { DeviceServices } from '@/services/deviceServices';
import type { PhotoPickResult } from '@/services/photoPicker';

export const TEST_JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function TestDatePicker({ mode, value, onChange }: DatePickerProps) {
  return (
    <TextInput
      testID={`${mode}-picker`}
      value={value}
      onChangeText={onChange}
    />
  );
}

/** Test doubles for the device services, and the state that they record. */
export class TestDevice {
  readonly services: DeviceServices;
  /** Real in-memory SQLite databases by file name. They survive an app restart. */
  readonly databases = new Map<string, SqliteConnection>();
  readonly photoFiles = new Map<string, MemoryPhotoFiles>();
  readonly secureItems = new Map<string, string>();
  /** For a PDF, content is the HTML. */
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  readonly sharedMessages: string[] = [];
  clipboardText = '';
  /** The content of the file that the user picks; null cancels the picker. */
  pickedFileText: string | null = null;
  photoPickResult: PhotoPickResult = {
    status: 'picked',
    jpegBytes: TEST_JPEG_BYTES,
  };
  /** What the picker returned while the app was not running. */
  pendingPhotoResult: PhotoPickResult = { status: 'cancelled' };
  requestCount = 0;
  statementCount = 0;
  private isOnline = true;
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();

  constructor(serverFetch: typeof fetch) {
    this.services = {
      apiBaseUrl: 'https://api.forecount.test',
      fetch: async (input, init) => {
        this.requestCount += 1;
        if (!this.isOnline) {
          throw new TypeError('Network request failed');
        }
        return serverFetch(input, init);
      },
      backButton: nativeBackButton,
      crashReporter: {
        reportError: jest.fn(),
        reportSyncFailure: jest.fn(),
        interceptFatalErrors: jest.fn(() => () => {}),
      },
      database: {
        openDatabase: (fileName) => this.openDatabase(fileName),
        deleteDatabase: async (fileName) =>
          void this.databases.delete(fileName),
      },
      filePicker: {
        pickTextFile: async () => {
          const text = this.pickedFileText;
          return text === null
            ? null
            : {
                name: 'picked.csv',
                byteCount: text.length,
                readText: async () => text,
              };
        },
      },
      haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
      network: {
        subscribe: (listener) => {
          this.networkListeners.add(listener);
          listener(this.isOnline);
          return () => void this.networkListeners.delete(listener);
        },
      },
      openPhotoFiles: (workspaceId) => {
        const files =
          this.photoFiles.get(workspaceId) ?? new MemoryPhotoFiles();
        this.photoFiles.set(workspaceId, files);
        return files;
      },
      photoPicker: {
        pickPhoto: async () => this.photoPickResult,
        getPendingPhoto: async () => this.pendingPhotoResult,
        openSettings: jest.fn(),
      },
      printing: {
        sharePdf: async ({ fileName, html }) =>
          void this.sharedFiles.push({ fileName, content: html }),
      },
      secureStorage: {
        getItem: async (key) => this.secureItems.get(key) ?? null,
        setItem: async (key, value) => void this.secureItems.set(key, value),
        removeItem: async (key) => void this.secureItems.delete(key),
      },
      setSystemAppearance: jest.fn(),
      sharing: {
        shareTextFile: async ({ fileName, chunks }) => {
          let content = '';
          for await (const chunk of chunks) {
            content += chunk;
          }
          this.sharedFiles.push({ fileName, content });
        },
        shareMessage: async (message) => void this.sharedMessages.push(message),
        copyText: async (text) => {
          this.clipboardText = text;
        },
        deleteExports: async () => void this.sharedFiles.splice(0),
      },
      DatePicker: TestDatePicker,
      SignInButtons: TestLoginButtons,
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.networkListeners.forEach((listener) => listener(isOnline));
  }

  private async openDatabase(fileName: string): Promise<SqliteConnection> {
    const connection = this.databases.get(fileName) ?? openNodeConnection();
    this.databases.set(fileName, connection);
    return {
      execute: (sql) => connection.execute(sql),
      run: (sql, params) => {
        this.statementCount += 1;
        return connection.run(sql, params);
      },
      query: (sql, params) => {
        this.statementCount += 1;
        return connection.query(sql, params);
      },
      // Closing an in-memory database would erase it.
      close: async () => {},
    };
  }
}
