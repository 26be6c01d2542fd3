import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@/lib/contract/common';
import {
  enableIntegration,
  listIntegrations,
  listToolStatuses,
  removeIntegration,
  saveIntegration,
  syncNow,
  testIntegration,
  type Integration,
  type ToolStatus,
} from '@/lib/contract/integrations';
import { MINUTE, SECOND } from '@/lib/domain/time';
import type { Tool } from '@/lib/domain/vocabulary';
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { useOrgQuery } from './org-query';
import { queriesExcept, useRereadOn } from './reread';

/** The server gives a tool 20 seconds to answer a test. */
export const TEST_TIMEOUT_MS = 40 * SECOND;

function pollMs(page: Page<ToolStatus & Partial<Integration>> | undefined): number {
  if (page?.items.some(({ progress }) => progress)) return 2 * SECOND;
  return page?.items.some(({ syncAllowedAt }) => syncAllowedAt) ? 15 * SECOND : MINUTE;
}

const EVERYTHING_ELSE = queriesExcept(listToolStatuses, listIntegrations);

/** Reads everything else again whenever a sync has moved on, or a tool's health has changed. */
function useFollowSyncs(tools: ToolStatus[] | undefined): void {
  useRereadOn(
    tools?.map(({ status, stale, lastSyncAt, progress }) => [
      status,
      stale,
      lastSyncAt,
      progress?.step,
    ]),
    EVERYTHING_ELSE,
  );
}

export function useToolStatuses(): UseQueryResult<Page<ToolStatus>> {
  const query = useOrgQuery(listToolStatuses, {}, { keep: true, staleTime: 0, pollMs });
  useFollowSyncs(query.data?.items);
  return query;
}

export function connectedTools({ items }: Page<ToolStatus>): Tool[] {
  return items.filter(({ status }) => status !== 'unconfigured').map(({ tool }) => tool);
}

/** For Admins only. */
export function useIntegrations(): UseQueryResult<Page<Integration>> {
  const query = useOrgQuery(listIntegrations, {}, { pollMs });
  useFollowSyncs(query.data?.items);
  return query;
}

export function useSaveIntegration(): OrgMutation<typeof saveIntegration> {
  return useOrgMutation(saveIntegration, { quiet: true });
}

export function useTestIntegration(): OrgMutation<typeof testIntegration> {
  return useOrgMutation(testIntegration);
}

export function useEnableIntegration(): OrgMutation<typeof enableIntegration> {
  return useOrgMutation(enableIntegration);
}

export function useRemoveIntegration(): OrgMutation<typeof removeIntegration> {
  return useOrgMutation(removeIntegration, { quiet: true, done: 'Integration removed' });
}

export function useSyncNow(): OrgMutation<typeof syncNow> {
  return useOrgMutation(syncNow, {
    done: 'Sync started',
    changes: [listIntegrations, listToolStatuses],
  });
}
