import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FINDING_STATUSES, MATURITIES, SEVERITIES, TIERS, TOOLS } from '@/lib/domain/vocabulary';
import { publishCves } from '@/tests/support/cves';
import { EVERY_STATUS, expectExactRollups, testOrg, type TestOrg } from '@/tests/support/findings';
import { syncOrg } from '@/tests/support/integrations';
import { startServer, type TestServer } from '@/tests/support/server';

let server: TestServer;
let org: TestOrg;
const VPN = 'CVE-2099-0003';

beforeAll(async () => {
  const tenants = [{}, { hosts: 120, findings: 2600, programsPerHost: 0 }];
  server = await startServer({ standIn: { falcon: { tenants } } });
  const falcon = server.standIn.falcon.tenant();
  falcon.addHost('=HYPERLINK("x"),Büro\n2');
  falcon.addFinding('=HYPERLINK("x"),Büro\n2', VPN);
  for (let n = 0; n < 3; n++) falcon.addDetection('db-prod-7', { display_name: 'Thrice' });
  org = await testOrg(server);
  await org.connect('endpoint', { filters: { spotlight: 'all' } });
  await org.connect('code_scanner');
  await org.connect('cloud');
});
afterAll(() => server.close());

async function walk(from: TestOrg, path: string, limit: number) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await from.get(`${path}&limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const groupOf = (row: any) => `${row.tool} ${row.cveId ?? row.title}`;

/** Holds the list, the counts and the groups against a plain filter over every finding. */
async function expectAgreement(from: TestOrg, query: string, expected: any[], limit: number) {
  expect(await walk(from, `/findings?${query}`, limit)).toEqual(expected);
  const counts = await from.get(`/findings/counts?${query}`);
  const groups = await walk(from, `/findings/groups?${query}`, limit);
  expect(groups.map(groupOf)).toEqual([...new Set(expected.map(groupOf))]);
  if (!counts.exact) return counts;
  expect(counts.total).toBe(expected.length);
  for (const group of groups)
    expect(group.findingCount).toBe(
      expected.filter((row) => groupOf(row) === groupOf(group)).length,
    );
  return counts;
}

test('any filter, search and page size gives the same rows, counts and groups', async () => {
  for (const [index, { id, status }] of (await org.list()).entries()) {
    if (index % 11 === 0 && status === 'open')
      await org.owner.patch(`${org.path}/findings/${id}`, { status: FINDING_STATUSES[index % 4] });
  }
  const all = await org.list();
  const order = all.map(({ tier, score }) => `${tier} ${String(100 - score).padStart(3)}`);
  expect(order).toEqual(order.toSorted());

  const some = (values: readonly string[]) => fc.oneof(fc.constant([]), fc.subarray([...values]));
  const filters = fc.record({
    tool: some(TOOLS),
    tier: some(TIERS),
    severity: some(SEVERITIES),
    maturity: some(MATURITIES),
    status: some(FINDING_STATUSES),
    q: fc.constantFrom('', '', 'PROD', 'e', 'tunnelguard', 'büro', '%'),
    assetId: fc.constantFrom('', '', '', all[0].assetId),
  });
  const property = fc.asyncProperty(
    filters,
    fc.integer({ min: 15, max: 90 }),
    async (filter, limit) => {
      const allows = (values: string[], value: string) => !values.length || values.includes(value);
      const expected = all.filter(
        (row) =>
          allows(filter.tool, row.tool) &&
          allows(filter.tier, row.tier) &&
          allows(filter.severity, row.severity) &&
          allows(filter.maturity, row.exploitMaturity) &&
          (filter.status.length ? filter.status.includes(row.status) : row.status !== 'resolved') &&
          (!filter.assetId || row.assetId === filter.assetId) &&
          [row.assetName, row.title, row.cveId]
            .join('\n')
            .toLowerCase()
            .includes(filter.q.toLowerCase()),
      );
      const given = Object.entries(filter).filter(([, value]) => value.length > 0);
      await expectAgreement(
        org,
        `defaults=off&${new URLSearchParams(given as any)}`,
        expected,
        limit,
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 40, endOnFailure: true });
  const ofVpn = all.filter(({ cveId }) => cveId === VPN);
  await expectAgreement(org, `${EVERY_STATUS}&q=+cve–2099–0003`, ofVpn, 1);
});

test('a search that matches thousands of findings lists them all, and says its counts are floors', async () => {
  const large = await testOrg(server);
  await large.connect('endpoint', { tenant: 1, filters: { spotlight: 'all' } });
  const all = await large.list('tier=P0,P1');
  const has = (row: any) => `${row.assetName} ${row.title}`.toLowerCase().includes('t');
  const counts = await expectAgreement(large, 'tier=P0,P1&q=-', all, 200);
  expect(counts.exact).toBe(false);
  await expectAgreement(large, 'tier=P0,P1&q=t', all.filter(has), 200);
});

test('counts keep the other tiers in view and say how many rows are hidden', async () => {
  const rows = await org.list('tool=endpoint');
  const inTier = (tier: string) => rows.filter((row) => row.tier === tier).length;
  expect(await org.get('/findings/counts?tool=endpoint&tier=p0')).toEqual({
    total: inTier('P0'),
    tiers: Object.fromEntries(TIERS.map((tier) => [tier, inTier(tier)])),
    hidden: rows.length - inTier('P0'),
    defaultView: null,
    exact: true,
  });
});

test('a group counts each asset once', async () => {
  const { items } = await org.get(`/findings/groups?q=thrice&${EVERY_STATUS}`);
  expect(items).toMatchObject([{ title: 'Thrice', cveId: null, findingCount: 3, assetCount: 1 }]);
  expect(await org.list(`group=${items[0].key}&${EVERY_STATUS}`)).toHaveLength(3);
});

test("one status change reaches a group's findings that match the filters, and no others", async () => {
  const path = `${org.path}/findings/groups/${VPN}`;
  const before = await org.list();
  const isMeant = (row: any) =>
    row.cveId === VPN && row.tool === 'endpoint' && row.status === 'open';
  const change = { status: 'in_progress', note: 'Patch\u0000 tonight' };
  expect(await org.owner.patch(`${path}?tool=endpoint&status=open`, change)).toEqual({
    changed: before.filter(isMeant).length,
  });
  const statuses = (rows: any[]) => Object.fromEntries(rows.map(({ id, status }) => [id, status]));
  expect(statuses(await org.list())).toEqual(
    statuses(before.map((row) => (isMeant(row) ? { ...row, ...change } : row))),
  );
  const { history } = await org.get(`/findings/${before.find(isMeant).id}`);
  expect(history[0]).toMatchObject({ by: org.owner.email, note: 'Patch tonight' });
  expect((await org.get('/audit?action=status')).items[0].summary).toMatch(
    /findings of CVE-2099-0003 to in progress/,
  );
  expect((await org.owner.call('PATCH', `${path}9`, change)).status).toBe(404);
  await expectExactRollups(server, org.id);
});

test('the CSV holds the filtered list, and its cells stay text', async () => {
  const { body, headers } = await org.owner.call(
    'GET',
    `${org.path}/findings/export?${EVERY_STATUS}&tool=endpoint`,
  );
  const rows = parse<any>(body, { columns: true, bom: true });
  expect(headers.get('content-disposition')).toMatch(/^attachment; filename="findings-.*\.csv"$/);
  expect(rows.map((row) => row['ID in the tool'])).toEqual(
    (await org.list(`${EVERY_STATUS}&tool=endpoint`)).map((row) => row.externalId),
  );
  expect(rows.map((row) => row.Asset)).toContain(`'=HYPERLINK("x"),Büro\n2`);
  expect(await org.get('/findings/export?q=no-such-thing')).toMatch(/^\uFEFFTier,Score,[^\n]*\n$/);
});

