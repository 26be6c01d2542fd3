// All records here are synthetic.
import { expect, it } from 'vitest';
import { DAY } from '@/lib/domain/time';
import { standInFor } from '@/tests/support/sources';
import { euvd } from '.';

const start = standInFor(euvd);
const item = (number, more = {}) => ({
  id: `EUVD-2099-${number}`,
  aliases: `GHSA-aaaa-bbbb-cccc\nCVE-2099-${number}\n`,
  exploitedSince: 'Jul 7, 2026, 12:00:00\u202fAM',
  ...more,
});

it('reads its dates as UTC, and reports exploitation but never a zero-day', async () => {
  const { poll, serve } = await start();
  const items = [
    item(1001, { dateUpdated: 'Jul 8, 2026, 9:55:16 PM' }),
    item(1002, { aliases: '' }),
  ];
  serve(/search/, { items, total: 2 });
  expect((await poll()).claims).toMatchObject([
    {
      cveId: 'CVE-2099-1001',
      updatedAt: '2026-07-08T21:55:16.000Z',
      report: { kind: 'exploited', at: '2026-07-07T00:00:00.000Z' },
    },
  ]);
});

it('lists everything once a day, page by page', async () => {
  const { poll, world, clock } = await start({ cves: 40_000 });
  const first = await poll();
  expect(first.requests.length).toBeGreaterThan(1);
  expect(first.claims).toHaveLength([...world.all()].filter((cve) => cve.kevAddedAt).length);
  expect([first.listedEverything, (await poll()).listedEverything]).toEqual([true, false]);
  clock.advance(DAY);
  expect((await poll()).listedEverything).toBe(true);
});

it('withdraws nothing when the list shifts or ends early', async () => {
  const { poll, serve, clock } = await start();
  serve(/search/, { items: [item(1001)], total: 2 }, { times: 3 });
  expect(await poll()).toMatchObject({ ids: ['CVE-2099-1001'], listedEverything: false });
  clock.advance(DAY);
  serve(/search/, { items: [], total: 2 });
  const run = await poll();
  expect([run.error.message, run.pages]).toEqual(['EUVD sent 1 of 2 records', []]);
});
