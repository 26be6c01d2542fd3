import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSearch, searchWords } from './search';

test.each([
  ['CVE-2024-3400', 'CVE-2024-3400'],
  [' cve–2024‑3400 ', 'CVE-2024-3400'],
  ['cve 2024 3400', 'CVE-2024-3400'],
  ['CVE\u200b-2024_3400', 'CVE-2024-3400'],
  ['ＣＶＥ－２０２４－３４００', 'CVE-2024-3400'],
  ['2024-3400', 'CVE-2024-3400'],
  ['cve-2024-', 'CVE-2024-'],
  ['CVE-20', 'CVE-20'],
  ['cve', 'CVE-'],
])('%s starts an id', (typed, prefix) => {
  expect(parseSearch(typed)).toEqual({ kind: 'idPrefix', prefix });
});

test('ids are found in a link, a list or a sentence', () => {
  expect(parseSearch('https://nvd.nist.gov/vuln/detail/cve-2024-3400, (CVE-2021-44228).')).toEqual({
    kind: 'ids',
    ids: ['CVE-2024-3400', 'CVE-2021-44228'],
  });
});

test('other text is words, without case, accents or filler', () => {
  expect(parseSearch('The Zoë PAN-OS 10.2.9h1 vulnerability')).toEqual({
    kind: 'words',
    words: ['zoe', 'pan', 'os', '10.2.9h1'],
  });
  expect(parseSearch(' \u00a0')).toBeNull();
});

test('no word holds an operator of the database', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      for (const word of searchWords(text)) expect(word).toMatch(/^[\p{L}\p{N}.]+$/u);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
