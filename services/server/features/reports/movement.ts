import { sql } from 'kysely';
import type { ReportFigures } from '@/lib/contract/reports';
import { DAY, shift, utcDay } from '@/lib/domain/time';
import type { OrgTx } from '../../db/database';
import { movementBetween, type Movement } from '../findings/totals';

/** What happened between the last UTC midnight and `instant`. */
async function sinceMidnight(tx: OrgTx, instant: Date): Promise<Partial<Movement>> {
  const within = (column: string) =>
    sql`org_id = ${tx.orgId} and ${sql.id(column)} >= ${new Date(utcDay(instant))} and ${sql.id(column)} < ${instant}`;
  const { rows } = await sql<{ cause: keyof Movement; count: number }>`
    select 'first_seen' as cause, count(*) from findings where ${within('first_seen')}
    union all
    select resolution, count(*) from findings where ${within('resolved_at')} group by resolution`.execute(
    tx.db,
  );
  return Object.fromEntries(rows.map(({ cause, count }) => [cause, count]));
}

/** From `start` up to `end`: the daily totals, which are by UTC day, moved to these two instants. */
export async function readMovement(
  tx: OrgTx,
  start: Date,
  end: Date,
): Promise<ReportFigures['movement']> {
  const days = await movementBetween(tx, utcDay(start), utcDay(shift(end, -DAY)));
  const [early, late] = [await sinceMidnight(tx, start), await sinceMidnight(tx, end)];
  const total = (cause: keyof Movement) => days[cause] - (early[cause] ?? 0) + (late[cause] ?? 0);
  return {
    firstSeen: total('first_seen'),
    fixed: total('fixed'),
    byHand: total('by_hand'),
    outOfScope: total('out_of_scope'),
  };
}
