import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toJson } from './json';

test('only NUL and half surrogate pairs are dropped', () => {
  const piece = fc.constantFrom(
    '\0',
    '\\',
    'u0000',
    'ud800',
    '\ud800',
    '\udfff',
    '😀',
    '"',
    '\x01',
    'é',
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      expect(JSON.parse(toJson(text))).toBe(text.replace(/[\0\p{Surrogate}]/gu, ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});
