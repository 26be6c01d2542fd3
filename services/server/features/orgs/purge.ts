import { sql } from 'kysely';
import type { Context } from '../../context';
import { storedTables } from '../../db/backup/tables';
import { identityOf, type IdentityDb } from '../../db/identity';

/** The embedded engine serves nobody else during a batch, so its batches are short. */
const BATCH_ROWS = { embedded: 500, server: 10_000 };

type Key = (string | number)[];

export async function deletedOrgIds(ctx: Context): Promise<string[]> {
  const rows = await identityOf(ctx.db)
    .selectFrom('organizations')
    .select('id')
    .where('deleted_at', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}

/** From the catalog, so that a table added later is covered. Children come before their parents. */
async function tablesWithOrgRows({ db }: Context): Promise<string[]> {
  const client = await db.engine.pool.connect();
  const tables = await storedTables(client).finally(() => client.release());
  return tables
    .filter(({ columns }) => columns.split(', ').includes('org_id'))
    .map(({ name }) => name)
    .reverse();
}

/** The primary key's columns, apart from the organization. */
async function keyOf(db: IdentityDb, table: string): Promise<string[]> {
  const { rows } = await sql<{ attname: string }>`
    select attname from pg_constraint
      join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where conrelid = ${table}::regclass and contype = 'p' and attname <> 'org_id'
    order by array_position(conkey, attnum)`.execute(db);
  return rows.map(({ attname }) => attname);
}

/** Walks the primary key, because starting over each time would step through every deleted row. */
async function purgeTable(
  ctx: Context,
  table: string,
  orgId: string,
  signal: AbortSignal,
): Promise<void> {
  const db = identityOf(ctx.db);
  const size = BATCH_ROWS[ctx.db.engine.embedded ? 'embedded' : 'server'];
  const columns = await keyOf(db, table);
  const key = sql.join((columns.length > 0 ? columns : ['org_id']).map((name) => sql.id(name)));

  /** Gives the last key deleted, when rows may be left. */
  async function deleteBatch(trx: IdentityDb, after?: Key): Promise<Key | undefined> {
    // `withOrg` refuses a deleted organization. With stale statistics each batch might sort the table.
    await sql`select set_config('app.org_id', ${orgId}, true), set_config('enable_sort', 'off', true)`.execute(
      trx,
    );
    const { rows } = await sql<{ last: Key }>`
      with batch as (
        select ctid as place, ${key} from ${sql.raw(table)}
        where org_id = ${orgId} ${after ? sql`and (${key}) > (${sql.join(after)})` : sql``}
        order by ${key} limit ${size}
      ), deleted as (
        delete from ${sql.raw(table)} where ctid = any(array(select place from batch))
      )
      select json_build_array(${key}) as last from batch offset ${size - 1}`.execute(trx);
    return rows[0]?.last;
  }

  let after: Key | undefined;
  do {
    signal.throwIfAborted();
    after = await db.transaction().execute((trx) => deleteBatch(trx, after));
  } while (after);
}

/**
 * Removes every row of a deleted organization, and last its own. Should a transaction from before
 * the deletion add a row meanwhile, a foreign key stops the purge and the next run finishes it.
 */
export async function purgeOrg(ctx: Context, orgId: string, signal: AbortSignal): Promise<void> {
  if (!(await deletedOrgIds(ctx)).includes(orgId)) return;
  for (const table of await tablesWithOrgRows(ctx)) await purgeTable(ctx, table, orgId, signal);
  await identityOf(ctx.db).deleteFrom('organizations').where('id', '=', orgId).execute();
  ctx.log.info({ orgId }, 'A deleted organization was purged');
}
