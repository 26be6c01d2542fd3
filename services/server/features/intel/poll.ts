import type { SourceStatus } from '@/lib/contract/sources';
import { CORE_SOURCE_IDS } from '@/lib/domain/source-status';
import { SOURCE_IDS, type SourceId } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import { SOURCES } from '../../sources/registry';
import { sourceOf } from './source-of';
import { dueLookups, runLookups } from './lookups';
import { runSource } from './run-source';
import { markDue, readStates, sourceStatuses } from './source-states';

/** The key under which single records are fetched. The other keys are source ids. */
const LOOKUP_KEY = 'lookup';

const IN_ORDER = [...new Set([...CORE_SOURCE_IDS, ...SOURCES.map(({ id }) => id)])];

/** One for each key, so that a slow source delays no other. */
export const POLL_CONCURRENCY = SOURCE_IDS.length + 1;

const lookupKeys = async (ctx: Context) =>
  (await dueLookups(ctx, 1)).length > 0 ? [LOOKUP_KEY] : [];

export async function duePolls(ctx: Context): Promise<string[]> {
  const states = await readStates(ctx.db.public);
  const now = ctx.now();
  const due = IN_ORDER.filter(
    (id) => !states.some((state) => state.id === id && state.due_at > now),
  );
  return [...due, ...(await lookupKeys(ctx))];
}

export async function runPoll(ctx: Context, key: string, signal: AbortSignal): Promise<void> {
  const id = SOURCE_IDS.find((known) => known === key);
  if (!id) return runLookups(ctx, signal);

  const states = await readStates(ctx.db.public);
  const state = states.find((row) => row.id === id);
  if (!state) {
    await markDue(ctx, [id]);
    return runPoll(ctx, key, signal);
  }
  if (state.due_at > ctx.now()) return;
  const watchingSince = new Date(Math.min(...states.map((row) => row.first_polled_at.getTime())));
  await runSource(ctx, sourceOf(id), { state, watchingSince }, signal);
  await ctx.queue.wake('poll', await lookupKeys(ctx));
}

/** Starts reading these sources, whatever their schedule. */
export async function pollNow(ctx: Context, ids: readonly SourceId[] = SOURCE_IDS): Promise<void> {
  const ordered = IN_ORDER.filter((id) => ids.includes(id));
  await markDue(ctx, ordered);
  await ctx.queue.wake('poll', ordered);
}

/** Those of these sources whose last read failed. */
export async function failedSources(
  ctx: Context,
  ids: readonly SourceId[] = SOURCE_IDS,
): Promise<SourceStatus[]> {
  const statuses = await sourceStatuses(ctx.db.public, ctx.now());
  return statuses.filter(({ id, status }) => status === 'failing' && ids.includes(id));
}
