import { sql } from 'kysely';
import type { OrgTx } from '../../db/database';

/**
 * Taken first by every transaction that writes an organization's integrations, assets, findings or
 * matches. One lock in one order means exact rollups and no deadlock; readers never wait for it.
 */
export async function lockFindings(tx: OrgTx): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`findings:${tx.orgId}`}, 0))`.execute(
    tx.db,
  );
}
