import { mergeAffected } from '@/lib/domain/merge';
import { currentSince } from '@/lib/domain/zero-day';
import type { Affected } from '@/lib/matching/affected';
import type { PublicDb } from '../../db/database';
import { heldClaim, readClaimRows } from './claims';

// What other features read of the CVE data, beside the tables `cves` and `cve_cards`.

export async function currentRevision(db: PublicDb): Promise<number> {
  const { revision } = await db
    .selectFrom('intel_revision')
    .select('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** The ids of KEV CVEs and current zero-days, in order. */
export async function watchlist(db: PublicDb, now: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('cves')
    .select('id')
    .where((eb) =>
      eb.or([
        eb.ref('kev'),
        eb.and([eb.ref('is_zero_day'), eb('exploited_at', '>=', currentSince(now))]),
      ]),
    )
    .where('rejected', '=', false)
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** What the sources say is affected, for those of `cveIds` that they name. Ask for about 1,000 at a time. */
export async function readAffected(db: PublicDb, cveIds: string[]): Promise<Map<string, Affected>> {
  const byCve = await readClaimRows(db, cveIds);
  return new Map(
    [...byCve].map(([id, rows]) => [id, mergeAffected(rows.map((row) => heldClaim(row)))]),
  );
}
