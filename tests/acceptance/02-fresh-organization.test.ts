import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startServer({ standIn: { cves: 40 } });
  await server.runDue('poll');
});
afterAll(() => server.close());

test('a new organization sees the public CVEs with no badge, no finding and no integration', async () => {
  const { owner, path } = await server.createOrg('owner@acme-test.dev');
  await server.runDue();

  const cves = await owner.all(`${path}/cves`);
  const published = [...server.standIn.world.all()].filter(({ rejected }) => !rejected);
  expect(cves.map(({ id }) => id).sort()).toEqual(published.map(({ id }) => id).sort());
  expect(cves.filter(({ inEnvironment }) => inEnvironment)).toEqual([]);
  expect(await owner.get(`${path}/feed?days=30`)).toMatchObject({
    counts: { environment: 0 },
    actNow: [],
  });

  expect(await owner.all(`${path}/findings`)).toEqual([]);
  const { items: integrations } = await owner.get(`${path}/integrations`);
  expect(integrations.map(({ status }) => status)).toEqual(Array(3).fill('unconfigured'));
});
