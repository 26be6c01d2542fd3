import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { id, type Page } from '@/lib/contract/common';
import type { FindingGroup } from '@/lib/contract/findings';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { rankKey, type PagedFilter } from './list';
import { toRated, type FlawRow } from './present';
import { countOf, isSelected, rollupOf, select, type Selection } from './selection';
import { anyOf } from './sql';

type GroupRow = FlawRow & { findings: number; assets: number | null };

/** Whether any of flaw `f`'s findings is selected. */
function hasAny(tx: OrgTx, selection: Selection): RawBuilder<boolean> {
  const counted = sql<boolean>`${countOf(selection)} > 0`;
  if (!selection.isBroad) return counted;
  return sql`(case when ${counted} then true when ${rollupOf(selection)} = 0 then false else exists (
    select from findings
    where org_id = ${tx.orgId} and flaw_id = f.id and status = ${anyOf(selection.statuses)}
      and ${isSelected(selection)}
    offset 0) end)`;
}

/** Each group stands where its worst selected flaw does, so a page reads only its own groups. */
export async function readGroups(
  tx: OrgTx,
  { cursor, limit, ...filter }: PagedFilter,
  now: Date,
): Promise<Page<FindingGroup>> {
  const after = readCursor(cursor, z.tuple([rankKey, id]));
  const selection = await select(tx, filter);
  const isShown = sql`${selection.flaws} and ${hasAny(tx, selection)}`;
  const siblings = sql`flaws f where f.subject = worst.subject and f.tool = worst.tool`;

  // The stored count of assets covers unresolved findings under no filter, so it is a ceiling.
  const { rows } = await sql<GroupRow>`
    select worst.*, total.findings, case when not total.lagging then total.resolved + coalesce((
        select asset_count from subject_assets
        where org_id = ${tx.orgId} and subject = worst.subject and tool = worst.tool), 0)
      end as assets
    from (
      select * from (
        select * from flaws f
        where ${isShown} ${after ? sql`and (f.rank, f.id) > (${sql.join(after)})` : sql``}
        order by f.rank, f.id offset 0
      ) worst
      where not exists (
        select from ${siblings} and (f.rank, f.id) < (worst.rank, worst.id) is true and ${isShown}
        offset 0)
      order by rank, id limit ${limit + 1}
    ) worst cross join lateral (
      select greatest(sum(${countOf(selection)}), 1) as findings, bool_or(f.recount) as lagging,
        sum(${selection.statuses.includes('resolved') ? sql`f.resolved` : sql`0`}) as resolved
      from ${siblings} and ${selection.flaws}
    ) total
    order by rank, id`.execute(tx.db);

  return toPage(
    rows,
    limit,
    (row) => [row.rank, row.id],
    (row) => ({
      ...toRated(row, selection.tools, now),
      key: row.subject,
      findingCount: row.findings,
      assetCount: Math.min(row.findings, row.assets ?? Infinity),
      exact: !selection.isBroad,
    }),
  );
}
