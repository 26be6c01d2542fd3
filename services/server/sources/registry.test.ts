// One harness for every source. The stand-in's records are synthetic.
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { isCveId } from '@/lib/domain/cve-id';
import { MINUTE } from '@/lib/domain/time';
import { NEWS_SOURCE_IDS, SOURCE_IDS } from '@/lib/domain/vocabulary';
import { standInFor } from '@/tests/support/sources';
import { collect } from '@/tests/support/upstream';
import { UpstreamError } from '../net/upstream-error';
import { SOURCES } from './registry';

const EVERYTHING = /./;
const HTML = '<!doctype html>\n<html>\n<body>\n<h1>Service "unavailable"</h1>\n</body>\n</html>\n';
const FAULTS = {
  'an empty reply': { status: 200, body: '' },
  'an HTML page': { status: 200, body: HTML },
  'a compressed HTML page': { status: 200, body: gzipSync(HTML) },
  'a JSON error': { status: 200, body: '{"message":"Try again later"}' },
  'a broken connection': { network: 'cut' },
  'a 503': { status: 503 },
  'a 404': { status: 404 },
};

/** For each source, a new CVE that the stand-in lists there. */
const NEW_NUMBERS = { msrc: 7006, redhat: 7007 };

it('holds each of the 20 sources once', () => {
  expect(SOURCES.map(({ id }) => id)).toEqual([...SOURCE_IDS]);
});

describe.each(SOURCES)('$id', (source) => {
  const start = standInFor(source);

  it('gives well-formed records, and then costs one request', async () => {
    const { poll, clock } = await start({ cves: 600 });
    const first = await poll();
    expect(first.error).toBeUndefined();
    expect(first.rejected).toEqual([]);
    expect(first.claims.length + first.epss.length).toBeGreaterThan(0);
    expect(first.pages.some((page) => page.newestAt)).toBe(true);
    for (const { cveId, url } of first.claims) {
      expect(isCveId(cveId) && url.startsWith('https://'), `${cveId} ${url}`).toBe(true);
    }

    clock.advance(15 * MINUTE);
    const second = await poll();
    expect(second.error).toBeUndefined();
    // EPSS redirects to the day's file.
    expect(second.requests).toHaveLength(source.id === 'epss' ? 2 : 1);
    expect(second.epss).toEqual([]);
    expect(second.claims.length).toBeLessThan(3);
    expect(first.claims).toEqual(expect.arrayContaining(second.claims));
  });
});

// The news sites share one reader, whose faults are tested beside it.
describe.each(SOURCES.filter(({ id }) => !NEWS_SOURCE_IDS.includes(id)))('$id', (source) => {
  const start = standInFor(source);

  it('fails on bad replies, keeps its place, and then catches up', async () => {
    const { poll, standIn, world, clock } = await start();
    const { cursor } = await poll();
    clock.advance(MINUTE);
    const { id } = world.publish({
      id: `CVE-2099-${NEW_NUMBERS[source.id] ?? 7000}`,
      cvss: 9.8,
      epss: 0.4,
      kevAddedAt: clock.now(),
      exploit: source.id === 'metasploit' ? 'mature' : 'poc',
    });
    clock.advance(15 * MINUTE);

    for (const [name, fault] of Object.entries(FAULTS)) {
      standIn.inject({ match: EVERYTHING, ...fault });
      const failed = await poll();
      expect(failed.error, name).toBeInstanceOf(UpstreamError);
      expect(failed.pages, name).toEqual([]);
      expect(failed.cursor, name).toEqual(cursor);
      standIn.clearFaults();
    }

    const mended = await poll();
    expect(mended.error).toBeUndefined();
    expect([...mended.ids, ...mended.epss.map(({ cveId }) => cveId)]).toContain(id);
  });

  it('fails on its own reply cut short', async () => {
    const { poll, standIn, serve, io } = await start({ cves: 600 });
    await collect(source.pull(io, null));
    const [{ url, headers }] = standIn.requests;
    const reply = await fetch(standIn.url + url, { headers: { accept: headers.accept ?? '*/*' } });
    const whole = Buffer.from(await reply.arrayBuffer());
    serve(EVERYTHING, whole.subarray(0, whole.length - 30));

    const cut = await poll();
    expect(cut.error).toBeInstanceOf(UpstreamError);
    expect(cut.listedEverything).toBe(false);
    expect(cut.epss).toEqual([]);
  });
});
