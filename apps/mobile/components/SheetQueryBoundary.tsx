import { Sheet } from '@forecount/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadError } from './QueryBoundary';

interface SheetQueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

/** Delays a sheet until its local data is read, so that it is presented only once. */
export function SheetQueryBoundary<Data>({
  query,
  title,
  onClose,
  children,
}: SheetQueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    query.isError && (
      <Sheet title={title} onClose={onClose}>
        <LoadError error={query.error} onRetry={() => query.refetch()} />
      </Sheet>
    )
  );
}
