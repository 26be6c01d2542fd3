import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Claim, HeldClaim } from '@/lib/domain/claim';
import type { PublicDb } from '../../db/database';
import type { IntelTables } from '../../db/tables/intel';
import { rowsOf } from './write';

export type ClaimRow = Selectable<IntelTables['cve_claims']>;

export function heldClaim(row: ClaimRow, claim = JSON.parse(row.body) as Claim): HeldClaim {
  return {
    source: row.source,
    seenAt: row.seen_at.toISOString(),
    historic: row.historic,
    ...claim,
  };
}

/** Every stored claim on these CVEs, by CVE. */
export async function readClaimRows(
  db: PublicDb,
  cveIds: string[],
): Promise<Map<string, ClaimRow[]>> {
  const { rows } =
    await sql<ClaimRow>`select * from cve_claims where cve_id = any(${cveIds})`.execute(db);
  const byCve = new Map<string, ClaimRow[]>();
  for (const row of rows) {
    const others = byCve.get(row.cve_id);
    if (others) others.push(row);
    else byCve.set(row.cve_id, [row]);
  }
  return byCve;
}

export function saveClaimRows(rows: ClaimRow[], now: Date): RawBuilder<unknown> {
  // JSON holds no line break, so the bodies travel as lines and are neither escaped nor parsed.
  const bodies = rows.map(({ body }) => body).join('\n');
  const heads = rows.map(({ cve_id, source, ref, withdrawn, historic }) => ({
    cve_id,
    source,
    ref,
    withdrawn,
    historic,
  }));
  return sql`
    insert into cve_claims (cve_id, source, ref, body, withdrawn, historic, seen_at)
    select cve_id, source, ref, string_to_table, withdrawn, historic, ${now}
    from rows from (${rowsOf('cve_claims', heads)}, string_to_table(${bodies}, chr(10)))
    on conflict (cve_id, source, ref) do update set body = excluded.body,
      withdrawn = excluded.withdrawn, historic = excluded.historic, seen_at = excluded.seen_at`;
}
