import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_ROLE } from '@/services/server/db/engine';
import type { TestServer } from '../support/server';
import { catalogProblems, rowsOf, tenantTables } from './tables';
import { createTenant, fill, plant, startWithCves } from './tenants';

let server: TestServer;
let a, b, pool;
let tables: string[];
beforeAll(async () => {
  server = await startWithCves();
  pool = server.ctx.db.engine.pool;
  a = await fill(server, await createTenant(server, 'tenant-a', 0));
  b = await fill(server, await createTenant(server, 'tenant-b', 1));
  for (const tenant of [a, b]) await plant(server, tenant);
  tables = await tenantTables(pool);
});
afterAll(() => server.close());

/** Makes each change to the schema in turn, looks at the result, and takes the change back. */
function tryEach(changes: string[], look: (client, index: number) => Promise<unknown>) {
  return server.ctx.db.engine.asOwner(async (client) => {
    for (const [index, change] of changes.entries()) {
      await client.query(`begin; ${change}`);
      await look(client, index).finally(() => client.query('rollback'));
    }
  });
}

describe('the catalog', () => {
  test('holds only tables that are protected, public or identity', async () => {
    expect(await catalogProblems(pool)).toEqual([]);
  });

  test.each([
    'drop policy own_org on %s',
    'alter table %s disable row level security',
    'alter table %s no force row level security',
    'create policy wider on %s using (true)',
    'alter policy own_org on %s with check (true)',
  ])('is found wanting after "%s", for every tenant table', async (change) => {
    await tryEach(
      tables.map((table) => change.replace('%s', table)),
      async (client, index) =>
        expect(await catalogProblems(client)).toEqual([
          expect.stringMatching(`^${tables[index]} `),
        ]),
    );
  });

  const isolated = (columns) =>
    `create table notes (org_id uuid not null, id uuid, ${columns}); call isolate('notes')`;
  test.each([
    ['create table notes (body text)', 'neither under forced'],
    ['create view notes as select * from audit_log', 'is a view'],
    [
      isolated('primary key (id), foreign key (org_id) references organizations'),
      'does not begin with org_id',
    ],
    [isolated('primary key (org_id, id)'), 'can outlive'],
    [
      isolated('primary key (org_id, id), foreign key (id) references memberships'),
      'can point into another',
    ],
    ['alter table cves add org_id uuid', 'is public but'],
    [`grant truncate on audit_log to ${APP_ROLE}`, 'truncated'],
    ['create function peek() returns int security definer return 1', "owner's rights"],
  ])('is found wanting after "%s"', async (change, problem) => {
    await tryEach([change], async (client) =>
      expect(await catalogProblems(client)).toContainEqual(expect.stringContaining(problem)),
    );
  });
});

describe('a query with no filter', () => {
  const inB = (statement: string) =>
    server.ctx.db.withOrg(b.id, async (tx) => (await sql.raw<any>(statement).execute(tx.db)).rows);

  test('reads its own organization from every tenant table, and no other', async () => {
    const rowsOfA = await rowsOf(server, a);
    expect(
      tables.filter((table) => rowsOfA[table].length === 0),
      'tables that no area fills',
    ).toEqual([]);
    for (const table of tables)
      expect(await inB(`select distinct org_id from ${table}`), table).toEqual([{ org_id: b.id }]);
  });

  test('would read the other organization without the policy', async () => {
    await tryEach(
      tables.map(
        (table) => `alter table ${table} disable row level security; set local role ${APP_ROLE}`,
      ),
      async (client, index) =>
        expect((await client.query(`select distinct org_id from ${tables[index]}`)).rowCount).toBe(
          2,
        ),
    );
  });

  test('reads nothing when no organization is set, also right after one was', async () => {
    for (const table of tables) {
      await inB('select 1');
      expect((await pool.query(`select from ${table}`)).rowCount, table).toBe(0);
    }
  });

  test('cannot write a row for another organization, or move one there', async () => {
    for (const table of tables) {
      const moved = `(jsonb_populate_record(r, '{"org_id": "${a.id}"}')).*`;
      for (const statement of [
        `insert into ${table} overriding system value select ${moved} from ${table} r`,
        `update ${table} set org_id = '${a.id}'`,
      ])
        await expect(inB(statement), statement).rejects.toThrow('row-level security');
    }
  });

  test('deletes no row of another organization', async () => {
    const before = await rowsOf(server, a);
    const deletions = tables.map((table) => `d_${table} as (delete from ${table})`);
    await inB(`with ${deletions.join(', ')} select`);
    expect((await rowsOf(server, b)).audit_log).toEqual([]);
    expect(await rowsOf(server, a)).toEqual(before);
  });
});

test('no connection of the pool could pass over a policy', async () => {
  const rights = `select rolname, rolsuper or rolbypassrls as bypasses, pg_sleep(0.01)
    from pg_roles where rolname = current_user`;
  const replies = await Promise.all(Array.from({ length: 32 }, () => pool.query(rights)));
  for (const { rows } of replies)
    expect(rows).toMatchObject([{ rolname: APP_ROLE, bypasses: false }]);
});
