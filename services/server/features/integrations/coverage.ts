import { sql } from 'kysely';
import type { IntegrationStatus, ModuleStatus } from '@/lib/contract/integrations';
import { TOOLS, type Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { connectedTools, isStale, type ModuleRow } from './state';

export type ModuleCoverage = {
  id: string;
  label: string;
  provides: ModuleRow['provides'];
  status: ModuleStatus;
  stale: boolean;
  /** When its last whole read began; null before the first has ended. */
  readAt: Date | null;
  /** Whether that read asked for the given CVE as one of the watchlist. */
  watched: boolean;
  /** Records of its last read that could not be understood. */
  rejected: number;
};

export type ToolCoverage = {
  tool: Tool;
  status: IntegrationStatus;
  filters: Record<string, unknown>;
  running: boolean;
  /** Null until its first sync has ended: what it finds before then is history, not news. */
  firstSyncedAt: Date | null;
  lastSyncAt: Date | null;
  /** Those that are not retired. */
  assetCount: number;
  /** Those of them that the tool cannot see into: stale hosts, and those in reduced functionality. */
  silentCount: number;
  modules: ModuleCoverage[];
};

/** What each of the three tools has been able to look at, and when. */
export async function readCoverage(tx: OrgTx, now: Date, cveId?: string): Promise<ToolCoverage[]> {
  const tools = await connectedTools(tx);
  const assets = await tx.db
    .selectFrom('assets')
    .select([
      'tool',
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where liveness = 'stale' or reduced_functionality)`.as('silent'),
    ])
    .where('org_id', '=', tx.orgId)
    .where('retired_at', 'is', null)
    .groupBy('tool')
    .execute();
  const watching = await tx.db
    .selectFrom('integration_modules')
    .select(['tool', 'module'])
    .where('org_id', '=', tx.orgId)
    .where(sql<boolean>`${cveId ?? ''} = any(watched)`)
    .execute();

  return TOOLS.map((tool) => {
    const state = tools.get(tool);
    const held = state && assets.find((row) => row.tool === tool);
    return {
      tool,
      status: state?.status ?? 'unconfigured',
      filters: state?.filters ?? {},
      running: Boolean(state?.running_since),
      firstSyncedAt: state?.first_synced_at ?? null,
      lastSyncAt: state?.last_sync_at ?? null,
      assetCount: held?.count ?? 0,
      silentCount: held?.silent ?? 0,
      modules: (state?.modules ?? []).map(
        ({ module, label, provides, status, read_at, rejected }) => ({
          id: module,
          label,
          provides,
          status,
          stale: isStale(state, module, now),
          readAt: read_at,
          rejected,
          watched: watching.some((row) => row.tool === tool && row.module === module),
        }),
      ),
    };
  });
}
