import type pg from 'pg';
import { OperatorError } from '../errors';
import { APP_ROLE, type Engine } from './engine';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK = 7_000_001;

/** Begins the transaction in which the schema changes. Processes that start together take turns. */
export async function beginSchemaChange(client: pg.ClientBase): Promise<void> {
  await client.query(`begin; select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
}

/** Empty for a database that this product has never written to. */
export async function appliedMigrations(client: pg.ClientBase): Promise<string[]> {
  const table = await client.query(
    `select from pg_tables where schemaname = 'public' and tablename = 'migrations'`,
  );
  if (table.rowCount === 0) return [];
  const { rows } = await client.query<{ name: string }>('select name from migrations order by 1');
  return rows.map((row) => row.name);
}

/** Applies those of `wanted` that are missing; by default, all that this release has. */
export async function applyMigrations(
  client: pg.ClientBase,
  wanted = Object.keys(MIGRATIONS),
): Promise<void> {
  const applied = await appliedMigrations(client);
  const unknown = [...applied, ...wanted].find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw new OperatorError(
      `This data was written by a newer release (migration ${unknown}). Upgrade vuln-intel.`,
    );
  }
  const missing = Object.entries(MIGRATIONS).filter(
    ([name]) => wanted.includes(name) && !applied.includes(name),
  );
  if (missing.length === 0) return;

  await client.query('create table if not exists migrations (name text primary key)');
  for (const [name, statements] of missing) {
    await client.query(statements);
    await client.query('insert into migrations values ($1)', [name]);
  }
  await client.query(`
    grant select, insert, update, delete on all tables in schema public to ${APP_ROLE};
    grant usage on all sequences in schema public to ${APP_ROLE};
    revoke insert, update, delete on migrations from ${APP_ROLE}`);
}

/** Brings the schema up to date, wholly or not at all. */
export async function migrate(engine: Engine): Promise<void> {
  await engine.asOwner(async (client) => {
    await beginSchemaChange(client);
    await applyMigrations(client);
    await client.query('commit');
  });
}
