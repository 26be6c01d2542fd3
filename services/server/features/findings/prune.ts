import { sql } from 'kysely';
import { KEPT_CLOSED } from '@/lib/domain/finding-lifecycle';
import { shift, utcDay } from '@/lib/domain/time';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { activeOrgIds } from '../orgs/directory';
import { unlessOrgDeleted } from '../orgs/each-org';
import { lockFindings } from './lock';
import { anyOf, PRESENT } from './sql';

const BATCH = 1000;

async function dropClosed(tx: OrgTx, before: Date): Promise<number> {
  await lockFindings(tx);
  const { rows } = await sql<{ count: number }>`
    with old as (
      select held.id from flaws f cross join lateral (
        select id from findings
        where org_id = ${tx.orgId} and flaw_id = f.id and status = 'resolved'
          and greatest(resolved_at, seen_at) < ${before} and not state = ${anyOf(PRESENT)}
        offset 0) held
      where f.org_id = ${tx.orgId} and f.resolved > 0 limit ${BATCH}
    ), dropped as (
      delete from findings where org_id = ${tx.orgId} and id = any(array(select id from old))
      returning flaw_id
    )
    update flaws set resolved = resolved - count
    from (select flaw_id, count(*) from dropped group by flaw_id) gone
    where org_id = ${tx.orgId} and id = gone.flaw_id returning count`.execute(tx.db);
  return rows.reduce((sum, { count }) => sum + count, 0);
}

async function dropUnused(tx: OrgTx, before: Date, textsToo: boolean): Promise<void> {
  await lockFindings(tx);
  const org = sql`org_id = ${tx.orgId}`;
  const statements = [
    sql`delete from fleet_snapshots where ${org} and day < ${utcDay(before)}`,
    sql`delete from flaws where ${org} and open + in_progress + accepted + resolved = 0 and not recount`,
    sql`delete from assets where ${org} and retired_at < ${before}
      and not exists (select from findings where ${org} and asset_id = assets.id)`,
  ];
  // Only a read of every finding tells which texts are unused, so that waits until some have gone.
  if (textsToo) {
    statements.push(sql`delete from finding_texts where ${org}
      and not exists (select from findings where ${org} and text_id = finding_texts.id)`);
  }
  for (const statement of statements) await statement.execute(tx.db);
}

/** Drops findings that the tool closed, retired assets and fleet snapshots after 400 days. Daily totals stay. */
export async function pruneFindings(ctx: Context): Promise<void> {
  const before = shift(ctx.now(), -KEPT_CLOSED);
  for (const orgId of await activeOrgIds(ctx)) {
    await unlessOrgDeleted(async () => {
      let batches = 0;
      while (await ctx.db.withOrg(orgId, (tx) => dropClosed(tx, before))) batches++;
      await ctx.db.withOrg(orgId, (tx) => dropUnused(tx, before, batches > 0));
    });
  }
}
