import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { messageOf, OperatorError } from '../errors';
import { startEmbedded } from './embedded';

/** The role under which every connection serves. It owns no table and cannot bypass a policy. */
export const APP_ROLE = 'vuln_intel_app';

const POOL_SIZE = 16;
const SESSION_SETTINGS = `set time zone 'UTC'; set jit = off; set random_page_cost = 1.1`;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, (day) => day);

/** The embedded database or a PostgreSQL server, behind the same driver. */
export type Engine = {
  embedded: boolean;
  /** Connections under `APP_ROLE`. The embedded engine has one, so never ask for two at once. */
  pool: pg.Pool;
  /** Runs `work` with the rights of the tables' owner: for migrations, vacuum and restore. */
  asOwner<T>(work: (client: pg.PoolClient) => Promise<T>): Promise<T>;
  close(): Promise<void>;
};

async function createAppRole(client: pg.Client): Promise<void> {
  await client.query(`
    reset role;
    do $$ begin
      if not exists (select from pg_roles where rolname = '${APP_ROLE}') then
        create role ${APP_ROLE} nologin;
      end if;
      if not pg_has_role('${APP_ROLE}', 'member')
        or (current_setting('server_version_num')::int >= 160000 and not pg_has_role('${APP_ROLE}', 'set')) then
        grant ${APP_ROLE} to current_user;
      end if;
    -- Another process did the same at this moment.
    exception when duplicate_object or unique_violation then null;
    when insufficient_privilege then
      raise 'have a superuser run: create role ${APP_ROLE} nologin; grant ${APP_ROLE} to %;', quote_ident(current_user);
    end $$`);
  const { rows } = await client.query<{ unsafe: boolean }>(
    'select rolsuper or rolbypassrls as unsafe from pg_roles where rolname = $1',
    [APP_ROLE],
  );
  if (rows[0]?.unsafe) throw new Error(`the role ${APP_ROLE} must not be SUPERUSER or BYPASSRLS`);
}

export async function openEngine(
  config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Logger,
): Promise<Engine> {
  const embedded = config.DATABASE_URL ? null : await startEmbedded(config.DATA_DIR);
  const connection: pg.PoolConfig = embedded
    ? {
        stream: embedded.socket,
        user: 'postgres',
        database: 'postgres',
        ssl: false,
        max: 1,
        idleTimeoutMillis: 0,
      }
    : { connectionString: config.DATABASE_URL, max: POOL_SIZE, connectionTimeoutMillis: 30_000 };

  const first = new pg.Client(connection);
  try {
    await first.connect();
    await createAppRole(first);
  } catch (error) {
    await embedded?.close();
    throw new OperatorError(
      `${embedded ? 'DATA_DIR' : 'DATABASE_URL'} cannot be used: ${messageOf(error)}`,
    );
  } finally {
    await first.end();
  }

  const onLost = (err: Error) => log.warn({ err }, 'A database connection was lost');
  const pool = new pg.Pool({
    ...connection,
    types,
    async onConnect(client) {
      client.on('error', onLost);
      // The embedded session outlives its connections, and may be inside a transaction.
      if (embedded) await client.query('rollback');
      await client.query(`set role ${APP_ROLE}; ${SESSION_SETTINGS}`);
    },
  });
  // Each connection logs its own loss.
  pool.on('error', () => {});

  return {
    embedded: embedded !== null,
    pool,
    async asOwner(work) {
      const client = await pool.connect();
      try {
        await client.query('reset role');
        return await work(client);
      } finally {
        // Closed instead of returned, so that no request can inherit the owner's rights.
        client.release(true);
      }
    },
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
}
