import type { Station } from '@forecount/domain';
import { listProducts } from '@forecount/offline-store';
import type { ReactNode } from 'react';

import { SheetQueryBoundary } from '@/components/SheetQueryBoundary';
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

  return (
    <SheetQueryBoundary query={query} title={station.name} onClose={onClose}>
      {(products) => (
        <StationSheet station={station} products={products} onClose={onClose} />
      )}
    </SheetQueryBoundary>
  );
}
