import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Page } from '@/lib/contract/common';
import { IMPACT_ASSETS_SHOWN, type MatchedAsset } from '@/lib/contract/impact';
import { CONFIDENCES, TOOL_LABELS } from '@/lib/domain/vocabulary';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { notFound } from '../../errors';
import {
  confirmedAssets,
  isSettled,
  softwareCopies,
  strongestEvidence,
  STRENGTHS,
} from './evidence';

/** `strength` is the index of its confidence; `reason` is null for a finding. */
type Row = Omit<MatchedAsset, 'confidence' | 'reason'> & {
  strength: number;
  reason: string | null;
};

const cursorKey = z.tuple([z.int().min(0).max(CONFIDENCES.length), z.uuid()]);

function assetOf({ assetId, assetName, assetType, tool, strength, reason }: Row): MatchedAsset {
  return {
    assetId,
    assetName,
    assetType,
    tool,
    confidence: CONFIDENCES[strength] ?? 'possible',
    reason: reason ?? `${TOOL_LABELS[tool].vendor} reports this CVE on this asset`,
  };
}

/** The columns of a `Row`, given `assets` and a relation `found` with its strength. */
function described({ orgId }: OrgTx, cveId: string | RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`assets.id as "assetId", assets.name as "assetName", assets.type as "assetType", assets.tool,
    found.strength, case when found.strength > 0 then (
      select min(reason) from asset_software links
      join software_matches matches on matches.org_id = ${orgId} and matches.software_id = links.software_id
      where links.org_id = ${orgId} and links.asset_id = assets.id
        and matches.cve_id = ${cveId} and confidence = (${STRENGTHS})[found.strength]) end as reason`;
}

/** Fails unless a public source or one of the organization's own findings names the CVE. */
export async function requireKnownCve(tx: OrgTx, cveId: string): Promise<void> {
  const { rows } = await sql`
    select from cves where id = ${cveId}
    union all select from flaw_cves where org_id = ${tx.orgId} and cve_id = ${cveId} limit 1`.execute(
    tx.db,
  );
  if (rows.length === 0) throw notFound('CVE');
}

/** Strongest evidence first, then by name. */
export async function listMatchedAssets(
  tx: OrgTx,
  cveId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<MatchedAsset>> {
  const after = readCursor(cursor, cursorKey);
  await requireKnownCve(tx, cveId);
  const { orgId } = tx;
  // A name can be longer than a cursor may be, so the cursor holds the asset's id.
  const later = after
    ? sql`(strength, assets.name, assets.id) >
        (${after[0]}, coalesce((select name from assets where org_id = ${orgId} and id = ${after[1]}), ''), ${after[1]})`
    : sql`true`;
  const { rows } = await sql<Row>`
    select ${described(tx, cveId)} from (
      select assets.id, strength from (${strongestEvidence(tx, cveId)}) evidence
      join assets on assets.org_id = ${orgId} and assets.id = evidence.asset_id
      where strength >= 0 and ${later} and not exists(select from cves where id = ${cveId} and rejected)
      order by strength, assets.name, assets.id limit ${limit + 1}
    ) found join assets on assets.org_id = ${orgId} and assets.id = found.id
    order by found.strength, assets.name, assets.id`.execute(tx.db);
  return toPage(rows, limit, (row) => [row.strength, row.assetId], assetOf);
}

/** A few of the assets that earn each CVE its badge, read without visiting all the others. */
export async function sampleAssets(
  tx: OrgTx,
  cveIds: string[],
): Promise<Map<string, MatchedAsset[]>> {
  const cveId = sql`listed.cve_id`;
  // An asset repeats once for each finding or program, so more than are shown must be read.
  const enough = sql.lit(IMPACT_ASSETS_SHOWN * 8);
  const { rows } = await sql<Row & { cveId: string }>`
    select listed.cve_id as "cveId", ${described(tx, cveId)}
    from unnest(${cveIds}::text[]) listed (cve_id)
    cross join lateral (
      select asset_id, min(strength) as strength from (
        select asset_id, 0 as strength from (${confirmedAssets(tx, cveId)}) confirmed
        union all
        select asset_id, strength from (${softwareCopies(tx, cveId)}) copies
        where strength < 3 and exists(select from software_totals
            where org_id = ${tx.orgId} and cve_id = ${cveId} and confidence <> 'possible')
          and not ${isSettled(tx, cveId, sql`copies.asset_id`)}
        limit ${enough}
      ) some_evidence group by asset_id order by 2, 1 limit ${sql.lit(IMPACT_ASSETS_SHOWN)}
    ) found
    join assets on assets.org_id = ${tx.orgId} and assets.id = found.asset_id
    order by found.strength, assets.name`.execute(tx.db);
  return new Map(cveIds.map((id) => [id, rows.filter((row) => row.cveId === id).map(assetOf)]));
}
