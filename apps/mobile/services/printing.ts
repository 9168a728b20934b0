import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExportFile, type ExportTarget } from './sharing';

export interface PdfExport extends ExportTarget {
  html: string;
}

export interface PrintingService {
  /** Prints html to an A4 PDF and opens the share sheet. */
  sharePdf(pdf: PdfExport): Promise<void>;
}

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const nativePrinting: PrintingService = {
  async sharePdf({ html, ...target }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS });
    const file = createExportFile(target);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      mimeType: 'application/pdf',
      dialogTitle: target.fileName,
    });
  },
};
