import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { PublicGroup } from '@/lib/domain/groups';
import { SCORE_WEIGHTS } from '@/lib/domain/score';
import type { Search } from '@/lib/domain/search';
import type { OrgTx } from '../../db/database';
import { inGroup } from './group-bits';

// Ways to find a page of CVEs. Each fixes its own plan ("offset 0" keeps a join a lookup by key),
// because statistics cannot tell that an organization's matches, or a word's CVEs, all score low.

export const rankKey = z.tuple([
  z.int().min(0).max(100),
  z.int().min(-1e13).max(1e14),
  z.string().max(40),
]);
export type RankKey = z.infer<typeof rankKey>;
export type Ranked = { id: string; score: number; activity_at: Date };

export type Filter = {
  group: PublicGroup;
  /** The start of the window of activity. */
  since: Date | null;
  search: Search | null;
  after: RankKey | null;
  /** The lowest score that can still make the page. */
  floor: number;
  limit: number;
};

type Sql = RawBuilder<unknown>;

/** The environment's points are whole, so adding them to the stored score is exact. */
export const BONUS = SCORE_WEIGHTS.environment;
/** Past these, another way is quicker. Testing words costs more than testing a match. */
const LONGEST_WALK = { forMatches: 3000, forWords: 1000 };
const SHORTEST_UNFINISHED_WORD = 3;
const ORDER = sql`order by score desc, activity_at desc, id`;

const run = async <Row = Ranked>(tx: OrgTx, query: Sql) =>
  (await query.execute(tx.db)).rows as Row[];

/** Rows aliased `c` that come after the key, given that `bonus` is added to their score. */
function isAfter(after: RankKey | null, bonus: number): Sql {
  if (!after) return sql`true`;
  const [score, activityAt, id] = after;
  const key = sql`(${score - bonus}::smallint, ${new Date(activityAt)}::timestamptz)`;
  return sql`(c.score, c.activity_at) <= ${key} and ((c.score, c.activity_at) < ${key} or c.id > ${id})`;
}

function hasId(search: Search | null): Sql {
  if (search?.kind === 'ids') return sql`c.id = any(${search.ids})`;
  return search?.kind === 'idPrefix' ? sql`starts_with(c.id, ${search.prefix})` : sql`true`;
}

/** Words hold only letters, digits and dots, so none can act as an operator. */
function wordQuery(words: string[]): Sql {
  const unfinished = (words.at(-1)?.length ?? 0) >= SHORTEST_UNFINISHED_WORD ? ':*' : '';
  return sql`${words.join(' & ') + unfinished}::tsquery`;
}

function hasWords(search: Search | null): Sql {
  if (search?.kind !== 'words') return sql`true`;
  return sql`(select words @@ ${wordQuery(search.words)} from cve_search where id = c.id)`;
}

/** All of the filter that `cves` can answer by itself. */
function fits({ group, since, search, after, floor }: Filter, bonus: number): Sql {
  return sql`${inGroup(group)} and ${isAfter(after, bonus)} and c.score >= ${floor - bonus}
    and ${since ? sql`c.activity_at >= ${since}` : true} and ${hasId(search)}`;
}

const matchOf = ({ orgId }: OrgTx) =>
  sql`select from org_cve_matches where org_id = ${orgId} and cve_id = c.id`;

/** The best of the CVEs that the organization does not match. It does not look at words. */
export function amongUnmatched(tx: OrgTx, filter: Filter): Promise<Ranked[]> {
  return run(
    tx,
    sql`
      select id, score, activity_at from cves c
      where ${fits(filter, 0)} and not exists (${matchOf(tx)}) ${ORDER} limit ${filter.limit}`,
  );
}

/** Walks down the public order, keeping the matched CVEs or the rest; null when too few are kept. */
export async function walk(tx: OrgTx, filter: Filter, matched: boolean): Promise<Ranked[] | null> {
  const bonus = matched ? BONUS : 0;
  const last = matched ? LONGEST_WALK.forMatches : LONGEST_WALK.forWords;
  // The test that fails more often goes first.
  const tests = [sql`exists (${matchOf(tx)} offset 0) = ${matched}`, hasWords(filter.search)];
  const rows = await run<Ranked & { place: number }>(
    tx,
    sql`
      select id, score + ${sql.lit(bonus)} as score, activity_at, place from (
        select *, row_number() over (${ORDER} rows unbounded preceding) as place from (
          select id, score, activity_at from cves c
          where ${fits(filter, bonus)} ${ORDER} limit ${last}
        ) c
      ) c
      where place = ${last} or ${sql.join(matched ? tests : tests.reverse(), sql` and `)}
      limit ${filter.limit}`,
  );
  return rows.at(-1)?.place === last ? null : rows;
}

/** Whether looking up all of the organization's matches would take longer than a walk. */
export async function hasManyMatches(tx: OrgTx): Promise<boolean> {
  const beyond = sql`select from org_cve_matches where org_id = ${tx.orgId} offset ${LONGEST_WALK.forMatches} limit 1`;
  return (await run(tx, beyond)).length > 0;
}

/** Looks up each of the organization's matches. */
export function amongMatches(tx: OrgTx, filter: Filter): Promise<Ranked[]> {
  return run(
    tx,
    sql`
      select id, score + ${sql.lit(BONUS)} as score, activity_at from (
        select c.* from org_cve_matches m,
          lateral (select id, score, activity_at, groups from cves where id = m.cve_id offset 0) c
        where m.org_id = ${tx.orgId} and ${fits(filter, BONUS)} ${ORDER} offset 0
      ) c where ${hasWords(filter.search)} limit ${filter.limit}`,
  );
}

/** Looks at each CVE that has the words. */
export function amongWords(
  tx: OrgTx,
  { group, after, limit }: Filter,
  words: string[],
  onlyMatched: boolean,
): Promise<Ranked[]> {
  return run(
    tx,
    sql`
      select id, score, activity_at from (
        select id, score + ${sql.lit(BONUS)} * matched::int as score, activity_at from (
          select id, score, activity_at,
            id in (select cve_id from org_cve_matches where org_id = ${tx.orgId}) as matched
          from cve_search c where words @@ ${wordQuery(words)} and ${inGroup(group)} offset 0
        ) c where matched or not ${onlyMatched}
      ) c where ${isAfter(after, 0)} ${ORDER} limit ${limit}`,
  );
}

/** Matches on CVEs that the organization's tools name and no public source does yet. */
export function unknownToSources(tx: OrgTx, { search, after, limit }: Filter): Promise<Ranked[]> {
  return run(
    tx,
    sql`
      select * from (
        select cve_id as id, ${sql.lit(BONUS)} as score, date_trunc('milliseconds', confirmed_at) as activity_at
        from org_cve_matches where org_id = ${tx.orgId}
      ) c
      where ${isAfter(after, 0)} and ${hasId(search)} and not exists (select from cves where id = c.id)
      ${ORDER} limit ${limit}`,
  );
}

/** Matches on CVEs that every public source has taken back, and that the tools still name. */
export function withdrawnBySources(tx: OrgTx, { search, after, limit }: Filter): Promise<Ranked[]> {
  return run(
    tx,
    sql`
      select id, score + ${sql.lit(BONUS)} as score, activity_at
      from (select id, score, activity_at from cves where groups = 0 and not rejected offset 0) c
      where ${isAfter(after, BONUS)} and ${hasId(search)} and exists (${matchOf(tx)} offset 0)
      ${ORDER} limit ${limit}`,
  );
}
