import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankOf, rateFinding, tierReason, type CveFacts, type Reported } from './tiers';
import { FINDING_KINDS, MATURITIES, SEVERITIES } from './vocabulary';

const reported = (change: Partial<Reported> = {}): Reported => ({
  kind: 'vulnerability',
  severity: 'critical',
  cvss: null,
  maturity: 'unknown',
  confirmed: true,
  ...change,
});
const cve = (change: Partial<CveFacts> = {}): CveFacts => ({
  id: 'CVE-2025-0001',
  cvss: null,
  epss: null,
  kev: false,
  maturity: 'unknown',
  ...change,
});

/** By severity: exploited and confirmed, exploited but potential, proof of concept, neither. */
const TABLE = {
  critical: ['P0', 'P1', 'P1', 'P2'],
  high: ['P1', 'P1', 'P2', 'P2'],
  medium: ['P3', 'P3', 'P3', 'P3'],
  low: ['P3', 'P3', 'P3', 'P3'],
};

test('every combination gets the tier of the table', () => {
  for (const kind of FINDING_KINDS)
    for (const severity of SEVERITIES)
      for (const tools of MATURITIES)
        for (const publics of MATURITIES)
          for (const kev of [true, false])
            for (const confirmed of [true, false]) {
              const active = kev || kind === 'detection' || [tools, publics].includes('mature');
              const column = active
                ? confirmed
                  ? 0
                  : 1
                : [tools, publics].includes('poc')
                  ? 2
                  : 3;
              const input = reported({ kind, severity, maturity: tools, confirmed });
              const { tier, maturity } = rateFinding(input, [cve({ kev, maturity: publics })]);
              expect([input, kev, publics, tier]).toEqual([
                input,
                kev,
                publics,
                TABLE[severity][column],
              ]);
              expect(maturity === 'mature').toBe(active);
            }
});

test('a finding with no CVE is scored by its severity, whatever score the tool gives', () => {
  const scores = SEVERITIES.map(
    (severity) => rateFinding(reported({ severity, cvss: 1 }), []).score,
  );
  expect(scores).toEqual([48, 42, 32, 18]);
});

test("a finding scores as its CVE does in the environment, with the tool's CVSS until there is one", () => {
  const input = reported({ cvss: 5 });
  expect(rateFinding(input, [cve({ cvss: 9.8, epss: 0.5, kev: true })]).score).toBe(84);
  expect(rateFinding(input, [cve()]).score).toBe(30);
});

test.each([
  [9, 'critical'],
  [8.9, 'high'],
  [7, 'high'],
  [6.9, 'medium'],
  [4, 'medium'],
  [3.9, 'low'],
  [null, 'medium'],
])('with no severity from the tool, CVSS %s makes it %s', (cvss, severity) => {
  expect(rateFinding(reported({ severity: null }), [cve({ cvss })]).severity).toBe(severity);
});

test('several CVEs rate as the worst, in any order', () => {
  const facts = fc.record({
    id: fc.integer({ min: 1000, max: 9999 }).map((n) => `CVE-2025-${n}`),
    cvss: fc.option(fc.integer({ min: 0, max: 100 }).map((n) => n / 10)),
    epss: fc.option(fc.integer({ min: 0, max: 100 }).map((n) => n / 100)),
    kev: fc.boolean(),
    maturity: fc.constantFrom(...MATURITIES),
  });
  const lists = fc.uniqueArray(facts, { minLength: 1, maxLength: 5, selector: ({ id }) => id });
  fc.assert(
    fc.property(lists, fc.constantFrom(null, ...SEVERITIES), (cves, severity) => {
      const rating = rateFinding(reported({ severity }), cves);
      const each = cves.map((one) => rankOf(rateFinding(reported({ severity }), [one])));
      expect(rankOf(rating)).toBe(Math.min(...each));
      expect(rateFinding(reported({ severity }), cves.toReversed())).toEqual(rating);
    }),
    { seed: 5 },
  );
});

test('the lowest score of a tier ranks above the highest of the next', () => {
  expect(rankOf({ tier: 'P0', score: 0 })).toBeLessThan(rankOf({ tier: 'P1', score: 100 }));
});

test.each([
  [{}, [cve({ kev: true })], 'host', 'P0: on KEV, critical, confirmed on this host'],
  [
    { confirmed: false, maturity: 'mature' },
    [],
    'vm',
    'P1: mature exploit, critical, only potential on this virtual machine',
  ],
  [
    { kind: 'detection', severity: 'high' },
    [],
    'host',
    'P1: observed attack, high, confirmed on this host',
  ],
  [
    { severity: 'low', maturity: 'none' },
    [],
    'repo',
    'P3: no known exploit, low, confirmed in this repository',
  ],
] as const)('the reason names what decided: %j', (change, cves, type, words) => {
  const input = reported(change);
  expect(tierReason({ ...input, ...rateFinding(input, [...cves]) }, type)).toBe(words);
});
