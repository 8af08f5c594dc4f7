import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** For a `query` without data: its error, else a skeleton. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList />
  );
}

/** Shows the data that `query` last had, else its placeholder. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
