import { calculateTotal, groupItems, type Station } from '@forecount/domain';
import type { CreditSale } from '@forecount/offline-store';
import { ChipRow, List, SectionHeader, StateMessage } from '@forecount/ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeChip } from '@/components/dateRange/DateRangeChip';
import { getPresetRange } from '@/components/dateRange/dateRangePresets';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { useFormatters } from '@/formatting/useFormatters';
import { goBack } from '@/navigation/goBack';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useSyncNow } from '@/workspace/useSyncStatus';

import { AssignCreditSheet } from '../components/AssignCreditSheet';
import { TransactionRow } from '../components/TransactionRow';
import { useUnassignedCreditSales } from '../hooks/useUnassignedCreditSales';

const MAX_CONTENT_WIDTH = 840;
const SECTIONS = ['open', 'closed'] as const;

type ListItem =
  | CreditSale
  | { section: (typeof SECTIONS)[number]; total: number };

function groupBySection(sales: readonly CreditSale[]): ListItem[] {
  const groups = groupItems(sales, ({ isClosed }) =>
    isClosed ? 'closed' : 'open',
  );
  return SECTIONS.flatMap((section) => {
    const rows = groups.get(section) ?? [];
    const total = calculateTotal(rows.map(({ record }) => record));
    return rows.length === 0 ? [] : [{ section, total }, ...rows];
  });
}

export function UnassignedCreditScreen(): ReactNode {
  const { t } = useTranslation('customers');
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  return (
    <StationGuard title={t('unassigned.title')} stationId={stationId}>
      {(station) => <StationUnassignedCredit station={station} />}
    </StationGuard>
  );
}

function StationUnassignedCredit({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation('customers');
  const { formatCurrency } = useFormatters();
  const syncNow = useSyncNow();
  const today = useBusinessDate(station);
  const [dateRange, setDateRange] = useState(() =>
    getPresetRange('last30Days', today),
  );
  const [selectedSale, setSelectedSale] = useState<CreditSale | null>(null);
  const query = useUnassignedCreditSales(station.id, dateRange);

  function renderItem({ item }: { item: ListItem }): ReactNode {
    return 'section' in item ? (
      <SectionHeader
        title={t(`unassigned.sections.${item.section}`)}
        trailing={formatCurrency(item.total, station.currency)}
      />
    ) : (
      <TransactionRow
        chevron
        transaction={item}
        currency={station.currency}
        onPress={() => setSelectedSale(item)}
      />
    );
  }

  return (
    <ScreenFrame
      scroll={false}
      maxWidth={MAX_CONTENT_WIDTH}
      eyebrow={station.name}
      title={t('unassigned.title')}
      subtitle={t('unassigned.subtitle')}
      onBack={goBack}
    >
      <ChipRow>
        <DateRangeChip
          value={dateRange}
          today={today}
          onChange={setDateRange}
        />
      </ChipRow>
      <QueryBoundary query={query}>
        {(sales) => (
          <List<ListItem>
            data={groupBySection(sales)}
            keyExtractor={(item) =>
              'section' in item ? item.section : item.record.id
            }
            isSectionHeader={(item) => 'section' in item}
            renderItem={renderItem}
            ListEmptyComponent={
              <StateMessage
                icon="check-circle-outline"
                tone="positive"
                title={t('unassigned.empty.title')}
                message={t('unassigned.empty.message')}
              />
            }
            onRefresh={syncNow}
          />
        )}
      </QueryBoundary>
      {selectedSale && (
        <AssignCreditSheet
          station={station}
          sale={selectedSale}
          onClose={() => setSelectedSale(null)}
        />
      )}
    </ScreenFrame>
  );
}
