import { afterAll, beforeAll, expect, test } from 'vitest';
import { GROUPS } from '@/lib/domain/groups';
import { DAY, shift } from '@/lib/domain/time';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;

beforeAll(async () => {
  server = await startServer({ standIn: { cves: 0 } });
});
afterAll(() => server.close());

test('CVSS 9.8, EPSS 0.5, KEV and no match score 74, under Critical, KEV and High EPSS', async () => {
  const id = 'CVE-2099-0074';
  const now = server.clock.now();
  server.standIn.world.publish({
    id,
    cvss: 9.8,
    epss: 0.5,
    publishedAt: shift(now, -20 * DAY),
    kevAddedAt: now,
  });
  await server.runDue('poll');
  const { owner, path } = await server.createOrg('owner@acme-test.dev');

  const scores = {};
  for (const group of GROUPS) {
    const card = (await owner.all(`${path}/cves?group=${group}`)).find((cve) => cve.id === id);
    if (card) scores[group] = card.score;
  }
  expect(scores).toEqual({ all: 74, critical: 74, kev: 74, high_epss: 74 });
  const { scoreParts } = await owner.get(`${path}/cves/${id}`);
  expect(scoreParts.map(({ points }) => points)).toEqual([39.2, 15, 20, 0]);
});
