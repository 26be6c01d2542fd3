import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { parseTar } from 'nanotar';
import { describe, expect, it } from 'vitest';
import { queueChanges } from '@/services/server/sources/cvelist/log';
import { readCveRecord } from '@/services/server/sources/cvelist/schema';
import { readIndex } from '@/services/server/sources/msrc/schema';
import { SOURCES } from '@/services/server/sources/registry';
import { corpusPath } from '../support/corpus';
import { reader, standInFor } from '../support/sources';

const sourceOf = (id) => SOURCES.find((source) => source.id === id);
const namesIn = (folder, pattern) => readdirSync(corpusPath(folder)).filter((n) => pattern.test(n));
const count = (text, pattern) => text.match(pattern)?.length ?? 0;

function textsOf(folder, name) {
  const raw = readFileSync(corpusPath(folder, name));
  const bytes = name.endsWith('.gz') ? gunzipSync(raw) : raw;
  if (!name.endsWith('.tar.gz')) return [bytes.toString()];
  const entries = parseTar(new Uint8Array(bytes));
  return entries.filter((entry) => entry.name.endsWith('.json')).map((entry) => entry.text);
}

function expectClean(run) {
  expect(run.error).toBeUndefined();
  expect(run.rejected).toEqual([]);
}

describe('NVD', () => {
  const start = standInFor(sourceOf('nvd'));

  it.each(namesIn('nvd', /\.(json|gz)$/))('loses no record, score or CPE of %s', async (name) => {
    const context = await start({ cves: 0, story: false });
    for (const text of textsOf('nvd', name)) {
      context.serve(/2010\.json/, gzipSync(text, { level: 1 }), { times: 1 });
      const run = await reader(sourceOf('nvd'), context)();
      expectClean(run);
      const raw = JSON.parse(text).vulnerabilities;
      expect(run.ids).toEqual(raw.map(({ cve }) => cve.id));
      const kept = JSON.stringify(run.claims);
      for (const key of [/"criteria"\s*:/g, /"version(Start|End)\w+"\s*:/g, /"lessThan"\s*:/g]) {
        expect(count(kept, key)).toBe(count(text, key));
      }
      expect(count(kept, /"score":/g)).toBe(count(text, /"baseScore"\s*:/g));
    }
  });

  it('reads the 2026 shape from the API', async () => {
    const { poll, serve } = await start({ cves: 0, story: false });
    const body = JSON.parse(textsOf('nvd', 'api-CVE-2021-44228-2026-06.json')[0]);
    serve(/services\.nvd/, { ...body, totalResults: 1 });
    const claim = (await poll()).claim('CVE-2021-44228');
    expect(claim.ssvc).toEqual({
      exploitation: 'active',
      automatable: 'yes',
      technicalImpact: 'total',
    });
    expect(claim.affected.cna[0].versions[0].changes).toHaveLength(5);
    expect(claim.cvss[0]).toMatchObject({ version: '3.1', score: 10, author: 'nist' });
  });
});

describe('the CVE Program', () => {
  const start = standInFor(sourceOf('cvelist'));

  it.each(namesIn('cve5', /^(records|CVE)-/))('loses no product or score of %s', (name) => {
    for (const text of textsOf('cve5', name)) {
      const raw = JSON.parse(text);
      const { cveId, affected, cvss = [], ssvc, publishedAt } = readCveRecord(raw);
      const containers = [raw.containers.cna, ...(raw.containers.adp ?? [])];
      const metrics = JSON.stringify(containers.map((container) => container.metrics));
      expect({
        cveId,
        products: (affected?.cna?.length ?? 0) + (affected?.adp?.length ?? 0),
        scores: cvss.length,
        decided: Boolean(ssvc?.exploitation),
        dated: Boolean(publishedAt),
      }).toEqual({
        cveId: raw.cveMetadata.cveId,
        products: containers.flatMap((container) => container.affected ?? []).length,
        scores: count(metrics, /"cvssV\d_\d":/g),
        decided: containers.slice(1).some((one) => /"ssvc"/.test(JSON.stringify(one.metrics))),
        dated: Boolean(raw.cveMetadata.datePublished),
      });
    }
  });

  it('queues every id of a real delta log', () => {
    const [text] = textsOf('cve5', 'deltaLog-2023-11-02.json.gz');
    const since = '2023-01-01T00:00:00.000Z';
    const { queue } = queueChanges(text, { since, queue: [] }, new Date());
    expect(new Set(queue)).toEqual(new Set(text.match(/CVE-\d+-\d+/g)));
  });

  it('looks up CVE-2024-3400, whose decision is spelled "Active"', async () => {
    const { io } = await start({ corpus: corpusPath() });
    const claim = await sourceOf('cvelist').lookup(io, 'CVE-2024-3400');
    expect(claim.ssvc.exploitation).toBe('active');
  });
});

