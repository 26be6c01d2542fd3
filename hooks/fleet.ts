import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/lib/contract/common';
import { getFleet, getHost, listHosts, type Fleet, type Host } from '@/lib/contract/fleet';
import type { Sent } from '@/lib/contract/route';
import { useOrgQuery } from './org-query';
import { usePagedQuery, type PagedQuery } from './paged-query';

export type HostFilter = Omit<Sent<typeof listHosts, 'query'>, 'cursor' | 'limit'>;

export function useFleet(): UseQueryResult<Fleet> {
  return useOrgQuery(getFleet, {}, { keep: true });
}

export function useHosts(query: HostFilter): PagedQuery<Page<Host>> {
  return usePagedQuery(listHosts, { query });
}

export function useHost(assetId: string): UseQueryResult<Host> {
  return useOrgQuery(getHost, { params: { assetId } }, { keep: true });
}
