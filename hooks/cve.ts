import type { UseQueryResult } from '@tanstack/react-query';
import { getCve, type CveDetail } from '@/lib/contract/cve-detail';
import { useOrgQuery } from './org-query';

export function useCve(cveId: string): UseQueryResult<CveDetail> {
  return useOrgQuery(getCve, { params: { cveId } }, { keep: true });
}
