import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/lib/contract/common';
import { getFeedSummary, listCves, type Cve, type FeedSummary } from '@/lib/contract/cves';
import { listSources, type SourceStatus } from '@/lib/contract/sources';
import { MINUTE, SECOND } from '@/lib/domain/time';
import type { FeedFilter } from './feed-filter';
import { useOrgQuery } from './org-query';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queriesOf, useRereadOn } from './reread';

const WHILE_LOADING = 3 * SECOND;
const LIST = queriesOf(listCves);

export function useFeed({ group, days, q }: FeedFilter): PagedQuery<Page<Cve>> {
  return usePagedQuery(
    listCves,
    { query: { group, days, q: q.trim() || undefined } },
    { keep: !q },
  );
}

/** Also reads the list again when the counts show that it has changed. */
export function useFeedSummary(days: number | undefined): UseQueryResult<FeedSummary> {
  const query = useOrgQuery(
    getFeedSummary,
    { query: { days } },
    {
      keep: true,
      keepPrevious: true,
      pollMs: (summary) => (summary?.loading ? WHILE_LOADING : MINUTE),
    },
  );
  useRereadOn(query.data?.counts, LIST);
  return query;
}

export function useSources(): UseQueryResult<Page<SourceStatus>> {
  const isLoading = ({ status, progress }: SourceStatus) => status === 'pending' || progress;
  return useOrgQuery(
    listSources,
    {},
    { pollMs: (page) => (page?.items.some(isLoading) ? WHILE_LOADING : MINUTE) },
  );
}
