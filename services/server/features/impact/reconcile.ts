import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { lockFindings } from '../findings/lock';
import { retier } from '../findings/retier';
import { currentRevision } from '../intel/read';
import { alertAnnouncements, alertMatches, hasAlertsWaiting } from '../notifications/alerts';
import { chunksOf } from '../sync/chunks';

import {
  expiredZeroDays,
  namedSince,
  nextRecounts,
  noLongerWatched,
  watchedSince,
} from './changes';
import { recount, refreshBadges } from './matches';
import { followInventory, readProgress, saveProgress, type Progress } from './progress';
import { RULES, withRecords, type WatchedCve } from './records';
import { matchCves, matchNewSoftware } from './software';

/** How much one transaction takes on. The embedded engine serves nobody else meanwhile. */
const BATCHES = {
  embedded: { cves: 25, software: 200, tiers: 300, countedAssets: 5_000 },
  server: { cves: 100, software: 2_000, tiers: 5_000, countedAssets: 50_000 },
};
const MOST_RECOUNTS_AT_ONCE = 50;

/**
 * A key beside the organizations', which starts the syncs that ask tools about newly watched CVEs.
 * It queues behind them all, so that one organization's sync does not delay another's alert.
 */
export const ASK_TOOLS = 'ask-tools';

/** The CVEs that wait to be counted again. Current zero-days are the urgent ones. */
type Recounts = 'urgent' | 'others' | 'none';

type Run = {
  ctx: Context;
  progress: Progress;
  batch: (typeof BATCHES)['server'];
  /** One transaction under the organization's write lock. */
  step<T>(work: (tx: OrgTx) => Promise<T>): Promise<T>;
};

export async function needsReconciling(tx: OrgTx, now: Date): Promise<boolean> {
  const progress = await readProgress(tx);
  if (progress.revision < progress.latestRevision) return true;
  if (progress.hasNewSoftware || progress.inventoryChanged || progress.hasRecounts) return true;
  return (await expiredZeroDays(tx, now)).length > 0 || hasAlertsWaiting(tx, now);
}

async function matchChangedCves(
  { ctx, batch, step }: Run,
  changed: WatchedCve[],
  dropped: string[],
): Promise<void> {
  for (const cves of chunksOf(changed, batch.cves)) {
    const records = await withRecords(ctx.db, cves);
    await step((tx) => matchCves(tx, records, ctx.now()));
  }
  const empty = dropped.map((id) => ({
    id,
    revision: 0,
    currentZeroDay: false,
    listed: [],
    keys: [],
  }));
  for (const cves of chunksOf(empty, batch.cves))
    await step((tx) => matchCves(tx, cves, ctx.now()));
}

async function resolveNewSoftware({ ctx, progress, batch, step }: Run): Promise<void> {
  const cves = await withRecords(ctx.db, await step((tx) => watchedSince(tx, -1, ctx.now())));
  let afterId: number | null = progress.softwareId;
  while (afterId !== null) {
    const next = { afterId, limit: batch.software };
    afterId = await step(async (tx): Promise<number | null> => {
      const lastId = await matchNewSoftware(tx, next, cves, ctx.now());
      if (lastId !== null) await saveProgress(tx, { software_id: lastId, rules: RULES });
      return lastId;
    });
  }
}

/** Counts the next few CVEs again, and says what is left. */
function recountNext({ ctx, batch, step }: Run, inventoriedAssets: number): Promise<Recounts> {
  const limit = Math.min(
    MOST_RECOUNTS_AT_ONCE,
    Math.ceil(batch.countedAssets / (inventoriedAssets + 1)),
  );
  return step(async (tx) => {
    const waiting = await nextRecounts(tx, ctx.now(), limit + 1);
    const now = waiting.slice(0, limit);
    await recount(
      tx,
      now.map(({ id }) => id),
      ctx.now(),
    );
    if (now.some(({ urgent }) => urgent)) await alertMatches(ctx, tx);
    const next = waiting[limit];
    return !next ? 'none' : next.urgent ? 'urgent' : 'others';
  });
}

/**
 * Brings one organization's matches, tiers and alerts up to date with the CVEs and its inventory.
 * Every step can be repeated and the cursor moves last, so a crash loses and doubles nothing.
 */
export async function reconcileOrg(
  ctx: Context,
  orgId: string,
  signal: AbortSignal,
): Promise<void> {
  const step: Run['step'] = (work) => {
    signal.throwIfAborted();
    return ctx.db.withOrg(orgId, async (tx) => {
      await lockFindings(tx);
      return work(tx);
    });
  };
  // Under the lock, so that a finding stored after this is rated by the latest revision or a newer one.
  const { progress, changed, dropped, named } = await step(async (tx) => {
    const progress = await readProgress(tx);
    const { revision, latestRevision, hasSoftware } = progress;
    const moved = revision < latestRevision;
    const changed =
      moved && progress.softwareId > 0 ? await watchedSince(tx, revision, ctx.now()) : [];
    return {
      progress,
      changed: hasSoftware ? [...changed, ...(await expiredZeroDays(tx, ctx.now()))] : [],
      dropped: moved && hasSoftware ? await noLongerWatched(tx) : [],
      named: moved ? await namedSince(tx, revision) : [],
    };
  });
  const run = {
    ctx,
    progress,
    step,
    batch: BATCHES[ctx.db.engine.embedded ? 'embedded' : 'server'],
  };

  const { hasNewSoftware, inventoryChanged, hasRecounts } = progress;
  const mayRecount =
    changed.length + dropped.length > 0 || hasNewSoftware || inventoryChanged || hasRecounts;
  await matchChangedCves(run, changed, dropped);
  if (hasNewSoftware) await resolveNewSoftware(run);
  const inventoriedAssets = inventoryChanged
    ? await step(followInventory)
    : progress.inventoriedAssets;
  let left: Recounts = mayRecount ? 'urgent' : 'none';
  while (left === 'urgent') left = await recountNext(run, inventoriedAssets);
  for (const ids of chunksOf(named, run.batch.tiers)) {
    await step(async (tx) => {
      await retier(tx, ids);
      await refreshBadges(tx, ids, ctx.now());
    });
  }
  // The other recounts give way to a new revision, which may hold a zero-day.
  while (left !== 'none' && (await currentRevision(ctx.db.public)) === progress.latestRevision)
    left = await recountNext(run, inventoriedAssets);

  await step(async (tx) => {
    await alertAnnouncements(ctx, tx, progress.revision);
    await alertMatches(ctx, tx);
    await saveProgress(tx, {
      revision: progress.latestRevision,
      checked_inventory: progress.inventoryRevision,
      checked_at: ctx.now(),
    });
  });
  if (left !== 'none') await ctx.queue.wake('reconcile', [orgId]);
  if (ctx.mailer) await ctx.queue.wake('deliver', [orgId]);
  if (progress.revision < progress.latestRevision) await ctx.queue.wake('reconcile', [ASK_TOOLS]);
}
