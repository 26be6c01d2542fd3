import { sql } from 'kysely';
import type { Resolution } from '@/lib/domain/finding-lifecycle';
import { utcDay } from '@/lib/domain/time';
import { TIERS, type Tier, type Tool } from '@/lib/domain/vocabulary';
import type { OrgTx } from '../../db/database';
import { insertRows } from './sql';

// Figures for reports and digests. They read rollups only, however many findings there are.

const HELD = sql<number>`open + in_progress + accepted`;

export function byTier(rows: { tier: Tier; count: number }[]): Record<Tier, number> {
  const entries = TIERS.map((tier) => [tier, rows.find((row) => row.tier === tier)?.count ?? 0]);
  return Object.fromEntries(entries) as Record<Tier, number>;
}

/** Unresolved findings, accepted ones included, as the list counts them with no filter. */
export async function tierTotals(tx: OrgTx, tool?: Tool): Promise<Record<Tier, number>> {
  const rows = await tx.db
    .selectFrom('flaws')
    .select(['tier', sql<number>`sum(${HELD})`.as('count')])
    .where((eb) => eb.and({ org_id: tx.orgId, tool }))
    .groupBy('tier')
    .execute();
  return byTier(rows);
}

export async function recordDailyTiers(tx: OrgTx, tool: Tool, now: Date): Promise<void> {
  await insertRows(
    tx,
    'finding_days',
    [{ day: utcDay(now), tool, tiers: await tierTotals(tx, tool) }],
    sql`on conflict (org_id, day, tool) do update set tiers = excluded.tiers`,
  );
}

export type Movement = Record<'first_seen' | Resolution, number>;

/** Findings first seen, and resolved by each cause, from one UTC day to another, both included. */
export function movementBetween(tx: OrgTx, from: string, to: string): Promise<Movement> {
  const total = <Column extends keyof Movement>(column: Column) =>
    sql<number>`coalesce(sum(${sql.id(column)}), 0)`.as(column);
  return tx.db
    .selectFrom('finding_days')
    .select([total('first_seen'), total('fixed'), total('by_hand'), total('out_of_scope')])
    .where('org_id', '=', tx.orgId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .executeTakeFirstOrThrow();
}
