import { sql } from 'kysely';
import type { FeedSummary, getFeedSummary } from '@/lib/contract/cves';
import type { Parsed } from '@/lib/contract/route';
import type { SourceStatus } from '@/lib/contract/sources';
import type { PublicGroup } from '@/lib/domain/groups';
import { CORE_SOURCE_IDS } from '@/lib/domain/source-status';
import { currentSince } from '@/lib/domain/zero-day';
import type { OrgTx } from '../../db/database';
import { orgCards } from './cards';
import { windowStart } from './feed';
import { GROUP_BITS, inGroup } from './group-bits';
import { sourceStatuses } from './source-states';
import { recentReports } from './unnamed-reports';

const MOST_URGENT = 20;
/** Each source's rough share of a first load. */
const LOAD_SHARES: Record<string, number> = { kev: 0.02, epss: 0.08, nvd: 0.9 };

async function countGroups(tx: OrgTx, since: Date | null): Promise<FeedSummary['counts']> {
  const totals = since
    ? sql`select groups, count(*) as total from cves where activity_at >= ${since} group by groups`
    : sql`select groups, total from cve_totals`;
  const { rows } = await sql<{ groups: number; total: number }>`${totals}`.execute(tx.db);
  // Not an anti-join, which becomes a loop over both sides when the statistics are behind.
  const { rows: matched } = await sql<{ total: number }>`
    select count(*) as total from (
      select cve_id from org_cve_matches where org_id = ${tx.orgId}
      except select id from cves where rejected) matched`.execute(tx.db);
  const count = (group: PublicGroup) =>
    rows.reduce((sum, { groups, total }) => sum + (groups & GROUP_BITS[group] ? total : 0), 0);
  return {
    all: count('all'),
    environment: matched[0]?.total ?? 0,
    kev: count('kev'),
    critical: count('critical'),
    zero_day: count('zero_day'),
    high_epss: count('high_epss'),
  };
}

async function urgentIds(tx: OrgTx, now: Date): Promise<string[]> {
  // "offset 0" makes it start from the few current zero-days, and not from all the matches.
  const { rows } = await sql<{ id: string }>`
    select id from cves c
    where ${inGroup('zero_day')} and exploited_at >= ${currentSince(now)} and exists (
      select from org_cve_matches where org_id = ${tx.orgId} and cve_id = c.id offset 0)
    order by score desc, activity_at desc, id limit ${MOST_URGENT}`.execute(tx.db);
  return rows.map(({ id }) => id);
}

function loadingOf(core: SourceStatus[]): FeedSummary['loading'] {
  const waiting = core.filter(
    ({ status, lastSuccessAt, progress }) => status === 'pending' || (!lastSuccessAt && progress),
  );
  if (waiting.length === 0) return null;
  const left = waiting.reduce(
    (sum, { id, progress }) => sum + (LOAD_SHARES[id] ?? 0) * (1 - (progress?.done ?? 0)),
    0,
  );
  const label =
    waiting.find(({ progress }) => progress)?.progress?.label ?? 'Contacting the sources';
  return { label, done: Math.max(0, Number((1 - left).toFixed(3))) };
}

export async function summarizeFeed(
  tx: OrgTx,
  { days }: Parsed<typeof getFeedSummary, 'query'>,
  now: Date,
): Promise<FeedSummary> {
  const since = await windowStart(tx.public, days, now);
  const counts = await countGroups(tx, since);
  const core = (await sourceStatuses(tx.public, now)).filter(({ id }) =>
    CORE_SOURCE_IDS.includes(id),
  );
  return {
    asOf: now.toISOString(),
    days: (since && days) ?? null,
    fellBack: days !== undefined && !since && counts.all > 0,
    counts,
    actNow: await orgCards(tx, await urgentIds(tx, now), now),
    reportedWithoutCve: await recentReports(tx.public, now),
    updatedAt:
      core
        .flatMap(({ lastSuccessAt }) => lastSuccessAt ?? [])
        .sort()
        .at(-1) ?? null,
    loading: loadingOf(core),
    warnings: core.filter(({ status }) => status === 'stale' || status === 'failing'),
  };
}
