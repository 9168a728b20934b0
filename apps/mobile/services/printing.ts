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

/** For iOS. Android takes its margins from the document's @page rule. */
const MARGINS_IN_POINTS = { top: 28, right: 0, bottom: 28, left: 0 };

export const nativePrinting: PrintingService = {
  async sharePdf({ html, ...target }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_IN_POINTS,
      margins: MARGINS_IN_POINTS,
    });
    const file = createExportFile(target);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, {
      mimeType: 'application/pdf',
      dialogTitle: target.fileName,
    });
  },
};
