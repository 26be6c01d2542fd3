import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOUR } from '@/lib/domain/time';
import type { TestServer } from '../support/server';
import { rowsOf } from './tables';
import { callsOf, createTenant, fill, ORG_ROWS, send, startWithCves } from './tenants';

/** The stand-in's client secrets, tokens and secret keys. */
const SECRET = /stand-in-\w+-(secret|token)-\d/;
const HOSTS = { endpoint: /crowdstrike/, code_scanner: /snyk/, cloud: /amazonaws/ };

let server: TestServer;
let org;
beforeAll(async () => {
  server = await startWithCves(() => ({ LOG_LEVEL: 'debug' }));
  org = await fill(server, await createTenant(server, 'tenant-a', 0));
});
afterAll(() => server.close());

const connections = () => ({
  endpoint: server.standIn.falcon.tenant(0).connection,
  code_scanner: server.standIn.snyk.tenant(0).connection,
  cloud: server.standIn.inspector.tenant(0).connection,
});

async function everythingReadBy(caller) {
  const bodies: unknown[] = [];
  for (const [route, row] of ORG_ROWS.filter(([route]) => route.startsWith('GET ')))
    for (const call of await callsOf(row, org, server, caller)) {
      const { status, body } = await send(caller, route, org, call);
      expect([200, 403], route).toContain(status);
      bodies.push(body);
    }
  return JSON.stringify(bodies);
}

async function expectNoSecret(replies: unknown[] = []) {
  const places = {
    replies: [replies, await everythingReadBy(org.owner)],
    logs: [server.logs, server.printed],
    tables: await rowsOf(server, org),
  };
  for (const [place, content] of Object.entries(places))
    expect(JSON.stringify(content).match(SECRET)?.[0], place).toBeUndefined();
}

const testEach = () =>
  Promise.all(
    Object.keys(connections()).map((tool) =>
      org.owner.post(`${org.path}/integrations/${tool}/test`),
    ),
  );

test('Admins see the last four characters, other roles nothing, and nobody the secret', async () => {
  for (const { credentials } of Object.values(connections()))
    expect(JSON.stringify(credentials)).toMatch(SECRET);
  expect(await everythingReadBy(org.members.admin)).toContain('et-1');
  expect(await everythingReadBy(org.members.director)).not.toMatch(/\bet-1|lastFour/);
  await expectNoSecret();
});

test('a secret sent in a wrong field or with a wrong region is not echoed', async () => {
  const { credentials, region } = connections().endpoint;
  const { clientSecret } = credentials;
  const bodies = [
    { region, credentials: { clientSecret: [clientSecret] } },
    { region, credentials: clientSecret },
    { region: clientSecret, credentials },
    { region: server.standIn.url, credentials },
  ];
  const asked = server.standIn.requests.length;
  const replies = await Promise.all(
    bodies.map((body) => org.owner.call('PUT', `${org.path}/integrations/endpoint`, body)),
  );
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
  expect(server.standIn.requests.length, 'a region is never fetched as a URL').toBe(asked);
  await expectNoSecret(replies);
});

test.each([400, 401, 403, 500, 200])(
  'a vendor that quotes the secret in a %i does not get it stored',
  async (status) => {
    for (const [tool, { credentials }] of Object.entries(connections())) {
      const message = `Bad credentials ${Object.values(credentials).join(' ')}`;
      const body = JSON.stringify({ message, errors: [{ message, detail: message }] });
      server.standIn.inject({
        match: HOSTS[tool],
        status,
        body,
        headers: { 'content-type': 'application/json' },
      });
    }
    server.clock.advance(7 * HOUR);
    org.owner = await server.signIn(org.owner.email);
    await server.runDue('sync');
    const cards = await testEach();
    server.standIn.clearFaults();
    expect(cards.map((card) => card.status)).toEqual(['failing', 'failing', 'failing']);
    await expectNoSecret(cards);
    await testEach();
  },
);

test.each([302, 307, 308])('credentials do not follow a %i to another host', async (status) => {
  // The mirror keeps this on the stand-in, which records what arrives.
  for (const match of Object.values(HOSTS))
    server.standIn.inject({ match, status, headers: { location: 'https://elsewhere.test/x' } });
  const cards = await testEach();
  server.standIn.clearFaults();
  expect(cards.map((card) => card.status)).toEqual(['failing', 'failing', 'failing']);
  for (const { method, headers } of server.standIn.requests.filter(({ url }) =>
    url.startsWith('/elsewhere.test'),
  ))
    expect([method, headers.authorization, headers['content-length']]).toEqual([
      'GET',
      undefined,
      undefined,
    ]);
});

test("credentials copied into another organization's row do not open there", async () => {
  const thief = await createTenant(server, 'tenant-b', 1);
  await thief.owner.put(
    `${thief.path}/integrations/code_scanner`,
    server.standIn.snyk.tenant(1).connection,
  );
  await server.settle();
  const { rows } = await server.ctx.db.withOrg(org.id, (tx) =>
    sql<any>`select sealed_credentials from integrations where tool = 'code_scanner'`.execute(
      tx.db,
    ),
  );
  await server.ctx.db.withOrg(thief.id, (tx) =>
    sql`update integrations set sealed_credentials = ${rows[0].sealed_credentials}`.execute(tx.db),
  );
  expect(await thief.owner.post(`${thief.path}/integrations/code_scanner/test`)).toMatchObject({
    status: 'failing',
    lastError: expect.stringContaining('Enter them again'),
  });
});

test('the audit log holds joins, role changes, credential changes, status changes and exports', async () => {
  await org.owner.patch(`${org.path}/members/${org.ids.memberId}`, { role: 'director' });
  const actions = (await org.owner.all(`${org.path}/audit`)).map(({ action }) => action);
  expect(actions).toEqual(
    expect.arrayContaining(['membership', 'role', 'credentials', 'status', 'export']),
  );
});
