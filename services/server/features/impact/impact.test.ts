import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, MINUTE, shift } from '@/lib/domain/time';
import { publishCves, type TestCve } from '@/tests/support/cves';
import { connect, syncOrg } from '@/tests/support/integrations';
import { startServer, type TestServer } from '@/tests/support/server';
import { withLease } from '../../db/lease';

let server: TestServer;
let org;
let falcon;
let hosts: string[];

const get = (path) => org.owner.get(org.path + path);
const verdict = (id) => get(`/cves/${id}/verdict`);
const assets = async (id) =>
  (await org.owner.all(`${org.path}/cves/${id}/assets`)).map(
    (one) => `${one.assetName} ${one.confidence}`,
  );
const onDashboard = async (id) =>
  (await org.owner.all(`${org.path}/impact`)).find(({ cveId }) => cveId === id);
const below = (product, lessThan) => ({
  cna: [{ vendor: 'Tessel', product, versions: [{ version: '0', lessThan, status: 'affected' }] }],
});
const longAgo = () => shift(server.clock.now(), -400 * DAY);
const onKev = () => ({ publishedAt: longAgo(), kevAddedAt: server.clock.now() });

async function publish(...cves: TestCve[]) {
  await publishCves(server.ctx, cves);
  await server.settle();
}

async function install(name, versions: string[]) {
  versions.forEach((version, at) =>
    falcon.install(hosts[at], { vendor: 'Tessel, Inc.', name, version }),
  );
  await syncOrg(server, org);
}

async function advance(ms) {
  server.clock.advance(ms);
  org.owner = await server.signIn(org.owner.email);
}

beforeAll(async () => {
  server = await startServer({
    standIn: { cves: 20, falcon: { tenants: [{ hosts: 12, findings: 12, detections: 0 }] } },
  });
  org = await server.createOrg('admin@acme-test.dev');
  falcon = server.standIn.falcon.tenant();
  hosts = falcon.hostnames().toSorted();
  await connect(server, org, 'endpoint');
});
afterAll(() => server.close());

