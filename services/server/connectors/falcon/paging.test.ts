import fc from 'fast-check';
import { afterAll, afterEach, expect, test } from 'vitest';
import { MINUTE } from '@/lib/domain/time';
import { FALCON_FAILURES } from '@/services/stand-in/falcon/failures';
import { readModule } from '@/tests/support/connectors';
import { startUpstream } from '@/tests/support/upstream';
import { UpstreamError } from '../../net/upstream-error';
import { falcon } from '.';

const { standIn, io, clock, close } = await startUpstream({
  falcon: {
    pageSize: 25,
    tenants: [
      { hosts: 80, findings: 300, programsPerHost: 1, detections: 70 },
      { hosts: 20, findings: 200 },
    ],
  },
});
const connectionOf = (index: number) => ({
  ...standIn.falcon.tenant(index).connection,
  filters: { spotlight: 'all' },
});
const read = (id: string) => readModule(falcon, io, connectionOf(0), id);
const distinct = ({ assets, findings, software }: Awaited<ReturnType<typeof read>>) =>
  new Set([
    ...[...assets, ...findings].map(({ externalId }) => externalId),
    ...software.map((row) => JSON.stringify(row)),
  ]);
const json = (body: object) => ({ status: 200, body: JSON.stringify(body) });

afterEach(() => standIn.clearFaults());
afterAll(close);

const PAGED = {
  hosts: /devices-scroll/,
  detections: /alerts/,
  spotlight: /spotlight/,
  software: /discover/,
};
const clean = Object.fromEntries(
  await Promise.all(Object.keys(PAGED).map(async (id) => [id, distinct(await read(id))])),
);

test('reads each list whole', () => {
  expect([clean.hosts.size, clean.detections.size, clean.spotlight.size]).toEqual([80, 70, 300]);
  expect(clean.software.size).toBeGreaterThan(80);
});

const FAULTS = {
  'an expired cursor': FALCON_FAILURES.cursorExpired(),
  'an expired cursor inside a 200': { ...FALCON_FAILURES.cursorExpired(), status: 200 },
  'an expired token': FALCON_FAILURES.tokenExpired(),
  'a rate limit': FALCON_FAILURES.rateLimited(clock.now()),
  'a server error': FALCON_FAILURES.serverError(),
  'an error inside a 200': FALCON_FAILURES.errorInSuccess(),
  'a dropped connection': { network: 'drop' as const },
  'a reply that is cut off': { network: 'cut' as const },
  'an HTML page': { status: 200, body: '<html>Maintenance</html>' },
  'an empty object': json({}),
};
const EARLY_ENDS = {
  'an empty last page': json({ meta: { pagination: { total: 0, after: '' } }, resources: [] }),
  'a page without resources': json({ meta: {}, resources: null }),
};

for (const [id, match] of Object.entries(PAGED)) {
  test.each(Object.entries(FAULTS))(`${id}: gets past %s on page 2`, async (_, fault) => {
    standIn.inject({ match, after: 1, times: 1, ...fault });
    expect(distinct(await read(id))).toEqual(clean[id]);
  });

  test.each(Object.entries({ ...FAULTS, ...EARLY_ENDS }))(
    `${id}: fails when every page after the first is %s`,
    async (_, fault) => {
      standIn.inject({ match, after: 1, ...fault });
      await expect(read(id)).rejects.toBeInstanceOf(UpstreamError);
    },
  );
}

test('under any mix of faults, a read is whole or fails', async () => {
  const fault = fc.record({
    reply: fc.constantFrom(...Object.values({ ...FAULTS, ...EARLY_ENDS })),
    after: fc.integer({ min: 1, max: 8 }),
    times: fc.integer({ min: 1, max: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.entries(PAGED)),
      fc.array(fault, { minLength: 1, maxLength: 4 }),
      async ([id, match], faults) => {
        standIn.clearFaults();
        for (const { reply, ...when } of faults) standIn.inject({ match, ...when, ...reply });
        const result = await read(id).then(distinct, (error) => error);
        if (!(result instanceof UpstreamError)) expect(result).toEqual(clean[id]);
      },
    ),
    { seed: 5, numRuns: 150 },
  );
});

test('resumes where it was when storing a page outlasts the cursor', async () => {
  const { modules } = await falcon.open(io, connectionOf(0));
  const seen = [];
  let pages = 0;
  for await (const page of modules[3].read({ since: null, watchlist: [], newlyWatched: [] })) {
    seen.push(...page.findings!.map(({ externalId }) => externalId));
    if (++pages % 3 === 0) clock.advance(3 * MINUTE);
  }
  expect(new Set(seen)).toEqual(clean.spotlight);
  expect(seen.length).toBeLessThan(2 * 300);
});

test('misses no record when others change or close during the read', async () => {
  const tenant = standIn.falcon.tenant(1);
  const rows = tenant
    .hostnames()
    .flatMap((host) => tenant.findingsOf(host).map((id) => [host, id]));
  const { modules } = await falcon.open(io, connectionOf(1));
  const [seen, closed] = [new Set<string>(), new Set<string>()];
  for await (const page of modules[3].read({ since: null, watchlist: [], newlyWatched: [] })) {
    for (const { externalId } of page.findings!) seen.add(externalId);
    if (closed.size >= 5) continue;
    const [[host, cve], [otherHost, otherCve]] = rows.splice(0, 2);
    closed.add(tenant.closeFinding(host, cve));
    tenant.suppressFinding(otherHost, otherCve);
  }
  expect([...seen].filter((id) => !closed.has(id))).toHaveLength(195);
});

test('fails on a list that repeats one page for ever', async () => {
  const page = { meta: { pagination: { total: 9, after: 'again' } }, resources: [{ id: 'a' }] };
  standIn.inject({ match: /spotlight/, ...json(page) });
  await expect(read('spotlight')).rejects.toThrow(/same Vulnerabilities page twice/);
});

test('scrolls again when a page of host ids was lost', async () => {
  const ids = [...clean.hosts].slice(0, 5);
  const short = { meta: { pagination: { total: 80, offset: '' } }, resources: ids };
  standIn.inject({ match: /scroll/, times: 1, ...json(short) });
  expect(distinct(await read('hosts'))).toEqual(clean.hosts);
});

test('keeps a listed host whose details did not come from being taken as gone', async () => {
  const listed = { meta: { pagination: { total: 2 } }, resources: [[...clean.hosts][0], 'gone'] };
  standIn.inject({ match: /scroll/, ...json(listed) });
  const { assets, rejected } = await read('hosts');
  expect(assets.map(({ name }) => name)).toEqual(['db-prod-7']);
  expect(rejected).toMatchObject([{ ref: 'gone' }]);
});

test('ends a list at a repeat of its last page, once its total has been read', async () => {
  const resources = [{ id: 'a', aid: 'h', created_timestamp: '2026-01-01T00:00:00Z' }];
  const pagination = { total: 1, after: 'again' };
  standIn.inject({ match: /spotlight/, ...json({ meta: { pagination }, resources }) });
  expect((await read('spotlight')).findings).toHaveLength(1);
});

test.each(['detections', 'software'])(
  '%s: a last page short of the total keeps the rest from being taken as gone',
  async (id) => {
    const resources = [{ composite_id: 'a', created_timestamp: '2026-01-01T00:00:00Z' }];
    const pagination = { total: 23, after: '' };
    standIn.inject({ match: PAGED[id], ...json({ meta: { pagination }, resources }) });
    expect((await read(id)).rejected).toEqual([{ ref: '', reason: 'only 1 of 23 were sent' }]);
  },
);
