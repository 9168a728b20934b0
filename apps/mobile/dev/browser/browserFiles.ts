import type { FilePickerService } from '@/services/filePicker';
import type { PrintingService } from '@/services/printing';
import type { SharingService } from '@/services/sharing';

function downloadFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}

/** Resolves to null when the user cancels. */
export function pickBrowserFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Downloads files, and copies messages to the clipboard. */
export const browserSharing: SharingService = {
  async shareTextFile({ fileName, mimeType, chunks }) {
    const parts: string[] = [];
    for await (const chunk of chunks) {
      parts.push(chunk);
    }
    downloadFile(fileName, new Blob(parts, { type: mimeType }));
  },
  shareMessage: (message) => navigator.clipboard.writeText(message),
  copyText: (text) => navigator.clipboard.writeText(text),
  deleteExports: async () => {},
};

/** Downloads the HTML that a device would print to PDF. */
export const browserPrinting: PrintingService = {
  async sharePdf({ fileName, html }) {
    downloadFile(`${fileName}.html`, new Blob([html], { type: 'text/html' }));
  },
};

export const browserFilePicker: FilePickerService = {
  async pickTextFile() {
    const file = await pickBrowserFile('text/*,.csv');
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      readText: () => file.text(),
    };
  },
};
