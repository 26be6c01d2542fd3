import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isCveId } from '../cve-id';
import { classifyArticle } from './classify';

const PIECES = [
  ...'zero-day exploited not no could after unlike while and the flaw hackers in by It'.split(' '),
  ...['CVE-2031-1111', 'CVE-2020-2222', 'CVE-', 'The post', 'Table 1:', 'in the wild'],
  ...[',', '.', ':', ';', '(', ')', '\n', '\u0000', '😀'],
];
const text = fc
  .array(
    fc.oneof({ weight: 9, arbitrary: fc.constantFrom(...PIECES) }, fc.string({ unit: 'binary' })),
    { maxLength: 80, size: 'max' },
  )
  .map((pieces) => pieces.join(' '));
const read = (title, body) => classifyArticle({ title, body, publishedAt: new Date('2031-06-10') });

it('reads any text, and reports only ids that it holds, once each', () => {
  fc.assert(
    fc.property(text, text, (title, body) => {
      const { cves, unnamedZeroDay } = read(title, body);
      expect(new Set(cves.map(({ cveId }) => cveId)).size).toBe(cves.length);
      if (cves.length > 0) expect(unnamedZeroDay).toBeNull();
      for (const { cveId, sentence } of cves) {
        expect(isCveId(cveId) && `${title} ${body}`.includes(cveId)).toBe(true);
        expect(sentence.length).toBeLessThanOrEqual(402);
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});

// A rule that backtracked, or compared every sentence with every other, would not finish.
it('finishes long runs of any repeated phrase', () => {
  const phrase = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(phrase, fc.constantFrom(' ', ''), (pieces, gap) => {
      const unit = pieces.join(gap) + gap;
      const long = unit.repeat(Math.ceil(60_000 / unit.length));
      expect(read(long, `${long}\nCVE-2031-9999`).cves.at(-1)?.cveId).toBe('CVE-2031-9999');
    }),
    { seed: 4, numRuns: 40 },
  );
});
