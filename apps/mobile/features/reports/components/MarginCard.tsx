import {
  calculateGrossMargin,
  type CostEntry,
  type Product,
} from '@forecount/domain';
import { getCostsOfSales } from '@forecount/offline-store';
import { Button, Column, ListRow, showToast, Text } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { getStationLabel, type CurrencyReport } from '../models/currencyReport';
import type { ProductMargin } from '../models/margins';
import { MissingCostSheet } from './MissingCostSheet';
import { PreviewCard } from './PreviewCard';

interface MarginCardProps {
  report: CurrencyReport;
  margins: ProductMargin[];
}

export function MarginCard({ report, margins }: MarginCardProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount, formatPercent } = useFormatters();
  const { store } = useWorkspace();
  const getErrorMessage = useErrorMessage();
  // Read once, so that a sync cannot change the fields of the open form.
  const [costForm, setCostForm] = useState<{
    product: Product;
    missingCosts: CostEntry[];
  } | null>(null);
  const { currency } = report;

  async function openCostForm(product: Product): Promise<void> {
    const costs = await store.read(getCostsOfSales, report.filter, [
      product.id,
    ]);
    setCostForm({
      product,
      missingCosts: costs.get(product.id)?.missingCosts ?? [],
    });
  }

  function showError(error: unknown): void {
    showToast(getErrorMessage(error), { type: 'error' });
  }

  function renderRow(row: ProductMargin): ReactNode {
    const { product, cost } = row;
    const stationLabel = getStationLabel(report, product.stationId);
    const sales = formatAmount(row.sales, currency);
    const { amount, marginPct } = calculateGrossMargin([row]);

    if (cost === null || amount === null) {
      return (
        <ListRow
          title={product.name}
          subtitle={joinLabels(stationLabel, t('margin.unknownCost'))}
          accessory={
            <Button
              variant="link"
              label={t('margin.enterCost')}
              aria-label={t('margin.enterCostOf', {
                name: joinLabels(product.name, stationLabel),
              })}
              onPress={() => openCostForm(product).catch(showError)}
            />
          }
        />
      );
    }
    return (
      <ListRow
        title={product.name}
        subtitle={joinLabels(
          stationLabel,
          t('margin.terms', {
            sales,
            cost: formatAmount(cost, currency),
          }),
        )}
        trailing={
          <Column align="flex-end">
            <Text
              variant="bodyStrong"
              tone={amount < 0 ? 'negative' : 'default'}
              tabular
            >
              {formatAmount(amount, currency)}
            </Text>
            {marginPct !== null && (
              <Text variant="small" tone="secondary" tabular>
                {formatPercent(marginPct.toFixed(1))}
              </Text>
            )}
          </Column>
        }
      />
    );
  }

  return (
    <PreviewCard
      divided
      section="margin"
      title={t('margin.title', { currency })}
      emptyMessage={t('margin.none')}
      note={t('margin.explanation')}
      rows={margins}
      getKey={(row) => row.product.id}
      renderRow={renderRow}
    >
      {costForm && (
        <MissingCostSheet
          {...costForm}
          stationLabel={getStationLabel(report, costForm.product.stationId)}
          currency={currency}
          onClose={() => setCostForm(null)}
        />
      )}
    </PreviewCard>
  );
}
