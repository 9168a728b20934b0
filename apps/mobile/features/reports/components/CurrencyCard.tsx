import {
  calculateGrossMargin,
  calculateNetResult,
  calculatePercentChange,
  getPreviousPeriod,
} from '@forecount/domain';
import type { DailyTotals } from '@forecount/offline-store';
import {
  Card,
  Column,
  Divider,
  Figure,
  Row,
  Text,
  useWidthClass,
  type FigureProps,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import {
  filterByStations,
  sumDailyTotals,
  type CurrencyReport,
} from '../models/currencyReport';
import type { ProductMargin } from '../models/margins';
import { ChangeBadge } from './ChangeBadge';

/** previousDays and margins are undefined while they load. */
interface CurrencyCardProps {
  report: CurrencyReport;
  previousDays: DailyTotals[] | undefined;
  margins: ProductMargin[] | undefined;
  selected?: boolean;
  onPress?: () => void;
}

export function CurrencyCard({
  report,
  previousDays,
  margins,
  ...cardProps
}: CurrencyCardProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount, formatDateRange } = useFormatters();
  const { currency, stations } = report;
  const totals = sumDailyTotals(report.days);
  const netResult = calculateNetResult(totals);
  const previousTotals = sumDailyTotals(
    filterByStations(previousDays ?? [], stations),
  );
  const changePct = calculatePercentChange(
    netResult,
    calculateNetResult(previousTotals),
  );
  const comparison = t(
    changePct === null ? 'totals.noComparison' : 'totals.comparedWith',
    {
      range: formatDateRange(getPreviousPeriod(report.filter)),
    },
  );

  return (
    <Card grow gap="sm" testID={`report-total-${currency}`} {...cardProps}>
      <Text variant="overline">
        {joinLabels(
          currency,
          stations.length === 1
            ? stations[0]?.name
            : t('stations.count', { count: stations.length }),
        )}
      </Text>
      <Row gap="md" align="flex-start" wrap>
        <CaptionedFigure
          label={t('columns.netResult')}
          caption={t('totals.formula')}
          value={formatAmount(netResult, currency)}
          unit={currency}
          tone={netResult < 0 ? 'negative' : 'positive'}
        />
        <MarginFigure margins={margins} currency={currency} />
      </Row>
      <Divider />
      <Text variant="small" tone="secondary" tabular>
        {t('totals.terms', {
          sales: formatAmount(totals.totalSales, currency),
          expenses: formatAmount(totals.totalExpenses, currency),
        })}
      </Text>
      {previousDays && (
        <Row gap="sm" wrap>
          <ChangeBadge changePct={changePct} />
          <Text variant="caption" tone="secondary">
            {comparison}
          </Text>
        </Row>
      )}
    </Card>
  );
}

function MarginFigure({
  margins,
  currency,
}: {
  margins: ProductMargin[] | undefined;
  currency: string;
}): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount } = useFormatters();
  const label = t('margin.label');

  if (!margins) {
    return (
      <CaptionedFigure
        label={label}
        caption={t('margin.formula')}
        value="…"
        tone="secondary"
      />
    );
  }
  const { amount, unknownProductCount: count } = calculateGrossMargin(margins);
  if (amount === null) {
    return (
      <CaptionedFigure
        label={label}
        caption={t('margin.missing', { count })}
        value={t('margin.unknown')}
        tone="secondary"
      />
    );
  }
  return (
    <CaptionedFigure
      label={label}
      caption={count > 0 ? t('margin.partial', { count }) : t('margin.formula')}
      value={formatAmount(amount, currency)}
      unit={currency}
      tone={amount < 0 ? 'negative' : 'default'}
    />
  );
}

function CaptionedFigure({
  label,
  caption,
  ...figureProps
}: FigureProps & { label: string; caption: string }): ReactNode {
  const isCompact = useWidthClass() === 'compact';
  return (
    <Column style={{ flexGrow: 1, minWidth: '45%' }}>
      <Text variant="smallMedium">{label}</Text>
      <Figure size={isCompact ? 'small' : 'medium'} {...figureProps} />
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
    </Column>
  );
}
