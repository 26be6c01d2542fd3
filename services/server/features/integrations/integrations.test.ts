import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { MINUTE } from '@/lib/domain/time';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import {
  disconnectTestOrgs,
  expectExactRollups,
  testOrg,
  type TestOrg,
} from '@/tests/support/findings';
import { addMember } from '@/tests/support/members';
import { until } from '@/tests/support/process';
import { startServer, type TestServer } from '@/tests/support/server';
import { sealCredentials } from '../auth/secrets';
import { dueSyncs, failedSyncs } from '../sync/schedule';
import { updateIntegration } from './modules';

let server: TestServer;
beforeAll(async () => {
  const tenants = [{ hosts: 8, findings: 24, programsPerHost: 1, detections: 1 }];
  server = await startServer({ standIn: { cves: 60, falcon: { pageSize: 6, tenants } } });
});
afterEach(async () => {
  server.standIn.clearFaults();
  falcon().denied.clear();
  await server.settle();
  await disconnectTestOrgs(server);
});
afterAll(() => server.close());

const falcon = () => server.standIn.falcon.tenant();
const ALL = { filters: { spotlight: 'all' } };
const call = (org: TestOrg, method: string, body?: unknown, suffix = '') =>
  org.owner.call(method, `${org.path}/integrations/endpoint${suffix}`, body);

async function connected() {
  const org = await testOrg(server);
  await org.connect('endpoint', ALL);
  return org;
}

test('an Admin sees the last 4 characters, a Member only the status, and nobody the secret', async () => {
  const org = await connected();
  const member = await addMember(server, org, 'member@acme-test.dev', 'member');
  expect(await org.card()).toMatchObject({
    status: 'ok',
    region: 'us-1',
    lastFour: { clientId: 'nt-1', clientSecret: 'et-1' },
    progress: null,
  });
  const { items } = await member.get(`${org.path}/tools`);
  expect(items.map(({ status }: any) => status)).toEqual(['unconfigured', 'ok', 'unconfigured']);
  expect(JSON.stringify(items)).not.toMatch(/lastFour|et-1|us-1/);

  const stored = await server.ctx.db.withOrg(org.id, ({ db }) =>
    db.selectFrom('integrations').selectAll().execute(),
  );
  const audit = await org.get('/audit?action=credentials');
  expect(audit.items).toMatchObject([{ summary: 'Connected CrowdStrike Falcon' }]);
  expect(JSON.stringify([stored, audit, server.logs])).not.toContain('stand-in-falcon-secret');
});

test.each([
  [{}, 'Enter the Client ID. Enter the Client secret'],
  [
    { region: 'us-1', credentials: { clientId: 'a', clientSecret: ' ' } },
    'Enter the Client secret',
  ],
  [
    { region: 'https://example.com', credentials: { clientId: 'a', clientSecret: 'b' } },
    'The region must be one of',
  ],
  [
    {
      region: 'us-1',
      credentials: { clientId: 'a', clientSecret: 'b' },
      filters: { spotlight: 'most' },
    },
    'Spotlight scope must be one of',
  ],
])('%j is refused by name and saves nothing', async (body, message) => {
  const org = await testOrg(server);
  const { status, body: reply } = await call(org, 'PUT', body);
  expect([status, reply.error.message]).toEqual([400, expect.stringContaining(message)]);
  expect(await org.card()).toMatchObject({ status: 'unconfigured' });
  expect((await call(org, 'POST', undefined, '/test')).status).toBe(409);
});

test('a wrong region is corrected, and a missing scope is named', async () => {
  const org = await testOrg(server);
  falcon().deny('Assets');
  const { body } = await call(org, 'PUT', { ...falcon().connection, region: ' EU-1 ' });
  expect(body).toMatchObject({ status: 'ok', region: 'us-1' });
  expect(body.modules.at(-1)).toMatchObject({
    status: 'unavailable',
    error: expect.stringContaining('Assets'),
  });
});

test('wrong credentials make a new card red, and never replace working ones', async () => {
  const org = await testOrg(server);
  const wrong = { credentials: { clientSecret: 'a-wrong-secret' } };
  const { connection } = falcon();
  const first = await call(org, 'PUT', {
    ...connection,
    credentials: { ...connection.credentials, ...wrong.credentials },
  });
  expect(first.body).toMatchObject({ status: 'failing', lastError: expect.any(String) });
  await server.settle();
  expect(await failedSyncs(server.ctx)).toEqual([
    { orgId: org.id, tool: 'endpoint', error: first.body.lastError },
  ]);

  await org.connect('endpoint');
  const working = await org.card();
  const second = await call(org, 'PUT', wrong);
  expect([second.status, second.body.error.message]).toEqual([
    400,
    expect.stringContaining('were kept'),
  ]);
  expect(await org.card()).toEqual(working);
});

test('credentials sealed under another key ask to be entered again, and the findings stay', async () => {
  const org = await connected();
  const sealed_credentials = sealCredentials(
    { secretKey: 'another key' },
    { orgId: org.id, tool: 'endpoint' },
    {},
  );
  await server.ctx.db.withOrg(org.id, (tx) =>
    updateIntegration(tx, 'endpoint', { sealed_credentials }),
  );
  await org.sync();
  expect(await org.card()).toMatchObject({
    status: 'failing',
    lastError: expect.stringContaining('Enter them again'),
  });
  expect((await call(org, 'PUT', ALL)).body.error.message).toContain('Enter them again');
  expect((await org.list('')).map(({ stale }) => stale)).toEqual(Array(25).fill(true));
  await org.connect('endpoint');
  expect((await org.list('')).map(({ stale }) => stale)).toEqual(Array(25).fill(false));
});

