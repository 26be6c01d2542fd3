import { sql } from 'kysely';
import { counted } from '@/lib/domain/counted';
import { DAY } from '@/lib/domain/time';
import type { Connection, Module } from '../../connectors/connector';
import { CONNECTORS } from '../../connectors/registry';
import { toJson } from '../../db/json';
import { UpstreamError } from '../../net/upstream-error';
import { breadthOf } from '../integrations/connection';
import { askForCompleteReads, updateModule } from '../integrations/modules';
import type { ModuleRow } from '../integrations/state';
import { readModule, type Reading } from './read-module';
import type { Run } from './run-context';
import { keyOf } from './seen';
import { activeAssets, installedBy, retireAssets, sweepSoftware } from './sweep-assets';
import { presentFindings, sweepFindings, type Whereabouts } from './sweep-findings';

/** What a sync reads. `origin` is the vendor's account and region. */
export type Scope = { origin: string; filters: Connection['filters']; watchlist: string[] };

function inScope(run: Run, scope: Scope): (finding: Whereabouts) => boolean {
  const watchlist = new Set(scope.watchlist);
  return ({ origin, retired, isDetection, cveIds }) => {
    if (origin !== scope.origin || retired) return false;
    const watched = cveIds.some((id) => watchlist.has(id));
    // Severity does not count: one that the tool has lowered leaves the read too, still open.
    return isDetection || CONNECTORS[run.tool].covers(scope.filters, { severity: null, watched });
  };
}

async function holdsAnything(run: Run, { id, provides }: Module): Promise<boolean> {
  if (provides === 'assets') return (await activeAssets(run, sql`listed`)).length > 0;
  if (provides === 'sensorBuilds') return false;
  const held = provides === 'findings' ? presentFindings(run, id) : installedBy(run, id);
  return !(await held.next()).done;
}

function isUnreadable({ records, rejected }: Reading): boolean {
  return records === 0 && rejected > 0;
}

/** Lets go of what a complete read no longer holds. */
async function sweep(run: Run, module: Module, scope: Scope, state: ModuleRow, reading: Reading) {
  const wasSeen = (id: string) => reading.ids.has(keyOf(id));
  if (module.provides === 'assets') {
    const gone = (await activeAssets(run, sql`listed`)).filter((id) => !wasSeen(id));
    if (gone.length > 0 || reading.returned)
      await run.write((tx) => askForCompleteReads(tx, run.tool));
    await retireAssets(run, gone);
  }
  if (module.provides === 'findings') {
    const wasInScope = inScope(run, scope);
    await sweepFindings(run, { module: module.id, wasSeen, wasInScope, lastSeen: state.read_at });
  }
  await sweepSoftware(
    run,
    module.id,
    ({ asset_id, software_id }) =>
      reading.unread.has(asset_id) || reading.software.has(keyOf(asset_id, software_id)),
  );
}

/** Reads what changed, and once a day or in a new scope everything. The watermark moves last. */
export async function syncModule(run: Run, module: Module, scope: Scope): Promise<void> {
  const { origin, watchlist } = scope;
  const startedAt = run.ctx.now();
  const isDayOld = (date: Date | null) => !date || startedAt.getTime() - date.getTime() >= DAY;
  const state = await run.write(async (tx) => {
    await updateModule(tx, run.tool, module.id, { progress: toJson({ read: 0, total: null }) });
    return tx.db
      .selectFrom('integration_modules')
      .selectAll()
      .where((eb) => eb.and({ org_id: tx.orgId, tool: run.tool, module: module.id }))
      .executeTakeFirstOrThrow();
  });

  const hasFindings = module.provides === 'findings';
  const scopeKey = hasFindings ? `${origin} ${breadthOf(run.tool, scope.filters)}` : origin;
  const since = module.incremental && state.scope === scopeKey ? state.read_at : null;
  const isComplete =
    !since || state.complete_wanted || state.empty_since !== null || isDayOld(state.complete_at);
  // Half a sweep in a new scope must not be forgotten if the Admin then returns to the old one.
  if (state.scope !== scopeKey)
    await run.write((tx) => updateModule(tx, run.tool, module.id, { scope: null }));
  const owner = {
    orgId: run.orgId,
    tool: run.tool,
    module: module.id,
    origin,
    isFirstRead: !state.read_at,
  };
  const asked = new Set(state.watched);
  const request = { watchlist, newlyWatched: watchlist.filter((id) => !asked.has(id)) };
  const done = {
    status: 'ok',
    error: null,
    progress: null,
    read_at: startedAt,
    watched: hasFindings ? watchlist : [],
  } as const;

  // Changes come first even on the day of a complete read: only they say why a finding closed.
  const changes =
    since && (hasFindings || !isComplete)
      ? await readModule(run, module, owner, { ...request, since })
      : null;
  if (!isComplete) {
    const rejected = changes?.rejected || state.rejected;
    const doubt = changes && isUnreadable(changes) && { complete_wanted: true };
    return run.write((tx) =>
      updateModule(tx, run.tool, module.id, { ...done, rejected, ...doubt }),
    );
  }

  const reading = await readModule(run, module, owner, { ...request, since: null });
  // Sensor builds are not counted as records, and the fleet has an estimate without them.
  if (module.provides !== 'sensorBuilds' && isUnreadable(reading)) {
    const sent = `${module.label} sent ${counted(reading.rejected, 'record')}`;
    throw new UpstreamError('bad-response', `${sent}, and none could be read`);
  }
  // A tool that has lost its data also answers with nothing, so that is believed only a day later.
  const isDoubtful = reading.records === 0 && (await holdsAnything(run, module));
  const emptySince = isDoubtful ? (state.empty_since ?? startedAt) : null;
  const isBelieved = isDayOld(emptySince);
  if (isBelieved && !reading.hasNameless) await sweep(run, module, scope, state, reading);

  await run.write(async (tx) => {
    await updateModule(tx, run.tool, module.id, {
      ...done,
      scope: scopeKey,
      complete_at: startedAt,
      complete_wanted: false,
      empty_since: isBelieved ? null : emptySince,
      size: reading.records,
      rejected: reading.rejected,
    });
  });
}
