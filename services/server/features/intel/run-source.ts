import type { Claim } from '@/lib/domain/claim';
import { counted } from '@/lib/domain/counted';
import { SECOND } from '@/lib/domain/time';
import { startOfDay } from '@/lib/domain/zero-day';
import type { Context } from '../../context';
import { vacuumChanged } from '../../db/vacuum';
import type { Rejected } from '../../net/io';
import { readAhead } from '../../net/read-ahead';
import { UpstreamError } from '../../net/upstream-error';
import type { Source, SourceIo, SourcePage } from '../../sources/source';
import { wakeFollowers } from './follow-up';
import { savePlace, saveOutcome, type SourceState } from './source-states';
import { storeRecords, type StoreOptions } from './store-page';
import { Listing } from './withdraw';

const PRINT_EVERY = 15 * SECOND;
const WAKE_EVERY = 10 * SECOND;
/** The numbers of records at which statistics are refreshed. In a run, the number then triples. */
const VACUUM_AT = { inRun: 30_000, afterRun: 5000 };
const MOST_LOGGED = 20;

export function sourceIo({ http, now, config }: Context, signal: AbortSignal): SourceIo {
  return { http, now, signal, keys: { nvd: config.NVD_API_KEY, github: config.GITHUB_TOKEN } };
}

/** One read of one source, from its cursor to its end. */
class Run {
  records = 0;
  rejected = 0;
  private revised = false;
  private printedAt = performance.now();
  private wokenAt = -Infinity;
  private vacuumAt = VACUUM_AT.inRun;
  private readonly listing: Listing;

  constructor(
    private readonly ctx: Context,
    private readonly source: Source,
    private readonly state: SourceState,
    /** When this server first polled any source. */
    private readonly watchingSince: string,
  ) {
    this.listing = new Listing(state);
  }

  /** All of a first read is history, except what has happened since the server began to watch. */
  private readonly isHistoric = ({ kev, report, publishedAt }: Claim): boolean => {
    if (this.state.last_success_at) return false;
    const at = kev ? startOfDay(kev.dateAdded) : (report?.at ?? publishedAt);
    return !at || at <= this.watchingSince || at > this.ctx.now().toISOString();
  };

  async store(page: SourcePage<unknown>, signal: AbortSignal): Promise<void> {
    const { ctx, source } = this;
    const { claims = [], epss = [], listedEverything } = page;
    this.listing.add(claims, page.rejected ?? []);
    this.records += claims.length + epss.length;
    const options = { isHistoric: this.isHistoric, signal };
    const withPlace: StoreOptions = {
      ...options,
      andThen: ({ db, now }) => savePlace(db, source, page, now),
    };
    this.note(await storeRecords(ctx, source.id, page, listedEverything ? options : withPlace));
    if (listedEverything) {
      const dropped = await this.listing.dropped(ctx.db.public);
      this.note(await storeRecords(ctx, source.id, { claims: dropped }, withPlace));
    }

    if (page.progress && performance.now() - this.printedAt > PRINT_EVERY) {
      this.printedAt = performance.now();
      ctx.print(
        `${source.name}: ${Math.floor(page.progress.done * 100)}% (${page.progress.label})`,
      );
    }
    if (performance.now() - this.wokenAt > WAKE_EVERY) await this.wake();
    if (this.records >= this.vacuumAt) {
      this.vacuumAt = this.records * 3;
      await vacuumChanged(ctx.db.engine);
    }
  }

  private note({ revised, rejected }: { revised: boolean; rejected: Rejected[] }): void {
    this.revised ||= revised;
    for (const { ref, reason } of rejected) {
      if (++this.rejected > MOST_LOGGED) continue;
      this.ctx.log.warn(
        { source: this.source.id, ref: ref.slice(0, 200), reason },
        'A record was malformed',
      );
    }
  }

  async wake(): Promise<void> {
    if (!this.revised) return;
    this.revised = false;
    this.wokenAt = performance.now();
    await wakeFollowers(this.ctx);
  }
}

/** Reads a source and records how it went. Only a fault of our own, or a shutdown, is thrown. */
export async function runSource(
  ctx: Context,
  source: Source,
  { state, watchingSince }: { state: SourceState; watchingSince: Date },
  shutdown: AbortSignal,
): Promise<void> {
  const startedAt = ctx.now();
  const ended = new AbortController();
  const signal = AbortSignal.any([shutdown, ended.signal]);
  const run = new Run(ctx, source, state, watchingSince.toISOString());
  const cursor: unknown =
    state.revision === source.revision ? JSON.parse(state.cursor ?? 'null') : null;
  const outcome = () => ({
    startedAt,
    rejected: run.records + run.rejected > 0 ? run.rejected : null,
  });
  try {
    for await (const page of readAhead(source.pull(sourceIo(ctx, signal), cursor)))
      await run.store(page, signal);
    await saveOutcome(ctx, state, outcome());
    if (!state.last_success_at)
      ctx.print(`${source.name}: loaded ${counted(run.records, 'record')}`);
    else if (state.failures > 0) ctx.print(`${source.name}: working again`);
  } catch (error) {
    shutdown.throwIfAborted();
    const upstream = error instanceof UpstreamError ? error : null;
    const message =
      upstream?.message ?? 'It could not be read or stored; the server log has the cause';
    await saveOutcome(ctx, state, {
      ...outcome(),
      failure: { message, throttled: upstream?.kind === 'rate-limited' },
    });
    if (state.failures === 0) ctx.print(`${source.name} is failing: ${message}`);
    if (!upstream) throw error;
    ctx.log.warn({ source: source.id, kind: upstream.kind, reason: message }, 'A source failed');
  } finally {
    // Closes a download that was being read ahead.
    ended.abort();
    if (!shutdown.aborted) await run.wake();
  }
  if (run.records >= VACUUM_AT.afterRun) await vacuumChanged(ctx.db.engine);
}
