import fc from 'fast-check';
import semver from 'semver';
import { describe, expect, test } from 'vitest';
import { compareDeb } from './deb';
import { compareDotted } from './dotted';
import { javaVersion } from './java';
import { compareMaven } from './maven';
import { comparePypi } from './pypi';
import { compareRpm } from './rpm';
import { compareNuget, compareSemver } from './semver';

const options = { seed: 6, numRuns: 1000 };

describe.each([
  [
    'dotted',
    compareDotted,
    '1.0-dev 1.0a1 1.0-beta9 1.0-beta10 1.0rc1 1.0 1.0p1 1.0.1 1.1.1 1.1.1w 1.1.1za 1.10',
  ],
  [
    'semver',
    compareSemver,
    '1.0.0-1 1.0.0-alpha 1.0.0-alpha.2 1.0.0-alpha.10 1.0.0 1.0.0.1 v1.10.0',
  ],
  ['nuget', compareNuget, '1.0-alpha 1.0-BETA 1.0-rc 1.0 1.0.0.1'],
  ['pypi', comparePypi, '1.0.dev1 1.0a1.dev1 1.0a1 1.0rc1 1.0 1.0+local 1.0.post1 1.10 1!0.1'],
  [
    'maven',
    compareMaven,
    '1-a1 1-beta-2 1-M1 1-rc1 1-SNAPSHOT 1.Final 1-sp1 1-jenkins-2 1-1 1.0.1 1.10',
  ],
  ['deb', compareDeb, '1.0~rc1 1.0 1.0-1 1.0-1ubuntu0.2 1.0-1ubuntu0.10 1.0a 1.0+b 1.10 1:0.1'],
  ['rpm', compareRpm, '1.0~rc1 1.0 1.0-3.el9 1.0-3.el9_4 1.0^1 1.0a 1.0.1 1.10 1:0.1'],
])('%s', (_, compare, ascending) => {
  const versions = ascending.split(' ');

  test('orders its own releases', () => {
    for (const [i, a] of versions.entries())
      for (const [j, b] of versions.entries())
        expect(compare(a, b), `${a} ${b}`).toBe(Math.sign(i - j));
  });

  test('gives the opposite answer the other way round, whatever the text', () => {
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: fc.constantFrom(...'0 1 10 . - ~ + : a rc p x'.split(' ')) }),
    );
    fc.assert(
      fc.property(text, text, (a, b) => {
        const order = compare(a, b);
        expect(compare(b, a)).toBe(order && -order);
      }),
      options,
    );
  });

  test('compares numbers of any length, and has no answer for a blank', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 30n), fc.bigInt(0n, 10n ** 30n), (a, b) => {
        expect(compare(`1.${a}`, `1.${b}`)).toBe(a < b ? -1 : a > b ? 1 : 0);
      }),
      options,
    );
    expect(compare('', '1.0')).toBeNull();
  });
});

test('semver agrees with the semver package', () => {
  const pre = fc.array(fc.constantFrom('alpha', 'rc', 'RC', '0', '2', '10', 'a-1'), {
    maxLength: 3,
  });
  const version = fc
    .tuple(fc.nat(1), fc.nat(1), pre)
    .map(([a, b, ids]) => `1.${a}.${b}${ids.length > 0 ? '-' : ''}${ids.join('.')}`);
  fc.assert(
    fc.property(version, version, (a, b) => compareSemver(a, b) === semver.compare(a, b)),
    options,
  );
});

test.each([
  ['1.0-banana', '1.0'],
  ['2019', '16.0.1'],
  ['latest', '1.0'],
  ['1.0p1', '1.0-sp1'],
])('%s and %s are incomparable', (a, b) => expect(compareDotted(a, b)).toBeNull());

test.each([
  ['Java 8 Update 351 (64-bit)', '8.0.351'],
  ['1.8.0_351-b10', '8.0.351'],
  ['8u351-perf', '8.0.351'],
  ['1.7.0-update_67', '7.0.67'],
  ['1.4.2_37', '4.2.37'],
  ['1.6.0', '6.0.0'],
  ['17.0.6', null],
])('Java %s is %s', (text, expected) => expect(javaVersion(text)).toBe(expected));
