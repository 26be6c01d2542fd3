import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE, shift } from '@/lib/domain/time';
import { SOURCE_IDS, type SourceId } from '@/lib/domain/vocabulary';
import { startServer, type TestServer } from '@/tests/support/server';
import { duePolls, failedSources, pollNow } from './poll';

const KEV = /known_exploited/;

let server: TestServer;
let org: Awaited<ReturnType<TestServer['createOrg']>>;

const query = async (text: string, ...values) =>
  (await server.ctx.db.engine.pool.query(text, values)).rows;
const source = async (id: SourceId) =>
  (await org.owner.get('/sources')).items.find((item) => item.id === id);
const cve = (id: string) => org.owner.get(`${org.path}/cves/${id}`);
const feed = (query = '') => org.owner.all(`${org.path}/cves?${query}`);
const summary = () => org.owner.get(`${org.path}/feed`);
const announced = async (id: string) =>
  (await query('select kind from cve_announcements where cve_id = $1 order by kind', id)).map(
    ({ kind }) => kind,
  );
const poll = (...ids: SourceId[]) =>
  pollNow(server.ctx, ids.length > 0 ? ids : undefined).then(server.settle);
const ago = (days: number) => shift(server.clock.now(), -days * DAY);
const served = async (url: string) =>
  (await fetch(`${server.standIn.url}/${url}`)).json() as Promise<any>;
const kevCatalog = () =>
  served('www.cisa.gov/sites/default/files/feeds/known_exploited_vulnerabilities.json');

async function advance(ms: number) {
  server.clock.advance(ms);
  org.owner = await server.signIn(org.owner.email);
}

/** Has NVD's API answer with these CVEs' records, as `edit` changes them. */
async function nvdSays(ids: string[], edit: (records: any[]) => void) {
  const pages = await Promise.all(
    ids.map((id) => served(`services.nvd.nist.gov/rest/json/cves/2.0?cveId=${id}`)),
  );
  const vulnerabilities = pages.map((page) => page.vulnerabilities[0]);
  edit(vulnerabilities.map((entry) => entry.cve));
  const body = JSON.stringify({ startIndex: 0, totalResults: ids.length, vulnerabilities });
  server.standIn.inject({ match: /services\.nvd/, status: 200, body });
  await poll('nvd');
}

beforeAll(async () => {
  server = await startServer({ standIn: { cves: 300 } });
  org = await server.createOrg('admin@acme-test.dev');
});
afterEach(() => server.standIn.clearFaults());
afterAll(() => server.close());

test('with no network the feed is empty and says why, and each source is tried again in a minute', async () => {
  server.standIn.inject({ match: /./, network: 'drop' });
  await server.runDue('poll');
  expect(await failedSources(server.ctx)).toHaveLength(20);
  expect(await feed()).toEqual([]);
  const { warnings, loading } = await summary();
  expect(loading).toBeNull();
  expect(warnings).toMatchObject(
    ['nvd', 'kev', 'epss'].map((id) => ({
      id,
      status: 'failing',
      error: expect.stringContaining('Could not reach'),
    })),
  );
  expect(await duePolls(server.ctx)).toEqual([]);
  await advance(MINUTE);
  expect(await duePolls(server.ctx)).toHaveLength(20);
});

test('all 20 sources load, each adds something, and their history announces nothing', async () => {
  await server.runDue('poll');
  const { items } = await org.owner.get('/sources');
  expect(items).toMatchObject(
    SOURCE_IDS.map((id) => ({ id, status: 'ok', error: null, rejectedRecords: 0 })),
  );
  const claiming = (await query('select distinct source from cve_claims')).map((row) => row.source);
  expect([...claiming, 'epss'].sort()).toEqual([...SOURCE_IDS].sort());
  expect(await query('select * from cve_announcements')).toEqual([]);
  expect(await summary()).toMatchObject({
    loading: null,
    warnings: [],
    reportedWithoutCve: [{ source: 'securityweek' }],
  });
  expect(await feed()).toHaveLength(
    [...server.standIn.world.all()].filter(({ rejected }) => !rejected).length,
  );
});

test('sources are due every 15 minutes, and an unchanged poll changes nothing', async () => {
  const before = await query('select * from intel_revision');
  await advance(14 * MINUTE);
  expect(await duePolls(server.ctx)).toEqual([]);
  await advance(MINUTE);
  expect(await duePolls(server.ctx)).toHaveLength(20);
  await server.runDue('poll');
  expect(await query('select * from intel_revision')).toEqual(before);
});

