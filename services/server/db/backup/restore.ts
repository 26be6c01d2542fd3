import { on } from 'node:events';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type pg from 'pg';
import { messageOf, OperatorError } from '../../errors';
import type { Engine } from '../engine';
import { appliedMigrations, applyMigrations, beginSchemaChange } from '../migrate';
import { batch, footer, header, type Counts } from './format';
import { actFor, checkCounts, storedTables, type StoredTable } from './tables';

const NOT_A_BACKUP = 'it is not a whole vuln-intel backup';

async function* linesOf(file: string): AsyncGenerator<unknown, undefined> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    // readline's own iterator would read 1,024 batches ahead.
    const lines = on(createInterface({ input }), 'line', { close: ['close'], highWaterMark: 4 });
    for await (const [line] of lines) yield JSON.parse(line);
  } catch (error) {
    throw new Error(`${NOT_A_BACKUP} (${messageOf(error)})`);
  }
}

async function insertRows(
  client: pg.ClientBase,
  table: StoredTable,
  rows: string[],
): Promise<void> {
  const { name, columns } = table;
  await client.query(
    `insert into ${name} (${columns}) overriding system value
     select ${columns} from unnest($1::public.${name}[])`,
    [rows],
  );
}

async function load(client: pg.ClientBase, lines: AsyncGenerator<unknown>): Promise<Counts> {
  const head = header.safeParse((await lines.next()).value).data;
  if (!head) throw new Error(`${NOT_A_BACKUP}, or comes from a newer release`);
  await applyMigrations(client, head.migrations);

  const tables = await storedTables(client);
  // Migrations seed some rows, and the backup already holds what triggers would derive.
  await client.query(`truncate ${tables.map(({ name }) => name).join(', ')}`);
  const switchTriggers = (verb: string) =>
    client.query(tables.map(({ name }) => `alter table ${name} ${verb} trigger user`).join(';'));
  await switchTriggers('disable');

  let last: unknown;
  for await (last of lines) {
    const part = batch.safeParse(last).data;
    const table = tables.find(({ name }) => name === part?.table);
    if (!part || !table) continue;
    await actFor(client, part.org);
    await insertRows(client, table, part.rows);
  }

  const end = footer.safeParse(last).data;
  if (!end) throw new Error(NOT_A_BACKUP);
  await checkCounts(client, end.counts);
  for (const [name, value] of Object.entries(end.sequences)) {
    await client.query('select setval(quote_ident($1), $2)', [name, value]);
  }
  await client.query('set constraints all immediate');
  await switchTriggers('enable');
  return end.counts;
}

/** Fills an empty database from a backup and migrates it, in one transaction. */
export async function restoreBackup(engine: Engine, file: string): Promise<Counts> {
  try {
    return await engine.asOwner(async (client) => {
      await beginSchemaChange(client);
      if ((await appliedMigrations(client)).length > 0) {
        throw new Error('the database is not empty; use a new DATA_DIR or a new database');
      }
      const counts = await load(client, linesOf(file));
      await applyMigrations(client);
      await client.query('commit');
      return counts;
    });
  } catch (error) {
    throw new OperatorError(`Nothing was restored from ${file}: ${messageOf(error)}`);
  }
}
