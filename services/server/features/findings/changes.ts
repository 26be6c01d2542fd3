import { sql, type Selectable } from 'kysely';
import {
  resolutionOf,
  RESOLUTIONS,
  statusOf,
  type Cause,
  type Lifecycle,
} from '@/lib/domain/finding-lifecycle';
import { utcDay } from '@/lib/domain/time';
import { FINDING_STATUSES, type Tool } from '@/lib/domain/vocabulary';
import type { OrgTx, TenantTables } from '../../db/database';
import { countAssets } from './asset-counts';
import { insertRows, rowsOf, updateRows } from './sql';

export const TRACKED_COLUMNS = [
  'id',
  'flaw_id',
  'asset_id',
  'first_seen',
  'resolved_at',
  'changes',
  'state',
  'status',
  'chosen',
  'chosen_at',
  'resolution',
] as const;

/** The columns of a finding that its lifecycle and the rollups depend on. */
export type Tracked = Pick<Selectable<TenantTables['findings']>, (typeof TRACKED_COLUMNS)[number]>;

export type Change = {
  before: Tracked | null;
  /** Every change in one call sets the same columns. */
  columns: Pick<Tracked, 'id' | 'flaw_id' | 'asset_id' | 'first_seen'>;
  life: Lifecycle;
  cause: Cause;
  at: Date;
};

type Author = { actor_email: string | null; note: string | null };
const THE_TOOL: Author = { actor_email: null, note: null };
const DAY_COLUMNS = ['first_seen', ...RESOLUTIONS] as const;

export function lifeOf({ state, chosen, chosen_at }: Tracked): Lifecycle {
  return { state, chosen, chosenAt: chosen_at };
}

export function placeOf({ id, flaw_id, asset_id, first_seen }: Tracked): Change['columns'] {
  return { id, flaw_id, asset_id, first_seen };
}

function rowAfter({ before, columns, life, at }: Change, author: Author): Tracked {
  const [status, resolution] = [statusOf(life), resolutionOf(life)];
  const isNews = before && (before.status !== status || before.resolution !== resolution);
  // The spread comes last because V8 takes twenty times as long over one that comes first.
  return {
    state: life.state,
    chosen: life.chosen,
    chosen_at: life.chosenAt,
    status,
    resolution,
    resolved_at: resolution && (before?.resolved_at ?? at),
    changes: (before?.changes ?? 0) + (isNews || author.note ? 1 : 0),
    ...columns,
  };
}

/** Sums by key and column. */
function tally<Column extends string>(columns: readonly Column[]) {
  const zeros = Object.fromEntries(columns.map((name) => [name, 0])) as Record<Column, number>;
  const sums = new Map<string, Record<Column, number>>();
  return {
    sums,
    add(key: string, column: Column, amount: number) {
      const sum = sums.get(key) ?? { ...zeros };
      sum[column] += amount;
      sums.set(key, sum);
    },
  };
}

async function moveTotals(tx: OrgTx, tool: Tool, now: Date, moves: [Tracked | null, Tracked][]) {
  const [flaws, days] = [tally(FINDING_STATUSES), tally(DAY_COLUMNS)];
  const count = (row: Tracked, amount: number) => {
    flaws.add(row.flaw_id, row.status, amount);
    days.add(utcDay(row.first_seen), 'first_seen', amount);
    if (row.resolution && row.resolved_at)
      days.add(utcDay(row.resolved_at), row.resolution, amount);
  };
  for (const [before, after] of moves) {
    if (before) count(before, -1);
    count(after, 1);
  }

  const added = (names: readonly string[], old: string, delta: string) =>
    sql.join(
      names.map((name) => sql`${sql.id(name)} = ${sql.id(old, name)} + ${sql.id(delta, name)}`),
    );
  await insertRows(
    tx,
    'finding_days',
    [...days.sums].flatMap(([day, sum]) =>
      Object.values(sum).some(Boolean) ? { day, tool, ...sum } : [],
    ),
    sql`on conflict (org_id, day, tool) do update set ${added(DAY_COLUMNS, 'finding_days', 'excluded')}`,
  );

  const deltas = [...flaws.sums].map(([id, sum]) => ({ id, ...sum }));
  const { rows } = await sql<{ subjects: string[]; held: number }>`
    with moved as (
      update flaws f set ${added(FINDING_STATUSES, 'f', 'd')}, recount = true
      from ${rowsOf('flaws', deltas)} d where f.org_id = ${tx.orgId} and f.id = d.id
      returning f.cve_ids || f.subject as subjects, f.open + f.in_progress + f.accepted as held,
        d.open + d.in_progress + d.accepted as gained)
    select subjects, held from moved where gained <> 0 and held in (0, gained)`.execute(tx.db);

  // A badge comes and goes at once. Counting assets costs more, and waits for `recountFlaws`.
  const subjects = (held: boolean) =>
    rows.flatMap((row) => (row.held > 0 === held ? row.subjects : []));
  await countAssets(tx, tool, now, subjects(false), subjects(true));
}

/**
 * The one way in which findings are written: rows, history and rollups move together. The caller
 * holds `lockFindings`, and has read each `before` under it.
 */
export async function applyChanges(
  tx: OrgTx,
  tool: Tool,
  now: Date,
  changes: Change[],
  author = THE_TOOL,
): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map((change) => ({ after: rowAfter(change, author), ...change }));
  await insertRows(
    tx,
    'findings',
    rows.flatMap(({ before, after }) => (before ? [] : after)),
  );
  await updateRows(
    tx,
    'findings',
    rows.flatMap(({ before, after }) => (before ? after : [])),
  );
  await insertRows(
    tx,
    'finding_history',
    rows.flatMap(({ before, after: { id, changes: number, status }, cause, at }) =>
      number > (before?.changes ?? 0)
        ? { finding_id: id, number, at, status, cause, ...author }
        : [],
    ),
  );
  await moveTotals(
    tx,
    tool,
    now,
    rows.map(({ before, after }) => [before, after]),
  );
}
