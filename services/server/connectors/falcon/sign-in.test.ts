import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { FALCON_REGIONS } from '@/lib/domain/integrations';
import { MINUTE, SECOND, shift } from '@/lib/domain/time';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import { readModule } from '@/tests/support/connectors';
import { collect, startUpstream } from '@/tests/support/upstream';
import { falcon } from '.';

const { standIn, io, clock, waits, close } = await startUpstream({
  falcon: { tenants: FALCON_REGIONS.map((region) => ({ region, hosts: 10, findings: 20 })) },
});
const tenant = standIn.falcon.tenant();
const connectionOf = (index = 0) => ({ ...standIn.falcon.tenant(index).connection, filters: {} });
const connection = connectionOf();
const { clientId, clientSecret } = connection.credentials;
const urls = () => standIn.requests.map(({ url }) => url);
const signIns = () => urls().filter((url) => url.endsWith('/oauth2/token')).length;
const EVERYTHING = { since: null, watchlist: [], newlyWatched: [] };

afterEach(() => {
  standIn.clearFaults();
  tenant.denied.clear();
  standIn.requests.length = waits.length = 0;
});
afterAll(close);

describe('regions', () => {
  test.each(FALCON_REGIONS.map((region, index) => ({ region, index })))(
    'reads every module in $region',
    async ({ region, index }) => {
      const result = await falcon.test(io, connectionOf(index));
      expect(result.region).toBe(region);
      expect(result.checks.map(({ failure }) => failure)).toEqual([null, null, null, null, null]);
    },
  );

  test('corrects a wrong region with one request', async () => {
    const result = await falcon.test(io, { ...connectionOf(3), region: 'us-1' });
    expect(result.region).toBe('eu-1');
    expect(urls().filter((url) => !url.startsWith('/api.eu-1.'))).toHaveLength(1);
  });

  test('says that a government cloud must be chosen', async () => {
    await expect(falcon.test(io, { ...connectionOf(4), region: 'us-1' })).rejects.toThrow(
      /government cloud/,
    );
  });

  test('sends the secret to no host that a redirect names', async () => {
    const headers = { location: 'https://elsewhere.example/oauth2/token', 'x-cs-region': 'xx-9' };
    standIn.inject({ match: /token/, status: 308, headers });
    await expect(falcon.test(io, connection)).rejects.toMatchObject({ kind: 'bad-response' });
    expect(urls()).toEqual(['/api.crowdstrike.com/oauth2/token']);
  });

  test('follows a redirect of a data call', async () => {
    const body = JSON.stringify({ access_token: 'from-the-wrong-region', expires_in: 1799 });
    standIn.inject({ match: /token/, times: 1, status: 201, body });
    const headers = { 'x-cs-region': 'us-2' };
    standIn.inject({ match: /^\/api.crowdstrike.com\/devices/, status: 308, headers });
    const result = await falcon.test(io, { ...connectionOf(1), region: 'us-1' });
    expect(result.region).toBe('us-2');
    expect(result.checks.filter(({ failure }) => failure)).toEqual([]);
  });
});

describe('credentials', () => {
  test.each([
    [{ clientId: 'marker-id', clientSecret }, /accept the client ID in us-1/],
    [{ clientId, clientSecret: 'marker-secret' }, /accept the client ID and secret/],
  ])('names what was refused without repeating it', async (credentials, message) => {
    const error = await falcon.test(io, { ...connection, credentials }).catch((thrown) => thrown);
    expect(error).toMatchObject({ kind: 'auth', message: expect.stringMatching(message) });
    expect(error.message).not.toMatch(/marker|stand-in/);
  });

  test('points to the IP allowlist', async () => {
    standIn.inject({ match: /token/, ...FALCON_FAILURES.addressRefused() });
    await expect(falcon.test(io, connection)).rejects.toThrow(/IP allowlist/);
  });

  test('cuts out a secret that Falcon echoes', async () => {
    const errors = [{ code: 400, message: `Bad request by ${clientId} with ${clientSecret}` }];
    standIn.inject({ match: /alerts/, status: 400, body: JSON.stringify({ errors }) });
    const { checks } = await falcon.test(io, connection);
    expect(checks[2].failure?.message).toBe(
      'Falcon answered 400 for Alerts: Bad request by … with …',
    );
  });

  test('tells accounts apart', async () => {
    const sessions = await Promise.all([0, 0, 1].map((n) => falcon.open(io, connectionOf(n))));
    expect(sessions[0].account).toBe(sessions[1].account);
    expect(sessions[0].account).not.toBe(sessions[2].account);
  });
});

describe('scopes', () => {
  test.each([
    ['Hosts', 'hosts', 403],
    ['Sensor update policies', 'sensor_builds', 403],
    ['Alerts', 'detections', 401],
    ['Vulnerabilities', 'spotlight', 403],
    ['Assets', 'software', 403],
  ] as const)('names %s when it is missing, and no other', async (scope, module, status) => {
    tenant.deny(scope, status);
    const { checks } = await falcon.test(io, connection);
    const failure = { kind: 'permission', message: expect.stringContaining(`"${scope}: Read"`) };
    expect(checks.filter((check) => check.failure)).toMatchObject([{ module, failure }]);
    await expect(readModule(falcon, io, connection, module)).rejects.toMatchObject(failure);
  });
});

describe('tokens and limits', () => {
  test('renews the token before it expires', async () => {
    const { modules } = await falcon.open(io, connection);
    clock.advance(29.5 * MINUTE);
    await collect(modules[0].read(EVERYTHING));
    expect(signIns()).toBe(2);
    expect(urls()[1]).toMatch(/oauth2/);
  });

  test('renews a token that was revoked', async () => {
    const { modules } = await falcon.open(io, connection);
    standIn.falcon.expireTokens();
    const [page] = await collect(modules[0].read(EVERYTHING));
    expect(page.assets).toHaveLength(10);
    expect(signIns()).toBe(2);
  });

  test.each([
    [20 * SECOND, 19 * SECOND, 21 * SECOND],
    [-5 * MINUTE, SECOND, SECOND],
    [90 * MINUTE, MINUTE, MINUTE],
  ])('waits for a rate limit that lifts in %d ms', async (liftsIn, least, most) => {
    const limited = FALCON_FAILURES.rateLimited(shift(clock.now(), liftsIn));
    standIn.inject({ match: /scroll/, times: 1, ...limited });
    expect((await readModule(falcon, io, connection, 'hosts')).assets).toHaveLength(10);
    expect(waits).toHaveLength(1);
    expect(waits[0]).toBeGreaterThanOrEqual(least);
    expect(waits[0]).toBeLessThanOrEqual(most);
  });

  test('gives up on a rate limit that never lifts', async () => {
    standIn.inject({ match: /scroll/, ...FALCON_FAILURES.rateLimited(clock.now()) });
    await expect(readModule(falcon, io, connection, 'hosts')).rejects.toMatchObject({
      kind: 'rate-limited',
    });
  });
});
