import { sql, type RawBuilder } from 'kysely';
import { FINDING_STATUSES } from '@/lib/domain/vocabulary';
import { currentSince } from '@/lib/domain/zero-day';
import type { OrgTx } from '../../db/database';
import { UNRESOLVED } from '../findings/sql';

// The SQL that says which CVEs are matched against software, and which assets match one.

/** Of a row of `cves`: software is matched for it. */
export const isWatched = sql<boolean>`((cves.kev or cves.is_zero_day) and not cves.rejected)`;

/** Of a row of `cves`. */
export function isCurrent(now: Date): RawBuilder<boolean> {
  return sql`coalesce(cves.is_zero_day and cves.exploited_at >= ${currentSince(now)}, false)`;
}

type CveId = string | RawBuilder<unknown>;

/** A strength is an index into `CONFIDENCES`: 0 is a finding, and these are 1 to 3. */
export const STRENGTHS = sql`array['likely', 'unverified', 'possible']`;

/** `offset 0` keeps each flaw's findings an index lookup, however stale the statistics are. */
function assetsWithFindings(
  { orgId }: OrgTx,
  cveId: CveId,
  where: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`
    select asset_id from flaw_cves cross join lateral (
      select asset_id from findings where org_id = ${orgId} and flaw_id = flaw_cves.flaw_id and ${where} offset 0
    ) naming where flaw_cves.org_id = ${orgId} and flaw_cves.cve_id = ${cveId}`;
}

const HOLDS = sql`status = any(${UNRESOLVED})`;
const FIXED = sql`status = 'resolved' and state = 'fixed'`;

/** The `asset_id` of each finding that holds the CVE. An asset can repeat. */
export function confirmedAssets(tx: OrgTx, cveId: CveId): RawBuilder<unknown> {
  return assetsWithFindings(tx, cveId, HOLDS);
}

/** The `asset_id` of each finding that its tool reports as fixed. */
export function fixedAssets(tx: OrgTx, cveId: CveId): RawBuilder<unknown> {
  return assetsWithFindings(tx, cveId, FIXED);
}

/** Whether a tool has had the last word on this asset: it reports the CVE there, or reports it fixed. */
export function isSettled(
  tx: OrgTx,
  cveId: CveId,
  assetId: RawBuilder<unknown>,
): RawBuilder<boolean> {
  const onAsset = sql`asset_id = ${assetId} and status = any(${FINDING_STATUSES})`;
  return sql`exists(${assetsWithFindings(tx, cveId, sql`${onAsset} and (${HOLDS} or ${FIXED})`)})`;
}

/** `asset_id` and `strength` for each installed copy of matching software, strongest first. */
export function softwareCopies(
  { orgId }: OrgTx,
  cveId: CveId,
  only: RawBuilder<unknown> = sql`true`,
): RawBuilder<unknown> {
  return sql`
    select asset_id, strength from (
      select software_id, strength
      from software_matches, array_position(${STRENGTHS}, confidence) strength
      where org_id = ${orgId} and cve_id = ${cveId} and ${only} order by 2, 1 offset 0
    ) matches cross join lateral (
      select asset_id from asset_software where org_id = ${orgId} and software_id = matches.software_id offset 0
    ) links`;
}

/** Each asset once, with its best `strength`; -1 where a tool says that the CVE is fixed there. */
export function strongestEvidence(tx: OrgTx, cveId: CveId): RawBuilder<unknown> {
  // Ranks are doubled strengths, so that "fixed" fits after a finding that still holds, and before any software.
  return sql`
    select asset_id, case when min(rank) = 1 then -1 else min(rank) / 2 end as strength from (
      select asset_id, 0 as rank from (${confirmedAssets(tx, cveId)}) confirmed
      union all select asset_id, 1 from (${fixedAssets(tx, cveId)}) fixed
      union all select asset_id, 2 * strength from (${softwareCopies(tx, cveId)}) copies
    ) evidence group by asset_id`;
}
