import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { GROUPS } from '@/lib/domain/groups';
import { DAY, HOUR, shift } from '@/lib/domain/time';
import { publishCves, storeFrom } from '@/tests/support/cves';
import { startServer, type TestServer } from '@/tests/support/server';
import { readPublicDetail } from './detail';
import { readAffected, watchlist } from './read';

let server: TestServer;
let org: Awaited<ReturnType<TestServer['createOrg']>>;
let start: Date;

const ago = (days: number) => shift(start, -days * DAY);
const ids = async (query: string) =>
  (await org.owner.all(`${org.path}/cves?${query}`)).map(({ id }) => id);
const found = (text: string, more = '') => ids(`q=${encodeURIComponent(text)}${more}`);
const affected = {
  cna: [
    {
      vendor: 'Norvane',
      product: 'TunnelGuard',
      versions: [{ version: '7.0', lessThan: '7.2.6', status: 'affected' }],
    },
  ],
};

/** Many ties, so that paging must go by the whole key. */
const crowd = () =>
  Array.from({ length: 60 }, (_, n) => ({
    id: `CVE-2098-${1000 + n}`,
    description: 'A crowded flaw.',
    cvss: [null, 2.5, 5, 9.5][n % 4],
    epss: n % 5 === 0 ? 0.2 : null,
    publishedAt: ago(100 + (n % 3)),
  }));
const MATCHED = [
  'CVE-2099-0002',
  'CVE-2099-0009',
  'CVE-2097-0001',
  ...[0, 1, 2, 6, 9, 13, 17].map((n) => `CVE-2098-${1000 + n}`),
];

beforeAll(async () => {
  server = await startServer();
  start = server.clock.now();
  await publishCves(server.ctx, [
    ...crowd(),
    {
      id: 'CVE-2099-0001',
      title: 'Café <b>Gateway</b> SQL injection',
      cvss: 9.8,
      epss: 0.5,
      publishedAt: ago(400),
      kevAddedAt: ago(10),
    },
    {
      id: 'CVE-2099-0002',
      cvss: 7,
      publishedAt: ago(3),
      zeroDayReportedAt: ago(2.5),
      affected,
      exploit: 'poc',
    },
    { id: 'CVE-2099-00021', publishedAt: ago(300), zeroDayReportedAt: ago(300) },
    { id: 'CVE-2099-0009', cvss: 9.9, publishedAt: ago(2), rejected: true },
  ]);
  await server.settle();
  org = await server.createOrg('admin@acme-test.dev');
  await server.settle();
  const match = {
    org_id: org.id,
    confidence: 'confirmed' as const,
    asset_count: 14,
    confirmed_at: start,
  };
  await server.ctx.db.withOrg(org.id, ({ db }) =>
    db
      .insertInto('org_cve_matches')
      .values(MATCHED.map((cve_id) => ({ ...match, cve_id })))
      .execute(),
  );
});
afterAll(() => server.close());

