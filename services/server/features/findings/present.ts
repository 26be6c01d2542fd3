import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Finding, Rated } from '@/lib/contract/findings';
import { isCveId } from '@/lib/domain/cve-id';
import { isPresent } from '@/lib/domain/finding-lifecycle';
import { isExploited } from '@/lib/domain/tiers';
import type { AssetType, Tool } from '@/lib/domain/vocabulary';
import type { OrgTx, TenantTables } from '../../db/database';
import { isStale, type ToolState } from '../integrations/state';

export type FlawRow = Selectable<TenantTables['flaws']>;
export type FindingRow = Selectable<TenantTables['findings']> &
  Omit<FlawRow, 'id'> & { asset_name: string; asset_type: AssetType };

/** The findings whose ids `picked` gives, each with its flaw and asset. */
export function findingRows(tx: OrgTx, picked: RawBuilder<unknown>): RawBuilder<FindingRow> {
  const one = (table: string, id: string) =>
    sql`lateral (select * from ${sql.id(table)} where org_id = ${tx.orgId} and id = ${sql.ref(id)} offset 0)`;
  return sql`
    select x.*, f.tool, f.module, f.kind, f.title, f.cve_ids, f.confirmed, f.subject, f.severity,
      f.maturity, f.kev, f.tier, f.score, f.rank, a.name as asset_name, a.type as asset_type
    from (${picked}) picked, ${one('findings', 'picked.id')} x,
      ${one('flaws', 'x.flaw_id')} f, ${one('assets', 'x.asset_id')} a
    order by f.rank, f.id, x.status, x.asset_id, x.id`;
}

export function toRated(flaw: Omit<FlawRow, 'id'>, tools: Map<Tool, ToolState>, now: Date): Rated {
  const { tool, kind, title, subject, tier, score, severity, maturity, kev } = flaw;
  return {
    tool,
    kind,
    title,
    cveId: isCveId(subject) ? subject : null,
    tier,
    score,
    severity,
    exploitMaturity: maturity,
    kev,
    exploited: isExploited(flaw),
    stale: isStale(tools.get(tool), flaw.module, now),
  };
}

export function toFinding(row: FindingRow, tools: Map<Tool, ToolState>, now: Date): Finding {
  const rated = toRated(row, tools, now);
  const module = tools.get(row.tool)?.modules.find(({ module }) => module === row.module);
  const readAt = module?.empty_since ? null : module?.read_at;
  const seenAt = row.seen_at.getTime();
  const lastSeen = isPresent(row.state)
    ? Math.max(seenAt, readAt?.getTime() ?? 0)
    : Math.min(seenAt, row.resolved_at?.getTime() ?? seenAt);
  return {
    id: row.id,
    orgId: row.org_id,
    externalId: row.external_id,
    assetId: row.asset_id,
    assetName: row.asset_name,
    assetType: row.asset_type,
    status: row.status,
    resolution: row.resolution,
    firstSeen: row.first_seen.toISOString(),
    lastSeen: new Date(lastSeen).toISOString(),
    ...rated,
    stale: rated.stale && isPresent(row.state),
  };
}
