import type { ReactNode } from 'react';
import { isRefused, type QueryState } from '@/hooks/query-state';
import { ErrorState } from './empty-state';
import { Skeleton } from './skeleton';

type Props<Data> = {
  query: QueryState<Data>;
  /** What to show in place of the data when it holds nothing; false or null when it does. */
  empty?: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Loading, error, empty or loaded. The fifth state, offline, is the banner of `Screen`. */
export function QueryView<Data>({ query, empty, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined && !isRefused(query)) {
    return empty?.(query.data) || children(query.data);
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <Skeleton />;
}
