import { setImmediate } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../../context';
import type { Database, PublicDb } from '../../db/database';
import { toJson } from '../../db/json';
import type { IntelTables } from '../../db/tables/intel';

/** One transaction that holds the right to change CVEs. */
export type Write = {
  db: PublicDb;
  now: Date;
  /** The revision that this transaction's changes carry. */
  revision: number;
  /** Set by whoever gives a row that revision. */
  revised: boolean;
};

/** Writers queue here and not on the row lock, where twenty would use up the connections. */
const turns = new WeakMap<Database, LimitFunction>();

/** Runs `work` as the only writer of CVEs, and says whether it made a new revision. */
export function writeIntel(ctx: Context, work: (write: Write) => Promise<void>): Promise<boolean> {
  const turn = turns.get(ctx.db) ?? pLimit(1);
  turns.set(ctx.db, turn);
  return turn(() =>
    ctx.db.public.transaction().execute(async (db) => {
      const last = await db
        .selectFrom('intel_revision')
        .select('revision')
        .forUpdate()
        .executeTakeFirstOrThrow();
      const write = { db, now: ctx.now(), revision: last.revision + 1, revised: false };
      await work(write);
      if (write.revised)
        await db.updateTable('intel_revision').set({ revision: write.revision }).execute();
      return write.revised;
    }),
  );
}

/** `rows` as a relation with the columns of `table`. */
export function rowsOf(table: keyof IntelTables, rows: object[]): RawBuilder<unknown> {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${toJson(rows)}::json)`;
}

/** Adds rows by `id`, and replaces those that differ. */
export function upsert(table: keyof IntelTables, rows: { id: string }[]): RawBuilder<unknown> {
  const columns = Object.keys(rows[0] ?? { id: null });
  const list = (prefix = '') => sql.join(columns.map((column) => sql.ref(prefix + column)));
  return sql`
    insert into ${sql.table(table)} as held (${list()}) select ${list()} from ${rowsOf(table, rows)}
    on conflict (id) do update set (${list()}) = row(${list('excluded.')})
    where row(${list('held.')}) is distinct from row(${list('excluded.')})`;
}

/** Keeps `cve_totals` in step with rows whose groups were `before` and are now `after`. */
export function moveTotals(
  before: { groups: number }[],
  after: { groups: number }[],
): RawBuilder<unknown> {
  const moves = new Map<number, number>();
  for (const { groups } of before) moves.set(groups, (moves.get(groups) ?? 0) - 1);
  for (const { groups } of after) moves.set(groups, (moves.get(groups) ?? 0) + 1);
  const rows = [...moves].map(([groups, total]) => ({ groups, total }));
  return sql`
    insert into cve_totals select * from ${rowsOf('cve_totals', rows)} where total <> 0
    on conflict (groups) do update set total = cve_totals.total + excluded.total`;
}

/** Sends the statements as one. */
export async function executeTogether(
  { db }: Write,
  statements: RawBuilder<unknown>[],
): Promise<void> {
  const parts = statements.map((statement, index) => sql`${sql.id(`s${index}`)} as (${statement})`);
  await sql`with ${sql.join(parts)} select`.execute(db);
}

/** Works out each slice's statements while the database runs those of the slice before. */
export async function executeOverlapped<Slice>(
  write: Write,
  slices: Iterable<Slice>,
  statementsOf: (slice: Slice) => RawBuilder<unknown>[],
): Promise<void> {
  let running: Promise<void> | undefined;
  for (const slice of slices) {
    const statements = statementsOf(slice);
    await running;
    running = executeTogether(write, statements);
    // Lets it reach the socket, and lets requests in. Its failure is met at the next await.
    await Promise.race([running, setImmediate()]);
  }
  await running;
}
