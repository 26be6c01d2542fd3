import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/lib/contract/common';
import type { Route } from '@/lib/contract/route';
import { call, type CallInput, type Reply } from '@/services/client/api';
import { useOrg } from './org';
import {
  pollInterval,
  routeKey,
  useSharedOptions,
  withOrgId,
  type OrgInput,
  type Polling,
  type QueryOptions,
} from './org-query';
import { firstPageOnly, type QueryState } from './query-state';

/** `data` is the first page, and `items` are those of every page loaded so far. */
export type PagedQuery<P extends Page<unknown>> = QueryState<P> & {
  items: P['items'];
  hasMore: boolean;
  loadMore: () => void;
  /** Why the next page did not load. */
  moreError: Error | null;
};

type PageOf<R extends Route> = Reply<R> & Page<unknown>;

/** Scores move between two pages' reads, so a row can come twice. */
function distinct(items: unknown[]): unknown[] {
  const seen = new Set<unknown>();
  return items.filter((item) => {
    const { id = item } = item as { id?: unknown };
    return !seen.has(id) && seen.add(id);
  });
}

/** Reads a list route in the current organization, page by page. */
export function usePagedQuery<R extends Route>(
  route: R,
  input: OrgInput<R>,
  options: QueryOptions & Polling<PageOf<R>> = {},
): PagedQuery<PageOf<R>> {
  const { id } = useOrg();
  const client = useQueryClient();
  const queryKey = [...routeKey(route), input, 'paged'];
  const query = useInfiniteQuery({
    ...useSharedOptions(options, true),
    queryKey,
    queryFn: async ({ signal, pageParam: cursor }) =>
      (await call(route, {
        ...withOrgId(id, input),
        query: { ...input.query, cursor },
        signal,
      } as unknown as CallInput<R>)) as PageOf<R>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => pollInterval(options, state.data?.pages[0]),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => distinct(pages?.flatMap((page) => page.items) ?? []), [pages]);

  /** Starts again from the top, since a plain refetch would read every loaded page in turn. */
  function refetch(): Promise<unknown> {
    client.setQueryData<InfiniteData<unknown>>(queryKey, (list) => list && firstPageOnly(list), {
      updatedAt: query.dataUpdatedAt,
    });
    return query.refetch();
  }

  return {
    data: pages?.[0],
    items: items as PageOf<R>['items'],
    error: query.isFetchNextPageError ? null : query.error,
    moreError: query.isFetchNextPageError ? query.error : null,
    dataUpdatedAt: query.dataUpdatedAt,
    hasMore: query.hasNextPage,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    refetch,
  };
}
