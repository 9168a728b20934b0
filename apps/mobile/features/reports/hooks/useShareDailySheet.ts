import type { BalanceDetail } from '@forecount/domain';
import { getStationLabels } from '@forecount/offline-store';
import { showToast } from '@forecount/ui';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFileSharing } from '@/workspace/useFileSharing';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { renderDailySheet } from '../dailySheet/renderDailySheet';
import { useDocumentLocale } from './useDocumentLocale';

/** Returns a function that shares a balance as a PDF. A failure shows a toast. */
export function useShareDailySheet(): (detail: BalanceDetail) => Promise<void> {
  const locale = useDocumentLocale();
  const { store } = useWorkspace();
  const { sharePdf } = useFileSharing();
  const getErrorMessage = useErrorMessage();
  const { t } = locale;

  return async (detail) => {
    const { station, businessDate } = detail;
    try {
      const labels = await store.read(getStationLabels, station.id);
      await sharePdf({
        fileName: `${t('sheet.title')} ${station.name} ${businessDate}.pdf`,
        html: renderDailySheet(detail, { ...locale, ...labels, station }),
      });
    } catch (error) {
      showToast(getErrorMessage(error, t('export.failed')), { type: 'error' });
    }
  };
}
