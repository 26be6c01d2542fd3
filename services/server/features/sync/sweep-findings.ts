import { sql } from 'kysely';
import { afterReport } from '@/lib/domain/finding-lifecycle';
import { recountFlaws } from '../findings/asset-counts';
import { applyChanges, lifeOf, placeOf, TRACKED_COLUMNS } from '../findings/changes';
import { anyOf, PRESENT } from '../findings/sql';
import { chunksOf } from './chunks';
import type { Run } from './run-context';

/** Reading an id costs about this many times less than writing a finding. */
const READS_PER_WRITE = 10;

export type Whereabouts = {
  isDetection: boolean;
  cveIds: string[];
  origin: string;
  retired: boolean;
};

export type Sweep = {
  module: string;
  wasSeen(id: string): boolean;
  /** Whether the read would have held it, had it still been open: only then is it fixed. */
  wasInScope(finding: Whereabouts): boolean;
  /** The last read that did hold it. */
  lastSeen: Date | null;
};

function flawsOf(run: Run, which: { module: string } | { recount: true }) {
  return run.write((tx) =>
    tx.db
      .selectFrom('flaws')
      .select(['id', sql<number>`1 + open + in_progress + accepted + resolved`.as('weight')])
      .where('org_id', '=', tx.orgId)
      .where((eb) => eb.and({ tool: run.tool, ...which }))
      .orderBy('subject')
      .execute()
      .then((flaws) =>
        [...chunksOf(flaws, run.batchSize * READS_PER_WRITE, ({ weight }) => weight)].map((chunk) =>
          chunk.map(({ id }) => id),
        ),
      ),
  );
}

function close(run: Run, sweep: Sweep, ids: string[]): Promise<void> {
  return run.write(async (tx) => {
    const rows = await tx.db
      .selectFrom('findings as f')
      .innerJoin('flaws', (on) =>
        on.on('flaws.org_id', '=', tx.orgId).onRef('flaws.id', '=', 'f.flaw_id'),
      )
      .innerJoin('assets', (on) =>
        on.on('assets.org_id', '=', tx.orgId).onRef('assets.id', '=', 'f.asset_id'),
      )
      .select(TRACKED_COLUMNS.map((column) => `f.${column}` as const))
      .select(['seen_at', 'kind', 'cve_ids', 'origin', 'retired_at'])
      .where('f.org_id', '=', tx.orgId)
      .where('f.id', '=', anyOf(ids))
      .execute();
    const at = run.ctx.now();
    const changes = rows.map((before) => {
      const isFixed = sweep.wasInScope({
        isDetection: before.kind === 'detection',
        cveIds: before.cve_ids,
        origin: before.origin,
        retired: before.retired_at !== null,
      });
      const state = isFixed ? 'fixed' : 'out_of_scope';
      const { cause, ...life } = afterReport(lifeOf(before), { state, changed: false }, at);
      const isLater = sweep.lastSeen && sweep.lastSeen > before.seen_at;
      const columns = { seen_at: isLater ? sweep.lastSeen : before.seen_at, ...placeOf(before) };
      return { before, columns, life, cause, at };
    });
    await applyChanges(tx, run.tool, at, changes);
  });
}

/** The module's findings that the tool has not closed, some thousands at a time. */
export async function* presentFindings(run: Run, module: string): AsyncGenerator<string[]> {
  for (const flawIds of await flawsOf(run, { module })) {
    const rows = await run.write((tx) =>
      tx.db
        .selectFrom(sql<{ id: string }>`(select unnest(${flawIds}::uuid[]) as id)`.as('flaw'))
        .crossJoinLateral((eb) =>
          eb
            .selectFrom('findings')
            .select('findings.id')
            .where('org_id', '=', tx.orgId)
            .whereRef('flaw_id', '=', 'flaw.id')
            .where('state', '=', anyOf(PRESENT))
            .offset(0)
            .as('held'),
        )
        .select('held.id')
        .execute(),
    );
    if (rows.length > 0) yield rows.map(({ id }) => id);
  }
}

/** Resolves the findings that a complete read no longer holds. */
export async function sweepFindings(run: Run, sweep: Sweep): Promise<void> {
  for await (const ids of presentFindings(run, sweep.module)) {
    const gone = ids.filter((id) => !sweep.wasSeen(id));
    for (const chunk of chunksOf(gone, run.batchSize)) await close(run, sweep, chunk);
  }
}

/** Counts the assets of every flaw whose findings have changed. */
export async function recountChanged(run: Run): Promise<void> {
  for (const flawIds of await flawsOf(run, { recount: true }))
    await run.write((tx) => recountFlaws(tx, run.tool, run.ctx.now(), flawIds));
}
