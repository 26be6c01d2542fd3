import fs from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freshDatabase } from '@/tests/support/database';
import { dataDirKey } from './data-dir';
import { startEmbedded } from './embedded';

let database, engine, client;
beforeAll(async () => {
  database = await freshDatabase(null);
  engine = await startEmbedded(database.env.DATA_DIR);
  client = new pg.Client({ stream: engine.socket, user: 'postgres' });
  await client.connect();
});
afterAll(async () => {
  await client.end();
  await engine.close();
  await database.drop();
});

test('each commit is flushed to disk', async () => {
  await client.query('create table notes (n int)');
  const before = engine.fsyncCount();
  for (let n = 0; n < 5; n++) await client.query('insert into notes values (1)');
  expect(engine.fsyncCount() - before).toBeGreaterThanOrEqual(5);
});

test('a second engine on the same folder is refused', async () => {
  await expect(startEmbedded(database.env.DATA_DIR)).rejects.toThrow(/DATA_DIR .* is in use/);
});

test('the event loop turns while a query runs', async () => {
  const order: string[] = [];
  const query = client
    .query('select count(*) from generate_series(1, 3000000)')
    .then(() => order.push('query'));
  setTimeout(() => order.push('timer'), 0);
  await query;
  expect(order).toEqual(['timer', 'query']);
});

test('the database and its key are for the owner alone, and the key stays', async () => {
  const { DATA_DIR } = database.env;
  expect(await dataDirKey(DATA_DIR)).toBe(await dataDirKey(DATA_DIR));
  expect((await fs.stat(`${DATA_DIR}/database`)).mode & 0o777).toBe(0o700);
  expect((await fs.stat(`${DATA_DIR}/secret.key`)).mode & 0o777).toBe(0o600);
});
