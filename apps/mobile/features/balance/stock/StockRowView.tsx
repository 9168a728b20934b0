import {
  Card,
  Column,
  InputError,
  KeyValueColumn,
  KeyValueRow,
  Row,
  TableRow,
  Text,
  type FocusOrder,
  type TableColumn,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VarianceBadge } from '@/components/VarianceBadge';

import { InlineLink } from '../components/InlineLink';
import { QuantityInput } from '../components/numberInputs';
import { RowHeading } from '../components/RowHeading';
import { buildDipValues } from '../dips/dipValues';
import { TankDipRow } from '../dips/TankDipRow';
import { CHECKED, getRowValues, type RowValues } from '../draft/draftEntries';
import { useDraft, useDraftEntry, useShowsErrors } from '../draft/useDraft';
import { useStepLayout } from '../hooks/useStepLayout';
import { useWizard } from '../hooks/useWizard';
import { parseStockRow, type StockRow } from './stockRows';

const MOVEMENT_KEYS = ['opening', 'received', 'sold'] as const;

export function useStockColumns(): TableColumn[] {
  const { t } = useTranslation('balance');
  return [
    { key: 'product', title: t('columns.product'), stretch: true },
    { key: 'opening', title: t('columns.opening'), width: 96, align: 'right' },
    {
      key: 'received',
      title: t('columns.received'),
      width: 72,
      align: 'right',
    },
    { key: 'sold', title: t('columns.sold'), width: 80, align: 'right' },
    {
      key: 'counted',
      title: t('columns.counted'),
      width: 144,
      align: 'right',
      stretch: true,
    },
    {
      key: 'variance',
      title: t('columns.variance'),
      width: 144,
      align: 'right',
    },
  ];
}

interface StockRowViewProps {
  row: StockRow;
  focusOrder: FocusOrder;
  onFocus: (rowId: string) => void;
}

/** One product's count, as a table row or a card. */
export function StockRowView({
  row,
  focusOrder,
  onFocus,
}: StockRowViewProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const wizard = useWizard();
  const { formatQuantity } = wizard.inputContext.formatters;
  const { hasTable } = useStepLayout();
  const columns = useStockColumns();
  const { updateRow } = useDraft();
  const entry = useDraftEntry(row.id);
  const showsErrors = useShowsErrors();

  const { name, unit, category } = row.product;
  const { status, figures, dips, error } = parseStockRow(row, entry, wizard);
  const visibleError = showsErrors ? error : undefined;
  const hasTanks = dips.length > 0;
  const dipTotal =
    figures.closingCounted === null
      ? null
      : formatQuantity(figures.closingCounted, unit);

  function updateCount(changes: RowValues): void {
    updateRow(row, { ...changes, isNotCounted: '' });
  }

  const countInput = (
    <QuantityInput
      {...focusOrder.getFocusProps(row.id)}
      hideLabel
      hideError
      label={t('stock.countLabel', { name })}
      unit={unit}
      muted={status === 'notCounted'}
      value={getRowValues(row, entry).count}
      error={visibleError}
      onChange={(count) => updateCount({ count })}
      onFocus={() => onFocus(row.id)}
    />
  );
  const dipRows = dips.map((parsedDip) => (
    <TankDipRow
      key={parsedDip.tank.id}
      parsedDip={parsedDip}
      unit={unit}
      showsErrors={showsErrors && status === 'invalid'}
      focusProps={focusOrder.getFocusProps(parsedDip.tank.id)}
      onChange={(texts) =>
        updateCount(buildDipValues(parsedDip.tank.id, texts))
      }
      onFocus={() => onFocus(row.id)}
    />
  ));
  const variance = (
    <>
      {status === 'blank' && (
        <InlineLink
          label={t('common:difference.notCounted')}
          aria-label={t('stock.markNotCounted', { name })}
          onPress={() => updateRow(row, { isNotCounted: CHECKED })}
        />
      )}
      {status === 'notCounted' && (
        <VarianceBadge variance={null} unit={unit} isFlagged={false} />
      )}
      {status === 'counted' && (
        <VarianceBadge
          variance={figures.variance}
          unit={unit}
          isFlagged={figures.isFlagged}
        />
      )}
    </>
  );

  if (hasTable) {
    const dipTotalText = (
      <Text variant="bodyStrong" align="right" tabular>
        {dipTotal}
      </Text>
    );
    return (
      <TableRow
        columns={columns}
        cells={{
          product: <RowHeading category={category} title={name} />,
          opening: formatQuantity(figures.opening),
          received: formatQuantity(figures.received),
          sold: formatQuantity(figures.sold),
          counted: hasTanks ? dipTotalText : countInput,
          variance,
        }}
      >
        {dipRows}
        <InputError message={visibleError} />
      </TableRow>
    );
  }
  return (
    <Card>
      <RowHeading category={category} title={name} trailing={variance} />
      <Row gap="sm" align="flex-start" wrap>
        {MOVEMENT_KEYS.map((key) => (
          <Column key={key} style={{ flexGrow: 1, minWidth: '25%' }}>
            <KeyValueColumn
              label={t(`columns.${key}`)}
              value={formatQuantity(figures[key])}
            />
          </Column>
        ))}
      </Row>
      {dipRows}
      {hasTanks && dipTotal !== null && (
        <KeyValueRow label={t('stock.countedStock')} value={dipTotal} />
      )}
      {!hasTanks && (
        <Column gap="xs">
          <Text variant="smallMedium" tone="secondary">
            {t('stock.countedStock')}
          </Text>
          {countInput}
        </Column>
      )}
      <InputError message={visibleError} />
    </Card>
  );
}
