import type { Page } from '@/lib/contract/common';
import type { Cve, listCves } from '@/lib/contract/cves';
import type { Parsed } from '@/lib/contract/route';
import { parseSearch, type Search } from '@/lib/domain/search';
import { DAY, shift } from '@/lib/domain/time';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx, PublicDb } from '../../db/database';
import { orgCards } from './cards';
import { inGroup } from './group-bits';
import { rankKey, type RankKey } from './rank-queries';
import { rank } from './ranking';

/** The start of the last `days` of activity; null for all time, and when they hold no CVE. */
export async function windowStart(
  db: PublicDb,
  days: number | undefined,
  now: Date,
): Promise<Date | null> {
  if (!days) return null;
  const start = shift(now, -days * DAY);
  const newest = await db
    .selectFrom('cves as c')
    .select('activity_at')
    .where(inGroup('all'))
    .orderBy('activity_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest && newest.activity_at >= start ? start : null;
}

/** CVE-2024-3400 means that CVE if there is one, and otherwise the start of a longer id. */
async function searchFor(tx: OrgTx, typed: string, now: Date): Promise<Search | null> {
  const search = parseSearch(typed);
  if (search?.kind !== 'idPrefix') return search;
  const ids = [search.prefix];
  return (await orgCards(tx, ids, now)).length > 0 ? { kind: 'ids', ids } : search;
}

export async function listFeed(
  tx: OrgTx,
  { group, days, q, cursor, limit }: Parsed<typeof listCves, 'query'>,
  now: Date,
): Promise<Page<Cve>> {
  const after = readCursor(cursor, rankKey);
  const search = await searchFor(tx, q ?? '', now);
  const since = search || group === 'environment' ? null : await windowStart(tx.public, days, now);
  const { items: ids, nextCursor } = toPage(
    await rank(tx, { group, since, search, after, limit: limit + 1 }),
    limit,
    (row): RankKey => [row.score, row.activity_at.getTime(), row.id],
    (row) => row.id,
  );
  return { items: await orgCards(tx, ids, now), nextCursor };
}
