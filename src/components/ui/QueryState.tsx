import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
  offlineHint?: string;
  /** Classes of the loading and error states' container. Pass "" inside a padded parent. */
  className?: string;
}

/** Renders `children` once `query` has data, even stale data; otherwise a skeleton or an error. */
export function QueryState<Data>({
  query,
  children,
  offlineHint,
  className = 'p-gutter',
}: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <View className={className}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} offlineHint={offlineHint} />
      ) : (
        <Skeleton />
      )}
    </View>
  );
}
