import type { Station } from '@forecount/domain';
import { listProducts } from '@forecount/offline-store';
import { Sheet } from '@forecount/ui';
import type { ReactNode } from 'react';

import { LoadError } from '@/components/QueryBoundary';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { StationSheet } from './StationSheet';

interface EditStationSheetProps {
  station: Station;
  onClose: () => void;
}

/** Loads the products first, because a currency change must reprice all of them. */
export function EditStationSheet({
  station,
  onClose,
}: EditStationSheetProps): ReactNode {
  const today = useBusinessDate(station);
  const query = useStoreQuery({
    queryKey: ['stationProducts', station.id, today],
    topics: ['product'],
    read: (context) => listProducts(context, station.id, today),
    keepsPreviousData: true,
  });

  if (query.data) {
    return (
      <StationSheet station={station} products={query.data} onClose={onClose} />
    );
  }
  return (
    query.isError && (
      <Sheet title={station.name} onClose={onClose}>
        <LoadError error={query.error} onRetry={() => query.refetch()} />
      </Sheet>
    )
  );
}
