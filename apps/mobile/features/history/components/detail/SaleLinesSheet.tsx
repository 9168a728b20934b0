import type { BalanceDetail } from '@forecount/domain';
import { getStationLabels } from '@forecount/offline-store';
import { List, ListRow, SectionHeader, Sheet } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useUserName } from '@/workspace/useUserName';

import { attachProducts } from '../../models/balanceEntries';

interface SaleRow {
  title: string;
  subtitle: string;
  amount: number;
}

/** A string is a section heading. */
type SaleItem = SaleRow | string;

interface SaleLinesSheetProps {
  detail: BalanceDetail;
  onClose: () => void;
}

function buildSection(title: string, rows: SaleRow[]): SaleItem[] {
  return rows.length === 0 ? [] : [title, ...rows];
}

export function SaleLinesSheet({
  detail,
  onClose,
}: SaleLinesSheetProps): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { formatAmount, formatDateTitle, formatPrice, formatQuantity } =
    useFormatters();
  const getUserName = useUserName();
  const { station, products, nozzles } = detail;
  const { data: labels } = useStoreQuery({
    queryKey: ['stationLabels', station.id],
    topics: ['customer'],
    read: (context) => getStationLabels(context, station.id),
  });

  function formatPricing(
    quantity: string,
    unit: string,
    unitPrice: string,
  ): string {
    return `${formatQuantity(quantity, unit)} × ${formatPrice(unitPrice, station.currency)}`;
  }

  function formatAttribution(sale: {
    customerId: string | null;
    reference: string;
    createdBy: string;
  }): string {
    return joinLabels(
      labels?.getName(sale.customerId),
      sale.reference,
      getUserName(sale.createdBy),
    );
  }

  const segmentsInNozzleOrder = nozzles.flatMap(({ id }) =>
    detail.meterSegments.filter(({ nozzleId }) => nozzleId === id),
  );
  const meterRows = attachProducts(segmentsInNozzleOrder, products).map(
    (segment) => ({
      title:
        nozzles.find(({ id }) => id === segment.nozzleId)?.name ??
        segment.product.name,
      subtitle: joinLabels(
        `${formatQuantity(segment.openingReading)} → ${formatQuantity(segment.reading)}`,
        formatPricing(segment.volume, segment.product.unit, segment.unitPrice),
        segment.testReturnVolume !== '0' &&
          t('sales.testReturn', {
            volume: formatQuantity(
              segment.testReturnVolume,
              segment.product.unit,
            ),
          }),
        segment.newMeterReading !== null && t('sales.meterReplaced'),
        segment.boundary !== 'day_end' &&
          t(`common:meterBoundaries.${segment.boundary}`),
      ),
      amount: segment.amount,
    }),
  );
  const paymentRows = detail.fuelPayments.map((payment) => ({
    title: t(`common:paymentMethods.${payment.paymentMethod}`),
    subtitle: formatAttribution(payment),
    amount: payment.amount,
  }));
  const lineRows = attachProducts(detail.saleLines, products).map((line) => ({
    title: line.product.name,
    subtitle: joinLabels(
      formatPricing(line.quantity, line.product.unit, line.unitPrice),
      t(`common:paymentMethods.${line.paymentMethod}`),
      formatAttribution(line),
    ),
    amount: line.amount,
  }));

  return (
    <Sheet
      scroll={false}
      title={t('totals.sales', { currency: station.currency })}
      subtitle={formatDateTitle(detail.businessDate, 'full')}
      onClose={onClose}
    >
      <List
        appearance="plain"
        data={[
          ...buildSection(t('sales.meterReadings'), meterRows),
          ...buildSection(t('sales.fuelPayments'), paymentRows),
          ...buildSection(t('sales.lines'), lineRows),
        ]}
        keyExtractor={(_item, index) => String(index)}
        isSectionHeader={(item) => typeof item === 'string'}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={item} />
          ) : (
            <ListRow
              title={item.title}
              subtitle={item.subtitle}
              trailing={formatAmount(item.amount, station.currency)}
            />
          )
        }
      />
    </Sheet>
  );
}