test('a CVE whose only metric is CVSS 4.0, 9.3 is Critical', async () => {
  server.standIn.world.publish({ id: 'CVE-2099-0100' });
  await nvdSays(['CVE-2099-0100'], ([record]) => {
    record.metrics = {
      cvssMetricV40: [{ source: 'cna@example.com', cvssData: { baseScore: 9.3 } }],
    };
  });
  expect(await feed('group=critical')).toContainEqual(
    expect.objectContaining({ id: 'CVE-2099-0100', cvss: 9.3, score: 37 }),
  );
});

test('a malformed record and one with a NUL are counted and logged, and the page is stored', async () => {
  const ids = ['CVE-2099-0101', 'CVE-2099-0102', 'CVE-2099-0103'];
  for (const id of ids) server.standIn.world.publish({ id });
  await nvdSays(ids, ([malformed, withNul]) => {
    malformed.published = 'soon';
    withNul.descriptions = [{ lang: 'en', value: 'Holds a \0NUL.' }];
  });
  expect((await feed('q=CVE-2099-010')).map(({ id }) => id).sort()).toEqual([
    'CVE-2099-0100',
    ids[1],
    ids[2],
  ]);
  expect((await cve(ids[1])).description).toBe('Holds a NUL.');
  expect(await source('nvd')).toMatchObject({ status: 'ok', rejectedRecords: 2 });
  for (const id of ids.slice(0, 2))
    expect(server.logs.join()).toMatch(new RegExp(`${id}.*A record was malformed`));
});

test.each([
  ['empty', { status: 200, body: '' }],
  ['cut off', { network: 'cut', body: '{"count":3,"vulnerabilities":[{"cveID":' }],
  ['an HTML page', { status: 200, body: '<!doctype html><html><body>Try later</body></html>' }],
  ['a catalog of nothing', { status: 200, body: '{"count":0,"vulnerabilities":[]}' }],
])(
  'a file that is %s fails only its source, and its data and cursor stay',
  async (_name, reply) => {
    await poll();
    const held = async () => [
      await feed(),
      await query(`select cursor from source_states where id in ('kev', 'epss') order by id`),
    ];
    const before = await held();
    server.standIn.inject({ match: /known_exploited|epss_scores/, ...(reply as any) });
    await poll();
    expect((await failedSources(server.ctx)).map(({ id }) => id)).toEqual(['kev', 'epss']);
    expect(await held()).toEqual(before);
  },
);

test('a CVE that KEV drops loses its flag and 20 points, and gets them back with no second alert', async () => {
  const { world } = server.standIn;
  const id = 'CVE-2099-0104';
  world.publish({ id, cvss: 5, publishedAt: ago(100), kevAddedAt: ago(0) });
  await poll();
  expect(await cve(id)).toMatchObject({ kev: true, score: 40 });
  world.publish({ id, kevAddedAt: null });
  await poll('kev');
  expect(await cve(id)).toMatchObject({ kev: false, kevEntry: null, score: 20 });
  world.publish({ id, kevAddedAt: ago(0) });
  await poll('kev');
  expect(await cve(id)).toMatchObject({ kev: true, score: 40 });
  expect(await announced(id)).toEqual(['kev_added']);
});

test('a catalog that has lost most of its rows removes nothing, until that has lasted a day', async () => {
  const [catalog, before] = [await kevCatalog(), await feed('group=kev')];
  const body = JSON.stringify({
    ...catalog,
    count: 2,
    vulnerabilities: catalog.vulnerabilities.slice(0, 2),
  });
  server.standIn.inject({ match: KEV, status: 200, body });
  await poll('kev');
  expect(await source('kev')).toMatchObject({
    status: 'failing',
    error: expect.stringContaining('none was removed'),
  });
  expect(await feed('group=kev')).toEqual(before);

  await query(`update source_states set failures = 100 where id = 'kev'`);
  await poll('kev');
  expect(await feed('group=kev')).toHaveLength(2);
  server.standIn.clearFaults();
  await poll('kev');
});

