import { sql, type RawBuilder } from 'kysely';
import type { DatedCves, ReportFigures } from '@/lib/contract/reports';
import type { OrgTx } from '../../db/database';
import { isCurrent, isWatched } from '../impact/evidence';
import { orgCards } from '../intel/cards';
import { listFeed } from '../intel/feed';
import type { Period } from './period';

const LISTED = 10;
/** The window on which the feed opens. */
const FEED_DAYS = 30;

export async function readTopCves(tx: OrgTx, now: Date): Promise<ReportFigures['topCves']> {
  const own = await listFeed(tx, { group: 'environment', limit: LISTED }, now);
  if (own.items.length > 0) return { scope: 'organization', items: own.items };
  const { items } = await listFeed(tx, { group: 'all', days: FEED_DAYS, limit: LISTED }, now);
  return { scope: 'public', items };
}

/** The organization's zero-days and KEV CVEs for which `where` holds. */
async function matched(
  tx: OrgTx,
  now: Date,
  day: RawBuilder<unknown>,
  where: RawBuilder<unknown>,
): Promise<DatedCves> {
  const { rows } = await sql<{ id: string; day: string; total: number }>`
    select cves.id, ${day} as day, count(*) over () as total
    from cves join org_cve_matches matches on matches.org_id = ${tx.orgId} and matches.cve_id = cves.id
    where ${isWatched} and ${where}
    order by cves.score desc, cves.activity_at desc, cves.id limit ${LISTED}`.execute(tx.db);
  const days = new Map(rows.map((row) => [row.id, row.day]));
  const cards = await orgCards(tx, [...days.keys()], now);
  return {
    total: rows[0]?.total ?? 0,
    items: cards.map((card) => ({ ...card, day: days.get(card.id) ?? '' })),
  };
}

export function readOverdueKev(tx: OrgTx, { today }: Period, now: Date): Promise<DatedCves> {
  return matched(tx, now, sql`cves.kev_due_date`, sql`cves.kev and cves.kev_due_date < ${today}`);
}

export async function readZeroDays(
  tx: OrgTx,
  { rangeFrom, rangeTo, today }: Period,
  now: Date,
): Promise<ReportFigures['zeroDays']> {
  // KEV gives a date and no time, so a zero-day's date is the same in every time zone. That date
  // can already be tomorrow, which a range that ends today must not miss.
  const day = sql`(cves.exploited_at at time zone 'UTC')::date`;
  const inRange = sql`cves.is_zero_day and ${day} >= ${rangeFrom} and (${day} <= ${rangeTo} or ${rangeTo === today})`;
  const { rows } = await sql<{ count: number }>`
    select count(*) from cves where ${isWatched} and ${inRange}`.execute(tx.db);
  const own = await matched(tx, now, day, sql`(${inRange} or ${isCurrent(now)})`);
  return { ...own, reported: rows[0]?.count ?? 0 };
}
