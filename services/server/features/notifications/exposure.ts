import { sql } from 'kysely';
import type { OrgTx } from '../../db/database';
import { generalGaps } from '../impact/coverage';
import { isCurrent, isWatched } from '../impact/evidence';
import { readCoverage } from '../integrations/coverage';
import type { Exposure } from './messages';

/** How many CVEs are in the organization's environment, and which are the urgent ones. */
export async function readExposure(tx: OrgTx, now: Date): Promise<Exposure> {
  const { rows } = await sql<Exposure>`
    select (select count(*) from org_cve_matches where org_id = ${tx.orgId}) as cves,
      count(*) filter (where cves.kev) as kev,
      coalesce(array_agg(cves.id order by cves.score desc, cves.id) filter (where ${isCurrent(now)}), '{}')
        as "currentZeroDays"
    from cves join org_cve_matches matches on matches.org_id = ${tx.orgId} and matches.cve_id = cves.id
    where ${isWatched}`.execute(tx.db);
  return rows[0] ?? { cves: 0, kev: 0, currentZeroDays: [] };
}

/** What the connected tools cannot see, without which a count of zero would read as an all clear. */
export async function readGaps(tx: OrgTx, now: Date): Promise<string[]> {
  const connected = (await readCoverage(tx, now)).filter(({ status }) => status !== 'unconfigured');
  return connected.flatMap(generalGaps).map(({ message }) => message);
}
