import type { Station } from '@forecount/domain';
import type { CustomerStatement } from '@forecount/offline-store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CSV_MIME_TYPE } from '@/documents/csv';
import { useFormatters } from '@/formatting/useFormatters';
import { useLocale } from '@/i18n/LocaleProvider';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useFileSharing } from '@/workspace/useFileSharing';
import { useOrganisationName } from '@/workspace/useMember';

import {
  renderStatementHtml,
  type StatementContext,
  writeStatementCsv,
} from '../models/statementDocuments';
import { useDescribeTransaction } from './useDescribeTransaction';

type StatementFormat = 'pdf' | 'csv';

interface StatementSharing {
  /** Never rejects; it sets errorMessage on failure. */
  shareStatement: (
    statement: CustomerStatement,
    format: StatementFormat,
  ) => Promise<void>;
  errorMessage: string | undefined;
}

export function useShareStatement(station: Station): StatementSharing {
  const { t } = useTranslation('customers');
  const { sharePdf, shareTextFile } = useFileSharing();
  const organisationName = useOrganisationName();
  const [errorMessage, setErrorMessage] = useState<string>();
  const context: StatementContext = {
    t,
    language: useLocale().language,
    formatters: useFormatters(),
    describeTransaction: useDescribeTransaction(),
    issuer: `${organisationName} · ${station.name}`,
    currency: station.currency,
    today: useBusinessDate(station),
  };

  async function shareStatement(
    statement: CustomerStatement,
    format: StatementFormat,
  ): Promise<void> {
    const { fromDate, toDate } = statement.dateRange;
    const fileName = `${t('statement.fileName')}_${statement.customer.name}_${fromDate}_${toDate}.${format}`;
    setErrorMessage(undefined);
    try {
      if (format === 'pdf') {
        await sharePdf({
          fileName,
          html: renderStatementHtml(statement, context),
        });
      } else {
        const chunks = writeStatementCsv(statement, context);
        await shareTextFile({ fileName, mimeType: CSV_MIME_TYPE, chunks });
      }
    } catch {
      setErrorMessage(t('statement.shareFailed'));
    }
  }

  return { shareStatement, errorMessage };
}
