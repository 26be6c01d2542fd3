import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, shift } from '@/lib/domain/time';
import { publishCves, storeFrom, type TestCve } from '@/tests/support/cves';
import { connect, syncOrg } from '@/tests/support/integrations';
import { addMember } from '@/tests/support/members';
import { startServer, type TestServer } from '@/tests/support/server';
import { pruneNotifications } from './prune';

let server: TestServer;
let org;
let member;

const now = () => server.clock.now();
const onKev = (id): TestCve => ({ id, publishedAt: shift(now(), -400 * DAY), kevAddedAt: now() });
const zeroDayIn = (id, product): TestCve => ({
  id,
  title: `A flaw in ${product}`,
  zeroDayReportedAt: now(),
  affected: { named: [{ vendor: 'Tessel', product }] },
});

async function publish(cves: TestCve[], options = {}) {
  await publishCves(server.ctx, cves, options);
  await server.settle();
}

/** What has arrived since the last call. */
async function news(client = org.owner) {
  const items = (await client.all(`${org.path}/inbox`)).filter(({ read }) => !read);
  await client.post(`${org.path}/inbox/read`, { all: true });
  return items;
}
const headings = async (client?) => (await news(client)).map(({ title }) => title).sort();

async function install(name) {
  const falcon = server.standIn.falcon.tenant();
  falcon.install(falcon.hostnames()[0], { vendor: 'Tessel', name, version: '1.0' });
  await syncOrg(server, org);
}

async function moveTo(date) {
  server.clock.set(date);
  org.owner = await server.signIn(org.owner.email);
  member = await server.signIn(member.email);
}

beforeAll(async () => {
  server = await startServer({
    at: new Date('2027-03-09T12:00:00Z'),
    standIn: { cves: 20, falcon: { tenants: [{ hosts: 6, findings: 6, detections: 0 }] } },
  });
  await publish([onKev('CVE-2099-8000')]);
  org = await server.createOrg('admin@acme-test.dev', {
    name: 'Acme',
    timeZone: 'America/New_York',
  } as any);
  member = await addMember(server, org, 'member@other-test.dev');
});
afterAll(() => server.close());

describe('alerts', () => {
  test('leave out what happened before the organization existed, and history', async () => {
    await publish([onKev('CVE-2099-8001'), zeroDayIn('CVE-2099-8002', 'Loom')], { historic: true });
    expect(await news()).toEqual([]);
  });

  test('sum up a first sync in one message, whatever it found', async () => {
    const falcon = server.standIn.falcon.tenant();
    falcon.install(falcon.hostnames()[0], { vendor: 'Tessel', name: 'Loom', version: '1.0' });
    await connect(server, org, 'endpoint');
    await syncOrg(server, org);
    expect(await news()).toMatchObject([
      {
        kind: 'first_sync',
        cveId: 'CVE-2099-8002',
        body: expect.stringContaining('1 current zero-day (CVE-2099-8002)'),
      },
    ]);
  });

  test('say nothing of history that matches assets already known', async () => {
    await publish([zeroDayIn('CVE-2099-8003', 'Loom')], { historic: true });
    await syncOrg(server, org);
    expect((await org.owner.get(`${org.path}/cves/CVE-2099-8003`)).inEnvironment).toBe(true);
    expect(await news()).toEqual([]);
  });

  test('tell of a known zero-day when a later sync finds its product', async () => {
    await publish([zeroDayIn('CVE-2099-8004', 'Spindle')], { historic: true });
    await install('Spindle');
    expect(await news()).toMatchObject([
      {
        title: 'Zero-day in your environment: CVE-2099-8004',
        body: 'Matches 1 asset, version unverified. A flaw in Spindle',
      },
    ]);
  });

  test('go out once for each kind, however the record changes afterwards', async () => {
    const id = 'CVE-2099-8005';
    await publish([zeroDayIn(id, 'Loom')]);
    expect(await headings()).toEqual([
      `New zero-day: ${id}`,
      `Zero-day in your environment: ${id}`,
    ]);
    await publish([{ id, kevAddedAt: now() }]);
    expect(await headings()).toEqual([`Added to KEV: ${id}`]);
    await publish([{ id, cvss: 9.8, epss: 0.9, kevAddedAt: null, affected: {} }]);
    await publish([{ ...zeroDayIn(id, 'Loom'), kevAddedAt: now() }]);
    expect(await news()).toEqual([]);
  });

  test('are not raised by edits to old records', async () => {
    const old = Array.from({ length: 20 }, (_, at) => ({
      id: `CVE-2010-${5000 + at}`,
      publishedAt: new Date('2010-05-01'),
    }));
    await publish(old, { historic: true });
    await publish(
      [...old, { id: 'CVE-2099-8001' }].map((cve) => ({ ...cve, description: 'Edited.' })),
    );
    expect(await news()).toEqual([]);
  });

  test('become one message in a burst, also when it arrives in parts', async () => {
    const ids = Array.from({ length: 12 }, (_, at) => `CVE-2099-${8100 + at}`);
    for (const part of [ids.slice(0, 2), ids.slice(2, 11), ids.slice(11)])
      await publish(part.map(onKev));
    const [burst, ...others] = await news();
    expect(others).toEqual([]);
    expect(burst).toMatchObject({ title: '12 CVEs added to KEV', cveId: ids[11] });
    expect(burst.cveIds.toSorted()).toEqual(ids);
  });

  test("honour each member's own toggles", async () => {
    await news(member);
    const path = `${org.path}/notifications`;
    await member.patch(path, { kevAdded: false });
    expect(await member.patch(path, {})).toEqual({
      zeroDay: true,
      kevAdded: false,
      weeklyDigest: true,
      emailed: false,
    });
    expect((await org.owner.get(path)).kevAdded).toBe(true);
    expect((await member.call('PATCH', path, { kev: false })).status).toBe(400);
    await publish([onKev('CVE-2099-8200'), zeroDayIn('CVE-2099-8201', 'Absent')]);
    expect(await headings(member)).toEqual(['New zero-day: CVE-2099-8201']);
    expect(await org.owner.get(`${org.path}/inbox/unread`)).toMatchObject({
      unread: 2,
      newest: { read: false },
    });
  });
});

