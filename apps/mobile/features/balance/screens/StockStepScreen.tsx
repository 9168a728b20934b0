import type { StockReceipt } from '@forecount/domain';
import {
  Banner,
  Button,
  Row,
  ScrollArea,
  StateMessage,
  SummaryLayout,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StockReceiptSheet } from '@/features/products/components/StockReceiptSheet';

import { StepProductList } from '../components/StepProductList';
import { StepFrame } from '../components/StepFrame';
import { StepGuard } from '../components/StepGuard';
import { useDraft } from '../draft/useDraft';
import { useProductList } from '../hooks/useProductList';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import { SkipRemainingButton } from '../stock/SkipRemainingButton';
import { StockDetailCard } from '../stock/StockDetailCard';
import { StockReceipts } from '../stock/StockReceipts';
import {
  buildStockRows,
  buildStockStepEdits,
  findInvalidInputId,
} from '../stock/stockRows';
import { StockRowView, useStockColumns } from '../stock/StockRowView';

export function StockStepScreen(): ReactNode {
  return (
    <StepGuard stepName="stock">
      <StockStep />
    </StepGuard>
  );
}

function StockStep(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const wizard = useWizard();
  const draft = useDraft();
  const { hasTable, hasSummaryColumn } = useStepLayout();
  const columns = useStockColumns();
  const rows = buildStockRows(wizard);
  const list = useProductList(rows);
  const [focusedRowId, setFocusedRowId] = useState<string>();
  const [receiptSheet, setReceiptSheet] = useState<{
    receipt?: StockReceipt;
  } | null>(null);
  const { station, businessDate, opening } = wizard.detail;

  function saveStock(): Promise<void> {
    return draft.submit({
      buildEdits: (entries) => {
        const invalidInputId = findInvalidInputId(rows, entries, wizard);
        if (invalidInputId !== undefined) {
          list.revealInput(invalidInputId);
          return null;
        }
        return buildStockStepEdits(rows, entries, wizard);
      },
      onSaved: () => wizard.openStep('expenses'),
    });
  }

  const detailRow = rows.find(({ id }) => id === focusedRowId) ?? rows[0];
  const detailCard = detailRow && <StockDetailCard row={detailRow} />;
  const skipButton = <SkipRemainingButton rows={rows} />;
  const controls = list.isLong && skipButton;
  const provisionalNote = (
    <Banner
      title={t('stock.provisionalTitle')}
      message={t('stock.provisionalMessage')}
    />
  );
  const listFooter = (
    <>
      <Row gap="md" justify="space-between" wrap>
        <Button
          variant="tinted"
          icon="truck-outline"
          label={t('stock.addReceipt')}
          onPress={() => setReceiptSheet({})}
        />
        {skipButton}
      </Row>
      {hasTable && !hasSummaryColumn && detailCard}
      <StockReceipts onPress={(receipt) => setReceiptSheet({ receipt })} />
    </>
  );

  return (
    <StepFrame
      stepName="stock"
      scroll={false}
      title={t('stock.title')}
      subtitle={t('stock.subtitle')}
      controls={controls}
      mainAction={{ label: t('common:actions.save'), onPress: saveStock }}
    >
      <SummaryLayout
        fill
        summary={
          hasSummaryColumn &&
          detailCard && <ScrollArea>{detailCard}</ScrollArea>
        }
      >
        <StepProductList
          state={list}
          controls={controls}
          columns={columns}
          renderItem={(row) => (
            <StockRowView
              key={row.id}
              row={row}
              focusOrder={list.focusOrder}
              onFocus={setFocusedRowId}
            />
          )}
          header={opening.isProvisional ? provisionalNote : undefined}
          footer={rows.length > 0 ? listFooter : undefined}
          emptyState={
            <StateMessage
              icon="package-variant-closed"
              title={t('stock.emptyTitle')}
              message={t('stock.emptyMessage')}
            />
          }
        />
      </SummaryLayout>
      {receiptSheet && (
        <StockReceiptSheet
          station={station}
          receipt={receiptSheet.receipt}
          fixedDate={receiptSheet.receipt?.date ?? businessDate}
          onClose={() => setReceiptSheet(null)}
        />
      )}
    </StepFrame>
  );
}
