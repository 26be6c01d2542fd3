import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { before, cna, cpe, entry, level, matcher, nvd } from '@/tests/support/matching';

const lines = [before('1.4.9'), before('2.1.3'), before('3.0.1')];
const changes = [
  { at: '2.3', status: 'unaffected' },
  { at: '2.4', status: 'affected' },
  { at: '2.10', status: 'unaffected' },
];
test.each([
  ['1.4.9', lines, 'outside'],
  ['2.1.2', lines, 'likely'],
  ['0.9', lines, 'likely'],
  ['7.2.4.0972', [{ version: '7.2.0', lessThanOrEqual: '7.2.4', status: 'affected' }], 'likely'],
  ['7.2.4-972', [{ version: '7.2.4', status: 'affected' }], 'likely'],
  ['2.45.0.windows.1', [{ version: '= 2.45.0', status: 'affected' }], 'likely'],
  ['7.2.4', [{ version: '7.0', lessThanOrEqual: '7.2', status: 'affected' }], 'possible'],
  ['7.9.4', [{ version: '7.0', lessThan: '7.*', status: 'affected' }], 'likely'],
  ['7.2.1', [{ version: '7.2.4', lessThanOrEqual: '7.2.4', status: 'affected' }], 'possible'],
  ['2.3.5', [{ ...before('*', '2.0'), changes }], 'outside'],
  ['2.9', [{ ...before('*', '2.0'), changes }], 'likely'],
  ['2.11', [{ ...before('*', '2.0'), changes }], 'outside'],
  ['1.0', [before('3.1', '3.0')], 'possible'],
  ['2.5', [before('3.0'), { version: '2.4', lessThan: '2.*', status: 'unaffected' }], 'outside'],
  ['4.0', [before('3.0'), { version: 'see references', status: 'affected' }], 'possible'],
  ['4.0', [before('https://example.com/releases', '4.0')], 'unverified'],
  ['4.0', [{ ...before('9f2c1d0e9f2c1d0e9f2c1d0e'), versionType: 'git' }], 'unverified'],
  ['5.17.34827', [before('5.17.10')], 'unverified'],
  ['16.0', [before('2019.1')], 'unverified'],
  ['', [before('2.0')], 'unverified'],
  ['1.0', [before(`2${'.0'.repeat(101)}`)], 'unverified'],
])('version %j against %j is %s', (version, versions, expected) => {
  expect(level(`Tessel|Loom|${version}`, cna('Tessel', 'Loom', versions))).toBe(expected);
});

test('a default of affected holds up to the listed fix', () => {
  const record = cna('Tessel', 'Loom', [{ version: '2.3', status: 'unaffected' }], {
    defaultStatus: 'affected',
  });
  expect(['2.2', '2.3', '2.4'].map((version) => level(`Tessel|Loom|${version}`, record))).toEqual([
    'likely',
    'outside',
    'outside',
  ]);
});

describe('authors who disagree', () => {
  const own = cna('Tessel', 'Loom', [before('17.1')]);
  test('a later publisher cannot contradict the CNA, but can finish its version', () => {
    expect(
      level('Tessel|Loom|17.5', { ...own, adp: [entry('tessel', 'loom', [before('18')])] }),
    ).toBe('outside');
    expect(
      level('Tessel|Loom|17.1.1', { ...own, adp: [entry('tessel', 'loom', [before('17.1.2')])] }),
    ).toBe('likely');
  });
  test('NVD against the CNA leaves it possible', () => {
    expect(
      level('Tessel|Loom|17.5', {
        ...own,
        ...nvd([cpe('a:tessel:loom', { versionEndExcluding: '18' })]),
      }),
    ).toBe('possible');
  });
  test("the CNA's platform limit binds a range from elsewhere", () => {
    const record = {
      ...cna('Tessel', 'Loom', [], { platforms: ['macOS', 'ARM'] }),
      ...nvd([cpe('a:tessel:loom', { versionEndExcluding: '18' })]),
    };
    expect([level('Tessel|Loom|1.0', record), level('Tessel|Loom|1.0|macos', record)]).toEqual([
      'outside',
      'likely',
    ]);
  });
  test("a library's name does not make a program of that name match", () => {
    const record = {
      ...cna('loom', 'loom', [before('2.0')]),
      ...nvd([cpe('a:loom:loom:*:*:*:*:*:node.js', { versionEndExcluding: '2.0' })]),
    };
    expect(level('Tessel|Loom|1.0', record)).toBe('possible');
  });
});

test('a fix that Apple gives without its last number is no all clear until NVD agrees', () => {
  const own = cna('Apple', 'macOS', [before('13.6', 'unspecified')]);
  const withNvd = (versionEndExcluding) => ({
    ...own,
    ...nvd([cpe('o:apple:macos', { versionEndExcluding })]),
  });
  const levels = [own, withNvd('13.6.5'), withNvd('13.6')].map((record) =>
    level('Apple|macOS|13.6.2|macos|os', record),
  );
  expect(levels).toEqual(['possible', 'likely', 'outside']);
  expect(level('Apple|macOS|13.7|macos|os', own)).toBe('outside');
});

