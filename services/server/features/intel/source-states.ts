import { sql, type Selectable } from 'kysely';
import type { SourceStatus } from '@/lib/contract/sources';
import { sourceKind, staleAfterDays, statusOfSource } from '@/lib/domain/source-status';
import { MINUTE, SECOND, shift } from '@/lib/domain/time';
import type { SourceId } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { PublicDb } from '../../db/database';
import { toJson } from '../../db/json';
import type { IntelTables } from '../../db/tables/intel';
import { SOURCES } from '../../sources/registry';
import type { Source, SourcePage } from '../../sources/source';

export type SourceState = Selectable<IntelTables['source_states']>;

/** A little short of 15 minutes, or the tick that comes once a minute would make it 16. */
const POLL_EVERY = 15 * MINUTE - 30 * SECOND;
const ERROR_LENGTH = 500;

export function readStates(db: PublicDb): Promise<SourceState[]> {
  return db.selectFrom('source_states').selectAll().execute();
}

/** Makes sources due now. One that is being read is read again afterwards. */
export async function markDue(ctx: Context, ids: readonly SourceId[]): Promise<void> {
  const now = ctx.now();
  await ctx.db.public
    .insertInto('source_states')
    .values(ids.map((id) => ({ id, due_at: now, first_polled_at: now })))
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ due_at: now }))
    .execute();
}

export async function savePlace(
  db: PublicDb,
  source: Source,
  page: SourcePage<unknown>,
  now: Date,
): Promise<void> {
  // A date in the future would keep a dead source looking fresh.
  const newest = page.newestAt ? Math.min(Date.parse(page.newestAt), now.getTime()) : NaN;
  await db
    .updateTable('source_states')
    .set({
      revision: source.revision,
      cursor: JSON.stringify(page.next ?? null),
      ...(newest > 0 && { newest_at: sql`greatest(newest_at, ${new Date(newest)})` }),
      ...(page.progress && {
        progress_label: page.progress.label,
        progress_done: page.progress.done,
      }),
    })
    .where('id', '=', source.id)
    .execute();
}

export type Outcome = {
  startedAt: Date;
  /** Null when the run brought no records. */
  rejected: number | null;
  failure?: { message: string; throttled: boolean };
};

/** Ends a run. One that was interrupted never comes here, so it is still due. */
export async function saveOutcome(
  ctx: Context,
  state: SourceState,
  { startedAt, rejected, failure }: Outcome,
): Promise<void> {
  const now = ctx.now();
  const retryIn = failure?.throttled
    ? POLL_EVERY
    : Math.min(MINUTE * 2 ** state.failures, POLL_EVERY);
  const next = failure ? shift(now, retryIn) : shift(startedAt, POLL_EVERY);
  await ctx.db.public
    .updateTable('source_states')
    .set({
      due_at: sql`case when due_at > ${startedAt} then due_at else ${next} end`,
      rejected_records: rejected ?? undefined,
      progress_label: null,
      progress_done: null,
      ...(failure
        ? {
            error: JSON.parse(toJson(failure.message.slice(0, ERROR_LENGTH))) as string,
            failures: state.failures + 1,
          }
        : { error: null, failures: 0, last_success_at: now }),
    })
    .where('id', '=', state.id)
    .execute();
}

export async function sourceStatuses(db: PublicDb, now: Date): Promise<SourceStatus[]> {
  const states = await readStates(db);
  return SOURCES.map(({ id, name, homepage, credit }) => {
    const state = states.find((row) => row.id === id);
    const health = {
      failed: Boolean(state?.failures),
      hasSucceeded: Boolean(state?.last_success_at),
      quietSince: state?.newest_at ?? state?.first_polled_at ?? now,
    };
    return {
      id,
      name,
      kind: sourceKind(id),
      homepage,
      credit,
      status: statusOfSource(id, health, now),
      lastSuccessAt: state?.last_success_at?.toISOString() ?? null,
      newestAt: state?.newest_at?.toISOString() ?? null,
      error: state?.error ?? null,
      nextPollAt: state?.due_at.toISOString() ?? null,
      staleAfterDays: staleAfterDays(id),
      rejectedRecords: state?.rejected_records ?? 0,
      progress: state?.progress_label
        ? { label: state.progress_label, done: state.progress_done ?? 0 }
        : null,
    };
  });
}
