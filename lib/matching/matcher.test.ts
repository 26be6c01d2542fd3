import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ALIASES } from './aliases';
import { gradeOf } from './grade';
import { createMatcher } from './matcher';

const matcher = createMatcher();

/** "vendor|name|version|platform|format", a Windows program by default. */
function judge(software: string, affected) {
  const [vendor, name, version, platform = 'windows', format = 'program'] = software.split('|');
  return matcher.match(
    matcher.software({ vendor, name, version, platform, format }),
    matcher.record(affected),
  );
}
const level = (software, affected) => judge(software, affected)?.level ?? 'unrelated';

const before = (lessThan, version = '0') => ({ version, lessThan, status: 'affected' });
const entry = (vendor, product, versions, more = {}) => ({ vendor, product, versions, ...more });
const cna = (...args: Parameters<typeof entry>) => ({ cna: [entry(...args)] });
const cpe = (name, range = {}, vulnerable = true) => ({
  vulnerable,
  criteria: `cpe:2.3:${name}`,
  ...range,
});
const nvd = (...nodes) => ({
  cpe: [
    { operator: nodes.length > 1 ? 'AND' : 'OR', nodes: nodes.map((cpeMatch) => ({ cpeMatch })) },
  ],
});

describe('situations that broke similar products', () => {
  test("Java's mail is not another vendor's mail", () => {
    const record = nvd([cpe('a:nextcloud:mail', { versionEndExcluding: '1.11.8' })]);
    expect(level('javax.mail|mail|1.4.7||maven', record)).toBe('unrelated');
    expect(level('|javax.mail:mail|1.4.7||maven', record)).toBe('unrelated');
    expect(level('|mail|1.4.7||maven', record)).toBe('unrelated');
    expect(level('Apple (Signed)|Mail.app|1.4.7|macos', record)).toBe('unrelated');
  });

  test('segments compare as numbers', () => {
    expect(judge('Tessel|Loom|2.8.123e', cna('Tessel', 'Loom', [before('2.8.75')]))).toEqual({
      level: 'outside',
      reason: 'Loom 2.8.123e is at or above the fix, 2.8.75',
    });
  });

  test('a platform that is not vulnerable is only a condition', () => {
    const record = nvd(
      [cpe('a:foxit:pdf_editor', { versionEndExcluding: '12.1' })],
      [cpe('o:microsoft:windows:-', {}, false)],
    );
    expect(level('Microsoft|Windows 11 Pro|10.0.22631.4169|windows|os', record)).toBe('unrelated');
    expect(level('Foxit Software Inc.|Foxit PDF Editor|12.0.1', record)).toBe('likely');
    expect(level('Foxit Software Inc.|Foxit PDF Editor.app|12.0.1|macos', record)).toBe('outside');
  });

  test('escaped colons stay in one product name', () => {
    const record = nvd([
      cpe('a:tozt:spreadsheet\\:\\:parsexlsx:*', { versionEndExcluding: '0.30' }),
    ]);
    expect(level('|Spreadsheet::ParseXLSX|0.27|linux', record)).toBe('likely');
    expect(level('|Spreadsheet|0.27|linux', record)).toBe('unrelated');
  });

  test('a record with a vendor and product but no CPE matches on its first day', () => {
    expect(
      judge(
        'Google LLC|Google Chrome|115.0.5790.170',
        cna('Google', 'Chrome', [before('116.0.5845.187', '116.0.5845.187')]),
      ),
    ).toEqual({
      level: 'likely',
      reason: 'Google Chrome 115.0.5790.170 is below 116.0.5845.187',
    });
  });

  test("an advisory's package and the CVE's product give one verdict", () => {
    const packages = [
      { ecosystem: 'pip', name: 'Tessel_Loom', range: '>= 1.2, < 1.4', fixedIn: '1.4' },
    ];
    const record = {
      packages,
      ...cna('tessel', 'tessel-loom', [{ version: '>= 1.2, < 1.4', status: 'affected' }]),
    };
    expect(level('|tessel-loom|1.4rc1||pypi', record)).toBe('likely');
    expect(level('|tessel-loom|1.4.0||pypi', record)).toBe('outside');
    expect(level('|tessel-loom|1.3||npm', { packages })).toBe('unrelated');
    for (const name of ['tesselloom', 'tessel-loom-core'])
      expect(level(`|${name}|1.3||pypi`, { packages })).toBe('unrelated');
  });
});