describe('Windows', () => {
  const record = {
    cna: [
      entry('Microsoft', 'Windows 10 Version 1809', [before('10.0.17763.6414', '10.0.0')], {
        platforms: ['x64-based Systems'],
      }),
      entry('Microsoft', 'Windows 10 Version 22H2', [before('10.0.19045..5011', '10.0.0')]),
    ],
    named: [{ vendor: 'Microsoft', product: 'Windows' }],
  };
  test.each([
    ['Windows 10 Enterprise|10.0.19045.5010', 'likely'],
    ['Windows 10 Enterprise|10.0.17763.6414', 'outside'],
    ['Windows 10|10.0.18363.1', 'possible'],
    ['Windows 10|10.0.19045', 'unverified'],
    ['Windows 11 Pro|10.0.22631.1', 'outside'],
    ['Windows Server 2019|10.0.17763.1', 'possible'],
  ])('%s is %s', (system, expected) =>
    expect(level(`Microsoft|${system}|windows|os`, record)).toBe(expected),
  );
});

describe('distribution packages', () => {
  const upstream = cna('OpenBSD', 'OpenSSH', [
    { version: '8.5p1', lessThanOrEqual: '9.7p1', status: 'affected' },
  ]);
  const fixed = { version: '0:8.7p1-38.el9_4.1', lessThan: '*', status: 'unaffected' };
  const withBuild = {
    cna: [
      ...upstream.cna,
      entry('Red Hat', 'Red Hat Enterprise Linux 9', [fixed], {
        packageName: 'openssh',
        defaultStatus: 'affected',
      }),
    ],
  };
  test.each([
    ['Ubuntu Developers|openssh-server|1:8.9p1-3ubuntu0.10|linux|deb', upstream, 'possible'],
    ['|openssh|9.8p1-1|linux|deb', upstream, 'outside'],
    ['|openssh|8.7p1-34.el9|linux|rpm', withBuild, 'likely'],
    ['|openssh|8.7p1-38.el9_4.1|linux|rpm', withBuild, 'outside'],
    ['Red Hat|Red Hat Enterprise Linux 9|9.4|linux|os', withBuild, 'unrelated'],
    ['Fedora|Fedora|39|linux|os', nvd([cpe('o:fedoraproject:fedora:39')]), 'possible'],
    [
      '|apport|2.20.11-0ubuntu82.4|linux|deb',
      cna('Canonical', 'Apport', [before('2.20.11-0ubuntu82.5')]),
      'likely',
    ],
  ])('%s', (software, record, expected) => expect(level(software, record)).toBe(expected));
});

describe('properties', () => {
  const options = { seed: 6, numRuns: 500 };
  const triple = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.nat(12), fc.nat(12));
  const value = ([a, b, c]) => a * 10_000 + b * 100 + c;

  test('every way of writing a range agrees with arithmetic', () => {
    fc.assert(
      fc.property(triple, triple, triple, (installed, one, other) => {
        const [low, high] = [one, other].sort((a, b) => value(a) - value(b));
        fc.pre(value(low) < value(high));
        const [from, to] = [low.join('.'), high.join('.')];
        const inside = value(low) <= value(installed) && value(installed) < value(high);
        for (const record of [
          cna('Tessel', 'Loom', [before(to, from)]),
          cna('Tessel', 'Loom', [{ version: `>= ${from}, < ${to}`, status: 'affected' }]),
          cna('Tessel', 'Loom', [
            { version: `Loom from ${from} before ${to}`, status: 'affected' },
          ]),
          nvd([cpe('a:tessel:loom', { versionStartIncluding: from, versionEndExcluding: to })]),
        ])
          expect(level(`Tessel|Loom|${installed.join('.')}`, record) === 'likely').toBe(inside);
      }),
      options,
    );
  });

  test('no text makes it throw, and every verdict has a reason', () => {
    const pieces = [
      'Loom',
      'Tessel',
      '1.2',
      '-',
      '*',
      ' ',
      '(',
      ')',
      ':',
      '\\',
      'for Windows',
      '<',
      ',',
      'constructor',
      '__proto__',
      '\0',
    ];
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 }),
    );
    const name = fc.oneof(fc.constant('Loom'), text);
    const format = fc.constantFrom(
      'program',
      'os',
      'deb',
      'rpm',
      'npm',
      'maven',
      'pypi',
      'constructor',
    );
    fc.assert(
      fc.property(
        name,
        text,
        format,
        name,
        text,
        text,
        text,
        (installed, version, format, product, from, to, extra) => {
          const record = matcher.record({
            cna: [
              entry(
                extra,
                product,
                [
                  { ...before(to, from), changes: [{ at: extra, status: 'unaffected' }] },
                  { version: extra },
                ],
                { cpes: [`cpe:/${extra}`] },
              ),
            ],
            packages: [{ ecosystem: format, name: product, range: from, fixedIn: to }],
            ...nvd([cpe(`a:${extra}:${product}:${from}`, { versionEndIncluding: to })]),
          });
          const verdict = matcher.match(
            matcher.software({ vendor: '', name: installed, version, platform: extra, format }),
            record,
          );
          expect(verdict === null || verdict.reason.length > 0).toBe(true);
        },
      ),
      { ...options, numRuns: 2000 },
    );
  });
});
