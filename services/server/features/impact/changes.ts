import { sql } from 'kysely';
import type { OrgTx } from '../../db/database';
import { isCurrent, isWatched } from './evidence';
import type { WatchedCve } from './records';

// Which CVEs need work. Each query starts from the watched CVEs or from the organization's own, so
// that a load of 400,000 others costs it nothing.

/** The watched CVEs that changed after `revision`. */
export async function watchedSince(tx: OrgTx, revision: number, now: Date): Promise<WatchedCve[]> {
  const { rows } = await sql<WatchedCve>`
    select id, revision, ${isCurrent(now)} as "currentZeroDay" from cves
    where ${isWatched} and revision > ${revision} order by 3 desc, id`.execute(tx.db);
  return rows;
}

/** Zero-days that are no longer current, and so no longer earn a badge without a version. */
export async function expiredZeroDays(tx: OrgTx, now: Date): Promise<WatchedCve[]> {
  const { rows } = await sql<WatchedCve>`
    select id, revision, false as "currentZeroDay" from cves
    where ${isWatched} and not ${isCurrent(now)} and id = any(array(
      select distinct cve_id from software_matches where org_id = ${tx.orgId} and confidence = 'unverified'))`.execute(
    tx.db,
  );
  return rows;
}

/** CVEs with software matches that were rejected, or left KEV, or are no longer zero-days. */
export async function noLongerWatched(tx: OrgTx): Promise<string[]> {
  const { rows } = await sql<{ cve_id: string }>`
    select cve_id from (select distinct cve_id from software_matches where org_id = ${tx.orgId}) matched
    where not coalesce((select ${isWatched} from cves where id = matched.cve_id), false)`.execute(
    tx.db,
  );
  return rows.map(({ cve_id }) => cve_id);
}

/** The CVEs that findings name and that changed after `revision`. */
export async function namedSince(tx: OrgTx, revision: number): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from cves where revision > ${revision}
      and exists(select from flaw_cves where org_id = ${tx.orgId} and cve_id = cves.id)
      and exists(select from flaw_cves where org_id = ${tx.orgId})`.execute(tx.db);
  return rows.map(({ id }) => id);
}

/** The next CVEs to count again, current zero-days first. */
export async function nextRecounts(
  tx: OrgTx,
  now: Date,
  limit: number,
): Promise<{ id: string; urgent: boolean }[]> {
  const { rows } = await sql<{ id: string; urgent: boolean }>`
    select cve_id as id, coalesce((select ${isCurrent(now)} from cves where id = cve_id), false) as urgent
    from pending_recounts where org_id = ${tx.orgId} order by 2 desc, 1 desc limit ${limit}`.execute(
    tx.db,
  );
  return rows;
}