describe('software matches', () => {
  test('follow the record: made, narrowed, withdrawn on rejection, and back', async () => {
    const id = 'CVE-2099-7001';
    await install('Mosaic Studio 3 (x64)', ['3.1.0', '3.2.0', '3.10.0']);
    await publish({ id, cvss: 9.8, ...onKev(), affected: below('Mosaic Studio', '3.9.0') });
    expect(await assets(id)).toEqual([`${hosts[0]} likely`, `${hosts[1]} likely`]);
    expect(await verdict(id)).toMatchObject({
      state: 'matched',
      headline: 'In Your Environment · 2 assets',
    });
    expect(await onDashboard(id)).toMatchObject({
      score: 69,
      assets: [
        { assetName: hosts[0], reason: 'Mosaic Studio 3 (x64) 3.1.0 is below 3.9.0' },
        { assetName: hosts[1] },
      ],
    });

    await publish({ id, affected: below('Mosaic Studio', '3.1.5') });
    expect(await assets(id)).toEqual([`${hosts[0]} likely`]);
    await publish({ id, rejected: true });
    expect(await verdict(id)).toMatchObject({ state: 'rejected', assetCount: 0 });
    expect(await onDashboard(id)).toBeUndefined();
    await publish({ id, rejected: false });
    expect((await verdict(id)).assetCount).toBe(1);
    await publish({ id, kevAddedAt: null });
    expect(await assets(id)).toEqual([]);
    expect((await get(`/cves/${id}`)).inEnvironment).toBe(false);
  });

  test('follow the inventory, also when only the link to known software is new', async () => {
    const id = 'CVE-2099-7002';
    await publish({ id, ...onKev(), affected: below('Loom', '2.0') });
    await install('Loom', ['1.5']);
    expect((await verdict(id)).assetCount).toBe(1);
    await install('Loom', ['1.5', '1.5', '1.5']);
    expect((await verdict(id)).assetCount).toBe(3);
    for (const host of hosts.slice(0, 3)) falcon.uninstall(host, 'Loom');
    await advance(DAY + MINUTE);
    await syncOrg(server, org);
    expect(await verdict(id)).toMatchObject({
      state: 'no_match',
      headline: 'No match in 10 assets',
    });
  });

  test('are not made for a CVE that is neither on KEV nor a zero-day', async () => {
    await install('Quilt', ['1.0']);
    await publish({ id: 'CVE-2099-7003', cvss: 9.9, affected: below('Quilt', '2.0') });
    expect(await verdict('CVE-2099-7003')).toMatchObject({ state: 'not_checked', assetCount: 0 });
  });

  test("give way to a finding, and to the tool's word that it is fixed, but not to a person's", async () => {
    const id = 'CVE-2099-7004';
    await install('Spindle', ['1.0', '1.0', '1.0']);
    server.standIn.world.publish({ id });
    for (const host of hosts.slice(1, 3)) falcon.addFinding(host, id);
    await publish({ id, ...onKev(), affected: below('Spindle', '2.0') });
    expect(await assets(id)).toEqual([
      `${hosts[1]} confirmed`,
      `${hosts[2]} confirmed`,
      `${hosts[0]} likely`,
    ]);
    expect(await verdict(id)).toMatchObject({ confidence: 'confirmed', assetCount: 3 });

    falcon.closeFinding(hosts[1], id);
    await syncOrg(server, org);
    expect(await assets(id)).toEqual([`${hosts[2]} confirmed`, `${hosts[0]} likely`]);
    expect((await onDashboard(id)).assets.map(({ assetName }) => assetName)).toEqual([
      hosts[2],
      hosts[0],
    ]);

    const [finding] = await org.owner.all(`${org.path}/findings?q=${id}`);
    await org.owner.patch(`${org.path}/findings/${finding.id}`, { status: 'resolved' });
    expect(await verdict(id)).toMatchObject({ confidence: 'likely', assetCount: 2 });
    await server.settle();
  });

  test('are made again when the rules have changed', async () => {
    await server.ctx.db.withOrg(org.id, ({ db }) =>
      sql`with lost as (delete from software_matches) update impact_cursors set rules = 'older'`.execute(
        db,
      ),
    );
    await server.runDue('reconcile');
    expect(await assets('CVE-2099-7004')).toHaveLength(2);
  });

  test('without a version hold the badge only while the zero-day is current', async () => {
    const id = 'CVE-2099-7005';
    await install('Bobbin', ['4.0']);
    await publish({
      id,
      zeroDayReportedAt: server.clock.now(),
      affected: { named: [{ vendor: 'Tessel', product: 'Bobbin' }] },
    });
    expect((await verdict(id)).headline).toBe('In Your Environment · 1 asset, version unverified');
    await advance(31 * DAY);
    await server.runDue('reconcile');
    expect(await verdict(id)).toMatchObject({ state: 'possible', assetCount: 0, possibleCount: 1 });
    expect(await assets(id)).toEqual([`${hosts[0]} possible`]);
    expect(await onDashboard(id)).toBeUndefined();
    await publish({ id, affected: below('Bobbin', '4.1') });
    expect(await onDashboard(id)).toMatchObject({ current: false, confidence: 'likely' });
    await syncOrg(server, org);
  });
});

