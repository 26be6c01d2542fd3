import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '@/lib/domain/time';
import { testOrg, type TestOrg } from '@/tests/support/findings';
import { startServer, type TestServer } from '@/tests/support/server';

let server: TestServer;
let org: TestOrg;
beforeAll(async () => {
  server = await startServer({ standIn: { cves: 100 } });
  org = await testOrg(server);
});
afterAll(() => server.close());

const CVE = 'CVE-2099-0002';
const isBadged = async () =>
  (await org.get('/cves?group=environment&limit=200')).items.some(({ id }: any) => id === CVE);

test('two Snyk issues that share CVE, title and repository stay two, and one that vanishes is fixed', async () => {
  const snyk = server.standIn.snyk.tenant();
  const [first, second] = [0, 1].map(() =>
    snyk.addIssue({ cveId: CVE, severity: 'high', title: 'Twin' }),
  );
  await org.connect('code_scanner');
  await org.sync();
  expect((await org.get('/findings/groups?q=twin')).items).toMatchObject([
    { findingCount: 2, assetCount: 1 },
  ]);

  snyk.dropIssue(first!);
  await org.sync();
  expect([await org.finding(first!), await org.finding(second!)]).toMatchObject([
    { resolution: 'fixed' },
    { status: 'open' },
  ]);
  expect(await isBadged()).toBe(true);
  snyk.closeIssue(second!);
  await org.sync();
  expect(await isBadged()).toBe(false);
});

test("a failing Inspector keeps its findings, stale, and leaves the other tools' alone", async () => {
  await org.connect('cloud');
  const before = await org.list('tool=cloud');
  expect(before.length).toBeGreaterThan(0);
  server.standIn.inject({ match: /findings\/list/, status: 500 });
  await org.wait(DAY).then(org.sync);
  server.standIn.clearFaults();
  expect(await org.card('cloud')).toMatchObject({ status: 'failing' });
  expect(await org.list('tool=cloud')).toEqual(before.map((row) => ({ ...row, stale: true })));
  expect((await org.list('tool=code_scanner')).some(({ stale }) => stale)).toBe(false);
});

test("the inventory follows upgrades and uninstalls by the day's complete read, or by Sync now", async () => {
  const falcon = server.standIn.falcon.tenant(1);
  const [host = ''] = falcon.hostnames();
  const versions = () =>
    server.ctx.db.withOrg(org.id, async ({ db }) => {
      const rows = await db
        .selectFrom('asset_software')
        .innerJoin('software', 'software.id', 'software_id')
        .select('version')
        .where('name', '=', 'Sketchpad')
        .execute();
      return rows.map(({ version }) => version);
    });
  const install = (version: string) =>
    falcon.install(host, { vendor: 'Inkwell', name: 'Sketchpad', version });
  await org.connect('endpoint', { tenant: 1 });
  install('1.0');
  await org.sync();
  expect(await versions()).toEqual(['1.0']);
  install('2.0');
  await org.wait(DAY).then(org.sync);
  expect(await versions()).toEqual(['2.0']);
  falcon.uninstall(host, 'Sketchpad');
  await org.owner.post(`${org.path}/sync`).then(server.settle);
  expect(await versions()).toEqual([]);
});
