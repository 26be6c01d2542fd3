import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '@/tests/support/server';
import { APP_ROLE } from './engine';
import { withLease } from './lease';
import { vacuumChanged } from './vacuum';

let server, engine;
beforeAll(async () => {
  server = await startServer();
  engine = server.ctx.db.engine;
});
afterAll(() => server.close());

const currentUser = async () =>
  (await engine.pool.query('select current_user')).rows[0].current_user;

test('connections serve under the application role, also after work as the owner has failed', async () => {
  expect(await currentUser()).toBe(APP_ROLE);
  await expect(engine.asOwner((client) => client.query('begin; select 1/0'))).rejects.toThrow(
    'division',
  );
  expect(await currentUser()).toBe(APP_ROLE);
});

test('replies stay with their queries when failures and transactions interleave', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 60 }, (_, n) =>
      server.ctx.db.public.transaction().execute(async (trx) => {
        const { rows } = await sql`select ${n}::int + 0 / ${n % 3}::int as n`.execute(trx);
        return rows[0].n;
      }),
    ),
  );
  expect(results.map((result) => result.value ?? null)).toEqual(
    results.map((_, n) => (n % 3 ? n : null)),
  );
});

test('a reply of several megabytes arrives whole', async () => {
  const { rows } = await engine.pool.query(
    `select repeat($1, 1000) as text from generate_series(1, 5000)`,
    ['é'],
  );
  expect(rows).toHaveLength(5000);
  expect(rows[4999].text).toBe('é'.repeat(1000));
});

test('a table that has changed much is vacuumed once', async () => {
  await engine.pool.query(`
    insert into leases select 'old' || n, gen_random_uuid(), now() from generate_series(1, 2000) n;
    delete from leases;
    select pg_stat_force_next_flush()`);
  expect(await vacuumChanged(engine)).toContain('leases');
  expect(await vacuumChanged(engine)).not.toContain('leases');
});

test('a lease has one holder, and a crashed holder loses it', async () => {
  const take = () => withLease(engine, 'job', async () => {});
  await withLease(engine, 'job', async () => expect(await take()).toBe(false));
  await engine.pool.query(
    `insert into leases values ('job', gen_random_uuid(), now() - interval '1 second')`,
  );
  expect(await take()).toBe(true);
});
