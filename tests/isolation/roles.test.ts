import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addMember } from '../support/members';
import type { TestServer } from '../support/server';
import { rowsOf } from './tables';
import {
  callsOf,
  createTenant,
  documentedRoutes,
  fill,
  ROWS,
  send,
  startWithCves,
} from './tenants';

const CALLERS = ['owner', 'admin', 'director', 'member', 'removed', 'outsider', 'nobody'];

/** What each caller gets, in the order above; 0 is success. */
const OUTCOMES = {
  public: [0, 0, 0, 0, 0, 0, 0],
  user: [0, 0, 0, 0, 0, 0, 401],
  member: [0, 0, 0, 0, 404, 404, 401],
  director: [0, 0, 0, 403, 404, 404, 401],
  admin: [0, 0, 403, 403, 404, 404, 401],
  owner: [0, 403, 403, 403, 404, 404, 401],
};

let server: TestServer;
let tenant, callers;
beforeAll(async () => {
  server = await startWithCves();
  tenant = await fill(server, await createTenant(server, 'tenant-b', 1));
  const other = await server.createOrg('owner@tenant-a.dev');
  // Rights held in one organization must count for nothing in another.
  await addMember(server, other, tenant.members.member.email, 'admin');
  const removed = await addMember(server, tenant, 'removed@tenant-b.dev', 'admin');
  await tenant.owner.delete(`${tenant.path}/members/${removed.memberId}`);
  callers = { ...tenant.members, removed, outsider: other.owner, nobody: server.anonymous };
});
afterAll(() => server.close());

test('every route in the OpenAPI document has one row in tests/isolation/routes', async () => {
  expect(ROWS.map(([route]) => route).sort()).toEqual(
    [...(await documentedRoutes(server)).keys()].sort(),
  );
});

const callersOf = ({ access }, admitted: boolean) =>
  CALLERS.map((name, n) => ({ name, caller: callers[name], status: OUTCOMES[access][n] })).filter(
    ({ status }) => admitted === (status === 0),
  );

test.each(ROWS.filter(([, { access }]) => access !== 'public'))(
  '%s refuses whom it should, and changes nothing for them',
  async (route, row) => {
    const calls = await callsOf(row, tenant, server);
    await server.settle();
    const before = await rowsOf(server, tenant);
    for (const { name, caller, status } of callersOf(row, false)) {
      for (const call of calls) {
        const reply = await send(caller, route, tenant, call);
        expect(reply.status, name).toBe(status);
        if (status === 404) {
          const noSuchOrg = await send(caller, route, { id: randomUUID() }, call);
          expect(reply.body, name).toEqual(noSuchOrg.body);
        }
      }
    }
    expect(await rowsOf(server, tenant)).toEqual(before);
  },
);

test.each(ROWS)('%s admits whom it should', async (route, row) => {
  for (const { name, caller } of callersOf(row, true)) {
    const target = row.destructive ? await createTenant(server, 'spare', 1, tenant.marker) : tenant;
    for (const call of await callsOf(row, target, server, caller)) {
      const { status, body } = await send(caller, route, target, call);
      const admitted = status < 300 || row.alsoAdmitted?.includes(status);
      expect(admitted, `${name} got ${status} ${body.error?.message}`).toBe(true);
      await row.restore?.(target, server);
      await server.settle();
    }
  }
});
