import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DAY, HOUR } from '@/lib/domain/time';
import { readModule } from '@/tests/support/connectors';
import { startUpstream } from '@/tests/support/upstream';
import type { ReadRequest } from '../connector';
import { falcon } from '.';
import { operatingSystem } from './platform';

let upstream: Awaited<ReturnType<typeof startUpstream>>;
let tenant: ReturnType<typeof upstream.standIn.falcon.tenant>;
beforeEach(async () => {
  upstream = await startUpstream();
  tenant = upstream.standIn.falcon.tenant();
});
afterEach(() => upstream.close());

const read = (id: string, request: Partial<ReadRequest> = {}, spotlight?: string) =>
  readModule(falcon, upstream.io, { ...tenant.connection, filters: { spotlight } }, id, request);
const HOST = 'db-prod-7';
const [VPN_CVE, ARCHIVER_CVE] = ['CVE-2099-0003', 'CVE-2099-0004'];

test('hosts come with their state and operating system', async () => {
  tenant.addHost('isolated', { status: 'contained', reduced_functionality_mode: 'yes' });
  tenant.addHost('about-to-be', { status: 'containment_pending', last_seen: 'never' });
  const { assets } = await read('hosts');
  const named = (name: string) => assets.find((asset) => asset.name === name);
  expect(named(HOST)).toMatchObject({
    host: { platform: 'Windows', role: 'Server', contained: false, sensorVersion: '7.32.20407.0' },
    software: { name: 'Windows Server 2019', version: '10.0.17763.6775', format: 'os' },
  });
  expect(named('isolated')?.host).toMatchObject({ contained: true, reducedFunctionality: true });
  expect(named('about-to-be')?.host).toMatchObject({ contained: false, lastSeen: null });
});

test.each([
  ['Windows', 'Windows 10', '10.0.19044.2846', 'Windows 10', '10.0.19044.2846'],
  ['Windows', 'Windows 7', undefined, 'Windows 7', ''],
  ['Mac', 'Ventura (13)', '22.6.0', 'macOS', ''],
  ['Mac', 'Mojave (10.14)', '18.7.0', 'macOS', ''],
  ['Linux', 'Amazon Linux 2', '4.14.0', 'Amazon Linux', '2'],
  ['iOS', 'iOS 17.1.2', undefined, 'iOS', '17.1.2'],
  ['K8S', undefined, undefined, undefined, undefined],
])(
  '%s %s has a version only if it is exact',
  (platform_name, os_version, kernel, name, version) => {
    const system = operatingSystem({ platform_name, os_version, kernel_version: kernel });
    expect([system?.name, system?.version]).toEqual([name, version]);
  },
);

test('sensor builds are the tagged and long-term ones of each platform', async () => {
  const { sensorBuilds } = await read('sensor_builds');
  expect(sensorBuilds).toHaveLength(12);
  expect(sensorBuilds.filter(({ platform }) => platform === 'Mac')).toEqual([
    { platform: 'Mac', version: '7.32.20403', tag: 'n' },
    { platform: 'Mac', version: '7.31.20303', tag: 'n-1' },
    { platform: 'Mac', version: '7.30.20203', tag: 'n-2' },
    { platform: 'Mac', version: '7.26.19803', tag: 'lts' },
  ]);
});

test('detections are endpoint alerts only, and closures arrive', async () => {
  const since = upstream.clock.now();
  const key = tenant.addDetection(HOST, { severity_name: undefined, severity: 65 });
  tenant.addDetection(HOST, { product: 'idp' });
  expect((await read('detections', { since })).findings).toMatchObject([
    {
      kind: 'detection',
      severity: 'high',
      maturity: 'mature',
      state: 'open',
      asset: { name: HOST },
    },
  ]);
  tenant.changeDetection(HOST, key, { status: 'closed', falcon_host_link: 'javascript:run()' });
  expect((await read('detections', { since })).findings).toMatchObject([
    { state: 'fixed', details: { consoleUrl: undefined } },
  ]);
  expect((await read('detections')).findings).toHaveLength(6);
});

test('software is read whole, or since a time', async () => {
  const { software } = await read('software');
  const browsers = software.filter((row) => row.software.name === 'Lantern Browser');
  expect(browsers).toHaveLength(tenant.hostsRunning('Lantern Browser').length);
  expect(browsers[0].software).toMatchObject({ version: '118.0.2', format: 'program' });

  const since = upstream.clock.now();
  const aid = tenant.addHost('web', { platform_name: 'Linux', os_version: 'Ubuntu 22.04' });
  tenant.install('web', { vendor: 'Ubuntu', name: 'openssl', version: '3.0.2-0ubuntu1' });
  expect((await read('software', { since })).software).toMatchObject([
    { assetExternalId: aid, software: { name: 'openssl', platform: 'linux', format: 'deb' } },
  ]);
});

test('what Falcon has dropped is missing from a complete read', async () => {
  const counts = async () => [
    (await read('hosts')).assets.length,
    (await read('spotlight', {}, 'all')).findings.length,
    (await read('software')).software.length,
  ];
  const [hosts, findings, programs] = await counts();
  tenant.addHost('retired');
  tenant.addFinding('retired', VPN_CVE);
  tenant.dropHost('retired');
  tenant.dropFinding(HOST, VPN_CVE);
  tenant.uninstall(HOST, 'Packrat Archiver');
  expect(await counts()).toEqual([hosts, findings - 1, programs - 1]);
});

