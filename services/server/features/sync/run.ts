import { MINUTE, shift } from '@/lib/domain/time';
import type { Tool } from '@/lib/domain/vocabulary';
import type { Module } from '../../connectors/connector';
import { CONNECTORS } from '../../connectors/registry';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { lockFindings } from '../findings/lock';
import { recordDailyTiers } from '../findings/totals';
import { snapshotFleet } from '../fleet/snapshot';
import { connectionOf, failureOf } from '../integrations/connection';
import {
  failedModule,
  healthOf,
  registerModules,
  updateIntegration,
  updateModule,
  type Failure,
} from '../integrations/modules';
import type { IntegrationRow } from '../integrations/state';
import { watchlist as readWatchlist } from '../intel/read';
import { closeRemoved } from './removal';
import { createRun, Superseded, type Run } from './run-context';
import { unlessOrgDeleted } from '../orgs/each-org';
import { digestOf, isDue } from './schedule';
import { retireIdleAssets } from './sweep-assets';
import { recountChanged } from './sweep-findings';
import { syncModule, type Scope } from './sync-module';

const INTERVAL = 30 * MINUTE;
const OWN_FAULT: Failure = {
  kind: 'unavailable',
  message: 'The sync stopped on an error in this server. Its log has the cause.',
};

/** Marks the sync as running, if it is due. */
function claim(ctx: Context, orgId: string, tool: Tool, watchlist: string[]) {
  return ctx.db.withOrg(orgId, async (tx) => {
    await lockFindings(tx);
    const row = await tx.db
      .selectFrom('integrations')
      .selectAll()
      .where('org_id', '=', orgId)
      .where('tool', '=', tool)
      .executeTakeFirst();
    const digest = digestOf(watchlist);
    if (!row || !isDue(row, ctx.now(), digest)) return null;
    await updateIntegration(tx, tool, {
      running_since: ctx.now(),
      requested: false,
      watchlist_digest: digest,
    });
    await updateModule(tx, tool, null, { progress: null });
    return row;
  });
}

async function attempt(run: Run, module: Module, scope: Scope): Promise<Failure | null> {
  try {
    await syncModule(run, module, scope);
    return null;
  } catch (error) {
    const failure = failureOf(error);
    if (!failure) throw error;
    const columns = { ...failedModule(failure), progress: null };
    await run.write((tx) => updateModule(tx, run.tool, module.id, columns));
    return failure;
  }
}

/** A zero-day that assets still hold is read on after it has ceased to be current. */
async function heldZeroDays(tx: OrgTx, tool: Tool): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('subject_assets')
    .innerJoin('cves', 'cves.id', 'subject')
    .select('subject')
    .where((eb) => eb.and({ org_id: tx.orgId, tool, is_zero_day: true }))
    .execute();
  return rows.map(({ subject }) => subject);
}

async function readTool(run: Run, row: IntegrationRow, watchlist: string[]) {
  const { ctx, tool, signal } = run;
  const io = { http: ctx.http, now: ctx.now, signal };
  const { account, region, modules } = await CONNECTORS[tool].open(io, connectionOf(ctx, row));
  const held = await run.write(async (tx) => {
    await registerModules(tx, tool, modules);
    await updateIntegration(tx, tool, { region });
    return heldZeroDays(tx, tool);
  });

  const scope: Scope = {
    origin: `${account} ${region}`,
    filters: row.filters,
    watchlist: [...new Set([...watchlist, ...held])],
  };
  const outcomes: (Failure | null)[] = [];
  const fleetRead = modules.findLast(({ provides }) => provides === 'sensorBuilds');
  for (const module of modules) {
    outcomes.push(await attempt(run, module, scope));
    if (module === fleetRead) await snapshotFleet(run);
    if (module.provides === 'findings') await recountChanged(run);
  }
  await retireIdleAssets(run, scope.origin);
  return outcomes;
}

function finish(run: Run, row: IntegrationRow, startedAt: Date, outcomes: (Failure | null)[]) {
  const [health, now] = [healthOf(outcomes), run.ctx.now()];
  // A sync that outlasts its interval is not followed by the next at once.
  const next = shift(startedAt, INTERVAL);
  return run.write(async (tx) => {
    await updateIntegration(tx, run.tool, {
      ...health,
      ...(health.status === 'ok' && { last_sync_at: now }),
      // Alerts wait for this, so one module that keeps failing must not hold it back.
      ...(outcomes.includes(null) && { first_synced_at: row.first_synced_at ?? now }),
      running_since: null,
      due_at: next > now ? next : shift(now, INTERVAL),
    });
    await recordDailyTiers(tx, run.tool, now);
  });
}

async function sync(run: Run, row: IntegrationRow, watchlist: string[]): Promise<void> {
  const startedAt = run.ctx.now();
  try {
    await finish(run, row, startedAt, await readTool(run, row, watchlist));
  } catch (error) {
    const failure = failureOf(error);
    // After a shutdown or an Admin's change this throws in turn, and nothing is recorded.
    await run.write((tx) => updateModule(tx, run.tool, null, failedModule(failure ?? OWN_FAULT)));
    await finish(run, row, startedAt, [failure ?? OWN_FAULT]);
    if (!failure) throw error;
  }
}

/** Syncs one organization's tool, if that is due. A tool's failure goes on its card and is not thrown. */
export async function runSync(
  ctx: Context,
  orgId: string,
  tool: Tool,
  signal: AbortSignal,
): Promise<void> {
  await unlessOrgDeleted(async () => {
    const watchlist = await readWatchlist(ctx.db.public, ctx.now());
    const row = await claim(ctx, orgId, tool, watchlist);
    if (!row) return;
    const ended = new AbortController();
    const owner = { orgId, tool, revision: row.revision };
    const run = createRun(ctx, owner, AbortSignal.any([signal, ended.signal]));
    try {
      await (row.status === 'unconfigured' ? closeRemoved(run) : sync(run, row, watchlist));
    } catch (error) {
      if (!(error instanceof Superseded)) throw error;
    } finally {
      // Ends the requests that were made ahead.
      ended.abort();
    }
    await ctx.queue.wake('reconcile', [orgId]);
  });
}
