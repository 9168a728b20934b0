import type { PdfExport } from '@/services/printing';
import { useServices } from '@/services/ServicesContext';
import type { TextFileExport } from '@/services/sharing';

import { useWorkspace } from './WorkspaceContext';

interface FileSharing {
  shareTextFile: (file: Omit<TextFileExport, 'workspaceId'>) => Promise<void>;
  sharePdf: (file: Omit<PdfExport, 'workspaceId'>) => Promise<void>;
}

/** A file name can contain a name that a user typed. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\p{L}\p{N}._]+/gu, '-');
}

/** Shares files from the export directory that a membership removal deletes. */
export function useFileSharing(): FileSharing {
  const { sharing, printing } = useServices();
  const { workspaceId } = useWorkspace();

  return {
    shareTextFile: (file) =>
      sharing.shareTextFile({
        ...file,
        workspaceId,
        fileName: sanitizeFileName(file.fileName),
      }),
    sharePdf: (file) =>
      printing.sharePdf({
        ...file,
        workspaceId,
        fileName: sanitizeFileName(file.fileName),
      }),
  };
}
