import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Claim } from '@/lib/domain/claim';
import { DAY, shift, utcDay } from '@/lib/domain/time';
import { storeFrom } from '@/tests/support/cves';
import { startServer, type TestServer } from '@/tests/support/server';
import { readPublicDetail } from './detail';
import { currentRevision } from './read';

let server: TestServer;
let start: Date;
let serial = 1000;

beforeAll(async () => {
  server = await startServer();
  start = server.clock.now();
});
afterAll(() => server.close());

const ago = (days: number) => shift(start, -days * DAY).toISOString();
const query = async (text: string, ...values) =>
  (await server.ctx.db.engine.pool.query(text, values)).rows;
const detail = (id: string) => readPublicDetail(server.ctx.db.public, id, start);
const announced = async (id: string) =>
  (await query('select kind from cve_announcements where cve_id = $1 order by kind', id)).map(
    ({ kind }) => kind,
  );

const claim = (cveId: string, said: Partial<Claim>): Claim => ({
  cveId,
  ref: '',
  url: 'https://example.com',
  updatedAt: null,
  ...said,
});
const record = (id: string, score: number, updatedAt = ago(1)) =>
  claim(id, {
    state: 'published',
    updatedAt,
    publishedAt: ago(3),
    description: `Scored ${score}.`,
    cvss: [{ version: '3.1', score, vector: null, author: 'nist', provider: 'NIST' }],
  });
const listed = (id: string) =>
  claim(id, {
    kev: { dateAdded: utcDay(start), dueDate: null, requiredAction: 'Patch', ransomware: false },
  });
const story = (id: string, ref = 'story') =>
  claim(id, {
    ref,
    updatedAt: ago(2),
    report: { kind: 'zero_day', at: ago(2), title: 'Attacks', sentence: 'It is attacked.' },
  });

/** Stores the steps for a new CVE, and gives its id. */
async function play(steps, historic: (source) => boolean) {
  const id = `CVE-2099-${serial++}`;
  for (const step of steps) {
    const [source, records] = step(id);
    await storeFrom(server.ctx, source, records, historic(source));
  }
  return id;
}

const STEPS = [
  (id) => ['nvd', { claims: [record(id, 5, ago(2))] }],
  (id) => ['nvd', { claims: [record(id, 9.8)] }],
  (id) => ['kev', { claims: [listed(id)] }],
  (id) => ['epss', { epss: [{ cveId: id, epss: 0.5, percentile: 0.9 }] }],
  (id) => ['talos', { claims: [story(id)] }],
  (id) => [
    'nuclei',
    { claims: [claim(id, { exploit: { title: 'Check', maturity: 'poc', publishedAt: null } })] },
  ],
];
const inAnyOrder = (check: (steps) => Promise<void>) =>
  fc.assert(fc.asyncProperty(fc.shuffledSubarray(STEPS, { minLength: STEPS.length }), check), {
    seed: 1,
    numRuns: 12,
  });

test('history gives the same CVE in any order of arrival, and announces nothing', async () => {
  const seen = async (id) =>
    JSON.stringify({ ...(await detail(id)), noticedAt: null }).replaceAll(id, '');
  const first = await play(STEPS, () => true);
  expect(await detail(first)).toMatchObject({ score: 74, title: 'Scored 9.8', isZeroDay: true });
  await inAnyOrder(async (steps) => {
    const id = await play(steps, () => true);
    expect(await seen(id)).toBe(await seen(first));
    expect(await announced(id)).toEqual([]);
    expect(
      await query(
        'select live_revision, s.score from cves join cve_search s using (id) where id = $1',
        id,
      ),
    ).toEqual([{ live_revision: 0, score: 74 }]);
  });
});

test('news is announced once in any order, even while NVD is still loading', async () => {
  await inAnyOrder(async (steps) => {
    expect(await announced(await play(steps, (source) => source === 'nvd'))).toEqual([
      'kev_added',
      'zero_day',
    ]);
  });
});

test('more news of a zero-day from the first load announces no zero-day', async () => {
  const id = await play([STEPS[4]], () => true);
  await storeFrom(server.ctx, 'rapid7', { claims: [story(id)] });
  await storeFrom(server.ctx, 'nvd', { claims: [record(id, 8)] });
  expect(await announced(id)).toEqual([]);
});

test('an EPSS row or an exploit alone lists no CVE', async () => {
  expect(await detail(await play([STEPS[3], STEPS[5]], () => false))).toBeNull();
});

test('records that did not change cost no write', async () => {
  const id = await play(STEPS, () => false);
  const versions = () =>
    query(
      `select ctid::text, xmax::text from cves where id = $1 union all select ctid::text, xmax::text from epss_scores where cve_id = $1
       union all select ctid::text, xmax::text from cve_claims where cve_id = $1`,
      id,
    );
  const before = [await versions(), await currentRevision(server.ctx.db.public)];
  for (const step of STEPS) await storeFrom(server.ctx, ...(step(id) as [any, any]));
  expect([await versions(), await currentRevision(server.ctx.db.public)]).toEqual(before);
});

test('a change of the affected products alone makes a new revision', async () => {
  const id = await play([STEPS[1]], () => false);
  const revision = await currentRevision(server.ctx.db.public);
  await storeFrom(server.ctx, 'nvd', {
    claims: [{ ...record(id, 9.8), affected: { cna: [{ product: 'Widget' }] } }],
  });
  expect(await query('select revision, live_revision from cves where id = $1', id)).toEqual([
    { revision: revision + 1, live_revision: revision + 1 },
  ]);
});

test('a value that the database would refuse fails only its own record', async () => {
  const claims = [
    record('CVE-2099-9001', 5),
    record('CVE-2099-9002', NaN),
    { ...record('CVE-2099-9003', 5), publishedAt: '2026-02-30T00:00:00.000Z' },
    { ...record('CVE-2099-9004', 5), ref: 'x'.repeat(3000) },
    record('ADV-1', 5),
  ];
  const epss = [1.5, 0.25].map((value) => ({
    cveId: 'CVE-2099-9001',
    epss: value,
    percentile: 0.5,
  }));
  const { rejected } = await storeFrom(server.ctx, 'nvd', { claims, epss });
  expect(rejected.map(({ ref }) => ref)).toEqual([
    'CVE-2099-9002',
    'CVE-2099-9003',
    'CVE-2099-9004',
    'ADV-1',
    'CVE-2099-9001',
  ]);
  expect(await detail('CVE-2099-9001')).toMatchObject({ cvss: 5, epss: 0.25 });
});

test('the kept totals equal a count of the rows', async () => {
  expect(await query('select groups, total from cve_totals where total <> 0 order by 1')).toEqual(
    await query('select groups, count(*) as total from cves group by 1 order by 1'),
  );
});
