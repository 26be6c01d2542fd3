import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publicGroups } from './groups';
import { compositeScore, scoreParts } from './score';

const none = { cvss: null, epss: null, kev: false, inEnvironment: false };

/** In whole numbers: tenths of a CVSS point, and hundred-thousandths of EPSS. */
function exactScore(tenths: number, epss: number, kev: boolean, inEnvironment: boolean) {
  const points =
    40_000n * BigInt(tenths) +
    30n * BigInt(epss) +
    (kev ? 2_000_000n : 0n) +
    (inEnvironment ? 1_000_000n : 0n);
  return Number((points + 50_000n) / 100_000n);
}

test('CVSS 9.8, EPSS 0.5 and KEV score 74, and 84 with a match', () => {
  const cve = { cvss: 9.8, epss: 0.5, kev: true, inEnvironment: false };
  expect(compositeScore(cve)).toBe(74);
  expect(compositeScore({ ...cve, inEnvironment: true })).toBe(84);
  expect(scoreParts(cve)).toEqual({ cvss: 39.2, epss: 15, kev: 20, environment: 0 });
});

test('the score runs from 0 to 100, and a missing number counts as 0', () => {
  expect(compositeScore(none)).toBe(0);
  expect(compositeScore({ cvss: 10, epss: 1, kev: true, inEnvironment: true })).toBe(100);
});

test('every exact half rounds up', () => {
  const wrong = [];
  for (let tenths = 0; tenths <= 100; tenths++) {
    for (let epss = 0; epss <= 100_000; epss += 100) {
      const score = compositeScore({ ...none, cvss: tenths / 10, epss: epss / 100_000 });
      if (score !== exactScore(tenths, epss, false, false)) wrong.push([tenths, epss]);
    }
  }
  expect(wrong).toEqual([]);
});

test('the score equals exact arithmetic', () => {
  fc.assert(
    fc.property(
      fc.nat(100),
      fc.nat(100_000),
      fc.boolean(),
      fc.boolean(),
      (tenths, epss, kev, inEnvironment) => {
        expect(
          compositeScore({ cvss: tenths / 10, epss: epss / 100_000, kev, inEnvironment }),
        ).toBe(exactScore(tenths, epss, kev, inEnvironment));
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});

test('Critical starts at CVSS 9.0, and High EPSS at 0.10', () => {
  const flags = { kev: false, isZeroDay: false };
  expect(publicGroups({ ...flags, cvss: 9, epss: 0.1 })).toEqual(['all', 'critical', 'high_epss']);
  expect(publicGroups({ ...flags, cvss: 8.9, epss: 0.09999 })).toEqual(['all']);
  expect(publicGroups({ cvss: null, epss: null, kev: true, isZeroDay: true })).toEqual([
    'all',
    'kev',
    'zero_day',
  ]);
});
