import {
  buildApprovalEdit,
  calculateCashShortage,
  calculateNetResult,
  type Station,
} from '@forecount/domain';
import type { HistoryRow } from '@forecount/offline-store';
import {
  Banner,
  Button,
  CheckboxRow,
  DividedRows,
  Icon,
  Row,
  Sheet,
  showToast,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CashDifferenceBadge } from '@/components/CashDifferenceBadge';
import { useFormatters } from '@/formatting/useFormatters';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useAwaitingApproval } from '../hooks/useAwaitingApproval';

interface ApprovalSheetProps {
  station: Station;
  onClose: () => void;
}

/** The key holds the totals, so a balance whose figures change during a sync is deselected. */
function getSelectionKey({ balance, totals }: HistoryRow): string {
  return JSON.stringify([balance.closeEventId, totals]);
}

export function ApprovalSheet({
  station,
  onClose,
}: ApprovalSheetProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatDateTitle, formatCurrency } = useFormatters();
  const { saveEdits, errorMessage } = useSaveEdits();
  const rows = useAwaitingApproval(station.id).data?.rows ?? [];
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const selectedRows = rows.filter((row) =>
    selectedKeys.includes(getSelectionKey(row)),
  );

  function selectRows(nextRows: HistoryRow[]): void {
    setSelectedKeys(nextRows.map(getSelectionKey));
  }

  async function approveSelection(): Promise<void> {
    const edits = selectedRows.map(({ balance, totals }) =>
      buildApprovalEdit(balance, totals),
    );
    if (await saveEdits(edits)) {
      onClose();
      showToast(t('approval.done', { count: edits.length }));
    }
  }

  function renderRow(row: HistoryRow): ReactNode {
    const { balance, totals } = row;
    const shortage = calculateCashShortage(
      totals.cashExpected,
      balance.cashDeclared ?? 0,
    );
    return (
      <CheckboxRow
        key={balance.id}
        label={formatDateTitle(balance.businessDate, 'short')}
        subtitle={formatCurrency(calculateNetResult(totals), station.currency)}
        trailing={
          <Row gap="sm">
            {totals.flaggedLineCount > 0 && (
              <Icon
                name="alert-outline"
                tone="negative"
                label={t('list.varianceFlag')}
              />
            )}
            {shortage !== 0 && (
              <CashDifferenceBadge
                shortage={shortage}
                currency={station.currency}
              />
            )}
          </Row>
        }
        value={selectedRows.includes(row)}
        onChange={(isSelected) =>
          selectRows(
            isSelected
              ? [...selectedRows, row]
              : selectedRows.filter((other) => other !== row),
          )
        }
      />
    );
  }

  return (
    <Sheet
      title={t('approval.title')}
      subtitle={t('approval.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={
            selectedRows.length === 0
              ? t('actions.approve')
              : t('approval.submit', { count: selectedRows.length })
          }
          disabled={selectedRows.length === 0}
          onPress={approveSelection}
        />
      }
    >
      {errorMessage !== undefined && (
        <Banner tone="negative" title={errorMessage} />
      )}
      <DividedRows>
        <CheckboxRow
          label={t('approval.selectAll')}
          value={rows.length > 0 && selectedRows.length === rows.length}
          onChange={(isSelected) => selectRows(isSelected ? rows : [])}
        />
        {rows.map(renderRow)}
      </DividedRows>
    </Sheet>
  );
}
