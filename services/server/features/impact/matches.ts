import { sql } from 'kysely';
import type { OrgTx } from '../../db/database';
import { STRENGTHS, strongestEvidence } from './evidence';

/**
 * Writes badges from the two rollups, and gives the CVEs that just lost their last finding. Until a
 * recount an asset can be in both rollups, so only an `exact` write may raise a count to their sum.
 */
async function writeBadges(
  tx: OrgTx,
  cveIds: string[],
  now: Date,
  exact: boolean,
): Promise<string[]> {
  const { orgId } = tx;
  const { rows } = await sql<{ cve_id: string }>`
    with counted as materialized (
      select ids.cve_id, held.confidence as was, held.asset_count as had, inferred.confidence,
        inferred.assets as inferred,
        (select coalesce(sum(asset_count), 0) from subject_assets
          where org_id = ${orgId} and subject = ids.cve_id) as confirmed,
        coalesce((select rejected from cves where id = ids.cve_id), false) as rejected
      from (select distinct unnest(${cveIds}::text[]) collate "C" as cve_id) ids
      left join lateral (select confidence, asset_count from org_cve_matches
        where org_id = ${orgId} and cve_id = ids.cve_id offset 0) held on true
      cross join lateral (
        select coalesce(sum(asset_count), 0) as assets, min(confidence) as confidence from software_totals
        where org_id = ${orgId} and cve_id = ids.cve_id and confidence <> 'possible') inferred
    ), wanted as (
      select cve_id, was, had, case when confirmed > 0 then 'confirmed' else confidence end as confidence,
        case when rejected then 0 when ${exact} then confirmed + inferred
          else greatest(confirmed, inferred, least(coalesce(had, 0), confirmed + inferred)) end as assets
      from counted
    ), withdrawn as (
      delete from org_cve_matches where org_id = ${orgId}
        and cve_id = any(array(select cve_id from wanted where assets = 0 and was is not null))
    ), written as (
      insert into org_cve_matches (org_id, cve_id, confidence, asset_count, confirmed_at)
      select ${orgId}, cve_id, confidence, assets, ${now} from wanted
      where assets > 0 and (was, had) is distinct from (confidence, assets)
      on conflict (org_id, cve_id) do update
        set confidence = excluded.confidence, asset_count = excluded.asset_count
    )
    select cve_id from counted where was = 'confirmed' and confirmed = 0`.execute(tx.db);
  return rows.map(({ cve_id }) => cve_id);
}

/** Counts the assets that match these CVEs by software alone, and writes their badges. */
export async function recount(tx: OrgTx, cveIds: string[], now: Date): Promise<void> {
  if (cveIds.length === 0) return;
  const { orgId } = tx;
  await sql`
    with done as (delete from pending_recounts where org_id = ${orgId} and cve_id = any(${cveIds}))
    delete from software_totals where org_id = ${orgId} and cve_id = any(${cveIds})`.execute(tx.db);
  for (const cveId of cveIds) {
    await sql`
      insert into software_totals (org_id, cve_id, tool, confidence, asset_count)
      select ${orgId}, ${cveId}, assets.tool, (${STRENGTHS})[strength], count(*)
      from (${strongestEvidence(tx, cveId)}) inferred
      join assets on assets.org_id = ${orgId} and assets.id = inferred.asset_id
      where strength > 0 group by assets.tool, strength`.execute(tx.db);
  }
  await writeBadges(tx, cveIds, now, true);
}

/** Follows a change to the public records of CVEs that findings name, such as a rejection. */
export async function refreshBadges(tx: OrgTx, cveIds: string[], now: Date): Promise<void> {
  await writeBadges(tx, cveIds, now, false);
}

/**
 * Brings the badges of these CVEs in line with the findings. Call it under `lockFindings`, in the
 * transaction that changes them. It reads rollups, so its cost does not grow with the findings.
 */
export async function refreshMatches(tx: OrgTx, cveIds: string[], now: Date): Promise<void> {
  if (cveIds.length === 0) return;
  const { rows } = await sql<{ cve_id: string }>`
    with matched as (
      select distinct cve_id from software_matches where org_id = ${tx.orgId} and cve_id = any(${cveIds})
    ), queued as (
      insert into pending_recounts select ${tx.orgId}, cve_id from matched on conflict do nothing
    )
    select cve_id from matched`.execute(tx.db);
  const unconfirmed = new Set(await writeBadges(tx, cveIds, now, false));
  // Installed software may still hold what the last finding let go, and the badge must not blink.
  await recount(
    tx,
    rows.map(({ cve_id }) => cve_id).filter((id) => unconfirmed.has(id)),
    now,
  );
}