describe('the inbox', () => {
  test("marks one item as read, and never a colleague's", async () => {
    const { newest } = await org.owner.get(`${org.path}/inbox/unread`);
    await member.post(`${org.path}/inbox/read`, { ids: [newest.id] });
    expect(await org.owner.post(`${org.path}/inbox/read`, { ids: [] })).toEqual({ unread: 2 });
    expect(await org.owner.post(`${org.path}/inbox/read`, { ids: [newest.id] })).toEqual({
      unread: 1,
    });
    expect((await org.owner.call('POST', `${org.path}/inbox/read`, {})).status).toBe(400);
    await news();
  });

  test('pages without loss', async () => {
    const seen: unknown[] = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await org.owner.get(`${org.path}/inbox?limit=2&cursor=${cursor}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(await org.owner.all(`${org.path}/inbox`));
    expect(seen).toHaveLength(8);
  });
});

describe('the digest', () => {
  test('goes out once, at 08:00 on Monday in the zone, the day after the clocks change', async () => {
    await server.runDue('digest');
    await member.patch(`${org.path}/notifications`, { weeklyDigest: false });
    await moveTo(new Date('2027-03-15T11:58:00Z'));
    await server.runDue('digest');
    expect(await news()).toEqual([]);
    server.clock.advance(3 * MINUTE);
    await server.runDue('digest');
    await server.runDue('digest');
    const [digest, ...others] = await news();
    expect(others).toEqual([]);
    expect(digest.title).toBe('Your week to 15 March 2027');
    expect(digest.body).toContain('5 new zero-days and 16 additions to KEV.');
    expect(digest.body).toContain('4 current zero-days');
    expect(await news(member)).toEqual([]);
  });

  test('is not repeated when the zone moves west', async () => {
    await org.owner.patch(org.path, { timeZone: 'Pacific/Honolulu' });
    await server.runDue('digest');
    await moveTo(shift(now(), 8 * HOUR));
    await server.runDue('digest');
    expect(await news()).toEqual([]);
  });

  test('is caught up after downtime, for the latest week only', async () => {
    await moveTo(new Date('2027-04-08T10:00:00Z'));
    await server.runDue('digest');
    expect(await headings()).toEqual(['Your week to 5 April 2027']);
  });
});

test('items are kept for 180 days, and their alerts are still not repeated', async () => {
  await moveTo(new Date('2027-09-20T10:00:00Z'));
  await pruneNotifications(server.ctx);
  await publish([{ id: 'CVE-2099-8200', kevAddedAt: null }]);
  await publish([{ id: 'CVE-2099-8200', kevAddedAt: now() }]);
  expect((await org.owner.all(`${org.path}/inbox`)).map(({ title }) => title)).toEqual([
    'Your week to 5 April 2027',
  ]);
});

test("an advisory and its CVE match a finding's package as one flaw, with one alert", async () => {
  const code = await server.createOrg('admin@code-test.dev');
  await connect(server, code, 'code_scanner');
  const { name, format } = await server.ctx.db.withOrg(code.id, ({ db }) =>
    db.selectFrom('software').selectAll().where('format', '=', 'npm').executeTakeFirstOrThrow(),
  );
  const cveId = 'CVE-2099-7015';
  const packages = [{ ecosystem: format, name, range: '< 9.0', fixedIn: '9.0' }];
  const advisory = {
    cveId,
    ref: 'GHSA-2222-3333-4444',
    updatedAt: null,
    url: 'https://example.com/advisory',
  };
  await storeFrom(server.ctx, 'github', {
    claims: [{ ...advisory, title: 'A flaw', affected: { packages } }],
  });
  await publish([{ id: cveId, zeroDayReportedAt: now() }]);

  const rows = await code.owner.all(`${code.path}/impact`);
  expect(rows.filter((row) => row.cveId === cveId)).toMatchObject([{ confidence: 'likely' }]);
  expect(rows[0].assets[0]).toMatchObject({
    tool: 'code_scanner',
    reason: `${name} 1.4.2 is below 9.0`,
  });
  const inbox = await code.owner.all(`${code.path}/inbox`);
  expect(inbox.filter(({ kind }) => kind === 'zero_day_match')).toMatchObject([{ cveId }]);
});
