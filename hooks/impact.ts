import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/lib/contract/common';
import { getCve } from '@/lib/contract/cve-detail';
import { countFindings } from '@/lib/contract/findings';
import {
  getImpactSummary,
  getVerdict,
  listCveAssets,
  listImpact,
  type ImpactItem,
  type ImpactSummary,
  type MatchedAsset,
  type Verdict,
} from '@/lib/contract/impact';
import { MINUTE, SECOND } from '@/lib/domain/time';
import { useOrgQuery } from './org-query';
import { usePagedQuery, type PagedQuery } from './paged-query';
import { queriesOf, useRereadOn } from './reread';

const WHILE_CHECKING = 2 * SECOND;
const FOLLOW_VERDICT = queriesOf(getCve, listCveAssets, countFindings);
const FOLLOW_SUMMARY = queriesOf(listImpact);

/** Not kept on the device: an old "No match" must not be read as today's. */
export function useVerdict(cveId: string): UseQueryResult<Verdict> {
  const query = useOrgQuery(
    getVerdict,
    { params: { cveId } },
    {
      staleTime: 0,
      pollMs: (verdict) => (verdict?.state === 'checking' ? WHILE_CHECKING : MINUTE),
    },
  );
  useRereadOn(query.data?.headline, FOLLOW_VERDICT);
  return query;
}

export function useCveAssets(cveId: string, limit?: number): PagedQuery<Page<MatchedAsset>> {
  return usePagedQuery(listCveAssets, { params: { cveId }, query: { limit } });
}

export function useImpactSummary(): UseQueryResult<ImpactSummary> {
  const query = useOrgQuery(
    getImpactSummary,
    {},
    { pollMs: (summary) => (summary?.checking ? WHILE_CHECKING : MINUTE) },
  );
  useRereadOn(query.data?.byTool, FOLLOW_SUMMARY);
  return query;
}

export function useImpact(): PagedQuery<Page<ImpactItem>> {
  return usePagedQuery(listImpact, { query: {} });
}