test('a stored CVE that becomes Rejected leaves the feed and the counts, and keeps its history', async () => {
  const before = (await summary()).counts;
  server.standIn.world.publish({ id: 'CVE-2099-0002', rejected: true });
  await poll('nvd');
  expect((await summary()).counts).toMatchObject({ all: before.all - 1, kev: before.kev - 1 });
  expect(await feed('q=CVE-2099-0002')).toEqual([]);
  expect(await cve('CVE-2099-0002')).toMatchObject({
    state: 'rejected',
    timeline: expect.arrayContaining([expect.objectContaining({ kind: 'kev_added' })]),
  });
});

test('when every record is modified in one day, nothing is announced and nothing rises', async () => {
  const { world } = server.standIn;
  await poll();
  const places = async () => [
    (await feed()).map(({ id, activityAt, noticedAt }) => [id, activityAt, noticedAt]),
    await query('select * from cve_announcements'),
  ];
  const before = await places();
  for (const { id } of [...world.all()]) world.publish({ id });
  await poll('nvd');
  expect(
    await query(
      `select from cve_claims where source = 'nvd' and seen_at > $1`,
      shift(world.find('CVE-2099-0001')!.modifiedAt, -1),
    ),
  ).toHaveLength([...world.all()].length);
  expect(await places()).toEqual(before);
});

test.each([
  ['KEV', 'CVE-2099-0105', 'kevAddedAt', 20, ['kev_added', 'zero_day']],
  ['the news', 'CVE-2099-0106', 'zeroDayReportedAt', 0, ['zero_day']],
])(
  'a CVE that only %s names is pending at once, and is filled in with no second alert',
  async (_name, id, field, score, kinds) => {
    server.standIn.world.publish({
      id,
      publishedAt: shift(server.clock.now(), 5 * MINUTE),
      [field]: ago(0),
    });
    await poll();
    expect(await feed('group=zero_day&days=7')).toContainEqual(
      expect.objectContaining({ id, cvss: null, score }),
    );
    expect((await cve(id)).state).toBe('pending');
    expect(await announced(id)).toEqual(kinds);
    const alerts = await query('select * from cve_announcements');

    await advance(6 * MINUTE);
    server.standIn.world.publish({ id, cvss: 10 });
    await poll();
    expect(await cve(id)).toMatchObject({ state: 'published', score: score + 40, isZeroDay: true });
    expect(await query('select * from cve_announcements')).toEqual(alerts);
  },
);

test('an old CVE that KEV names is no zero-day while the CVE Program cannot be asked, nor after', async () => {
  const id = 'CVE-2099-0107';
  server.standIn.world.publish({ id, cvss: 5, publishedAt: ago(900), kevAddedAt: ago(0) });
  server.standIn.inject({ match: /cvelistV5/, status: 503 });
  await poll('kev');
  expect(await cve(id)).toMatchObject({ state: 'pending', isZeroDay: false });
  server.standIn.clearFaults();
  server.clock.advance(5 * MINUTE);
  await server.ctx.queue.wake('poll', ['lookup']).then(server.settle);
  expect(await cve(id)).toMatchObject({ state: 'published', cvss: 5, isZeroDay: false });
  expect(await announced(id)).toEqual(['kev_added']);
});

test('a redirect of EPSS to another host is followed, and when that host fails the old scores stay', async () => {
  await advance(0);
  const redirect = {
    match: /epss_scores-current/,
    status: 302,
    headers: { location: 'https://files.example.com/scores.csv.gz' },
  };
  const csv = gzipSync(
    `#model_version:v1,score_date:${server.clock.now().toISOString()}\ncve,epss,percentile\nCVE-2099-0001,0.75,0.99\n`,
  );
  for (const reply of [{ status: 200, body: csv }, { status: 500 }]) {
    server.standIn.clearFaults();
    server.standIn.inject(redirect);
    server.standIn.inject({ match: /files\.example\.com/, ...reply });
    await poll('epss');
    expect((await source('epss')).status).toBe(reply.status === 200 ? 'ok' : 'failing');
    expect(await cve('CVE-2099-0001')).toMatchObject({
      epss: 0.75,
      epssPercentile: 0.99,
      score: 58,
    });
  }
});

test('a source whose requests succeed but whose newest record is weeks old is stale', async () => {
  await advance(21 * DAY);
  await poll('nvd', 'kev', 'talos');
  expect([await source('nvd'), await source('kev'), await source('talos')]).toMatchObject([
    { status: 'stale', error: null },
    { status: 'stale' },
    { status: 'ok' },
  ]);
  expect((await summary()).warnings.map(({ id }) => id)).toEqual(['nvd', 'kev', 'epss']);
});
