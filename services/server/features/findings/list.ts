import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { id, type Page } from '@/lib/contract/common';
import type { Finding, FindingFilter } from '@/lib/contract/findings';
import { FINDING_STATUSES } from '@/lib/domain/vocabulary';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { findingRows, toFinding } from './present';
import { isSelected, onAssets, rollupOf, select, type Selection } from './selection';
import { anyOf } from './sql';

export type PagedFilter = FindingFilter & { cursor?: string | undefined; limit: number };

export const rankKey = z.int().min(0).max(1000);
const listKey = z.tuple([rankKey, id, z.enum(FINDING_STATUSES), id, id]);
type ListKey = z.infer<typeof listKey>;

const NIL = '00000000-0000-0000-0000-000000000000';
const START: ListKey = [0, NIL, 'accepted', NIL, NIL];
const ORDER = sql`order by rank, flaw_id, status, asset_id, id`;

/** Walks the flaws in order, reading from each no more findings than a page can use. */
function byFlaw(tx: OrgTx, selection: Selection, after: ListKey, size: number) {
  const [rank, flawId, status, assetId, findingId] = after;
  const { isBroad, whole, statuses } = selection;
  const cells = statuses.map((name) => sql`(${name}, ${sql.id('f', name)})`);
  const resumes = sql`f.id = ${flawId} and cell.status = ${status}`;
  return sql`
    select f.rank, f.id as flaw_id, cell.status, held.asset_id, held.id
    from (
      select * from flaws f
      where ${selection.flaws} and (f.rank, f.id) >= (${rank}, ${flawId})
        and ${rollupOf(selection)} > 0 and ${isBroad ? sql`true` : whole}
      order by f.rank, f.id limit ${isBroad ? null : size + 1} offset 0
    ) f
    cross join lateral (
      select * from (values ${sql.join(cells)}) cell (status, count)
      where count > 0 and (f.id <> ${flawId} or status >= ${status}) offset 0
    ) cell
    cross join lateral (
      select asset_id, id from findings
      where org_id = ${tx.orgId} and flaw_id = f.id and status = cell.status
        and asset_id >= case when ${resumes} then ${assetId}::uuid else ${NIL} end
        and not (${resumes} and asset_id = ${assetId} and id <= ${findingId})
        and ${isBroad ? isSelected(selection) : sql`true`}
      order by asset_id, id limit ${size}
    ) held
    ${ORDER} limit ${size}`;
}

function byAsset(tx: OrgTx, selection: Selection, assets: RawBuilder<string>, after: ListKey) {
  return sql`
    select f.rank, flaw_id, status, asset_id, held.id
    from ${onAssets(tx, assets)} held join flaws f on f.id = held.flaw_id
    where ${selection.flaws} and not ${selection.whole} and status = ${anyOf(selection.statuses)}
      and (f.rank, flaw_id, status, asset_id, held.id) > (${sql.join(after)})`;
}

export async function readFindings(
  tx: OrgTx,
  { cursor, limit, ...filter }: PagedFilter,
  now: Date,
): Promise<Page<Finding>> {
  const after = readCursor(cursor, listKey) ?? START;
  const selection = await select(tx, filter);
  const { assets, isBroad, tools } = selection;
  const parts = [byFlaw(tx, selection, after, limit + 1)];
  if (assets && !isBroad) parts.push(byAsset(tx, selection, assets, after));

  const picked = sql`(${sql.join(parts, sql`) union all (`)})`;
  const page = sql`select id from (${picked}) picked ${ORDER} limit ${limit + 1}`;
  const { rows } = await findingRows(tx, page).execute(tx.db);
  return toPage(
    rows,
    limit,
    (row): ListKey => [row.rank, row.flaw_id, row.status, row.asset_id, row.id],
    (row) => toFinding(row, tools, now),
  );
}
