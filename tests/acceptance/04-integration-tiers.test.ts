import { afterAll, beforeAll, expect, test } from 'vitest';
import { pollNow } from '@/services/server/features/intel/poll';
import { addMember } from '../support/members';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('an Admin enters endpoint credentials and taps Test; findings appear with tiers', async () => {
  await pollNow(server.ctx, ['kev']);
  await server.settle();
  const org = await server.createOrg('owner@acme-test.dev');
  const admin = await addMember(server, org, 'admin@acme-test.dev', 'admin');
  const card = `${org.path}/integrations/endpoint`;

  await admin.put(card, server.standIn.falcon.tenant().connection);
  const tested = await admin.post(`${card}/test`);
  expect(tested).toMatchObject({ status: 'ok', lastError: null });
  expect(tested.modules.map(({ status }: any) => status)).toEqual(Array(5).fill('ok'));

  await admin.post(`${org.path}/sync`);
  await server.settle();
  const findings = await admin.all(`${org.path}/findings?tool=endpoint&q=db-prod-7`);
  const of = (cveId: string) => findings.find((finding) => finding.cveId === cveId);
  expect(of('CVE-2099-0003')).toMatchObject({ tier: 'P0', assetName: 'db-prod-7', stale: false });
  expect(of('CVE-2099-0004')).toMatchObject({ tier: 'P1', severity: 'high', status: 'open' });

  expect(await admin.get(`${org.path}/findings/${of('CVE-2099-0003').id}`)).toMatchObject({
    reason: 'P0: on KEV, critical, confirmed on this host',
    kevDueDate: expect.any(String),
    host: { name: 'db-prod-7' },
    details: { product: expect.stringContaining('TunnelGuard'), fix: expect.any(String) },
  });
  expect(await admin.get(`${org.path}/fleet`)).toMatchObject({ total: 48 });
});
