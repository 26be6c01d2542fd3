import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Page } from '@/lib/contract/common';
import { IMPACT_ASSETS_SHOWN, type MatchedAsset } from '@/lib/contract/impact';
import { CONFIDENCES, TOOL_LABELS } from '@/lib/domain/vocabulary';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { notFound } from '../../errors';
import { confirmedAssets, fixedAssets, isSettled, softwareCopies, STRENGTHS } from './evidence';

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
export async function requireKnownCve(tx: OrgTx, cveId: string): Promise<{ rejected: boolean }> {
  const { rows } = await sql<{ rejected: boolean }>`
    select rejected from cves where id = ${cveId}
    union all (select false from flaw_cves where org_id = ${tx.orgId} and cve_id = ${cveId} limit 1)
    order by 1 desc`.execute(tx.db);
  if (!rows[0]) throw notFound('CVE');
  return rows[0];
}

/** The assets whose best evidence has this strength, by name, after the asset `afterId`. */
async function assetsOfStrength(
  tx: OrgTx,
  cveId: string,
  { strength, afterId, limit }: { strength: number; afterId: string | null; limit: number },
): Promise<Row[]> {
  const { orgId } = tx;
  const copies = (test: RawBuilder<unknown>) =>
    sql`select asset_id from (${softwareCopies(tx, cveId, test)}) copies`;
  const confirmed = confirmedAssets(tx, cveId);
  const wanted = strength === 0 ? confirmed : copies(sql`strength = ${strength}`);
  const stronger = sql`${confirmed} union all ${fixedAssets(tx, cveId)} union all ${copies(sql`strength < ${strength}`)}`;
  // Read through an array, a list is always hashed, so the walk by name can stop at the page's end.
  const isAmong = (list: RawBuilder<unknown>) => sql`(id in (select unnest(array(${list}))))`;
  // A name can be longer than a cursor may be, so the cursor holds the asset's id.
  const later = sql`(name, id) >
    (coalesce((select name from assets where org_id = ${orgId} and id = ${afterId}), ''), ${afterId})`;
  const { rows } = await sql<Row>`
    select ${described(tx, cveId)} from (
      select id, ${strength}::int as strength from assets
      where org_id = ${orgId} and exists(${wanted}) and ${isAmong(wanted)} is true
        and ${strength === 0 ? sql`true` : sql`not ${isAmong(stronger)}`} and ${afterId ? later : sql`true`}
      order by name, id limit ${limit}
    ) found join assets on assets.org_id = ${orgId} and assets.id = found.id
    order by assets.name, assets.id`.execute(tx.db);
  return rows;
}

/** Strongest evidence first, then by name. */
export async function listMatchedAssets(
  tx: OrgTx,
  cveId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<MatchedAsset>> {
  const [first, lastId] = readCursor(cursor, cursorKey) ?? [0, null];
  const { rejected } = await requireKnownCve(tx, cveId);
  const rows: Row[] = [];
  for (
    let strength = first;
    strength < CONFIDENCES.length && rows.length <= limit && !rejected;
    strength++
  ) {
    const afterId = strength === first ? lastId : null;
    rows.push(
      ...(await assetsOfStrength(tx, cveId, { strength, afterId, limit: limit + 1 - rows.length })),
    );
  }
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
        select asset_id, strength from (${softwareCopies(tx, cveId, sql`strength < 3`)}) copies
        where exists(select from software_totals
            where org_id = ${tx.orgId} and cve_id = ${cveId} and confidence <> 'possible')
          and not ${isSettled(tx, cveId, sql`copies.asset_id`)}
        limit ${enough}
      ) some_evidence group by asset_id order by 2, 1 limit ${sql.lit(IMPACT_ASSETS_SHOWN)}
    ) found
    join assets on assets.org_id = ${tx.orgId} and assets.id = found.asset_id
    order by found.strength, assets.name`.execute(tx.db);
  return new Map(cveIds.map((id) => [id, rows.filter((row) => row.cveId === id).map(assetOf)]));
}
