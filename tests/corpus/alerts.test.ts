import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { reconcileOrg } from '@/services/server/features/impact/reconcile';
import { pollNow, runPoll } from '@/services/server/features/intel/poll';
import { createRunner } from '@/services/server/jobs/runner';
import { corpusPath } from '../support/corpus';
import { connect } from '../support/integrations';
import { startServer, type TestServer } from '../support/server';

const catalog = (version): string[] =>
  JSON.parse(
    gunzipSync(readFileSync(corpusPath('kev', `kev-${version}.json.gz`))).toString(),
  ).vulnerabilities.map(({ cveID }) => cveID);

const CRASH_POINTS = 5;
const never = new AbortController().signal;
let server: TestServer;
const orgs: Awaited<ReturnType<TestServer['createOrg']>>[] = [];

async function inboxOf(org) {
  const owner = await server.signIn(org.owner.email);
  return (await owner.all(`${org.path}/inbox`)).filter(({ kind }) => kind !== 'first_sync');
}

/** A worker that dies in its `fatal`th transaction, after the writes and before the commit. */
function dying(ctx, fatal) {
  let count = 0;
  const withOrg = (orgId, work) =>
    ctx.db.withOrg(orgId, async (tx) => {
      const result = await work(tx);
      if (++count === fatal) throw new Error('The worker died');
      return result;
    });
  return { ...ctx, db: { ...ctx.db, withOrg } };
}

beforeAll(async () => {
  server = await startServer({
    at: new Date('2026-07-24T20:00:00Z'),
    standIn: { corpus: corpusPath(), feeds: { kevCatalog: '2026.07.24' } },
  });
  for (let index = 0; index <= CRASH_POINTS; index++) {
    orgs.push(await server.createOrg(`admin@org-${index}-test.dev`));
    if (index % 2 === 1) await connect(server, orgs[index], 'endpoint');
  }
  await server.runDue('poll');
});
afterAll(() => server.close());

test('the first load of every source alerts nobody, though it matches assets', async () => {
  for (const org of orgs) expect(await inboxOf(org)).toEqual([]);
  const owner = await server.signIn(orgs[1].owner.email);
  expect((await owner.get(`${orgs[1].path}/impact/summary`)).cves).toBeGreaterThan(0);
});

test('the next catalog announces exactly its additions, once, with crashes and two workers', async () => {
  const before = new Set(catalog('2026.07.24'));
  const added = catalog('2026.08.07').filter((id) => !before.has(id));
  expect(added.length).toBeGreaterThan(5);

  // The poll commits and its wake-ups are lost, as when its process is killed.
  server.clock.set(new Date('2026-08-07T20:00:00Z'));
  server.standIn.feeds.useKevCatalog('2026.08.07');
  const silent = { ...server.ctx, queue: { wake: async () => {} } };
  await pollNow(silent, ['kev']);
  await runPoll(silent, 'kev', never);

  const outcomes = await Promise.allSettled(
    orgs.slice(1).map(({ id }, index) => reconcileOrg(dying(silent, index + 1), id, never)),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected').length).toBeGreaterThanOrEqual(3);
  // The first organization gets two runs at once, as if a lease had run out under a slow worker.
  await Promise.all([1, 2].map(() => reconcileOrg(silent, orgs[0].id, never)));
  const failures: unknown[] = [];
  const second = createRunner(server.ctx, (failure) => failures.push(failure));
  await Promise.all([server.runDue('reconcile'), second.wakeDue(['reconcile']).then(second.idle)]);
  await pollNow(server.ctx, ['kev']);
  await server.settle();

  expect(failures).toEqual([]);
  for (const org of orgs) {
    const inbox = await inboxOf(org);
    const named = (kind) =>
      inbox.filter((item) => item.kind === kind).flatMap(({ cveIds }) => cveIds);
    expect(named('kev_added').sort()).toEqual(added.toSorted());
    expect(inbox.filter(({ kind }) => kind === 'kev_added')).toHaveLength(1);
    for (const ids of [named('zero_day'), named('zero_day_match')]) {
      expect(added).toEqual(expect.arrayContaining(ids));
      expect(new Set(ids).size).toBe(ids.length);
    }
  }
});
