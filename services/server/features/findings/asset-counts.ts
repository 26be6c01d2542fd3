import { sql } from 'kysely';
import { isCveId } from '@/lib/domain/cve-id';
import type { Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { refreshMatches } from '../impact/matches';
import { anyOf, UNRESOLVED } from './sql';

/**
 * Counts the distinct assets that hold each subject, and lets the badges follow. Those in
 * `unlessCounted` are left alone when they have a count already.
 */
export async function countAssets(
  tx: OrgTx,
  tool: Tool,
  now: Date,
  always: string[],
  unlessCounted: string[] = [],
): Promise<void> {
  if (always.length + unlessCounted.length === 0) return;
  const { rows } = await sql<{ subject: string }>`
    with wanted as (
      select unnest(${always}::text[]) as subject
      union
      select subject from unnest(${unlessCounted}::text[]) subject
      where not exists (
        select from subject_assets known
        where known.org_id = ${tx.orgId} and known.subject = subject.subject and known.tool = ${tool})
    ), counted as materialized (
      select wanted.subject, (
        select count(distinct held.asset_id) from (
          select flaw_id as id from flaw_cves where org_id = ${tx.orgId} and cve_id = wanted.subject
          union
          select id from flaws where org_id = ${tx.orgId} and subject = wanted.subject
        ) named cross join lateral (
          select asset_id from findings
          where org_id = ${tx.orgId} and flaw_id = named.id and status = ${anyOf(UNRESOLVED)}
            and (select tool from flaws where org_id = ${tx.orgId} and id = named.id) = ${tool}
          offset 0
        ) held
      ) as assets from wanted
    ), cleared as (
      delete from subject_assets where org_id = ${tx.orgId} and tool = ${tool}
        and subject = any(array(select subject from counted where assets = 0))
    ), stored as (
      insert into subject_assets (org_id, subject, tool, asset_count)
      select ${tx.orgId}, subject, ${tool}, assets from counted where assets > 0
      on conflict (org_id, subject, tool) do update set asset_count = excluded.asset_count
    )
    select subject from counted`.execute(tx.db);
  const cveIds = rows.map(({ subject }) => subject).filter(isCveId);
  if (cveIds.length > 0) await refreshMatches(tx, cveIds, now);
}

/** Makes the asset counts of these flaws exact again. */
export async function recountFlaws(
  tx: OrgTx,
  tool: Tool,
  now: Date,
  flawIds: string[],
): Promise<void> {
  const flaws = await tx.db
    .updateTable('flaws')
    .set({ recount: false })
    .where('org_id', '=', tx.orgId)
    .where('id', '=', anyOf(flawIds))
    .returning(['subject', 'cve_ids'])
    .execute();
  await countAssets(
    tx,
    tool,
    now,
    flaws.flatMap((flaw) => [flaw.subject, ...flaw.cve_ids]),
  );
}
