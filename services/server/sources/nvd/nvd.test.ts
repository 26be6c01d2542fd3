// All records here are synthetic.
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, shift } from '@/lib/domain/time';
import { standInFor } from '@/tests/support/sources';
import { nvd } from '.';

const start = standInFor(nvd);
const API = /services\.nvd/;

const entry = (number, lastModified = '2026-08-20T11:00:00.000') => ({
  cve: { id: `CVE-2099-${number}`, published: '2026-01-01T00:00:00.000', lastModified },
});
const entries = (count) => Array.from({ length: count }, (_, n) => entry(500_000 + n));
const envelope = (vulnerabilities, more = {}) => ({
  startIndex: 0,
  totalResults: vulnerabilities.length,
  timestamp: '2026-08-20T12:00:00.0000001',
  ...more,
  vulnerabilities,
});
const file = (...args) => gzipSync(JSON.stringify(envelope(...args)));
const nameOf = ({ url }) => /2\.0-(\w+)\.json/.exec(url)?.[1] ?? 'api';
const queryOf = ({ url }) => Object.fromEntries(new URLSearchParams(url.split('?')[1]));
const apiCalls = (run) => run.requests.filter(({ url }) => API.test(url)).map(queryOf);

describe('the first load', () => {
  it('takes recent changes and the newest years first, and reports rising progress', async () => {
    const { poll, world } = await start();
    const run = await poll();
    const names = run.requests.map(nameOf);
    expect(names.slice(0, 3)).toEqual(['modified', '2026', '2025']);
    expect(names.slice(-2)).toEqual(['2002', 'api']);
    expect(new Set(run.ids)).toEqual(new Set([...world.all()].map(({ id }) => id)));
    const shares = run.pages.flatMap((page) => page.progress?.done ?? []);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
    expect(run.listedEverything).toBe(false);
  });

  it('goes on past a missing file, fails, and later fetches only that one', async () => {
    const { poll, standIn, world, clock } = await start();
    standIn.inject({ match: /2025\.json/, status: 404, times: 1 });
    const first = await poll();
    expect(first.error.message).toMatch(/1 of 26 history files are not loaded yet \(2025\).*404/);
    expect(first.requests.map(nameOf).slice(-2)).toEqual(['2002', 'api']);

    clock.advance(HOUR);
    world.publish({ id: 'CVE-2099-7000' });
    const second = await poll();
    expect(second.error).toBeUndefined();
    expect(second.requests.map(nameOf)).toEqual(['2025', 'api']);
    expect(new Set([...first.ids, ...second.ids]).size).toBe([...world.all()].length);
  });

  it('reads the API when the files cannot be reached, and does not try them all', async () => {
    const { poll, standIn } = await start();
    standIn.inject({ match: /json\.gz/, network: 'drop' });
    const run = await poll();
    expect(run.error.kind).toBe('unavailable');
    expect(new Set(run.requests.map(nameOf))).toEqual(new Set(['modified', '2026', '2025', 'api']));
    expect(run.ids).toContain('CVE-2099-0001');
  });

  it("takes a new year's CVEs from the API until that year has a file", async () => {
    const { poll, standIn } = await start({ at: new Date('2027-01-03T12:00:00Z') });
    standIn.inject({ match: /(2027|modified)\.json/, status: 404 });
    const run = await poll();
    expect(run.error).toBeUndefined();
    expect(run.ids).toContain('CVE-2099-0001');
  });

  it.each([
    ['the same file from where it stopped', '2026-08-20T12:00:00.0000001', 500],
    ['a rebuilt file from its start', '2026-08-20T12:00:01', 2500],
  ])('resumes %s', async (_, timestamp, expected) => {
    const { poll, serve } = await start({ cves: 0, story: false });
    const text = JSON.stringify(envelope(entries(2500)));
    serve(/2010\.json/, gzipSync(text.slice(0, -1000)), { times: 1 });
    const first = await poll();
    expect(first.error.message).toMatch(/\(2010\).*cut off/);
    expect(first.claims).toHaveLength(2000);

    serve(/2010\.json/, file(entries(2500), { timestamp }));
    const second = await poll();
    expect(second.error).toBeUndefined();
    expect(second.claims).toHaveLength(expected);
    expect(second.ids.at(-1)).toBe('CVE-2099-502499');
  });

  it('drops one bad record and keeps the others', async () => {
    const { poll, serve } = await start({ cves: 0, story: false });
    serve(/2010\.json/, file([entry(1001), entry(1002, 'yesterday'), entry(1003)]));
    const run = await poll();
    expect(run.ids).toEqual(['CVE-2099-1001', 'CVE-2099-1003']);
    expect(run.rejected).toEqual([
      { ref: 'CVE-2099-1002', reason: 'cve.lastModified: is not a date' },
    ]);
  });

  it('fetches new CVEs between files, and then goes back to the oldest file', async () => {
    const { poll, serve, world, clock } = await start();
    serve(/2003\.json/, file([], { timestamp: '2026-02-01T03:00:00' }));
    const run = await poll((page) => {
      if (page.progress?.label !== 'CVEs of 2020') return;
      world.publish({ id: 'CVE-2099-7000' });
      clock.advance(6 * MINUTE);
    });
    const names = run.requests.map(nameOf);
    expect(names[names.indexOf('2020') + 1]).toBe('api');
    expect(run.ids).toContain('CVE-2099-7000');
    expect(run.error).toBeUndefined();
    expect(apiCalls(run).at(-1).lastModStartDate).toBe('2026-02-01T02:30:00.000+00:00');
  });
});

