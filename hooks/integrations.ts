import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect, useRef } from 'react';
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
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { useOrgQuery } from './org-query';

/** The server gives a tool 20 seconds to answer a test. */
export const TEST_TIMEOUT_MS = 40 * SECOND;

function pollMs(page: Page<ToolStatus & Partial<Integration>> | undefined): number {
  if (page?.items.some(({ progress }) => progress)) return 2 * SECOND;
  return page?.items.some(({ syncAllowedAt }) => syncAllowedAt) ? 15 * SECOND : MINUTE;
}

/** Reads everything else again whenever a sync has moved on, or a tool's health has changed. */
function useFollowSyncs(tools: ToolStatus[] | undefined): void {
  const client = useQueryClient();
  const stage = tools
    ?.map(({ status, stale, lastSyncAt, progress }) => [status, stale, lastSyncAt, progress?.step])
    .join();
  const seen = useRef(stage);
  // Before the paint, so that "synced" is never shown beside a list from before the sync.
  useLayoutEffect(() => {
    if (seen.current !== undefined && seen.current !== stage) {
      const own: unknown[] = [listToolStatuses.path, listIntegrations.path];
      void client.invalidateQueries({ predicate: ({ queryKey }) => !own.includes(queryKey[0]) });
    }
    seen.current = stage;
  }, [client, stage]);
}

export function useToolStatuses(): UseQueryResult<Page<ToolStatus>> {
  const query = useOrgQuery(listToolStatuses, {}, { keep: true, staleTime: 0, pollMs });
  useFollowSyncs(query.data?.items);
  return query;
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
