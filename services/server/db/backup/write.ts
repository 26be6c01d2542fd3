import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type pg from 'pg';
import { messageOf, OperatorError } from '../../errors';
import type { Engine } from '../engine';
import { appliedMigrations } from '../migrate';
import type { Counts, Line } from './format';
import { checkCounts, partsOf, storedTables } from './tables';

/** A logo is about 2 MB as text, and a CVE's claims seldom pass 100 KB. */
const BATCH_ROWS = 500;

async function* snapshot(client: pg.ClientBase, counts: Counts): AsyncGenerator<Line> {
  await client.query('begin isolation level repeatable read read only');
  const migrations = await appliedMigrations(client);
  if (migrations.length === 0)
    throw new Error('the database is empty; check DATA_DIR or DATABASE_URL');
  yield { format: 'vuln-intel-backup', version: 1, migrations };

  for (const table of await storedTables(client)) {
    let count = 0;
    for await (const { org, from } of partsOf(client, table)) {
      await client.query(`declare part cursor for select (stored.*)::text as literal from ${from}`);
      for (;;) {
        const { rows } = await client.query<{ literal: string }>(`fetch ${BATCH_ROWS} from part`);
        if (rows.length === 0) break;
        count += rows.length;
        yield { table: table.name, org, rows: rows.map(({ literal }) => literal) };
      }
      await client.query('close part');
    }
    counts[table.name] = count;
  }
  await checkCounts(client, counts);

  const sequences = await client.query<{ name: string; value: string }>(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  await client.query('commit');
  yield {
    counts,
    sequences: Object.fromEntries(sequences.rows.map(({ name, value }) => [name, value])),
  };
}

/** Writes one consistent snapshot of every table. `file` is replaced only by a whole backup. */
export async function writeBackup(engine: Engine, file: string): Promise<Counts> {
  const draft = `${file}.partial`;
  const counts: Counts = {};
  try {
    await engine.asOwner((client) =>
      pipeline(
        async function* () {
          for await (const line of snapshot(client, counts)) yield `${JSON.stringify(line)}\n`;
        },
        createGzip({ level: 3 }),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      ),
    );
    await fs.rename(draft, file);
    return counts;
  } catch (error) {
    await fs.rm(draft, { force: true });
    throw new OperatorError(`No backup was written to ${file}: ${messageOf(error)}`);
  }
}
