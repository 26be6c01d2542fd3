import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE } from '@/lib/domain/time';
import { until } from '@/tests/support/process';
import { startServer, type TestServer } from '@/tests/support/server';
import { createRunner } from '../../jobs/runner';
import { duePolls, pollNow } from './poll';

let server: TestServer;
let org: Awaited<ReturnType<TestServer['createOrg']>>;

const nvd = async () => (await org.owner.get('/sources')).items[0];
const summary = () => org.owner.get(`${org.path}/feed`);
const asked = (pattern: RegExp) =>
  server.standIn.requests.splice(0).flatMap(({ url }) => pattern.exec(url)?.[1] ?? []);

beforeAll(async () => {
  server = await startServer({ standIn: { cves: 200 } });
  org = await server.createOrg('admin@acme-test.dev');
});
afterAll(() => server.close());

test('before the first poll every source is pending, with KEV, EPSS and NVD first in line', async () => {
  expect(await summary()).toMatchObject({ loading: { done: 0 }, updatedAt: null, warnings: [] });
  expect((await duePolls(server.ctx)).slice(0, 3)).toEqual(['kev', 'epss', 'nvd']);
});

test('a first load shows its progress, and after a shutdown goes on from where it was', async () => {
  const year = server.clock.now().getUTCFullYear();
  server.standIn.inject({ match: new RegExp(`nvdcve-2.0-${year - 2}`), network: 'hang' });
  const worker = createRunner(server.ctx, () => {});
  await worker.wake('poll', ['nvd']);
  await until('two years', async () => (await nvd()).progress?.label === `CVEs of ${year - 1}`);
  await worker.stop();
  expect(await nvd()).toMatchObject({ status: 'pending', error: null });
  expect(await summary()).toMatchObject({
    loading: { label: `CVEs of ${year - 1}`, done: expect.closeTo(0.1, 1) },
  });
  expect((await summary()).counts.all).toBeGreaterThan(50);
  expect(await duePolls(server.ctx)).toContain('nvd');

  server.standIn.clearFaults();
  server.standIn.requests.length = 0;
  await server.ctx.queue.wake('poll', ['nvd']).then(server.settle);
  expect(asked(/nvdcve-2\.0-(\w+)/)[0]).toBe(String(year - 2));
  expect(await nvd()).toMatchObject({ status: 'ok', progress: null });
  expect(server.printed).toContainEqual(
    expect.stringMatching(/^National Vulnerability Database: loaded \d+/),
  );
});

test('when the connection drops on page 3, the next run resumes there and only then succeeds', async () => {
  const { lastSuccessAt } = await nvd();
  const { all } = (await summary()).counts;
  for (let n = 0; n < 4100; n++) server.standIn.world.publish({ id: `CVE-2098-${10_000 + n}` });
  server.standIn.inject({ match: /startIndex=4000/, network: 'drop' });
  await pollNow(server.ctx, ['nvd']).then(server.settle);
  expect(await nvd()).toMatchObject({ status: 'failing', lastSuccessAt });
  expect((await summary()).counts.all).toBeGreaterThan(all + 3900);

  server.standIn.clearFaults();
  server.standIn.requests.length = 0;
  server.clock.advance(MINUTE);
  await server.ctx.queue.wake('poll', ['nvd']).then(server.settle);
  expect(asked(/startIndex=(\d+)/)[0]).toBe('4000');
  expect((await nvd()).status).toBe('ok');
  expect((await summary()).counts.all).toBe(all + 4100);
});

test('a source that never answers delays no other', async () => {
  server.standIn.inject({ match: /nvd\.nist\.gov/, network: 'hang' });
  server.standIn.world.publish({ id: 'CVE-2099-0108', kevAddedAt: server.clock.now() });
  await pollNow(server.ctx, ['nvd', 'kev']);
  await until(
    'the addition',
    async () => (await org.owner.get(`${org.path}/cves/CVE-2099-0108`)).kev,
  );
  expect(await duePolls(server.ctx)).toContain('nvd');
});