describe('Spotlight', () => {
  const NEW_CVE = 'CVE-2099-0100';
  const report = (cvss: number | null, patch = {}) => {
    upstream.standIn.world.publish({ id: NEW_CVE, cvss });
    return tenant.addFinding(HOST, NEW_CVE, patch);
  };
  const ids = async (...given: Parameters<typeof read>) =>
    (await read(...given)).findings.map(({ externalId }) => externalId);

  test('gives a finding its product, fix and host facts', async () => {
    const { findings } = await read('spotlight');
    expect(findings.find((f) => f.asset.name === HOST && f.cveIds[0] === VPN_CVE)).toMatchObject({
      title: 'CVE-2099-0003 in TunnelGuard Client 7.2.4',
      severity: 'critical',
      cvss: 9.8,
      maturity: 'mature',
      confirmed: true,
      state: 'open',
      details: { fix: expect.stringContaining('7.2.6'), criticality: 'Critical', exposure: 'No' },
    });
  });

  test.each(['kev', 'critical_high', 'all'])(
    'scope %s reads just what it covers',
    async (scope) => {
      const all = (await read('spotlight', {}, 'all')).findings;
      const unlisted = all.find(({ severity }) => severity === 'medium')!.cveIds[0];
      const kev = [...upstream.standIn.world.all()].filter((cve) => cve.kevAddedAt);
      const watchlist = [...kev.map(({ id }) => id), unlisted];
      const covered = all.filter(({ severity, cveIds }) =>
        falcon.covers({ spotlight: scope }, { severity, watched: watchlist.includes(cveIds[0]) }),
      );
      expect(all).toHaveLength(240);
      expect(covered.length < all.length).toBe(scope !== 'all');
      expect((await ids('spotlight', { watchlist }, scope)).sort()).toEqual(
        covered.map(({ externalId }) => externalId).sort(),
      );
    },
  );

  test('asks for a long watchlist in batches, and for nothing but CVE ids', async () => {
    const id = report(5);
    const filler = Array.from({ length: 1700 }, (_, n) => `CVE-2001-${1000 + n}`);
    expect(await ids('spotlight', { watchlist: [...filler, "x']", NEW_CVE] })).toContain(id);
    const urls = upstream.standIn.requests.map(({ url }) => url).filter((u) => /cve\.id/.test(u));
    expect(urls).toHaveLength(18);
    expect(Math.max(...urls.map((url) => url.length))).toBeLessThan(3000);
  });

  test('reads a newly watched CVE whatever the watermark', async () => {
    const id = report(5);
    upstream.clock.advance(DAY);
    const request = { since: upstream.clock.now(), watchlist: [NEW_CVE] };
    expect(await ids('spotlight', request)).toEqual([]);
    expect(await ids('spotlight', { ...request, newlyWatched: [NEW_CVE] })).toEqual([id]);
  });

  test.each([
    [{ status: 'closed' }, 'fixed', false],
    [{ status: 'expired' }, 'out_of_scope', true],
    [{ status: 'reopen' }, 'open', true],
    [{ suppression_info: { is_suppressed: true } }, 'suppressed', true],
  ])('reports the change %j as %s', async (patch, state, inCompleteRead) => {
    const since = upstream.clock.now();
    const externalId = tenant.changeFinding(HOST, ARCHIVER_CVE, patch);
    upstream.clock.advance(HOUR);
    expect((await read('spotlight', { since })).findings).toMatchObject([{ externalId, state }]);
    expect((await ids('spotlight')).includes(externalId)).toBe(inCompleteRead);
  });

  test('keeps unusual records, and rejects a broken one by its id', async () => {
    const since = upstream.clock.now();
    const cve = { id: 'CS-V25-F123', severity: 'SEVERE', base_score: 'n/a', description: 'Old' };
    report(null, { vulnerability_id: cve.id, cve, confidence: 'potential', apps: null });
    const ref = tenant.changeFinding(HOST, VPN_CVE, { created_timestamp: 'yesterday' });
    const { findings, rejected } = await read('spotlight', { since }, 'all');
    expect(findings).toMatchObject([
      {
        title: cve.id,
        cveIds: [],
        severity: null,
        cvss: null,
        maturity: 'unknown',
        confirmed: false,
      },
    ]);
    expect(rejected).toEqual([{ ref, reason: 'created_timestamp: not a time' }]);
  });
});

test('detections that name their hosts only by hostname stay on separate hosts', async () => {
  const resources = ['web-1', 'web-2'].map((hostname) => ({
    composite_id: hostname,
    created_timestamp: '2026-01-01T00:00:00Z',
    device: { hostname },
  }));
  upstream.standIn.inject({ match: /alerts/, status: 200, body: JSON.stringify({ resources }) });
  const { findings } = await read('detections');
  expect(new Set(findings.map(({ asset }) => asset.externalId)).size).toBe(2);
});

test('a 404 makes sensor builds and software unavailable, and fails any other module', async () => {
  upstream.standIn.inject({ match: /policy|discover|spotlight/, status: 404 });
  const { checks } = await falcon.test(upstream.io, { ...tenant.connection, filters: {} });
  expect(Object.fromEntries(checks.map(({ module, failure }) => [module, failure?.kind]))).toEqual({
    sensor_builds: 'permission',
    software: 'permission',
    spotlight: 'bad-response',
  });
});