test('Test turns a red card green, and a sync follows', async () => {
  const org = await connected();
  server.standIn.inject({ match: /oauth2/, ...FALCON_FAILURES.serverError() });
  await org.sync();
  expect((await call(org, 'POST', undefined, '/test')).body).toMatchObject({
    status: 'failing',
    stale: true,
  });
  server.standIn.clearFaults();
  expect((await call(org, 'POST', undefined, '/test')).body).toMatchObject({
    status: 'ok',
    stale: true,
  });
  await server.settle();
  expect(await org.card()).toMatchObject({ status: 'ok', stale: false });
});

test('Sync now works once in 5 minutes, and the schedule every 30', async () => {
  const org = await testOrg(server);
  const syncNow = () => org.owner.call('POST', `${org.path}/sync`);
  expect((await syncNow()).status).toBe(409);
  await org.connect('endpoint');
  const first = await syncNow();
  expect([first.status, first.body.tools]).toEqual([202, ['endpoint']]);
  expect(await org.card()).toMatchObject({ syncAllowedAt: first.body.syncAllowedAt });
  await server.settle();

  await org.wait(2 * MINUTE);
  const { status, body } = await syncNow();
  expect([status, body.error.message]).toEqual([429, expect.stringContaining('3 minutes')]);
  await org.wait(26 * MINUTE);
  expect(await dueSyncs(server.ctx, [org.id])).toEqual([]);
  await org.wait(2 * MINUTE);
  expect(await dueSyncs(server.ctx, [org.id])).toEqual([`${org.id}:endpoint`]);
  expect((await syncNow()).status).toBe(202);
});

test('a disabled integration keeps its findings, stale, and is not synced', async () => {
  const org = await connected();
  expect((await call(org, 'PATCH', { enabled: false })).body).toMatchObject({
    status: 'disabled',
    nextSyncAt: null,
  });
  await org.wait(60 * MINUTE);
  expect(await dueSyncs(server.ctx, [org.id])).toEqual([]);
  expect((await org.list('')).map(({ stale }) => stale)).toEqual(Array(25).fill(true));
  await call(org, 'PATCH', { enabled: true });
  await server.settle();
  expect(await org.card()).toMatchObject({ status: 'ok', stale: false });
});

test('removal closes everything as out of scope, and connecting again restores it', async () => {
  const org = await connected();
  const [{ externalId }] = await org.list();
  await org.setStatus(externalId, 'accepted');
  expect((await call(org, 'DELETE')).status).toBe(204);
  await server.settle();
  expect(await org.card()).toMatchObject({ status: 'unconfigured', lastFour: {}, modules: [] });
  expect((await org.list()).map(({ resolution }) => resolution)).toEqual(
    Array(25).fill('out_of_scope'),
  );
  expect(await org.get('/fleet')).toMatchObject({ total: 0, takenAt: null });
  expect((await org.get('/cves?group=environment')).items).toEqual([]);
  await expectExactRollups(server, org.id);

  await org.connect('endpoint', ALL);
  expect(await org.list('')).toHaveLength(25);
  expect(await org.finding(externalId)).toMatchObject({ status: 'accepted' });
  expect(await org.get('/fleet')).toMatchObject({ total: 8 });
});

/** Starts a first sync that gets no answer to its third page of Spotlight until it is released. */
async function heldMidway(org: TestOrg) {
  const { http } = server.ctx;
  const send = http.request;
  let [pages, release] = [0, () => {}];
  const released = new Promise<void>((resolve) => (release = resolve));
  http.request = async (request) => {
    if (/spotlight.*after=/.test(request.url) && ++pages === 2) await released;
    return send(request);
  };
  await call(org, 'PUT', { ...falcon().connection, ...ALL });
  await until('two pages', async () => (await org.card()).progress?.read === 12);
  http.request = send;
  return release;
}

test('a sync shows progress, lets another organization pass, and stops when disabled', async () => {
  const [slow, other] = [await testOrg(server), await testOrg(server)];
  const release = await heldMidway(slow);
  expect((await slow.card()).progress).toEqual({
    label: 'Vulnerabilities (Spotlight)',
    step: 4,
    steps: 5,
    read: 12,
    total: 24,
  });
  await call(other, 'PUT', falcon().connection);
  await until('the other sync', async () => (await other.card()).lastSyncAt);

  await call(slow, 'PATCH', { enabled: false });
  release();
  await server.settle();
  expect(await slow.list('kind=vulnerability')).toHaveLength(12);
  expect(await slow.card()).toMatchObject({ status: 'disabled', progress: null, lastSyncAt: null });
});

test('a sync ends without an error when its organization is deleted', async () => {
  const org = await testOrg(server);
  const release = await heldMidway(org);
  await org.owner.delete(org.path);
  release();
  await server.settle();
  expect(server.standIn.requests.at(-1)?.url).toContain('spotlight');
});
