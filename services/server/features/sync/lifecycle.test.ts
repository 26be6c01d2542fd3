import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, utcDay } from '@/lib/domain/time';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import { publishCves } from '@/tests/support/cves';
import { disconnectTestOrgs, NO_FLEET, testOrg } from '@/tests/support/findings';
import { startServer, type TestServer } from '@/tests/support/server';
import { pruneFindings } from '../findings/prune';
import { movementBetween, tierTotals } from '../findings/totals';

const SPOTLIGHT = /spotlight/;
let server: TestServer;
let tenants = 0;
beforeAll(async () => {
  const falcon = { pageSize: 2, tenants: Array(30).fill(NO_FLEET) };
  server = await startServer({ standIn: { falcon }, at: new Date('2026-03-02T09:00:00Z') });
});
afterEach(() => {
  server.standIn.clearFaults();
  return disconnectTestOrgs(server);
});
afterAll(() => server.close());

/** An organization whose Falcon reports one new critical CVE on two hosts, and a second on one. */
async function scene(spotlight = 'all') {
  const tenant = tenants++;
  const falcon = server.standIn.falcon.tenant(tenant);
  const [cve, other] = [`CVE-2098-1${tenant}00`, `CVE-2098-1${tenant}01`];
  for (const id of [cve, other]) server.standIn.world.publish({ id, cvss: 9.8 });
  await publishCves(
    server.ctx,
    [cve, other].map((id) => ({ id, cvss: 9.8 })),
  );
  for (const name of ['alpha', 'beta']) falcon.addHost(name);
  const ids = {
    alpha: falcon.addFinding('alpha', cve),
    beta: falcon.addFinding('beta', cve),
    other: falcon.addFinding('beta', other),
  };
  const org = await testOrg(server);
  await org.connect('endpoint', { tenant, filters: { spotlight } });
  const statuses = async () => {
    const rows = await org.list();
    return Object.values(ids).map((id) => {
      const row = rows.find(({ externalId }) => externalId === id);
      return row && (row.resolution ?? row.status);
    });
  };
  const configure = async (body: object) => {
    await org.owner.put(`${org.path}/integrations/endpoint`, body);
    await server.settle();
  };
  const nextDay = () => org.wait(DAY + MINUTE).then(org.sync);
  return { org, falcon, tenant, cve, other, ids, statuses, configure, nextDay };
}

