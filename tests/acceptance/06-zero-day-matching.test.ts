import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE } from '@/lib/domain/time';
import { STORY_PRODUCTS } from '@/services/stand-in/world';
import { connect } from '../support/integrations';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ standIn: { cves: 60 } });
});
afterAll(() => server.close());

test('a zero-day for an installed product gets the badge, the dashboard and an alert within one poll', async () => {
  const org = await server.createOrg('admin@acme-test.dev');
  const bystander = await server.createOrg('admin@other-test.dev');
  await server.runDue('poll');
  await connect(server, org, 'endpoint');
  expect((await org.owner.all(`${org.path}/inbox`)).map(({ kind }) => kind)).toEqual([
    'first_sync',
  ]);

  const id = 'CVE-2099-0600';
  const { vendor, product } = STORY_PRODUCTS.notes;
  const hosts = server.standIn.falcon.tenant().hostsRunning(product);
  server.clock.advance(16 * MINUTE);
  server.standIn.world.publish({ id, vendor, product, zeroDayReportedAt: server.clock.now() });
  await server.runDue('poll');

  const owner = await server.signIn('admin@acme-test.dev');
  const cards = await owner.all(`${org.path}/cves?group=environment`);
  expect(cards.find((card) => card.id === id)).toMatchObject({
    inEnvironment: true,
    isZeroDay: true,
  });
  expect(await owner.all(`${org.path}/findings?q=${id}`)).toEqual([]);

  const row = (await owner.all(`${org.path}/impact`)).find(({ cveId }) => cveId === id);
  expect(row).toMatchObject({ current: true, confidence: 'unverified', assetCount: hosts.length });
  expect(hosts).toContain(row.assets[0].assetName);
  const assets = await owner.all(`${org.path}/cves/${id}/assets`);
  expect(assets.map(({ assetName }) => assetName)).toEqual(hosts.toSorted());
  expect(assets[0]).toMatchObject({
    tool: 'endpoint',
    reason: expect.stringContaining('version unverified'),
  });

  const alerts = (await owner.all(`${org.path}/inbox`)).filter(({ cveId }) => cveId === id);
  expect(alerts.map(({ kind }) => kind).sort()).toEqual(['zero_day', 'zero_day_match']);
  for (const { title, body } of alerts)
    for (const host of hosts) expect(title + body).not.toContain(host);

  const other = await server.signIn('admin@other-test.dev');
  expect(await other.all(`${bystander.path}/impact`)).toEqual([]);
  expect(await other.all(`${bystander.path}/inbox`)).toMatchObject([
    { kind: 'zero_day', cveId: id, body: expect.not.stringContaining('Matches') },
  ]);
});
