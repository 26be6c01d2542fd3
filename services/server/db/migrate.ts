import { OperatorError } from '../errors';
import { APP_ROLE, type Engine } from './engine';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK = 7_000_001;

/** Applies the missing migrations in one transaction. Processes that start together take turns. */
export async function migrate(engine: Engine): Promise<void> {
  await engine.asOwner(async (client) => {
    await client.query(`
      begin;
      select pg_advisory_xact_lock(${MIGRATION_LOCK});
      create table if not exists migrations (name text primary key)`);
    const { rows } = await client.query<{ name: string }>('select name from migrations');
    const applied = rows.map((row) => row.name);
    const unknown = applied.find((name) => !(name in MIGRATIONS));
    if (unknown) {
      throw new OperatorError(
        `This database was written by a newer release (migration ${unknown}). Upgrade vuln-intel.`,
      );
    }
    const missing = Object.entries(MIGRATIONS).filter(([name]) => !applied.includes(name));
    for (const [name, statements] of missing) {
      await client.query(statements);
      await client.query('insert into migrations values ($1)', [name]);
    }
    if (missing.length > 0) {
      await client.query(`
        grant select, insert, update, delete on all tables in schema public to ${APP_ROLE};
        grant usage on all sequences in schema public to ${APP_ROLE};
        revoke insert, update, delete on migrations from ${APP_ROLE}`);
    }
    await client.query('commit');
  });
}
