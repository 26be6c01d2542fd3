// All records here are synthetic.
import { expect, it } from 'vitest';
import { standInFor } from '@/tests/support/sources';
import { kev } from '.';

const start = standInFor(kev);
const BOTH = /known_exploited/;
const row = (number, more = {}) => ({
  cveID: `CVE-2099-${number}`,
  dateAdded: '2026-08-01',
  ...more,
});
const catalog = (vulnerabilities, more = {}) => ({
  dateReleased: '2026-08-02T10:00:00.0648Z',
  count: vulnerabilities.length,
  vulnerabilities,
  ...more,
});

it('reads an entry, and gives it no publication date', async () => {
  const { poll, serve } = await start();
  const fields = {
    vendorProject: 'Norvane ',
    product: ' Gateway',
    dueDate: '2026-08-22',
    requiredAction: 'Update.',
    knownRansomwareCampaignUse: 'Known',
    notes: 'https://a.example/1 ; See also: https://a.example/2',
  };
  serve(BOTH, catalog([row(1001, fields)]));
  const { claims, listedEverything } = await poll();
  expect(listedEverything).toBe(true);
  expect(claims[0]).toMatchObject({
    kev: { dateAdded: '2026-08-01', dueDate: '2026-08-22', ransomware: true },
    affected: { named: [{ vendor: 'Norvane', product: 'Gateway' }] },
    references: [{ url: 'https://a.example/1' }, { url: 'https://a.example/2' }],
  });
  expect(claims[0].publishedAt).toBeUndefined();
});

it.each([
  ['is empty', catalog([])],
  ['holds fewer entries than it states', catalog([row(1001)], { count: 2 })],
])('fails on a catalog that %s', async (_, body) => {
  const { poll, serve } = await start();
  serve(BOTH, body);
  const { error, pages } = await poll();
  expect(error.message).toMatch(/incomplete/);
  expect(pages).toEqual([]);
});

it('keeps the good entries beside a bad one, and then withdraws nothing', async () => {
  const { poll, serve } = await start();
  serve(BOTH, catalog([row(1001), row(1002, { dateAdded: 'soon' })]));
  const run = await poll();
  expect(run).toMatchObject({ ids: ['CVE-2099-1001'], listedEverything: false });
  expect(run.rejected).toEqual([{ ref: 'CVE-2099-1002', reason: 'dateAdded: is not a date' }]);
});

it("turns to CISA's mirror when its site refuses", async () => {
  const { poll, standIn } = await start();
  standIn.inject({ match: /cisa\.gov/, status: 403 });
  const run = await poll();
  expect(run.error).toBeUndefined();
  expect(run.ids).toContain('CVE-2099-0002');
  expect((await poll()).pages).toEqual([]);
});

it('does not let a mirror that lags take an entry back', async () => {
  const { poll, serve, standIn } = await start();
  await poll();
  standIn.inject({ match: /cisa\.gov/, status: 403 });
  serve(/kev-data/, catalog([row(1001)]));
  expect(await poll()).toMatchObject({ pages: [], error: undefined });
});

it('ignores an older catalog from the same address, unless the newer was dated in the future', async () => {
  const { poll, serve, standIn } = await start();
  const read = async (number, dateReleased) => {
    standIn.clearFaults();
    serve(BOTH, catalog([row(number)], { dateReleased }));
    return (await poll()).ids;
  };
  expect(await read(1001, '2025-08-02T10:00:00Z')).toEqual(['CVE-2099-1001']);
  expect(await read(1002, '2025-08-01T10:00:00Z')).toEqual([]);
  expect(await read(1003, '2205-08-03T10:00:00Z')).toEqual(['CVE-2099-1003']);
  expect(await read(1004, '2025-08-04T10:00:00Z')).toEqual(['CVE-2099-1004']);
});
