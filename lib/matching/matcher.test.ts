import { describe, expect, test } from 'vitest';
import { before, cna, cpe, judge, level, nvd } from '@/tests/support/matching';
import { ALIASES } from './aliases';
import { gradeOf } from './grade';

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
  ['|loom|1.2|linux', 'n/a', 'https://github.com/tessel/loom', 'likely'],
  ['Other Corp|Loom|1.2', 'Tessel', 'Loom', 'possible'],
  ['Tessel|Loom|1.2', 'Tessel', 'Loom for iOS', 'outside'],
  ['Tessel|Loom Updater|1.2', 'Tessel', 'Loom', 'unrelated'],
  ['Tessel|Loom 1.2 Plugin|1.2', 'Tessel', 'Loom', 'unrelated'],
  ['Tessel|Loom|1.2', 'Tessel', 'Loom Server', 'possible'],
  ['Tessel|Loom Enterprise|1.2', 'Tessel', 'Loom', 'possible'],
  ['Tessel|Loom 2019|1.2', 'Tessel', 'Loom 2016', 'unrelated'],
  ['Other Corp|Agent|1.2', 'Tessel', 'Agent', 'unrelated'],
  ['The Git Development Community|Git|1.2', 'go-git', 'go-git', 'unrelated'],
  ['n/a|n/a|1.2', 'n/a', 'n/a', 'unrelated'],
])('%s against %s %s is %s', (software, vendor, product, expected) => {
  expect(level(software, cna(vendor, product, [before('2.0')]))).toBe(expected);
});

test('a list of products on KEV names each of them', () => {
  const named = [{ vendor: 'Apple', product: 'iOS, iPadOS, and macOS' }];
  expect(level('Apple|macOS|13.5|macos|os', { named })).toBe('unverified');
});

test.each(ALIASES.products.map((alias) => [alias.names[0], alias]))(
  'every name of %s is one product, from its own vendors only',
  (_, { vendors, names, packages = [] }) => {
    const record = cna(vendors[0], names[0], [before('99')]);
    for (const name of names)
      for (const vendor of vendors)
        expect(level(`${vendor}|${name}|9.0`, record), name).toBe('likely');
    for (const key of packages) {
      const [format, ...name] = key.split('/');
      const isDistro = ['deb', 'rpm', 'apk'].includes(format);
      expect(level(`|${name.join('/')}|9.0|linux|${format}`, record), key).toBe(
        isDistro ? 'possible' : 'likely',
      );
    }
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

test('a missing installed version stays possible, however old the CVE', () => {
  const verdict = judge('Tessel|Loom|', cna('Tessel', 'Loom', [before('2.0')]));
  expect(
    gradeOf(verdict, { id: 'CVE-2019-1000', currentZeroDay: false }, new Date('2027-01-06')),
  ).toEqual({
    confidence: 'possible',
    reason: 'Loom has no known version: check the version',
  });
});
