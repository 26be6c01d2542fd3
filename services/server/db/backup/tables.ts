import type pg from 'pg';

export type StoredTable = {
  /** Quoted where it needs to be, as are `columns`. */
  name: string;
  /** Those that an insert can set. */
  columns: string;
  tenant: boolean;
  parents: string[];
};

const TABLES = `
  select c.oid::regclass::text as name, c.relrowsecurity as tenant,
    (select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
      where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
    array(select confrelid::regclass::text from pg_constraint
      where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as parents
  from pg_class c
  where relkind = 'r' and relnamespace = 'public'::regnamespace
    and relname not in ('migrations', 'leases')
  order by relname`;

/** Every table that holds data, from the catalog, each after the tables that it refers to. */
export async function storedTables(client: pg.ClientBase): Promise<StoredTable[]> {
  const { rows } = await client.query<StoredTable>(TABLES);
  const ordered = new Set<StoredTable>();
  const add = (table: StoredTable) => {
    rows.filter(({ name }) => table.parents.includes(name)).forEach(add);
    ordered.add(table);
  };
  rows.forEach(add);
  return [...ordered];
}

/** Forced policies bind the tables' owner too, so tenant rows are reached one organization at a time. */
export async function actFor(client: pg.ClientBase, org: string | null): Promise<void> {
  await client.query(`select set_config('app.org_id', $1, true)`, [org ?? '']);
}

/** The `from` clause of each part of a table, with the session set to see that part. */
export async function* partsOf(
  client: pg.ClientBase,
  table: StoredTable,
): AsyncGenerator<{ org: string | null; from: string }> {
  if (!table.tenant) return yield { org: null, from: `${table.name} stored` };
  const { rows } = await client.query<{ id: string }>('select id from organizations order by id');
  for (const { id } of rows) {
    await actFor(client, id);
    yield { org: id, from: `${table.name} stored where org_id = current_org()` };
  }
}

/** Fails unless each table holds the number of rows in `expected`. */
export async function checkCounts(
  client: pg.ClientBase,
  expected: Record<string, number>,
): Promise<void> {
  for (const table of await storedTables(client)) {
    let held = 0;
    for await (const { from } of partsOf(client, table)) {
      const { rows } = await client.query<{ count: number }>(`select count(*) from ${from}`);
      held += rows[0]?.count ?? 0;
    }
    if (held !== expected[table.name]) {
      throw new Error(`${table.name} has ${held} rows, and the backup ${expected[table.name]}`);
    }
  }
}
