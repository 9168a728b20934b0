import { Skeleton, StateMessage } from '@forecount/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data whenever it has any, even if a later refetch failed. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <LoadError error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton === undefined ? <Skeleton /> : skeleton;
}

interface LoadErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

export function LoadError({ error, onRetry }: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="negative"
      title={t('states.loadFailed.title')}
      message={getErrorMessage(error)}
      onRetry={onRetry}
    />
  );
}
