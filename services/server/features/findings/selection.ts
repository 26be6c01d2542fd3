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
const MAX_HITS = 5000;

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

/** The findings on the selected assets, as rows of `findings`. */
export function onAssets(tx: OrgTx, assets: Sql<string>, statuses: FindingStatus[]): Sql<unknown> {
  return sql`(
    select held.* from ${assets} asset cross join lateral (
      select id, flaw_id, asset_id, status from findings
      where org_id = ${tx.orgId} and asset_id = asset.id and (status = ${anyOf(statuses)}) is true
      offset 0) held)`;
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
  let matching = tx.db.selectFrom('assets').select('id').where('org_id', '=', tx.orgId);
  if (filter.tool?.length) matching = matching.where('tool', '=', anyOf(filter.tool));
  matching = matching.where(names('assets'));
  if (filter.assetId) matching = matching.where('id', '=', filter.assetId);
  const found = await matching.limit(MAX_HITS).execute();

  const ids = filter.assetId ? [filter.assetId] : found.map(({ id }) => id);
  const whole = filter.assetId ? sql<boolean>`false` : names('f');
  if (ids.length === 0) return { ...plain, whole };

  const listed = sql<string>`(select unnest(${ids}::uuid[]) as id)`;
  const { rows } = await sql<{ flaw_id: string; count: number }>`
    select flaw_id, count(*) from (
      select flaw_id from ${onAssets(tx, listed, statuses)} held
      limit ${filter.assetId ? null : MAX_HITS}
    ) held group by flaw_id`.execute(tx.db);
  const counted = rows.reduce((sum, { count }) => sum + count, 0);
  const isBroad = !filter.assetId && Math.max(counted, ids.length) >= MAX_HITS;
  return {
    ...plain,
    // Within one asset, a search that is not of its name narrows the flaws.
    flaws: filter.assetId && found.length === 0 ? sql`${flaws} and ${names('f')}` : flaws,
    whole,
    assets: isBroad ? sql`${matching}` : listed,
    hits: Object.fromEntries(rows.map(({ flaw_id, count }) => [flaw_id, count])),
    isBroad,
  };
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

/** Whether any of flaw `f`'s findings is selected. */
export function hasAny(tx: OrgTx, selection: Selection): Sql<boolean> {
  const counted = sql<boolean>`${countOf(selection)} > 0`;
  if (!selection.isBroad) return counted;
  return sql`(case when ${counted} then true when ${rollupOf(selection)} = 0 then false else exists (
    select from findings
    where org_id = ${tx.orgId} and flaw_id = f.id and status = ${anyOf(selection.statuses)}
      and ${isSelected(selection)}
    offset 0) end)`;
}
