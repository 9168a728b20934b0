import {
  isPriceChangeScheduled,
  type PriceChange,
  type Station,
} from '@forecount/domain';
import { listPriceHistory } from '@forecount/offline-store';
import {
  Badge,
  Button,
  Column,
  ConfirmDialog,
  DividedRows,
  IconButton,
  ListRow,
  SectionHeader,
  Skeleton,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/formatting/useFormatters';
import { useSaveEdits } from '@/workspace/useSaveEdits';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { useLocalDateTime } from '../hooks/useLocalDateTime';
import { usePriceLabels } from '../hooks/usePriceLabels';
import type { ProductWithPrices } from '../hooks/useStationProducts';

const PAGE_SIZE = 10;

interface PriceHistoryProps {
  station: Station;
  product: ProductWithPrices;
}

export function PriceHistory({
  station,
  product,
}: PriceHistoryProps): ReactNode {
  const { t } = useTranslation('products');
  const { formatUnitPrice } = useFormatters();
  const { formatEffectiveDate } = usePriceLabels(station.currency);
  const now = useLocalDateTime(station);
  const { saveEdits, errorMessage } = useSaveEdits();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [changeToCancel, setChangeToCancel] = useState<PriceChange | null>(
    null,
  );
  const query = useStoreQuery({
    queryKey: ['priceHistory', product.id, limit],
    topics: ['priceChange'],
    read: (context) => listPriceHistory(context, product, limit),
    keepsPreviousData: true,
  });
  const currentBadge = <Badge label={t('prices.current')} tone="positive" />;

  function formatProductPrice(unitPrice: string): string {
    return formatUnitPrice(unitPrice, station.currency, product.unit);
  }

  async function cancelChange({ id }: PriceChange): Promise<void> {
    if (
      await saveEdits([{ entity: 'priceChange', op: 'delete', recordId: id }])
    ) {
      setChangeToCancel(null);
    }
  }

  function renderChange(change: PriceChange): ReactNode {
    const date = formatEffectiveDate(change);
    const texts = {
      title: formatProductPrice(change.unitPrice),
      subtitle: t('prices.from', { date }),
    };
    if (!isPriceChangeScheduled(change, now)) {
      return (
        <ListRow
          key={change.id}
          {...texts}
          trailing={change.id === product.currentChange?.id && currentBadge}
        />
      );
    }
    return (
      <ListRow
        key={change.id}
        {...texts}
        trailing={
          <Badge
            label={t('prices.scheduled')}
            tone="accent"
            icon="clock-outline"
          />
        }
        accessory={
          <IconButton
            icon="trash-can-outline"
            tone="negative"
            label={t('prices.cancelLabel', { date })}
            onPress={() => setChangeToCancel(change)}
          />
        }
      />
    );
  }

  return (
    <Column gap="xs">
      <SectionHeader title={t('prices.history')} />
      <QueryBoundary
        query={query}
        skeleton={<Skeleton variant="plain" count={1} />}
      >
        {(changes) => (
          <DividedRows>
            {changes.map(renderChange)}
            {changes.length === limit || query.isPlaceholderData ? (
              <Button
                variant="link"
                label={t('prices.showMore')}
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            ) : (
              <ListRow
                title={formatProductPrice(product.unitPrice)}
                subtitle={t('prices.initial')}
                trailing={!product.currentChange && currentBadge}
              />
            )}
          </DividedRows>
        )}
      </QueryBoundary>
      {changeToCancel && isPriceChangeScheduled(changeToCancel, now) && (
        <ConfirmDialog
          destructive
          title={t('prices.cancelTitle')}
          message={t('prices.cancelMessage', {
            price: formatProductPrice(changeToCancel.unitPrice),
            date: formatEffectiveDate(changeToCancel),
          })}
          confirmLabel={t('prices.cancelConfirm')}
          cancelLabel={t('prices.cancelKeep')}
          error={errorMessage}
          onConfirm={() => cancelChange(changeToCancel)}
          onCancel={() => setChangeToCancel(null)}
        />
      )}
    </Column>
  );
}
