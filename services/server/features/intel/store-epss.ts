import { sql } from 'kysely';
import type { EpssScore } from '../../sources/source';
import { rankOf, type CveRow } from './cve-rows';
import { executeTogether, moveTotals, rowsOf, type Write } from './write';

type Rescored = Pick<CveRow, 'id' | 'cvss' | 'epss' | 'kev' | 'is_zero_day' | 'score' | 'groups'>;

/** Saves the scores that differ, and returns the CVEs that they concern, each with its new `epss`. */
async function saveChanged({ db }: Write, scores: EpssScore[]): Promise<Rescored[]> {
  const last = [...new Map(scores.map((score) => [score.cveId, score])).values()];
  const column = (name: keyof EpssScore) => sql`${`{${last.map((score) => score[name]).join()}}`}`;
  // "offset 0" keeps each join a lookup by key, whatever the statistics say during a first load.
  const { rows } = await sql<Rescored>`
    with given as materialized (
      select given.*, held.epss as held_epss
      from unnest(${column('cveId')}::text[], ${column('epss')}::float8[], ${column('percentile')}::float8[])
        as given (cve_id, epss, percentile)
      left join lateral (select * from epss_scores where cve_id = given.cve_id offset 0) held on true
      where (held.epss, held.percentile) is distinct from (given.epss, given.percentile)
    ), saved as (
      insert into epss_scores select cve_id, epss, percentile from given
      on conflict (cve_id) do update set epss = excluded.epss, percentile = excluded.percentile
    )
    select id, cvss, given.epss, kev, is_zero_day, score, groups
    from given, lateral (select * from cves where id = given.cve_id offset 0) cves
    where held_epss is distinct from given.epss`.execute(db);
  return rows;
}

/** Stores checked EPSS scores. One for a CVE that is not known yet waits for it, and lists nothing. */
export async function storeEpss(write: Write, scores: EpssScore[]): Promise<void> {
  const before = await saveChanged(write, scores);
  if (before.length === 0) return;
  const after = before.map((row) => {
    const { score, groups } = rankOf(row, row.groups !== 0);
    const moved = score !== row.score || groups !== row.groups;
    return {
      id: row.id,
      epss: row.epss,
      score,
      groups,
      revision: moved ? write.revision : undefined,
    };
  });
  const moved = after.filter(({ revision }) => revision);
  write.revised ||= moved.length > 0;
  await executeTogether(write, [
    sql`
      update cves set epss = next.epss, score = next.score, groups = next.groups,
        revision = coalesce(next.revision, cves.revision)
      from ${rowsOf('cves', after)} next where cves.id = next.id`,
    sql`
      update cve_search set score = next.score, groups = next.groups
      from ${rowsOf('cves', moved)} next where cve_search.id = next.id`,
    moveTotals(before, after),
  ]);
}