describe.each([
  ['kev', 'kev', 'kev-2026.08.07.json.gz', 1662],
  ['kev', 'kev', 'kev-2026.07.24.json.gz', 1653],
  ['kev', 'kev', 'kev-2025.08.25.json.gz', 1404],
  ['epss', 'epss', 'epss_scores-2025-12-26.head.csv', 27],
  ['github', 'ghsa', 'advisories-2026-02-02.json', 15],
  ['redhat', 'redhat', 'cve-list.json', 20],
  ['exploitdb', 'exploitdb', 'files_exploits.sample.csv', 18],
  ['metasploit', 'metasploit', 'modules_metadata_base.sample.json', 6],
  ['nuclei', 'nuclei', 'cves-2025-06-13.json.gz', 3105],
])('%s', (id, folder, name, expected) => {
  const start = standInFor(sourceOf(id));

  it(`reads ${name}`, async () => {
    const { poll, serve } = await start();
    const [text] = textsOf(folder, name);
    serve(/./, id === 'epss' ? gzipSync(text) : text);
    const run = await poll();
    expectClean(run);
    expect(run.claims.length + run.epss.length).toBe(expected);
  });
});

describe('MSRC', () => {
  const start = standInFor(sourceOf('msrc'));

  it('reads its index and months, and finds the one zero-day of January 2021', async () => {
    expect(readIndex(textsOf('msrc', 'updates.json')[0])['2024-Mar']).toBe(
      '2024-04-09T07:00:00.000Z',
    );
    const { poll } = await start({ corpus: corpusPath(), at: new Date('2021-01-20') });
    const run = await poll();
    expectClean(run);
    const listed = namesIn('msrc', /^cvrf.*json/).flatMap((name) =>
      JSON.parse(textsOf('msrc', name)[0]).Vulnerability.filter(({ CVE }) => CVE.startsWith('CVE')),
    );
    expect(run.claims).toHaveLength(listed.length);
    expect(run.claims.filter(({ report }) => report)).toMatchObject([
      { cveId: 'CVE-2021-1647', report: { kind: 'zero_day', at: '2021-01-12T08:00:00.000Z' } },
    ]);
    expect(run.claim('CVE-2026-45472').fixes.length).toBeGreaterThan(0);
  });
});

describe('the stand-in serving the corpus', () => {
  const start = standInFor(sourceOf('nvd'));

  it('brings every record, and every source ends well', async () => {
    const context = await start({ corpus: corpusPath(), at: new Date() });
    const runs = {};
    for (const source of SOURCES) {
      runs[source.id] = await reader(source, context)();
      expect([source.id, runs[source.id].error]).toEqual([source.id, undefined]);
    }
    for (const id of ['nvd', 'cvelist', 'kev', 'epss', 'euvd']) expectClean(runs[id]);
    expect(new Set(runs.nvd.ids).size).toBe(26_949);
    expect(runs.kev.claims).toHaveLength(1662);
    expect(runs.epss.epss).toHaveLength(360_142);
    expect(runs.cvelist.claims.length).toBeGreaterThan(0);
    expect(runs.euvd.claims.filter(({ report }) => report)).toHaveLength(100);

    context.standIn.feeds.useKevCatalog('2026.07.24');
    expect((await reader(sourceOf('kev'), context)()).claims).toHaveLength(1653);
  });

  it('can serve the three published files alone', async () => {
    const { poll } = await start({ corpus: corpusPath(), feeds: { nvdFiles: 'published' } });
    expect((await poll()).claims).toHaveLength(21_120);
  });
});
