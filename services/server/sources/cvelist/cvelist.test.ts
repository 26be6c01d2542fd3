// All records here are synthetic.
import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '@/lib/domain/time';
import { standInFor } from '@/tests/support/sources';
import { cvelist } from '.';
import { queueChanges } from './log';
import { readCveRecord } from './schema';

const start = standInFor(cvelist);

it('looks one record up in the folder of its thousands', async () => {
  const { io, standIn, serve } = await start();
  expect(await cvelist.lookup(io, 'CVE-2099-0001')).toMatchObject({
    title: 'Use after free in Quillon Software Lantern Browser',
    affected: { cna: [{ versions: [{ lessThan: '118.0.5' }] }] },
  });
  expect(await cvelist.lookup(io, 'CVE-2099-1234567')).toBeNull();
  expect(standIn.requests.map(({ url }) => url.split('/cves/')[1])).toEqual([
    '2099/0xxx/CVE-2099-0001.json',
    '2099/1234xxx/CVE-2099-1234567.json',
  ]);
  serve(/0001/, { message: 'Moved' });
  await expect(cvelist.lookup(io, 'CVE-2099-0001')).rejects.toThrow('cveMetadata');
});

it("finds CISA's decisions and score in any container, in any case", () => {
  const options = [{ Exploitation: 'Active' }, { 'Technical Impact': 'Total' }];
  const metrics = [
    { other: { type: 'kev', content: { dateAdded: '2026-01-02' } } },
    { cvssV4_0: { baseScore: 9.3 } },
    { other: { type: 'ssvc', content: { options } } },
  ];
  const claim = readCveRecord({
    cveMetadata: {
      cveId: 'CVE-2099-1000',
      state: 'PUBLISHED',
      datePublished: '2026-01-01T05:00:00',
    },
    containers: {
      cna: {
        descriptions: [
          { lang: 'de', value: 'Fehler' },
          { lang: 'en-US', value: 'Flaw' },
        ],
      },
      adp: [{ title: 'Container' }, { providerMetadata: { shortName: 'CISA-ADP' }, metrics }],
    },
  });
  expect(claim).toMatchObject({
    title: undefined,
    description: 'Flaw',
    publishedAt: '2026-01-01T05:00:00.000Z',
    cvss: [{ version: '4.0', score: 9.3, author: 'other', provider: 'CISA' }],
    ssvc: { exploitation: 'active', automatable: null, technicalImpact: 'total' },
  });
});

it('starts with a week and at most 2,000 records, new ones first', () => {
  const run = (day, kind, first, count) => ({
    fetchTime: `2026-08-${day}T00:00:00Z`,
    [kind]: Array.from({ length: count }, (_, n) => ({ cveId: `CVE-2099-${first + n}` })),
  });
  const log = [
    run(19, 'updated', 10_000, 30_000),
    run(18, 'new', 1000, 2),
    run(10, 'new', 2000, 1),
  ];
  const { queue } = queueChanges(JSON.stringify(log), { queue: [] }, new Date('2026-08-20'));
  expect(queue).toHaveLength(2000);
  expect(queue.slice(0, 3)).toEqual(['CVE-2099-1000', 'CVE-2099-1001', 'CVE-2099-10000']);
});

it('fetches the others when one record fails, and that one on the next poll', async () => {
  const { poll, standIn } = await start();
  standIn.inject({ match: /0001\.json/, status: 200, body: '<html>', times: 1 });
  const first = await poll();
  expect(first.error.kind).toBe('bad-response');
  expect(first.ids).toContain('CVE-2099-0005');
  expect(await poll()).toMatchObject({ ids: ['CVE-2099-0001'], error: undefined });
});

it('soon stops asking a host that is limiting it, and loses nothing', async () => {
  const { poll, standIn } = await start({ cves: 20_000 });
  standIn.inject({ match: /CVE-/, status: 429 });
  const first = await poll();
  expect(first.error.kind).toBe('rate-limited');
  expect(first.requests.length).toBeLessThan(50);
  standIn.clearFaults();
  expect(first.cursor.queue.length).toBeGreaterThan(100);
  expect((await poll()).ids.toSorted()).toEqual(first.cursor.queue.toSorted());
});

it('asks again for a record that lagged behind its log entry', async () => {
  const { poll, standIn, world, clock } = await start();
  await poll();
  clock.advance(HOUR);
  world.publish({ id: 'CVE-2099-7000' });
  standIn.inject({ match: /7000/, status: 404, times: 1 });
  expect((await poll()).ids).toEqual([]);
  clock.advance(15 * MINUTE);
  world.publish({ id: 'CVE-2099-0001', rejected: true });
  const run = await poll();
  expect(run.ids).toContain('CVE-2099-7000');
  expect(run.claim('CVE-2099-0001').state).toBe('rejected');
});