test.each([
  ['Tessel GmbH|Tessel Loom 1.2 (x64 de-DE)|1.2.0', 'Tessel', 'Loom', 'likely'],
  ['|Tessel Loom|1.2', 'Tessel, Inc.', 'Loom', 'likely'],
  [
    'TESSEL S.R.O.|Loom™ (64-bit)|v1.2',
    'tessel',
    'Tessel Loom Desktop Client for Windows',
    'likely',
  ],
  ['Tessel (A1B2C3D4E5)|Loom.app|1.2 (4711)|macos', 'Tessel', 'LoomMac', 'likely'],
  ['Palo Alto Networks|GlobalProtect|1.2', 'paloaltonetworks', 'GlobalProtect App', 'likely'],
  ['A. Person|PuTTY release 1.2 (64-bit)|1.2.0.0', 'putty', 'putty', 'likely'],
  ['Tessel|Loom Professional|1.2', 'Tessel', 'Loom', 'likely'],
  ['Tessél|Métier|1.2', 'Tessel', 'Metier', 'likely'],
  ['Other Corp|Loom|1.2', 'Tessel', 'Loom', 'possible'],
  ['Tessel|Loom|1.2', 'Tessel', 'Loom for iOS', 'outside'],
  ['Tessel|Loom Updater|1.2', 'Tessel', 'Loom', 'unrelated'],
  ['Tessel|Loom 1.2 Plugin|1.2', 'Tessel', 'Loom', 'unrelated'],
  ['Tessel|Loom|1.2', 'Tessel', 'Loom Server', 'unrelated'],
  ['Tessel|Loom Enterprise|1.2', 'Tessel', 'Loom', 'unrelated'],
  ['Tessel|Loom 2019|1.2', 'Tessel', 'Loom 2016', 'unrelated'],
  ['Other Corp|Agent|1.2', 'Tessel', 'Agent', 'unrelated'],
  ['The Git Development Community|Git|1.2', 'go-git', 'go-git', 'unrelated'],
  ['n/a|n/a|1.2', 'n/a', 'n/a', 'unrelated'],
])('%s against %s %s is %s', (software, vendor, product, expected) => {
  expect(level(software, cna(vendor, product, [before('2.0')]))).toBe(expected);
});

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

test('a list of products on KEV names each of them', () => {
  const named = [{ vendor: 'Apple', product: 'iOS, iPadOS, and macOS' }];
  expect(level('Apple|macOS|13.5|macos|os', { named })).toBe('unverified');
});

test.each(ALIASES.products.map((alias) => [alias.names[0], alias]))(
  'every name of %s is one product, from its own vendors only',
  (_, { vendors, names }) => {
    const record = cna(vendors[0], names[0], [before('99')]);
    for (const name of names)
      for (const vendor of vendors)
        expect(level(`${vendor}|${name}|9.0`, record), name).toBe('likely');
    expect(level(`Tessel|${names.at(-1)} x|9.0`, record)).toBe('unrelated');
  },
);

test.each(ALIASES.vendors)('%s and %s are one vendor', (...vendors) => {
  for (const vendor of vendors)
    expect(level(`${vendor}|Agent|1`, cna(vendors[0], 'Agent', [before('2')]))).toBe('likely');
});

test('a match with no version earns a badge only for a current zero-day, and is hidden when old', () => {
  const verdict = judge('Tessel|Loom|1.0', { named: [{ vendor: 'Tessel', product: 'Loom' }] });
  const grade = (id, currentZeroDay) =>
    gradeOf(verdict, { id, currentZeroDay }, new Date('2027-01-06'))?.confidence;
  expect([
    grade('CVE-2019-1000', true),
    grade('CVE-2026-1000', false),
    grade('CVE-2019-1000', false),
  ]).toEqual(['unverified', 'possible', undefined]);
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
