import { sql } from 'kysely';
import { Duration } from 'luxon';
import { HOUR, MINUTE, SECOND, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import { identityOf, type IdentityDb } from '../../db/identity';
import { ApiError } from '../../errors';
import { sha256 } from './keys';

/** At most `max` uses in a window that opens with the first. Counted in the database, for all processes. */
export type Limit = { name: string; max: number; windowMs: number; refusal: string };

/** A limit, and whom it is counted for. */
type Budget = [limit: Limit, subject: string];

const keyOf = ([limit, subject]: Budget) => `${limit.name}:${sha256(subject)}`;

/** Counts one use. Gives the milliseconds to wait, or 0 when the use is within the limit. */
async function count(db: IdentityDb, now: Date, budget: Budget): Promise<number> {
  const [{ max, windowMs }] = budget;
  const open = sql`rate_limits.resets_at > ${now}`;
  const { hits, resets_at } = await db
    .insertInto('rate_limits')
    .values({ key: keyOf(budget), hits: 1, resets_at: shift(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        hits: sql`case when ${open} then rate_limits.hits + 1 else 1 end`,
        resets_at: sql`case when ${open} then rate_limits.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['hits', 'resets_at'])
    .executeTakeFirstOrThrow();
  return hits > max ? resets_at.getTime() - now.getTime() : 0;
}

export function rateLimited(refusal: string, waitMs: number): ApiError {
  const wait =
    waitMs > 2 * HOUR
      ? { hours: Math.ceil(waitMs / HOUR) }
      : { minutes: Math.ceil(waitMs / MINUTE) };
  const words = Duration.fromObject(wait, { locale: 'en' }).toHuman();
  return new ApiError(
    'rate_limited',
    `${refusal}. Try again in ${words}.`,
    Math.ceil(waitMs / SECOND),
  );
}

/** Takes one use from every budget, or from none and refuses. Not for use inside a transaction. */
export async function spend(ctx: Context, ...budgets: Budget[]): Promise<void> {
  await identityOf(ctx.db)
    .transaction()
    .execute(async (trx) => {
      for (const budget of budgets) {
        const waitMs = await count(trx, ctx.now(), budget);
        if (waitMs > 0) throw rateLimited(budget[0].refusal, waitMs);
      }
    });
}

/** Counts a use without refusing it. */
export async function tally(ctx: Context, budget: Budget): Promise<void> {
  await count(identityOf(ctx.db), ctx.now(), budget);
}

export async function isSpent(ctx: Context, budget: Budget): Promise<boolean> {
  const row = await identityOf(ctx.db)
    .selectFrom('rate_limits')
    .select('hits')
    .where('key', '=', keyOf(budget))
    .where('resets_at', '>', ctx.now())
    .executeTakeFirst();
  return (row?.hits ?? 0) >= budget[0].max;
}

/** Gives one use back. */
export async function refund(ctx: Context, budget: Budget): Promise<void> {
  await identityOf(ctx.db)
    .updateTable('rate_limits')
    .set({ hits: sql`greatest(hits - 1, 0)` })
    .where('key', '=', keyOf(budget))
    .execute();
}

/** Gives every use back. */
export async function refill(ctx: Context, budget: Budget): Promise<void> {
  await identityOf(ctx.db).deleteFrom('rate_limits').where('key', '=', keyOf(budget)).execute();
}
