import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR, shift } from '@/lib/domain/time';
import { NO_FLEET, testOrg, type TestOrg } from '@/tests/support/findings';
import { startServer, type TestServer } from '@/tests/support/server';

let server: TestServer;
let org: TestOrg;
const falcon = () => server.standIn.falcon.tenant();
const names = async (query: string) =>
  (await org.owner.all(`${org.path}/fleet/hosts?${query}`)).map(({ name }) => name);

beforeAll(async () => {
  const at = new Date('2026-03-02T09:00:00Z');
  server = await startServer({ at, standIn: { falcon: { tenants: [NO_FLEET] } } });
  const seen = (ago: number) => ({ last_seen: shift(at, -ago).toISOString() });
  falcon().addHost('awake', { status: 'contained', agent_version: '6.58.17212.0' });
  falcon().addHost('bare', { platform_name: undefined, agent_version: undefined });
  falcon().addHost('dozing', { ...seen(25 * HOUR), reduced_functionality_mode: 'yes' });
  falcon().addHost('lost', seen(8 * DAY));
  org = await testOrg(server);
});
afterAll(() => server.close());

test('with no integration the fleet is empty', async () => {
  expect(await org.get('/fleet')).toMatchObject({ total: 0, takenAt: null, trend: [] });
});

test('each count and split leads to exactly its hosts', async () => {
  await org.connect('endpoint');
  const fleet = await org.get('/fleet');
  expect(fleet).toMatchObject({
    total: 4,
    online: 2,
    recentlyOffline: 1,
    stale: 1,
    outdated: 1,
    contained: 1,
    reducedFunctionality: 1,
    outdatedIsEstimate: false,
    outOfDate: false,
  });
  const hosts = {
    online: ['awake', 'bare'],
    recently_offline: ['dozing'],
    stale: ['lost'],
    outdated: ['awake'],
    contained: ['awake'],
    reduced_functionality: ['dozing'],
  };
  for (const [state, expected] of Object.entries(hosts))
    expect(await names(`state=${state}`)).toEqual(expected);
  expect(fleet.byPlatform).toMatchObject([
    { platform: 'Windows', total: 3 },
    { platform: 'Unknown', total: 1 },
  ]);
  for (const { platform, version, total } of fleet.bySensorVersion)
    expect(await names(`platform=${platform}&sensorVersion=${version}`)).toHaveLength(total);
});

test('hosts are paged by name, found by part of it, and read one by one', async () => {
  const first = await org.get('/fleet/hosts?limit=3');
  expect(await org.get(`/fleet/hosts?cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ name: 'lost' }],
    nextCursor: null,
  });
  expect(await names('q=+DOZ')).toEqual(['dozing']);
  expect(await org.get(`/fleet/hosts/${first.items[0].id}`)).toEqual(first.items[0]);
});

test("the trend gains a day, and outdated is an estimate without the vendor's builds", async () => {
  falcon().deny('Sensor update policies');
  falcon().addHost('new');
  await org.wait(DAY).then(org.sync);
  expect(await org.get('/fleet')).toMatchObject({
    outdated: 1,
    outdatedIsEstimate: true,
    trend: [
      { day: '2026-03-02', total: 4 },
      { day: '2026-03-03', total: 5 },
    ],
  });
});

test('hosts that cannot be read keep their last counts, marked out of date', async () => {
  const before = await org.get('/fleet');
  falcon().deny('Hosts');
  await org.wait(8 * DAY).then(org.sync);
  expect(await org.get('/fleet')).toEqual({ ...before, outOfDate: true });
});
