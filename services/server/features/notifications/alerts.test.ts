import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '@/lib/domain/time';
import { publishCves, storeFrom } from '@/tests/support/cves';
import { connect, syncOrg } from '@/tests/support/integrations';
import { startServer, type TestServer } from '@/tests/support/server';

let server: TestServer;
beforeAll(async () => {
  const fleet = { hosts: 4, findings: 4, detections: 0 };
  server = await startServer({ standIn: { cves: 20, falcon: { tenants: [fleet, fleet] } } });
});
afterAll(() => server.close());

test('a match that a sync finds is no history, though its EPSS score changed meanwhile', async () => {
  const [reported, installed] = ['CVE-2099-8500', 'CVE-2099-8501'];
  const zeroDayReportedAt = server.clock.now();
  const affected = { named: [{ vendor: 'Tessel', product: 'Loom' }] };
  await publishCves(
    server.ctx,
    [
      { id: reported, zeroDayReportedAt },
      { id: installed, zeroDayReportedAt, affected },
    ],
    { historic: true },
  );
  const org = await server.createOrg('admin@acme-test.dev');
  await connect(server, org, 'endpoint');

  const falcon = server.standIn.falcon.tenant();
  const [host] = falcon.hostnames();
  server.standIn.world.publish({ id: reported });
  falcon.addFinding(host, reported);
  falcon.install(host, { vendor: 'Tessel', name: 'Loom', version: '1.0' });
  const epss = [reported, installed].map((cveId) => ({ cveId, epss: 0.9, percentile: 0.9 }));
  await storeFrom(server.ctx, 'epss', { epss }, true);
  await syncOrg(server, org);

  const alerts = (await org.owner.all(`${org.path}/inbox`)).filter(
    ({ kind }) => kind === 'zero_day_match',
  );
  expect(alerts.map(({ cveId }) => cveId).sort()).toEqual([reported, installed]);
});

test('a summary and a digest say what was not checked', async () => {
  const org = await server.createOrg('admin@other-test.dev');
  for (const scope of ['Vulnerabilities', 'Assets'] as const)
    server.standIn.falcon.tenant(1).deny(scope);
  await connect(server, org, 'endpoint', { tenant: 1 });
  server.clock.advance(7 * DAY);
  await server.runDue('digest');

  const body = expect.stringContaining(
    'Endpoints are not checked: CrowdStrike Falcon denied access',
  );
  const owner = await server.signIn(org.owner.email);
  expect(await owner.all(`${org.path}/inbox`)).toMatchObject([
    { kind: 'digest', body },
    { kind: 'first_sync', body },
  ]);
});
