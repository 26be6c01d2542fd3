import { sql } from 'kysely';
import type { FindingCounts, FindingFilter } from '@/lib/contract/findings';
import type { Tier } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { countOf, select, type Selection } from './selection';
import { UNRESOLVED } from './sql';
import { byTier } from './totals';

async function countByTier(tx: OrgTx, selection: Selection) {
  const { rows } = await sql<{ tier: Tier; count: number }>`
    select tier, sum(${countOf(selection)}) as count
    from flaws f where ${selection.flaws} group by tier`.execute(tx.db);
  return rows;
}

const sumOf = (rows: { count: number }[]) => rows.reduce((sum, { count }) => sum + count, 0);

export async function readCounts(tx: OrgTx, filter: FindingFilter): Promise<FindingCounts> {
  const { tier = [], ...rest } = filter;
  const selection = await select(tx, tier.length > 0 ? { ...rest, defaults: 'off' } : rest);
  const rows = await countByTier(tx, selection);
  const total = sumOf(rows.filter((row) => tier.length === 0 || tier.includes(row.tier)));

  const { tool, assetId, group, status = [] } = filter;
  const unfiltered = { tool, assetId, group, status: [...status, ...UNRESOLVED] };
  const all = sumOf(await countByTier(tx, await select(tx, { ...unfiltered, defaults: 'off' })));
  return {
    total,
    tiers: byTier(rows),
    hidden: Math.max(all - total, 0),
    defaultView: selection.defaultView,
    exact: !selection.isBroad,
  };
}