describe('later changes', () => {
  it('are not lost to a wrongly empty window', async () => {
    const { poll, serve, world, clock } = await start();
    await poll();
    clock.advance(2 * HOUR);
    world.publish({ id: 'CVE-2099-7000' });
    clock.advance(2 * HOUR);
    serve(API, envelope([]), { times: 1 });
    expect((await poll()).ids).toEqual([]);
    clock.advance(2 * HOUR);
    expect((await poll()).ids).toEqual(['CVE-2099-7000']);
  });

  it('are read 120 days at a time after a long stop, asking again for empty windows', async () => {
    const { poll, serve, world, clock } = await start();
    await poll();
    clock.advance(DAY);
    world.publish({ id: 'CVE-2099-7000' });
    clock.advance(300 * DAY);
    world.publish({ id: 'CVE-2099-7001' });
    serve(/StartDate=2026-08/, envelope([]), { times: 1 });
    const runs = [await poll(), await poll(), await poll(), await poll()];
    expect(runs.map((run) => run.error)).toEqual(Array(4).fill(undefined));
    expect(runs[0].ids).toEqual(['CVE-2099-7001']);
    expect(runs[1].ids).toContain('CVE-2099-7000');
    expect(runs.map((run) => run.requests.length)).toEqual([3, 3, 2, 1]);
  });

  async function withMassEdit() {
    const context = await start({ cves: 2100, story: false });
    await context.poll();
    context.clock.advance(2 * HOUR);
    const ids = [...context.world.all()].map(({ id }) => id);
    for (const id of ids) context.world.publish({ id });
    context.clock.advance(2 * HOUR);
    return { ...context, ids };
  }

  it('resume at the page that failed, with the watermark unmoved', async () => {
    const { poll, standIn, ids, clock } = await withMassEdit();
    standIn.inject({ match: /startIndex=2000/, network: 'cut', times: 1 });
    const first = await poll();
    expect(first.error.kind).toBe('bad-response');
    expect(first.cursor.covered.to < shift(clock.now(), -3 * HOUR).toISOString()).toBe(true);
    const second = await poll();
    expect(apiCalls(second)[0].startIndex).toBe('2000');
    expect(new Set([...first.ids, ...second.ids])).toEqual(new Set(ids));
  });

  it('miss nothing when records leave the window between pages', async () => {
    const { poll, world, ids, clock } = await withMassEdit();
    let edited = false;
    const run = await poll(() => {
      if (edited) return;
      edited = true;
      clock.advance(MINUTE);
      for (const id of ids.slice(0, 7)) world.publish({ id });
    });
    expect(new Set(run.ids)).toEqual(new Set(ids));
  });

  it.each([
    ['holds fewer records than it counts', envelope([], { totalResults: 5 })],
    ['is not the page asked for', envelope([entry(1001)], { startIndex: 9, totalResults: 10 })],
  ])('fail when a reply %s', async (_, body) => {
    const { poll, serve } = await start();
    serve(API, body);
    expect((await poll()).error.message).toMatch(/left out the records/);
  });
});

describe('the API key and limits', () => {
  it('sends the key as a header, to the API alone', async () => {
    const { poll, io } = await start();
    io.keys.nvd = 'marker-key';
    const { requests } = await poll();
    expect(requests.filter(({ headers }) => headers.apikey).map(nameOf)).toEqual(['api']);
    expect(requests.map(({ url }) => url).join()).not.toContain('marker-key');
  });

  it.each([
    [{ status: 404, headers: { message: 'Invalid apiKey.' } }, 'auth'],
    [{ status: 403 }, 'rate-limited'],
  ])('reads %o as %s', async (fault, kind) => {
    const { poll, standIn } = await start();
    standIn.inject({ match: API, ...fault });
    expect((await poll()).error.kind).toBe(kind);
  });

  it('makes the sixth request in 30 s wait', async () => {
    const { poll, waits } = await start();
    for (let polls = 0; polls < 5; polls++) await poll();
    expect(waits).toEqual([]);
    await poll();
    expect(waits).toHaveLength(1);
  });
});
