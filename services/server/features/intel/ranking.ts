import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Group } from '@/lib/domain/groups';
import { SCORE_WEIGHTS } from '@/lib/domain/score';
import type { Search } from '@/lib/domain/search';
import type { OrgTx } from '../../db/database';
import { inGroup } from './group-bits';

// Puts CVEs in an organization's order: score, then the newer activity, then the id.

export const rankKey = z.tuple([
  z.int().min(0).max(100),
  z.int().min(-1e13).max(1e14),
  z.string().max(40),
]);
export type RankKey = z.infer<typeof rankKey>;
export type Ranked = { id: string; score: number; activity_at: Date };

export type Selection = {
  group: Group;
  /** The start of the window of activity. */
  since: Date | null;
  search: Search | null;
  after: RankKey | null;
  limit: number;
};

type Sql = RawBuilder<unknown>;

/** The environment's points are whole, so adding them to the stored score is exact. */
const BONUS = SCORE_WEIGHTS.environment;
const ORDER = sql`order by score desc, activity_at desc, id`;

/** Rows aliased `c` that come after the key, given that `bonus` is added to their score. */
function isAfter(after: RankKey | null, bonus: number): Sql {
  if (!after) return sql`true`;
  const [score, activityAt, id] = after;
  const key = sql`(${score - bonus}::smallint, ${new Date(activityAt)}::timestamptz)`;
  return sql`(c.score, c.activity_at) <= ${key} and ((c.score, c.activity_at) < ${key} or c.id > ${id})`;
}

function isMatched(tx: OrgTx): Sql {
  return sql`exists (select from org_cve_matches m where m.org_id = ${tx.orgId} and m.cve_id = c.id)`;
}

function isFound(search: Search): Sql {
  if (search.kind === 'ids') return sql`c.id = any(${search.ids})`;
  if (search.kind === 'idPrefix') return sql`starts_with(c.id, ${search.prefix})`;
  if (search.words.length === 0) return sql`false`;
  // Words hold only letters, digits and dots, so none can act as an operator.
  const unfinished = (search.words.at(-1)?.length ?? 0) >= 3 ? ':*' : '';
  return sql`c.words @@ ${search.words.join(' & ') + unfinished}::tsquery`;
}

/** Two walks down an index, one over the matched CVEs and one over the rest. */
function byIndex(tx: OrgTx, { group, since, search, after, limit }: Selection): Sql[] {
  const branch = (bonus: number) => sql`(
    select c.id, c.score + ${sql.lit(bonus)} as score, c.activity_at from cves c
    where ${inGroup(group === 'environment' ? 'all' : group)}
      and ${bonus ? sql`` : sql`not`} ${isMatched(tx)} and ${isAfter(after, bonus)}
      and ${since ? sql`c.activity_at >= ${since}` : true} and ${search ? isFound(search) : true}
    order by c.score desc, c.activity_at desc, c.id limit ${limit})`;
  return group === 'environment' ? [branch(BONUS)] : [branch(BONUS), branch(0)];
}

function byWords(tx: OrgTx, { group, after, limit }: Selection, search: Search): Sql {
  const matched = sql`c.id in (select cve_id from org_cve_matches where org_id = ${tx.orgId})`;
  return sql`(
    select * from (
      select c.id, (c.score + case when ${matched} then ${sql.lit(BONUS)} else 0 end) as score, c.activity_at
      from cve_search c
      where ${isFound(search)} and ${inGroup(group === 'environment' ? 'all' : group)}
        and ${group === 'environment' ? matched : true}
    ) c where ${isAfter(after, 0)} ${ORDER} limit ${limit})`;
}

/** CVEs that the organization's tools name and no public source does yet. */
function unknownToSources(tx: OrgTx, { search, after, limit }: Selection): Sql {
  return sql`(
    select * from (
      select cve_id as id, ${sql.lit(BONUS)} as score, date_trunc('milliseconds', confirmed_at) as activity_at
      from org_cve_matches m
      where org_id = ${tx.orgId} and not exists (select from cves where id = m.cve_id)
    ) c where ${isAfter(after, 0)} and ${search ? isFound(search) : true} ${ORDER} limit ${limit})`;
}

export async function rank(tx: OrgTx, selection: Selection): Promise<Ranked[]> {
  const { group, search, limit } = selection;
  const best = async (branches: Sql[]) => {
    const query = sql<Ranked>`select * from (${sql.join(branches, sql` union all `)}) ranked ${ORDER} limit ${limit}`;
    return (await query.execute(tx.db)).rows;
  };
  if (search?.kind === 'words') return best([byWords(tx, selection, search)]);

  const branches = byIndex(tx, selection);
  const rows = await best(branches);
  // Unknown CVEs score only the environment's points, so they are sought only by a page that gets that low.
  const listsUnknown = group === 'environment' || (group === 'all' && search !== null);
  if (!listsUnknown || (rows[limit - 1]?.score ?? 0) > BONUS) return rows;
  return best([...branches, unknownToSources(tx, selection)]);
}