test.each([
  ['/findings?tier=P5', 'tier'],
  ['/findings?cursor=abc', 'cursor'],
  ['/findings/groups?cursor=WzEsMl0', 'cursor'],
  ['/findings/counts?assetId=7', 'assetId'],
  ['/fleet/hosts?state=asleep', 'state'],
])('%s is refused by name', async (path, name) => {
  const { status, body } = await org.owner.call('GET', org.path + path);
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(name)]);
});

test('rollups stay exact while syncs, re-tiering and status changes run together', async () => {
  const falcon = server.standIn.falcon.tenant();
  const hosts = falcon.hostnames().slice(0, 24);
  const { items } = await org.get('/findings/groups?tool=endpoint&kind=vulnerability&limit=6');
  for (let round = 0; round < 3; round++) {
    for (const host of hosts)
      for (const cveId of falcon.findingsOf(host))
        falcon.changeFinding(host, cveId, { status: round % 2 ? 'reopen' : 'closed' });
    const kevAddedAt = round % 2 ? null : server.clock.now();
    await Promise.all([
      syncOrg(server, org),
      publishCves(
        server.ctx,
        items.map(({ key }: any) => ({ id: key, kevAddedAt })),
      ),
      ...items.map(({ key }: any, index: number) =>
        org.owner.patch(`${org.path}/findings/groups/${key}?${EVERY_STATUS}`, {
          status: FINDING_STATUSES[(index + round) % 4],
        }),
      ),
    ]);
    await server.settle();
    await expectExactRollups(server, org.id);
    const rated = (await org.list()).filter(({ cveId }) =>
      items.some(({ key }: any) => key === cveId),
    );
    expect(new Set(rated.map(({ kev }) => kev))).toEqual(new Set([kevAddedAt !== null]));
  }
});
