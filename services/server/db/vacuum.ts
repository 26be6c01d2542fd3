import type { Engine } from './engine';

/** Tables of which a tenth has changed since their statistics were taken. */
const CHANGED_TABLES = `
  select stats.relid::regclass::text as name
  from pg_stat_user_tables stats join pg_class on pg_class.oid = stats.relid
  where relkind = 'r' and n_mod_since_analyze > 500 + 0.1 * greatest(reltuples, 0)
    and pg_has_role(relowner, 'usage')`;

/**
 * Does what autovacuum would, now, and returns the tables done. The embedded engine has no
 * autovacuum, and after a bulk load a server's comes too late for the next query's plan.
 */
export async function vacuumChanged(engine: Engine): Promise<string[]> {
  const { rows } = await engine.asOwner(async (client) => {
    await client.query('select pg_stat_force_next_flush()');
    return client.query<{ name: string }>(CHANGED_TABLES);
  });
  // One at a time, so that requests get the embedded connection in between.
  for (const { name } of rows) {
    await engine.asOwner((client) => client.query(`vacuum (analyze, skip_locked) ${name}`));
  }
  return rows.map(({ name }) => name);
}
