// All records here are synthetic.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readNvdRecord } from './schema';
import { RecordSplitter } from './splitter';

const CNA = 'psirt@vendor.example';
const CISA = '134c704f-9b21-4f2e-91b3-4a467353bcc0';
const read = (fields) =>
  readNvdRecord({
    cve: {
      id: 'CVE-2099-1000',
      sourceIdentifier: CNA,
      published: '2026-03-29T02:30:00.120',
      lastModified: '2026-04-01T10:00:00.000',
      ...fields,
    },
  });

it('reads times as UTC, the English text, and Rejected', () => {
  const descriptions = [
    { lang: 'es', value: 'Un fallo' },
    { lang: 'en', value: 'A flaw\n' },
  ];
  expect(read({ descriptions, vulnStatus: 'Deferred' })).toMatchObject({
    publishedAt: '2026-03-29T02:30:00.120Z',
    description: 'A flaw',
    state: 'published',
  });
  expect(read({ vulnStatus: 'Rejected' }).state).toBe('rejected');
});

it('tells who gave each score by its source, not by "Primary"', () => {
  const by = (source, type, baseScore) => ({ source, type, cvssData: { baseScore } });
  const { cvss } = read({
    metrics: {
      cvssMetricV40: [by(CNA, 'Primary', 9.3), by(CNA, 'Primary', 93)],
      cvssMetricV31: [by(CISA, 'Secondary', 8.8), by('nvd@nist.gov', 'Secondary', 7.5)],
    },
  });
  expect(cvss.map((one) => [one.version, one.score, one.author, one.provider])).toEqual([
    ['3.1', 8.8, 'other', 'CISA'],
    ['3.1', 7.5, 'nist', 'NIST'],
    ['4.0', 9.3, 'cna', 'vendor.example'],
  ]);
});

it('reads `affected` and `ssvcV203`, and keeps a CPE tree without its ids', () => {
  const match = { vulnerable: false, criteria: 'cpe:2.3:o:a:b\\:\\:c:-:*:*:*:*:*:*:*' };
  const options = [{ exploitation: 'Active' }, { automatable: 'no' }];
  const claim = read({
    affected: [
      { source: CNA, affectedData: [{ product: 'One' }] },
      { source: CISA, affectedData: [{ product: 'Two' }] },
    ],
    metrics: { ssvcV203: [{ source: CISA, ssvcData: { options } }] },
    configurations: [{}, { nodes: [{ cpeMatch: [{ ...match, matchCriteriaId: 'X' }] }] }],
  });
  expect(claim.cvss).toBeUndefined();
  expect(claim.ssvc).toEqual({ exploitation: 'active', automatable: 'no', technicalImpact: null });
  expect(claim.affected).toEqual({
    cna: [{ product: 'One' }],
    adp: [{ product: 'Two' }],
    cpe: [{ nodes: [{ cpeMatch: [match] }] }],
  });
});

it('keeps 40 distinct web links, patches first', () => {
  const many = Array.from({ length: 60 }, (_, n) => ({ url: `https://a.example/${n % 50}` }));
  const patch = { url: 'https://a.example/fix', tags: ['Patch'] };
  const { references } = read({ references: [{ url: 'javascript:alert(1)' }, ...many, patch] });
  expect(references.slice(0, 2)).toEqual([patch, { url: 'https://a.example/0', tags: [] }]);
  expect(new Set(references.map(({ url }) => url)).size).toBe(40);
});

it('splits any records out of any chunks', () => {
  const awkward = fc.string({ unit: fc.constantFrom('\\', '"', '{', '}', '[', 'é', '😀', 'a') });
  const record = fc.dictionary(awkward, fc.oneof(awkward, fc.jsonValue()));
  const shape = [fc.array(record), awkward, fc.integer({ min: 1, max: 40 }), fc.nat(2)] as const;
  fc.assert(
    fc.property(...shape, (list, note, size, indent) => {
      const bytes = Buffer.from(JSON.stringify({ note, list, after: note }, null, indent));
      const splitter = new RecordSplitter();
      const texts = [];
      for (let at = 0; at < bytes.length; at += size) {
        texts.push(...splitter.push(bytes.subarray(at, at + size)));
      }
      expect(texts.map((text) => JSON.parse(text))).toEqual(JSON.parse(JSON.stringify(list)));
      expect(JSON.parse(splitter.end())).toEqual({ note, list: list.map(() => 0), after: note });
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('refuses a record over 16 MB before it has all come', () => {
  const splitter = new RecordSplitter();
  splitter.push(Buffer.from('{"list":[{"text":"'));
  expect(() => splitter.push(Buffer.alloc(17 * 2 ** 20, 'a'))).toThrow('over 16 MB');
});