test('the same three findings synced again are three open ones, with no history', async () => {
  const { org, ids, statuses, nextDay } = await scene();
  const before = await org.list();
  await org.sync();
  await nextDay();
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  expect((await org.list()).map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  const { history, lastSeen } = await org.finding(ids.alpha);
  expect(history).toEqual([]);
  expect(server.clock.now().getTime() - Date.parse(lastSeen)).toBeLessThan(HOUR);
});

test('a cursor that expires on page 2 is resumed; one that always does closes nothing', async () => {
  const { org, falcon, cve, statuses, nextDay } = await scene();
  const expired = { match: /spotlight.*after=/, ...FALCON_FAILURES.cursorExpired() };
  server.standIn.inject({ ...expired, times: 1 });
  await nextDay();
  expect(await org.card()).toMatchObject({ status: 'ok' });

  falcon.dropFinding('alpha', cve);
  server.standIn.inject({ ...expired, match: SPOTLIGHT, after: 1 });
  await nextDay();
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  expect(await org.card()).toMatchObject({ status: 'failing', lastError: expect.any(String) });
  expect((await org.list()).map(({ stale }) => stale)).toEqual([true, true, true]);

  server.standIn.clearFaults();
  await org.sync();
  expect(await statuses()).toEqual(['fixed', 'open', 'open']);
  expect(await org.card()).toMatchObject({ status: 'ok', lastError: null, stale: false });
});

test('a denied module is unavailable and its findings stale, while the others go on', async () => {
  const { org, falcon, ids, statuses, nextDay } = await scene();
  falcon.deny('Vulnerabilities');
  falcon.addDetection('alpha');
  await nextDay();
  const card = await org.card();
  expect(card).toMatchObject({ status: 'ok', stale: true });
  expect(card.modules.filter(({ status }: any) => status !== 'ok')).toMatchObject([
    { id: 'spotlight', status: 'unavailable', error: expect.stringContaining('Vulnerabilities') },
  ]);
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  expect(await org.finding(ids.alpha)).toMatchObject({ stale: true });
  expect(await org.list('kind=detection')).toMatchObject([{ stale: false, exploited: true }]);
});

test('an empty read resolves nothing until one a day later agrees', async () => {
  const { org, falcon, cve, other, statuses, nextDay } = await scene();
  for (const host of ['alpha', 'beta']) falcon.dropFinding(host, cve);
  falcon.dropFinding('beta', other);
  await nextDay();
  await org.wait(23 * HOUR).then(org.sync);
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  expect((await org.list()).every(({ stale }) => stale)).toBe(true);
  await org.wait(HOUR).then(org.sync);
  expect(await statuses()).toEqual(['fixed', 'fixed', 'fixed']);
});

test('an accepted finding stays accepted, then resolves when absent, and the badge clears', async () => {
  const { org, falcon, other, ids, nextDay } = await scene();
  const badge = () => org.get(`/cves/${other}`);
  await org.setStatus(ids.other, 'accepted', 'Behind the firewall');
  falcon.changeFinding('beta', other, {});
  await nextDay();
  expect(await org.finding(ids.other)).toMatchObject({ status: 'accepted' });
  expect(await badge()).toMatchObject({ inEnvironment: true, score: 49 });

  falcon.dropFinding('beta', other);
  await nextDay();
  expect(await badge()).toMatchObject({ inEnvironment: false, score: 39 });
  expect((await org.finding(ids.other)).history).toMatchObject([
    { status: 'resolved', cause: 'fixed', by: null },
    { status: 'accepted', cause: 'person', by: org.owner.email, note: 'Behind the firewall' },
  ]);
});

test('the badge lasts until the last finding resolves, and returns with one', async () => {
  const { org, falcon, cve, ids } = await scene();
  const assets = async () =>
    (await org.get(`/cves/${cve}/assets`)).items.map((a: any) => a.assetName);
  falcon.closeFinding('alpha', cve);
  await org.sync();
  expect(await assets()).toEqual(['beta']);
  await org.setStatus(ids.beta, 'resolved');
  expect(await org.get(`/cves/${cve}`)).toMatchObject({ inEnvironment: false });
  falcon.changeFinding('alpha', cve, { status: 'reopen' });
  await org.sync();
  expect(await org.get(`/cves/${cve}`)).toMatchObject({ inEnvironment: true });
  expect(await assets()).toEqual(['alpha']);
});

test('one resolved by hand reopens when the tool changes it, or still has it a day later', async () => {
  const { org, falcon, cve, ids, statuses, nextDay } = await scene();
  for (const id of [ids.alpha, ids.beta]) await org.setStatus(id, 'resolved');
  await org.wait(MINUTE).then(org.sync);
  expect(await statuses()).toEqual(['by_hand', 'by_hand', 'open']);
  falcon.changeFinding('alpha', cve, {});
  await org.sync();
  expect(await statuses()).toEqual(['open', 'by_hand', 'open']);
  await nextDay();
  expect((await org.finding(ids.beta)).history[0]).toMatchObject({
    status: 'open',
    cause: 'still_open',
  });
});

test('closed is fixed, expired is out of scope, suppressed is accepted; the totals agree', async () => {
  const { org, falcon, cve, other, ids, statuses } = await scene();
  falcon.closeFinding('alpha', cve);
  falcon.changeFinding('beta', cve, { status: 'expired' });
  falcon.suppressFinding('beta', other);
  await org.sync();
  expect(await statuses()).toEqual(['fixed', 'out_of_scope', 'accepted']);
  await expect(org.setStatus(ids.alpha, 'open')).rejects.toThrow(/409.*The tool has closed/);

  const today = utcDay(server.clock.now());
  await publishCves(server.ctx, [{ id: other, kevAddedAt: server.clock.now() }]);
  await server.settle();
  await server.ctx.db.withOrg(org.id, async (tx) => {
    expect(await movementBetween(tx, today, today)).toEqual({
      first_seen: 3,
      fixed: 1,
      by_hand: 0,
      out_of_scope: 1,
    });
    expect(await tierTotals(tx)).toEqual({ P0: 1, P1: 0, P2: 0, P3: 0 });
  });
});

test('a row with an unknown severity is stored; one that cannot be read is not taken as gone', async () => {
  const { org, falcon, cve, other, ids, statuses, nextDay } = await scene();
  falcon.changeFinding('beta', cve, {
    cve: { id: cve, severity: 'SPICY\u0000', name: 'a\u0000b' },
  });
  falcon.changeFinding('beta', other, { created_timestamp: 'yesterday' });
  await nextDay();
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  expect(await org.finding(ids.beta)).toMatchObject({
    severity: 'critical',
    title: expect.stringContaining('(ab)'),
  });
  expect((await org.card()).modules).toContainEqual(
    expect.objectContaining({ id: 'spotlight', rejected: 1 }),
  );
});

test('a read in which no record can be understood fails, and closes nothing', async () => {
  const { org, falcon, statuses } = await scene();
  for (const host of falcon.hostnames())
    for (const id of falcon.findingsOf(host))
      falcon.changeFinding(host, id, { aid: 7, created_timestamp: 7 });
  await org.sync().then(org.sync);
  expect(await org.card()).toMatchObject({
    status: 'failing',
    lastError: expect.stringContaining('3 records, and none'),
  });
  expect(await statuses()).toEqual(['open', 'open', 'open']);
});

test('a sensor build that cannot be read does not fail the sync', async () => {
  const { org } = await scene();
  const body = JSON.stringify({ resources: [{ build: '20709', sensor_version: '' }] });
  server.standIn.inject({ match: /sensor-update-builds/, times: 1, status: 200, body });
  await org.sync();
  expect(await org.card()).toMatchObject({ status: 'ok', stale: false });
});

test("a retired host's findings are out of scope at once, and it leaves the fleet", async () => {
  const { org, falcon, statuses } = await scene();
  falcon.dropHost('alpha');
  await org.sync();
  expect(await statuses()).toEqual(['out_of_scope', 'open', 'open']);
  expect(await org.get('/fleet')).toMatchObject({ total: 1 });
});

test('a narrower filter is not a fix, and a wider one brings findings back as they were', async () => {
  const { org, other, ids, statuses, configure } = await scene();
  await publishCves(server.ctx, [{ id: other, kevAddedAt: server.clock.now() }]);
  await org.setStatus(ids.alpha, 'accepted');
  await configure({ filters: { spotlight: 'kev' } });
  expect(await statuses()).toEqual(['out_of_scope', 'out_of_scope', 'open']);
  await configure({ filters: { spotlight: 'all' } });
  expect(await statuses()).toEqual(['accepted', 'open', 'open']);
});

test('a finding that the tool rates below the filter is out of scope, and a closed one is fixed', async () => {
  const { falcon, cve, statuses, nextDay } = await scene('critical_high');
  falcon.changeFinding('alpha', cve, { cve: { id: cve, severity: 'MEDIUM' } });
  falcon.closeFinding('beta', cve);
  await nextDay();
  expect(await statuses()).toEqual(['out_of_scope', 'fixed', 'open']);
});

test("another account's read leaves the old findings out of scope; an empty one leaves them open", async () => {
  const second = await scene();
  const { org, statuses, configure } = await scene();
  await configure(server.standIn.falcon.tenant(29).connection);
  expect(await statuses()).toEqual(['open', 'open', 'open']);
  await configure(second.falcon.connection);
  expect(await statuses()).toEqual(['out_of_scope', 'out_of_scope', 'out_of_scope']);
  expect(await org.list('')).toHaveLength(3);
});

test('tiers follow KEV both ways without a sync', async () => {
  const { org, cve, ids } = await scene();
  await org.owner.patch(`${org.path}/integrations/endpoint`, { enabled: false });
  const detail = async (kevAddedAt: Date | null) => {
    await publishCves(server.ctx, [{ id: cve, kevAddedAt }]);
    await server.settle();
    return org.finding(ids.alpha);
  };
  expect(await detail(server.clock.now())).toMatchObject({ tier: 'P0', score: 69, kev: true });
  expect((await org.get('/findings/counts')).tiers).toEqual({ P0: 2, P1: 0, P2: 1, P3: 0 });
  expect(await detail(null)).toMatchObject({ tier: 'P2', score: 49, kev: false });
});

test('a CVE that enters the watchlist is asked for at once, and for as long as it is held', async () => {
  const { org, cve, statuses } = await scene('kev');
  await org.wait(20 * MINUTE).then(org.sync);
  expect(await statuses()).toEqual([undefined, undefined, undefined]);
  await publishCves(server.ctx, [{ id: cve, zeroDayReportedAt: server.clock.now() }]);
  await server.settle();
  expect(await statuses()).toEqual(['open', 'open', undefined]);
  await org.wait(40 * DAY).then(org.sync);
  expect(await org.list()).toMatchObject([{ stale: false }, { stale: false }]);
  expect(await statuses()).toEqual(['open', 'open', undefined]);
});

test('closed findings are dropped after 400 days, and open ones never', async () => {
  const { org, falcon, cve, statuses } = await scene();
  falcon.closeFinding('alpha', cve);
  await org.sync();
  await org.wait(399 * DAY).then(() => pruneFindings(server.ctx));
  expect(await statuses()).toEqual(['fixed', 'open', 'open']);
  await org.wait(2 * DAY).then(() => pruneFindings(server.ctx));
  expect(await statuses()).toEqual([undefined, 'open', 'open']);
  expect(await org.get('/findings/counts?status=resolved')).toMatchObject({ total: 0 });
  expect((await org.get(`/findings/${(await org.list())[0].id}`)).details.product).toBeDefined();
});
