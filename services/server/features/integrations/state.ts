import type { Selectable } from 'kysely';
import { DAY } from '@/lib/domain/time';
import type { Tool } from '@/lib/domain/vocabulary';
import type { OrgTx, TenantTables } from '../../db/database';

export const ENABLED = ['ok', 'failing'] as const;

export type IntegrationRow = Selectable<TenantTables['integrations']>;
export type ModuleRow = Selectable<TenantTables['integration_modules']>;

/** A module without its watchlist, which is long and which few readers need. */
export type ModuleState = Omit<ModuleRow, 'org_id' | 'watched'>;
export type ToolState = IntegrationRow & { modules: ModuleState[] };

/** The tools that have credentials, disabled ones included. */
export async function connectedTools(tx: OrgTx): Promise<Map<Tool, ToolState>> {
  const integrations = await tx.db
    .selectFrom('integrations')
    .selectAll()
    .where('org_id', '=', tx.orgId)
    .where('status', '!=', 'unconfigured')
    .execute();
  if (integrations.length === 0) return new Map();
  const modules = await tx.db
    .selectFrom('integration_modules')
    .select(['tool', 'module', 'position', 'label', 'provides', 'status', 'error', 'scope'])
    .select(['read_at', 'complete_at', 'complete_wanted', 'empty_since'])
    .select(['size', 'rejected', 'progress'])
    .where('org_id', '=', tx.orgId)
    .orderBy('position')
    .execute();
  return new Map(
    integrations.map((row) => [
      row.tool,
      { ...row, modules: modules.filter(({ tool }) => tool === row.tool) },
    ]),
  );
}

/** Whether what a module gave may be out of date: it cannot be read, or has not been for a day. */
export function isStale(tool: ToolState | undefined, moduleId: string, now: Date): boolean {
  const module = tool?.modules.find((candidate) => candidate.module === moduleId);
  if (tool?.status !== 'ok' || !module) return true;
  if (module.status === 'unavailable' || module.status === 'failing') return true;
  if (module.empty_since || (module.status === 'pending' && module.read_at)) return true;
  return module.read_at !== null && now.getTime() - module.read_at.getTime() > DAY;
}