describe('the list', () => {
  test.each([
    ...GROUPS.map((group) => `group=${group}`),
    'q=crowded',
    'q=crowded&group=environment',
    'q=CVE-209',
  ])('%s is in order of score, activity and id, in pages of any size', async (query) => {
    const all = await org.owner.all(`${org.path}/cves?${query}`);
    expect(all.length).toBeGreaterThan(0);
    expect(all).toEqual(
      all.toSorted(
        (a, b) =>
          b.score - a.score || b.activityAt.localeCompare(a.activityAt) || (a.id < b.id ? -1 : 1),
      ),
    );
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await org.owner.get(`${org.path}/cves?${query}&limit=4&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(all);
  });

  test.each(['', 'days=30', 'days=7'])(
    'each count is the length of its list (%s)',
    async (days) => {
      const { counts } = await org.owner.get(`${org.path}/feed?${days}`);
      for (const group of GROUPS)
        expect([group, counts[group]]).toEqual([
          group,
          (await ids(`group=${group}&${days}`)).length,
        ]);
    },
  );

  test('a match adds 10 points, its confidence and its count', async () => {
    const [card] = await org.owner.all(`${org.path}/cves?days=7`);
    expect(card).toMatchObject({
      id: 'CVE-2099-0002',
      score: 38,
      epss: null,
      inEnvironment: true,
      confidence: 'confirmed',
      assetCount: 14,
      products: ['Norvane TunnelGuard'],
    });
  });

  test('the window goes by activity, and the environment and a search ignore it', async () => {
    expect(await ids('days=30')).toEqual(['CVE-2099-0001', 'CVE-2099-0002']);
    expect(await ids('days=7&group=kev')).toEqual([]);
    expect(await ids('days=7&group=environment')).toHaveLength(9);
    expect(await found('crowded', '&days=7')).toHaveLength(60);
  });

  test('a window with no CVE at all falls back to all time, and says so', async () => {
    expect(await ids('days=1')).toEqual(await ids(''));
    expect(await org.owner.get(`${org.path}/feed?days=1`)).toMatchObject({
      days: null,
      fellBack: true,
      counts: { all: 63 },
    });
    expect(await org.owner.get(`${org.path}/feed?days=7`)).toMatchObject({
      days: 7,
      fellBack: false,
    });
  });

  test('a matched CVE that is rejected leaves every list, and its detail says so', async () => {
    for (const query of ['', 'group=environment', 'group=critical', 'q=CVE-2099-0009', 'q=flaw'])
      expect(await ids(query)).not.toContain('CVE-2099-0009');
    expect(await org.owner.get(`${org.path}/cves/CVE-2099-0009`)).toMatchObject({
      state: 'rejected',
    });
  });

  test("a CVE that only the organization's tools know is pending for it, and absent for others", async () => {
    expect(await ids('group=environment')).toContain('CVE-2097-0001');
    expect(await found('cve-2097-0001')).toEqual(['CVE-2097-0001']);
    expect(await org.owner.get(`${org.path}/cves/CVE-2097-0001`)).toMatchObject({
      state: 'pending',
      score: 10,
      cvss: null,
    });
    const other = await server.createOrg('admin@other-test.dev');
    expect((await other.owner.call('GET', `${other.path}/cves/CVE-2097-0001`)).status).toBe(404);
  });

  test.each([
    ['group=worst', 'must be one of all, environment'],
    ['days=0', 'from 1 to 3650'],
    ['days=soon', 'from 1 to 3650'],
    ['cursor=e30', 'cursor is not one'],
    [`cursor=${Buffer.from('[5,-9e15,"x"]').toString('base64url')}`, 'cursor is not one'],
    [`q=${'x'.repeat(201)}`, '200 characters'],
  ])('%s is refused', async (query, message) => {
    const { status, body } = await org.owner.call('GET', `${org.path}/cves?${query}`);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(message)]);
  });
});

test.each([
  [' cve–2099–0002 ', ['CVE-2099-0002']],
  ['CVE-2099-000', ['CVE-2099-0001', 'CVE-2099-0002', 'CVE-2099-00021']],
  ['See CVE-2099-0002 and cve-2099-0001.', ['CVE-2099-0001', 'CVE-2099-0002']],
  ['00021', ['CVE-2099-00021']],
  ['NORVANE', ['CVE-2099-0002']],
  ['norvane tunnelg', ['CVE-2099-0002']],
  ['injection cafe', ['CVE-2099-0001']],
  ['norvane gateway', []],
  ["'&|!:* %_\\\0", []],
])('a search for %j', async (text, expected) => {
  expect(await found(text)).toEqual(expected);
});

test('"Act now" holds the current zero-days that match', async () => {
  const { actNow } = await org.owner.get(`${org.path}/feed`);
  expect(actNow).toMatchObject([{ id: 'CVE-2099-0002', isCurrentZeroDay: true }]);
  expect(await org.owner.get(`${org.path}/cves/CVE-2099-00021`)).toMatchObject({
    isZeroDay: true,
    isCurrentZeroDay: false,
  });
});

test('recent activity is noticed when it arrives, and history is not', async () => {
  const { asOf } = await org.owner.get(`${org.path}/feed`);
  const cves = await org.owner.all(`${org.path}/cves`);
  const newSince = (visit: string) =>
    cves.filter(({ noticedAt }) => noticedAt > visit).map(({ id }) => id);
  expect([newSince(shift(start, -HOUR).toISOString()), newSince(asOf)]).toEqual([
    ['CVE-2099-0002'],
    [],
  ]);
});

test('the detail explains the score and keeps the evidence', async () => {
  const detail = await org.owner.get(`${org.path}/cves/cve-2099-0002`);
  expect(detail.scoreParts).toEqual([
    {
      part: 'cvss',
      points: 28,
      max: 40,
      pending: false,
      origin: 'CVSS 3.1 score of 7.0 from NIST',
    },
    { part: 'epss', points: 0, max: 30, pending: true, origin: 'No EPSS score yet' },
    { part: 'kev', points: 0, max: 20, pending: false, origin: "Not on CISA's KEV catalog" },
    {
      part: 'environment',
      points: 10,
      max: 10,
      pending: false,
      origin: 'Your tools report it on 14 assets',
    },
  ]);
  expect(detail).toMatchObject({
    zeroDayEvidence: [
      {
        sourceName: 'BleepingComputer',
        sentence: 'CVE-2099-0002 was exploited before a patch existed.',
      },
    ],
    exploits: [{ source: 'metasploit', maturity: 'poc' }],
    affected: [{ product: 'Norvane TunnelGuard', fixedIn: ['7.2.6'] }],
    timeline: [{ kind: 'published' }, { kind: 'zero_day' }],
  });
});

test('other features read the watchlist, the affected products and a detail with no organization in it', async () => {
  const { db, now } = server.ctx;
  expect(await watchlist(db.public, now())).toEqual(['CVE-2099-0001', 'CVE-2099-0002']);
  expect(await readAffected(db.public, ['CVE-2099-0002', 'CVE-2097-0001'])).toEqual(
    new Map([['CVE-2099-0002', affected]]),
  );
  expect(await readPublicDetail(db.public, 'CVE-2099-0002', now())).toMatchObject({
    score: 28,
    inEnvironment: false,
  });
});

test('a matched CVE stays in the environment when its only advisory is withdrawn', async () => {
  const cveId = 'CVE-2096-0001';
  const claim = { cveId, ref: 'GHSA-1', updatedAt: null, url: 'https://a.example/1' };
  const { id, path, owner } = await server.createOrg('admin@withdrawn-test.dev');
  await storeFrom(server.ctx, 'epss', { epss: [{ cveId, epss: 0.5, percentile: 0.9 }] });
  await storeFrom(server.ctx, 'github', { claims: [claim] });
  await storeFrom(server.ctx, 'github', { claims: [{ ...claim, withdrawn: true }] });
  const match = { org_id: id, cve_id: cveId, asset_count: 1, confirmed_at: start };
  await server.ctx.db.withOrg(id, ({ db }) =>
    db
      .insertInto('org_cve_matches')
      .values({ ...match, confidence: 'confirmed' })
      .execute(),
  );
  expect(await owner.all(`${path}/cves?group=environment`)).toMatchObject([
    { id: cveId, score: 25 },
  ]);
  expect((await owner.get(`${path}/feed`)).counts.environment).toBe(1);
  expect(await found(cveId)).toEqual([]);
});
