import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Page } from '@/lib/contract/common';
import type { ImpactItem, ImpactSummary } from '@/lib/contract/impact';
import { isCveId } from '@/lib/domain/cve-id';
import { SCORE_WEIGHTS } from '@/lib/domain/score';
import type { Tool } from '@/lib/domain/vocabulary';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { readCoverage } from '../integrations/coverage';
import { sampleAssets } from './assets';
import { watchedSince } from './changes';
import { generalGaps } from './coverage';
import { isCurrent, isWatched } from './evidence';
import { readProgress } from './progress';

const cursorKey = z.tuple([z.boolean(), z.int().min(0).max(100), z.string().refine(isCveId)]);

/** The dashboard's CVEs. One that is not a current zero-day needs more than an unverified match. */
function impactCves({ orgId }: OrgTx, now: Date): RawBuilder<unknown> {
  return sql`
    select cves.id, cves.score + ${SCORE_WEIGHTS.environment} as score, cves.kev, cves.is_zero_day,
      ${isCurrent(now)} as current, matches.confidence, matches.asset_count
    from cves join org_cve_matches matches on matches.org_id = ${orgId} and matches.cve_id = cves.id
    where ${isWatched} and (matches.confidence <> 'unverified' or ${isCurrent(now)})`;
}

export async function listImpactItems(
  tx: OrgTx,
  { cursor, limit }: { cursor?: string; limit: number },
  now: Date,
): Promise<Page<ImpactItem>> {
  const after = readCursor(cursor, cursorKey);
  const { rows } = await sql<Omit<ImpactItem, 'assets'>>`
    select id as "cveId", (select title from cve_cards where id = impact.id), score, kev,
      is_zero_day as "isZeroDay", current, confidence, asset_count as "assetCount"
    from (${impactCves(tx, now)}) impact
    where ${after ? sql`(current, score, id) < (${sql.join(after)})` : sql`true`}
    order by current desc, score desc, id desc limit ${limit + 1}`.execute(tx.db);
  const assets = await sampleAssets(
    tx,
    rows.slice(0, limit).map(({ cveId }) => cveId),
  );
  return toPage(
    rows,
    limit,
    (row) => [row.current, row.score, row.cveId],
    (row) => ({ ...row, assets: assets.get(row.cveId) ?? [] }),
  );
}

/** One row for each tool that has a match, and one with no tool for them all. */
type Totals = { tool: Tool | null; cves: number; currentZeroDays: number; matches: number };

async function readTotals(tx: OrgTx, now: Date): Promise<Totals[]> {
  const { rows } = await sql<Totals>`
    select tool, count(distinct id) as cves, count(distinct id) filter (where current) as "currentZeroDays",
      coalesce(sum(counts.asset_count), 0) as matches
    from (${impactCves(tx, now)}) impact cross join lateral (
      select tool, asset_count from subject_assets where org_id = ${tx.orgId} and subject = impact.id
      union all select tool, asset_count from software_totals
      where org_id = ${tx.orgId} and cve_id = impact.id and confidence <> 'possible') counts
    group by rollup (tool)`.execute(tx.db);
  return rows;
}

export async function summarizeImpact(tx: OrgTx, now: Date): Promise<ImpactSummary> {
  const progress = await readProgress(tx);
  const coverage = await readCoverage(tx, now);
  const totals = await readTotals(tx, now);
  const of = (tool: Tool | null) => totals.find((row) => row.tool === tool);
  const { hasSoftware, hasNewSoftware, inventoryChanged, hasRecounts, revision, latestRevision } =
    progress;
  const cvesChanged =
    hasSoftware && revision < latestRevision && (await watchedSince(tx, revision, now)).length > 0;
  const totalAssets = coverage.reduce((sum, { assetCount }) => sum + assetCount, 0);
  return {
    cves: of(null)?.cves ?? 0,
    currentZeroDays: of(null)?.currentZeroDays ?? 0,
    byTool: coverage.map(({ tool, status }) => ({
      tool,
      connected: status !== 'unconfigured',
      cves: of(tool)?.cves ?? 0,
      matches: of(tool)?.matches ?? 0,
    })),
    checking: cvesChanged || hasNewSoftware || inventoryChanged || hasRecounts,
    checkedAt: (totalAssets > 0 && progress.checkedAt?.toISOString()) || null,
    totalAssets,
    assetsWithoutInventory: Math.max(0, totalAssets - progress.inventoriedAssets),
    gaps: coverage.flatMap(generalGaps),
  };
}
