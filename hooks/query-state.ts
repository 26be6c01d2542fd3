import type { InfiniteData } from '@tanstack/react-query';
import { failedWith } from '@/services/client/failure';

/** What the kit needs of a query, whether it is paged or not. */
export type QueryState<Data = unknown> = {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
};

/** Once the server refuses something, the cached copy is no longer shown either. */
export function isRefused({ error }: Pick<QueryState, 'error'>): boolean {
  return failedWith(error, 'forbidden', 'not_found');
}

export function firstPageOnly({ pages }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, 1), pageParams: [null] };
}
