import { afterAll, beforeAll, expect, test } from 'vitest';
import { compositeScore } from '@/lib/domain/score';
import { DAY, shift } from '@/lib/domain/time';
import { publishCves } from '@/tests/support/cves';
import { startServer, type TestServer } from '@/tests/support/server';

// Large enough that walks down the order give up, and each other way to find a page is taken.

let server: TestServer;
let org: Awaited<ReturnType<TestServer['createOrg']>>;

const START = new Date('2026-01-01T00:00:00Z');
const CVES = Array.from({ length: 6600 }, (_, n) => {
  const cvss = Math.floor(100 - n / 70) / 10;
  return {
    id: `CVE-2099-${10_000 + ((n * 7919) % 6600)}`,
    description: `Common ${n % 2 ? 'odd' : 'even'} ${n > 6000 ? 'lowly' : ''} ${n % 500 ? '' : 'rare'}.`,
    cvss,
    publishedAt: shift(START, (n % 3) * DAY),
    inEnvironment: n > 3400 || n % 400 === 0,
  };
});

beforeAll(async () => {
  server = await startServer();
  await publishCves(server.ctx, CVES);
  org = await server.createOrg('admin@acme-test.dev');
  await server.settle();
  const match = {
    org_id: org.id,
    confidence: 'likely' as const,
    asset_count: 1,
    confirmed_at: START,
  };
  const rows = CVES.filter((cve) => cve.inEnvironment).map(({ id }) => ({ ...match, cve_id: id }));
  await server.ctx.db.withOrg(org.id, ({ db }) =>
    db.insertInto('org_cve_matches').values(rows).execute(),
  );
});
afterAll(() => server.close());

test.each([
  ['all', ''],
  ['environment', ''],
  ['all', 'odd'],
  ['all', 'lowly'],
  ['all', 'rare'],
  ['environment', 'even'],
  ['environment', 'rare'],
])('group %s with the word "%s" pages through exactly its CVEs in order', async (group, word) => {
  const expected = CVES.filter(
    (cve) => (group === 'all' || cve.inEnvironment) && cve.description.includes(word),
  )
    .map((cve) => ({ ...cve, score: compositeScore({ ...cve, epss: null, kev: false }) }))
    .sort((a, b) => b.score - a.score || +b.publishedAt - +a.publishedAt || (a.id < b.id ? -1 : 1));
  const served = await org.owner.all(`${org.path}/cves?group=${group}&q=${word}`);
  expect(served.map(({ id, score }) => `${id} ${score}`)).toEqual(
    expected.map(({ id, score }) => `${id} ${score}`),
  );
});
