import { sumDecimals, type BalanceDetail } from '@forecount/domain';

import type { HtmlContent } from '@/documents/html';
import { renderSection, renderTable } from '@/documents/printDocument';
import { joinLabels } from '@/formatting/joinLabels';

import type { DocumentContext } from '../models/documentContext';

const METER_COLUMNS = ['opening', 'closing', 'testReturn', 'sold'] as const;

export function renderMeterSection(
  { summary, meterSegments }: BalanceDetail,
  { t, formatQuantity, getName, getUnit }: DocumentContext,
): HtmlContent {
  const rows = summary.meters.map((meter) => {
    const segments = meterSegments.filter(
      ({ nozzleId }) => nozzleId === meter.nozzleId,
    );
    return [
      joinLabels(
        getName(meter.nozzleId),
        segments.some((segment) => segment.meterModulus !== null) &&
          t('sheet.rollover'),
        segments.some((segment) => segment.newMeterReading !== null) &&
          t('sheet.meterReplaced'),
      ),
      formatQuantity(meter.openingReading),
      formatQuantity(meter.closingReading),
      formatQuantity(
        sumDecimals(segments.map((segment) => segment.testReturnVolume)),
      ),
      formatQuantity(meter.volume, getUnit(segments[0]?.productId ?? null)),
    ];
  });
  const columns = [
    { title: t('columns.nozzle') },
    ...METER_COLUMNS.map((key) => ({
      title: t(`columns.${key}`),
      isNumeric: true,
    })),
  ];
  return (
    rows.length > 0 &&
    renderSection(
      t('export.kinds.meters.title'),
      renderTable({ columns, rows }),
    )
  );
}

export function renderDipSection(
  { stockLines }: BalanceDetail,
  { t, formatQuantity, getName, getUnit }: DocumentContext,
): HtmlContent {
  const rows = stockLines.flatMap(({ productId, dips }) =>
    (dips ?? []).map(({ tankId, height, volume }) => [
      joinLabels(getName(tankId), getName(productId)),
      height === null ? '' : formatQuantity(height),
      formatQuantity(volume, getUnit(productId)),
    ]),
  );
  const columns = [
    { title: t('columns.tank') },
    { title: t('columns.height'), isNumeric: true },
    { title: t('columns.volume'), isNumeric: true },
  ];
  return (
    rows.length > 0 &&
    renderSection(t('export.kinds.dips.title'), renderTable({ columns, rows }))
  );
}
