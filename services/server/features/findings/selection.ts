import { sql, type RawBuilder } from 'kysely';
import type { FindingCounts, FindingFilter } from '@/lib/contract/findings';
import { foldDashes, parseCveId } from '@/lib/domain/cve-id';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import { FINDING_STATUSES, type FindingStatus, type Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { connectedTools, type ToolState } from '../integrations/state';
import { anyOf, searchable, UNRESOLVED } from './sql';

type Sql<T> = RawBuilder<T>;

/**
 * A filter as SQL over a flaw `f`. A finding is selected when its flaw passes `flaws`, it has one of
 * `statuses`, and either its flaw passes `whole` or it is on one of `assets`.
 */
export type Selection = {
  tools: Map<Tool, ToolState>;
  statuses: FindingStatus[];
  defaultView: FindingCounts['defaultView'];
  flaws: Sql<boolean>;
  whole: Sql<boolean>;
  assets: Sql<string> | null;
  /** The findings on those assets, by flaw. */
  hits: Record<string, number>;
  /** Too many to count: `hits` is a part, and lists go flaw by flaw instead of asset by asset. */
  isBroad: boolean;
};

/** The most findings that a search by asset name counts. */
const MAX_HITS = 2000;

function defaultViewOf(filter: FindingFilter, tools: Selection['tools']): Selection['defaultView'] {
  const { tool = [], tier = [], severity = [], maturity = [], defaults } = filter;
  const isPlain = defaults !== 'off' && tier.length + severity.length + maturity.length === 0;
  if (!isPlain || !tool.includes('code_scanner')) return null;
  return INTEGRATIONS.code_scanner.filters.parse(tools.get('code_scanner')?.filters);
}

function flawCondition(tx: OrgTx, filter: FindingFilter, view: Selection['defaultView']) {
  const parts = [sql`f.org_id = ${tx.orgId}`];
  for (const column of ['tool', 'tier', 'severity', 'maturity', 'kind'] as const) {
    const values: string[] = filter[column] ?? [];
    if (values.length > 0) parts.push(sql`${sql.id('f', column)} = ${anyOf(values)}`);
  }
  if (filter.group) parts.push(sql`f.subject = ${parseCveId(filter.group) ?? filter.group}`);
  if (view) {
    parts.push(sql`(f.tool <> 'code_scanner'
      or f.severity = ${anyOf(view.severities)} or f.maturity = ${anyOf(view.maturities)})`);
  }
  return sql<boolean>`(${sql.join(parts, sql` and `)})`;
}

/** The findings on `assets`, and a row of nulls for an asset that has none. */
export function onAssets(tx: OrgTx, assets: Sql<string>): Sql<unknown> {
  return sql`(
    select held.* from ${assets} asset left join lateral (
      select id, flaw_id, asset_id, status from findings
      where org_id = ${tx.orgId} and asset_id = asset.id offset 0) held on true)`;
}

/** Looks at up to `limit` findings on `assets`, and counts by flaw those with a wanted status. */
async function sample(tx: OrgTx, assets: Sql<string>, statuses: string[], limit: number | null) {
  const { rows } = await sql<{ seen: number; ids: string[]; hits: Selection['hits'] | null }>`
    with held as (select * from ${onAssets(tx, assets)} held limit ${limit}),
      wanted as (select * from held where status = ${anyOf(statuses)})
    select (select count(*) from held) as seen,
      array(select distinct asset_id from wanted) as ids,
      (select json_object_agg(flaw_id, count)
        from (select flaw_id, count(*) from wanted group by flaw_id) counts) as hits`.execute(
    tx.db,
  );
  const { seen = 0, ids = [], hits } = rows[0] ?? {};
  return { isBroad: seen === limit, ids, hits: hits ?? {} };
}

export async function select(tx: OrgTx, filter: FindingFilter): Promise<Selection> {
  const tools = await connectedTools(tx);
  const wanted = filter.status?.length ? filter.status : UNRESOLVED;
  const statuses = FINDING_STATUSES.filter((status) => wanted.includes(status));
  const defaultView = defaultViewOf(filter, tools);
  const flaws = flawCondition(tx, filter, defaultView);
  const plain = { tools, statuses, defaultView, flaws, assets: null, hits: {}, isBroad: false };

  const typed = filter.q ?? '';
  const text = searchable(parseCveId(typed) ?? foldDashes(typed));
  if (!text && !filter.assetId) return { ...plain, whole: sql`true` };

  const names = (table: string) => sql<boolean>`strpos(${sql.id(table, 'search')}, ${text}) > 0`;
  const listOf = (ids: string[]) => sql<string>`(select unnest(${ids}::uuid[]) as id)`;
  const named = tx.db
    .selectFrom('assets')
    .select('id')
    .where('org_id', '=', tx.orgId)
    .where(names('assets'));

  if (filter.assetId) {
    const assets = listOf([filter.assetId]);
    const { hits } = await sample(tx, assets, statuses, null);
    // Within one asset, a search that is not of its name narrows the flaws.
    const isNamed = !text || (await named.where('id', '=', filter.assetId).executeTakeFirst());
    const narrowed = isNamed ? flaws : sql<boolean>`${flaws} and ${names('f')}`;
    return { ...plain, flaws: narrowed, whole: sql`false`, assets, hits };
  }

  const matching = sql<string>`${filter.tool?.length ? named.where('tool', '=', anyOf(filter.tool)) : named}`;
  const { isBroad, ids, hits } = await sample(tx, matching, statuses, MAX_HITS);
  const assets = isBroad ? matching : ids.length > 0 ? listOf(ids) : null;
  return { ...plain, whole: names('f'), assets, hits, isBroad };
}

/** How many of flaw `f`'s findings have a selected status. */
export function rollupOf({ statuses }: Selection): Sql<number> {
  return sql`(${sql.join(
    statuses.map((status) => sql.id('f', status)),
    sql` + `,
  )})`;
}

/** How many of flaw `f`'s findings are selected; in a broad search, at least how many. */
export function countOf(selection: Selection): Sql<number> {
  const hits = sql`coalesce((${JSON.stringify(selection.hits)}::jsonb -> f.id::text)::integer, 0)`;
  return sql`(case when ${selection.whole} then ${rollupOf(selection)} else ${hits} end)`;
}

/** Whether a row of `findings` under flaw `f` is selected, given its status. */
export function isSelected({ whole, assets }: Selection): Sql<boolean> {
  return assets ? sql`(${whole} or asset_id in ${assets}) is true` : whole;
}
