import { afterAll, beforeAll, expect, test } from 'vitest';
import { pollNow } from '@/services/server/features/intel/poll';
import { corpusPath } from '../support/corpus';
import { testOrg, type TestOrg } from '../support/findings';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({
    standIn: { corpus: corpusPath() },
  });
  server.standIn.feeds.useKevCatalog('2026.08.07');
  await pollNow(server.ctx, ['kev']);
  await server.settle();
});
afterAll(() => server.close());

async function expectAllRead(org: TestOrg, tool: string) {
  const { status, modules } = await org.card(tool);
  expect(status).toBe('ok');
  expect(modules.filter((module: any) => module.status !== 'ok' || module.rejected)).toEqual([]);
}

test("Spotlight's two recorded pages give 19 findings by default and 411 in all", async () => {
  const org = await testOrg(server);
  await org.connect('endpoint');
  const exploited = await org.list('kind=vulnerability');
  expect(exploited.map(({ kev }) => kev)).toEqual(Array(19).fill(true));

  await org.connect('endpoint', { filters: { spotlight: 'all' } });
  await org.sync();
  expect(await org.list('kind=vulnerability')).toHaveLength(411);
  expect(await org.get('/fleet')).toMatchObject({
    total: 10,
    contained: 1,
    reducedFunctionality: 1,
  });
  await expectAllRead(org, 'endpoint');
});

test.each([
  ['code_scanner', 10],
  ['cloud', 1153],
] as const)('the recorded replies of %s give %d findings, none rejected', async (tool, count) => {
  const org = await testOrg(server);
  await org.connect(tool);
  await org.sync();
  const findings = await org.list();
  expect(findings).toHaveLength(count);
  expect(findings.some(({ cveId }) => cveId === null)).toBe(true);
  await expectAllRead(org, tool);
});