describe('the verdict', () => {
  test('says that it is checking until the match is worked out', async () => {
    const id = 'CVE-2099-7010';
    await withLease(server.ctx.db.engine, `reconcile:${org.id}`, async () => {
      await publishCves(server.ctx, [{ id, ...onKev(), affected: below('Absent', '2.0') }]);
      expect(await verdict(id)).toMatchObject({ state: 'checking' });
      expect((await get('/impact/summary')).checking).toBe(true);
    });
    await server.settle();
    const { state, gaps, checkedAt } = await verdict(id);
    expect(state).toBe('no_match');
    expect(server.clock.now().getTime() - Date.parse(checkedAt)).toBeLessThan(MINUTE);
    expect(gaps.map(({ message }) => message)).toEqual([
      'Repositories were not checked for this CVE: Snyk is not connected.',
      'Cloud resources were not checked for this CVE: Amazon Inspector is not connected.',
      '2 hosts could not be checked: not seen for 7 days, or in reduced functionality.',
    ]);
  });

  test('does not count endpoints for a CVE outside the scope that Falcon is read for', async () => {
    const { checkedAssets, gaps } = await verdict('CVE-2099-7003');
    expect(checkedAssets).toBe(0);
    expect(gaps).toContainEqual({
      tool: 'endpoint',
      kind: 'out_of_scope',
      message: expect.stringMatching(/^Endpoints were not checked for this CVE/),
    });
  });

  test('rests on the inventory when the scanner is denied, and on nothing when the record names no product', async () => {
    falcon.deny('Vulnerabilities');
    await publish({ id: 'CVE-2099-7011', zeroDayReportedAt: server.clock.now() });
    await syncOrg(server, org);
    expect(await verdict('CVE-2099-7011')).toMatchObject({
      state: 'not_checked',
      checkedAssets: 0,
    });
    const named = await verdict('CVE-2099-7010');
    expect(named).toMatchObject({ state: 'no_match', checkedAssets: 10 });
    expect(named.gaps).toContainEqual({
      tool: 'endpoint',
      kind: 'denied',
      message: expect.stringContaining('only by their installed software'),
    });
    falcon.allow('Vulnerabilities');
    await syncOrg(server, org);
  });

  test('counts nothing once the data is stale', async () => {
    await advance(2 * DAY);
    const { state, gaps } = await verdict('CVE-2099-7010');
    expect(state).toBe('not_checked');
    expect(gaps.map(({ kind }) => kind)).toContain('stale');
    await syncOrg(server, org);
  });

  test('refuses an unknown or malformed id, and reads one as people paste it', async () => {
    const status = async (path) => (await org.owner.call('GET', org.path + path)).status;
    expect(await status('/cves/CVE-2099-99999/verdict')).toBe(404);
    expect(await status('/cves/CVE-2099-99999/assets')).toBe(404);
    expect(await status('/cves/log4shell/assets')).toBe(400);
    expect(await status('/cves/cve-2099-7010/verdict')).toBe(200);
    expect(await status('/impact?cursor=abc')).toBe(400);
  });
});

describe('the dashboard', () => {
  test('puts current zero-days first, pages without loss, and totals each tool', async () => {
    await install('Shuttle', Array(8).fill('1.0'));
    falcon.addHost('bare-host');
    await publish({
      id: 'CVE-2099-7020',
      zeroDayReportedAt: server.clock.now(),
      affected: below('Shuttle', '2'),
    });
    await syncOrg(server, org);
    const all = await org.owner.all(`${org.path}/impact`);
    expect(all[0]).toMatchObject({ cveId: 'CVE-2099-7020', score: 10, assetCount: 8 });
    expect(all[0].assets).toHaveLength(5);

    const walk = async (path, key) => {
      const seen: string[] = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await get(`${path}?limit=1&cursor=${cursor}`);
        seen.push(...page.items.map((item) => item[key]));
        cursor = page.nextCursor;
      }
      return seen;
    };
    expect(await walk('/impact', 'cveId')).toEqual(all.map(({ cveId }) => cveId));
    expect(await walk('/cves/CVE-2099-7020/assets', 'assetName')).toEqual(hosts.slice(0, 8));

    const summary = await get('/impact/summary');
    expect(summary).toMatchObject({
      cves: all.length,
      currentZeroDays: 1,
      checking: false,
      totalAssets: 13,
      assetsWithoutInventory: 1,
    });
    expect(summary.byTool).toEqual([
      { tool: 'code_scanner', connected: false, cves: 0, matches: 0 },
      {
        tool: 'endpoint',
        connected: true,
        cves: all.length,
        matches: all.reduce((sum, row) => sum + row.assetCount, 0),
      },
      { tool: 'cloud', connected: false, cves: 0, matches: 0 },
    ]);
  });

  test('is emptied by removing the integration', async () => {
    await org.owner.delete(`${org.path}/integrations/endpoint`);
    await server.settle();
    expect(await org.owner.all(`${org.path}/cves?group=environment`)).toEqual([]);
    expect(await get('/impact/summary')).toMatchObject({
      cves: 0,
      totalAssets: 0,
      checking: false,
    });
  });
});
