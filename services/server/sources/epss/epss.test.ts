// All records here are synthetic.
import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { standInFor } from '@/tests/support/sources';
import { epss } from '.';

const start = standInFor(epss);
const file = (day, ...rows) =>
  gzipSync(
    [`#model_version:v1,score_date:${day}T00:00:00+0000`, 'cve,epss,percentile', ...rows].join(
      '\r\n',
    ),
  );

it('follows a redirect to another host, and never reads a blank as zero', async () => {
  const { poll, serve, standIn } = await start();
  const location = 'https://files.example/scores.csv.gz';
  standIn.inject({ match: /current/, status: 302, headers: { location } });
  const rows = ['CVE-2099-1001,5e-05,0.1', 'CVE-2099-1002,,0.2', 'CVE-2099-1003,1.2,0.3'];
  serve(/files\.example/, file('2026-08-20', ...rows));
  const run = await poll();
  expect(run.epss).toEqual([{ cveId: 'CVE-2099-1001', epss: 0.00005, percentile: 0.1 }]);
  expect(run.rejected.map(({ ref }) => ref)).toEqual(['CVE-2099-1002', 'CVE-2099-1003']);
  expect(run.pages.at(-1).newestAt).toBe('2026-08-20T00:00:00.000Z');
});

it("takes the next day's file, and not an earlier day's", async () => {
  const { poll, serve, standIn } = await start();
  const first = await poll();
  standIn.feeds.nextEpssDay();
  const second = await poll();
  expect(second.epss).toHaveLength(first.epss.length);
  expect(second.epss).not.toEqual(first.epss);
  serve(/current/, file('2026-08-19', 'CVE-2099-1001,0.5,0.5'));
  expect(await poll()).toMatchObject({ pages: [], error: undefined });
});

it('reads the file again when a run stopped partway', async () => {
  const { poll } = await start({ cves: 12_000 });
  const stopped = await poll(() => {
    throw new Error('stopped');
  });
  expect(stopped.epss).toHaveLength(10_000);
  expect((await poll()).epss.length).toBeGreaterThan(11_900);
});

it('fails on a file with no rows', async () => {
  const { poll, serve } = await start();
  serve(/current/, file('2026-08-20'));
  expect((await poll()).error.message).toMatch(/no rows/);
});
