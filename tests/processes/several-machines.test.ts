import { expect, onTestFinished, test } from 'vitest';
import { connectionTo } from '@/services/stand-in/demo';
import { STORY_PRODUCTS } from '@/services/stand-in/world';
import { apiClient } from '../support/api';
import { runCli, spawnCli, until } from '../support/process';
import { serve, setUp } from './support';

test('two API and two worker processes migrate together, do each thing once and share limits', async () => {
  const { standIn, env } = await setUp('postgres', { cves: 40 });
  const workers = [0, 1].map(() => spawnCli(['serve', '--role', 'worker'], env));
  onTestFinished(
    async () => void (await Promise.all(workers.map((worker) => worker.stop('SIGKILL')))),
  );
  const apis = await Promise.all([0, 1].map(() => serve(env, ['--role', 'api'])));
  await Promise.all(workers.map((worker) => worker.line(/worker is running/)));
  const requests = (pattern) => standIn.requests.filter(({ url }) => pattern.test(url)).length;

  const owner = await apis[0].signIn('owner@acme-test.dev');
  const elsewhere = apiClient(apis[1].url, owner.tokens.accessToken);
  const path = `/orgs/${(await owner.post('/orgs', { name: 'Acme' })).id}`;
  await until('all sources', async () =>
    (await elsewhere.get('/sources')).items.every(({ lastSuccessAt }) => lastSuccessAt),
  );
  expect([/known_exploited/, /nvdcve-2.0-modified.json/, /bleepingcomputer/].map(requests)).toEqual(
    [1, 1, 1],
  );

  await elsewhere.put(`${path}/integrations/endpoint`, connectionTo(standIn, 'endpoint'));
  await until(
    'the summary of the first sync',
    async () => (await owner.get(`${path}/inbox`)).items.length > 0,
  );
  // Test asks for one record; a sync asks for a full page.
  expect(requests(/discover\/combined\/applications(?!.*limit=1(&|$))/)).toBe(1);

  const { vendor, product } = STORY_PRODUCTS.notes;
  standIn.world.publish({
    id: 'CVE-2099-0900',
    vendor,
    product,
    fixedIn: '4.2.0',
    kevAddedAt: new Date(),
  });
  const polls = await Promise.all([0, 1].map(() => runCli(['poll', 'kev', 'nvd'], env)));
  expect(polls.map(({ code }) => code)).toEqual([0, 0]);
  const kinds = (await owner.all(`${path}/inbox`))
    .filter(({ cveId }) => cveId === 'CVE-2099-0900')
    .map(({ kind }) => kind);
  expect(kinds).toContain('zero_day_match');
  expect(kinds).toEqual([...new Set(kinds)]);

  const syncs = await Promise.all(
    [owner, elsewhere].map((client) => client.call('POST', `${path}/sync`)),
  );
  expect(syncs.map(({ status }) => status).sort()).toEqual([202, 429]);
  const askCode = async (n) =>
    (await apis[n].anonymous.call('POST', '/auth/code', { email: 'busy@acme-test.dev' })).status;
  await until('the limit on codes', async () => (await askCode(0)) === 429);
  expect(await askCode(1)).toBe(429);

  const processes = [...apis, ...workers];
  expect(await Promise.all(processes.map((process) => process.stop()))).toEqual([0, 0, 0, 0]);
  expect(
    processes.flatMap(({ logs }) => logs.filter((line) => line.includes('"level":"error"'))),
  ).toEqual([]);
});
