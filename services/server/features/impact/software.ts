import { sql } from 'kysely';
import { gradeOf } from '@/lib/matching/grade';
import type { Installed } from '@/lib/matching/installed';
import type { OrgTx, TenantTables } from '../../db/database';
import { anyOf, insertRows } from '../findings/sql';
import { matcher, type Watched } from './records';

// Keeps `software_matches` true, from either side: a CVE that changed, or software that is new.

type Match = Omit<TenantTables['software_matches'], 'org_id'>;
type Resolved = { id: number; installed: Installed };

const SOFTWARE_COLUMNS = ['id', 'vendor', 'name', 'version', 'platform', 'format'] as const;

function byKey<Item>(
  items: Item[],
  keysOf: (item: Item) => Iterable<string>,
): (keys: Iterable<string>) => Item[] {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const others = index.get(key);
      if (others) others.push(item);
      else index.set(key, [item]);
    }
  }
  return (keys) => [...new Set([...keys].flatMap((key) => index.get(key) ?? []))];
}

function matchesOf(software: Resolved[], cves: Watched[], now: Date): Match[] {
  const naming = byKey(cves, ({ keys }) => keys);
  return software.flatMap(({ id, installed }) =>
    naming(installed.identity.keys.keys()).flatMap((cve) => {
      const grade = gradeOf(matcher.match(installed, cve.listed), cve, now);
      return grade ? [{ cve_id: cve.id, software_id: id, ...grade }] : [];
    }),
  );
}

/** Makes the stored matches within a scope equal to `wanted`, and queues the CVEs that change. */
async function replaceMatches(
  tx: OrgTx,
  wanted: Match[],
  scope: { cveIds: string[] } | { softwareIds: number[] },
): Promise<void> {
  const inScope =
    'cveIds' in scope
      ? sql<boolean>`cve_id = ${anyOf(scope.cveIds)}`
      : sql<boolean>`software_id = ${anyOf(scope.softwareIds)}`;
  const held = await tx.db
    .selectFrom('software_matches')
    .select(['cve_id', 'software_id', 'confidence', 'reason'])
    .where('org_id', '=', tx.orgId)
    .where(inScope)
    .execute();
  const lacking = (list: Match[], others: Match[]) => {
    const print = (match: Match) =>
      `${match.cve_id} ${match.software_id} ${match.confidence} ${match.reason}`;
    const known = new Set(others.map(print));
    return list.filter((match) => !known.has(print(match)));
  };
  const changed = new Set(
    [...lacking(held, wanted), ...lacking(wanted, held)].map(({ cve_id }) => cve_id),
  );
  if (changed.size === 0) return;
  await tx.db
    .deleteFrom('software_matches')
    .where('org_id', '=', tx.orgId)
    .where(inScope)
    .where('cve_id', '=', anyOf(changed))
    .execute();
  await insertRows(
    tx,
    'software_matches',
    wanted.filter(({ cve_id }) => changed.has(cve_id)),
  );
  await insertRows(
    tx,
    'pending_recounts',
    [...changed].map((cve_id) => ({ cve_id })),
    sql`on conflict do nothing`,
  );
}

/** Compares these CVEs with all resolved software. One with no products loses its matches. */
export async function matchCves(tx: OrgTx, cves: Watched[], now: Date): Promise<void> {
  const named = tx.db
    .selectFrom('software_keys')
    .select('software_id')
    .where('org_id', '=', tx.orgId)
    .where('key', '=', anyOf(cves.flatMap(({ keys }) => keys)));
  const rows = await tx.db
    .selectFrom('software')
    .select(SOFTWARE_COLUMNS)
    .where('org_id', '=', tx.orgId)
    .where('id', '=', sql<number>`any(array(${named}))`)
    .execute();
  const software = rows.map((row) => ({ id: row.id, installed: matcher.software(row) }));
  await replaceMatches(tx, matchesOf(software, cves, now), { cveIds: cves.map(({ id }) => id) });
}

/** Resolves the next software rows after `afterId` against `cves`. Gives the last id, or null at the end. */
export async function matchNewSoftware(
  tx: OrgTx,
  { afterId, limit }: { afterId: number; limit: number },
  cves: Watched[],
  now: Date,
): Promise<number | null> {
  const rows = await tx.db
    .selectFrom('software')
    .select(SOFTWARE_COLUMNS)
    .where('org_id', '=', tx.orgId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
  if (rows.length === 0) return null;
  const software = rows.map((row) => ({ id: row.id, installed: matcher.software(row) }));
  const softwareIds = rows.map(({ id }) => id);
  await tx.db
    .deleteFrom('software_keys')
    .where('org_id', '=', tx.orgId)
    .where('software_id', '=', anyOf(softwareIds))
    .execute();
  const keys = software.flatMap(({ id, installed }) =>
    [...installed.identity.keys.keys()].map((key) => ({ key, software_id: id })),
  );
  await insertRows(tx, 'software_keys', keys);
  await replaceMatches(tx, matchesOf(software, cves, now), { softwareIds });
  return softwareIds.at(-1) ?? null;
}
