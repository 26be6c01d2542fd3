import {
  useIsFetching,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@/lib/contract/common';
import {
  countFindings,
  exportFindings,
  getFinding,
  listFindingGroups,
  listFindings,
  setFindingStatus,
  setGroupStatus,
  type Finding,
  type FindingCounts,
  type FindingDetail,
  type FindingGroup,
} from '@/lib/contract/findings';
import { counted } from '@/lib/domain/counted';
import { MINUTE } from '@/lib/domain/time';
import type { Tool } from '@/lib/domain/vocabulary';
import { download, type Download } from '@/services/client/api';
import type { FindingQuery } from './finding-filter';
import { useOrg } from './org';
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { routeKey, useOrgQuery } from './org-query';
import { usePagedQuery, type PagedQuery } from './paged-query';

/** For a call that reads or changes a whole list. */
export const BULK_TIMEOUT_MS = 10 * MINUTE;

export function useFindings(query: FindingQuery, enabled = true): PagedQuery<Page<Finding>> {
  return usePagedQuery(listFindings, { query }, { keep: !query.q, enabled });
}

export function useFindingGroups(
  query: FindingQuery,
  enabled = true,
): PagedQuery<Page<FindingGroup>> {
  return usePagedQuery(listFindingGroups, { query }, { keep: !query.q, enabled });
}

export function useFindingCounts(
  query: FindingQuery,
  enabled: boolean,
): UseQueryResult<FindingCounts> {
  return useOrgQuery(countFindings, { query }, { keep: !query.q, keepPrevious: true, enabled });
}

export function useCveFindingCounts(cveId: string, tool: Tool): UseQueryResult<FindingCounts> {
  return useOrgQuery(countFindings, { query: { tool, group: cveId, defaults: 'off' } });
}

/** Whether a list of findings is being read again, so that an empty one is not yet an answer. */
export function useRereading(): boolean {
  const rows = useIsFetching({ queryKey: routeKey(listFindings) });
  const groups = useIsFetching({ queryKey: routeKey(listFindingGroups) });
  return rows + groups > 0;
}

export function useFinding(fid: string): UseQueryResult<FindingDetail> {
  return useOrgQuery(getFinding, { params: { fid } }, { keep: true });
}

export function useSetStatus(): OrgMutation<typeof setFindingStatus> {
  return useOrgMutation(setFindingStatus, { quiet: true, done: 'Status saved' });
}

export function useSetGroupStatus(): OrgMutation<typeof setGroupStatus> {
  return useOrgMutation(setGroupStatus, {
    quiet: true,
    done: ({ changed }) => `${counted(changed, 'finding')} changed`,
  });
}

export function useExportFindings(): UseMutationResult<Download, Error, FindingQuery> {
  const { id } = useOrg();
  return useMutation({
    mutationFn: (query) =>
      download(exportFindings, { params: { id }, query, timeoutMs: BULK_TIMEOUT_MS }),
  });
}
