import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { APP_ROLE } from '@/services/server/db/engine';
import { purgeOrg } from '@/services/server/features/orgs/purge';
import type { TestServer } from '../support/server';
import { rowsOf } from './tables';
import { createTenant, fill, plant, startWithCves } from './tenants';

let server: TestServer;
beforeAll(async () => {
  server = await startWithCves();
});
afterAll(() => server.close());

const allRows = async (org) => Object.values(await rowsOf(server, org)).flat();

/** As if the process died right after the reply: the purge is not woken. */
async function deleteOnly({ owner, path }) {
  const wake = vi.spyOn(server.ctx.queue, 'wake').mockResolvedValue();
  await owner.delete(path);
  wake.mockRestore();
}

test('credentials go at once, jobs find nothing to do, and the next tick removes every row', async () => {
  const org = await fill(server, await createTenant(server, 'tenant-a', 0));
  await plant(server, org);
  const { rows: sealed } = await server.ctx.db.withOrg(org.id, (tx) =>
    sql<any>`select sealed_credentials as text from integrations`.execute(tx.db),
  );
  const stillStored = async () => {
    const stored = (await allRows(org)).join();
    return sealed.filter(({ text }) => stored.includes(text)).length;
  };
  expect(await stillStored()).toBe(3);

  await deleteOnly(org);
  expect(await stillStored()).toBe(0);
  await expect(server.ctx.db.withOrg(org.id, async () => {})).rejects.toThrow('not found');
  const left = await allRows(org);
  await server.runDue('sync', 'reconcile', 'digest', 'deliver');
  expect(await allRows(org)).toEqual(left);

  await server.runDue('purge');
  expect(await allRows(org)).toEqual([]);
});

test('a sync under way stops when its organization is deleted, and leaves nothing behind', async () => {
  const org = await createTenant(server, 'tenant-b', 1);
  const { standIn, ctx } = server;
  const { withOrg } = ctx.db;
  const asked = () => standIn.requests.filter(({ url }) => url.includes('crowdstrike')).length;
  let askedByThen = 0;
  // The deletion lands between two of the sync's transactions, once the hosts are stored.
  const spy = vi.spyOn(ctx.db, 'withOrg').mockImplementation(async (id, work) => {
    if ((await rowsOf(server, org)).assets.length > 0) {
      spy.mockRestore();
      await org.owner.delete(org.path);
      askedByThen = asked();
    }
    return withOrg(id, work);
  });
  await org.owner.put(`${org.path}/integrations/endpoint`, standIn.falcon.tenant(1).connection);
  await server.settle();

  expect(asked()).toBe(askedByThen);
  expect(await allRows(org)).toEqual([]);
});

test('tables added later are purged too, in batches that an interruption does not undo', async () => {
  const [org, neighbour] = [
    await server.createOrg('a@later.dev'),
    await server.createOrg('b@later.dev'),
  ];
  await server.ctx.db.engine.asOwner((client) =>
    client.query(`
      create table z_parent (org_id uuid references organizations, id int, primary key (org_id, id));
      create table y_child (org_id uuid, id int, parent int, primary key (org_id, id), foreign key (org_id, parent) references z_parent);
      insert into z_parent values ('${org.id}', 1), ('${neighbour.id}', 1);
      insert into y_child select '${org.id}', n, 1 from generate_series(1, 12000) n;
      call isolate('z_parent');
      call isolate('y_child');
      grant select, delete on z_parent, y_child to ${APP_ROLE}`),
  );
  await deleteOnly(org);

  // Stopped one check later each time, until it has done part of the large table.
  let children = 12_000;
  for (let allowed = 1; children === 12_000; allowed++) {
    const stop = new AbortController();
    let checks = 0;
    const throwIfAborted = () => (++checks > allowed && stop.abort(), stop.signal.throwIfAborted());
    await expect(purgeOrg(server.ctx, org.id, { throwIfAborted } as AbortSignal)).rejects.toThrow(
      'aborted',
    );
    children = (await rowsOf(server, org)).y_child.length;
  }
  expect(children).toBeGreaterThan(0);

  await server.runDue('purge');
  expect(await allRows(org)).toEqual([]);
  expect((await rowsOf(server, neighbour)).z_parent).toHaveLength(1);
});

test('an organization that is not deleted is never purged', async () => {
  const org = await server.createOrg('owner@alive.dev');
  const before = await allRows(org);
  await server.ctx.queue.wake('purge', [org.id]);
  await server.settle();
  expect(await allRows(org)).toEqual(before);
});
