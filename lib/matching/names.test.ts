import { describe, expect, test } from 'vitest';
import { before, cna, entry, judge, level } from '@/tests/support/matching';

const named = (software, vendor, product) => level(software, cna(vendor, product, [before('2.0')]));

describe('a name that differs by a role or an edition', () => {
  test.each([
    ['Tessel|Loom Security Agent|1.2', 'Loom', 'possible'],
    ['Tessel|Loom|1.2', 'Loom Data Center', 'possible'],
    ['Tessel|Tessel|1.2', 'Client Connector', 'possible'],
    ['|loom|1.2|macos', 'Loom Server', 'possible'],
    ['Tessel|Loom Server|1.2', 'Loom Client', 'unrelated'],
    ['Other Corp|Loom Server|1.2', 'Loom', 'unrelated'],
    ['|loom|1.2||npm', 'Loom Server', 'unrelated'],
    ['Tessel|Loom|1.2|linux|os', 'Loom Server', 'unrelated'],
    ['Tessel|Windows Security|1.2', 'Windows', 'unrelated'],
  ])('%s against %s is %s', (software, product, expected) => {
    expect(named(software, 'Tessel', product)).toBe(expected);
  });

  test('says why it is in doubt, and never clears the software', () => {
    const record = cna('Tessel', 'Loom', [before('2.0')]);
    expect(judge('Tessel|Loom Agent|1.2', record).reason).toBe(
      'Loom Agent 1.2 is below 2.0, but the record may mean a related product',
    );
    expect(judge('Tessel|Loom Agent|2.1', record)).toBeNull();
  });

  test('gives way to the exact name', () => {
    const record = {
      cna: [
        entry('Tessel', 'Loom', [before('2.0')]),
        entry('Tessel', 'Loom Agent', [before('1.1')]),
      ],
    };
    expect(level('Tessel|Loom Agent|1.2', record)).toBe('outside');
  });
});

test.each([
  ['Tessel|Tessel Loom 2024|1.2', 'Loom Desktop', 'likely'],
  ['Tessel|Loom Desktop|1.2', 'Loom Desktop Client', 'likely'],
  ['Tessel|Loom|1.2', 'Loom On-Premises', 'likely'],
  ['Tessel|Windows 11|1.2.3.4|windows|os', 'Windows App', 'unrelated'],
  ['Tessel|Loom Server 2016|1.2', 'Loom Enterprise Server 2016', 'likely'],
  ['Tessel|Loom Professional 2022|1.2', 'Loom 2022 version 1.2', 'likely'],
  ['Tessel|Loom Driver for Weft|1.2', 'Loom Driver 2 for Weft', 'likely'],
  ['Tessel|Loom1|1.2', 'Loom', 'likely'],
  ['Tessel|Loom360|1.2', 'Loom', 'unrelated'],
  ['Tessel|Warp & Weft|1.2', 'Warp and Weft', 'likely'],
  ['Tessel|Weft|1.2', 'Loom, Weft, and Warp', 'likely'],
  ['Tessel|Tessel MF|1.2', 'Tessel NG/MF', 'likely'],
  ['|weft|1.2|macos', 'Warp and Weft', 'unrelated'],
  ['Tessel|Weft|1.2', 'Loom for Warp and Weft', 'unrelated'],
  ['Tessel|Loom Hub Service|1.2', 'LHS (Loom Hub Service)', 'likely'],
  ['Tessel|LHS|1.2', 'Loom Hub Service (LHS)', 'likely'],
  ['Tessel|GDR|1.2', 'Loom Hub Service (GDR)', 'unrelated'],
  ['Tessel|loom-ee|1.2-1|linux|deb', 'Loom', 'likely'],
  ['Tessel|loom-org-server|1.2-1|linux|deb', 'Loom', 'likely'],
  ['Debian|loom9.1-common|1.2-1|linux|deb', 'Loom', 'possible'],
  ['Ubuntu|loom4t64|1.2-1|linux|deb', 'Loom', 'possible'],
  ['Tessel|loom9|1.2-1|linux|deb', 'Loom', 'unrelated'],
  ['|tessel/cms|1.2||composer', 'CMS', 'likely'],
  ['|other/cms|1.2||composer', 'CMS', 'unrelated'],
  ['|tessel/tessel|1.2||composer', 'Tessel', 'possible'],
])("%s against Tessel's %s is %s", (software, product, expected) => {
  expect(named(software, 'Tessel', product)).toBe(expected);
});

test("a maker's name can tell a library's registry", () => {
  expect(named('|loom|1.2||npm', 'loomjs', 'loom')).toBe('likely');
  expect(named('|loom|1.2||pypi', 'python', 'loom')).toBe('likely');
  expect(named('|loom|1.2||gem', 'loomjs', 'loom')).toBe('possible');
  expect(named('|loom|1.2||npm', 'nodejs', 'loom')).toBe('possible');
});

test("a kernel package is judged by its distribution's fixed build", () => {
  const record = {
    cna: [entry('Linux', 'Linux', [before('6.8')])],
    adp: [
      entry(
        'Red Hat',
        'Red Hat Enterprise Linux 9',
        [{ version: '0:5.14.0-427.el9', lessThan: '*', status: 'unaffected' }],
        { packageName: 'kernel', defaultStatus: 'affected' },
      ),
    ],
  };
  expect(level('Red Hat|kernel-core|5.14.0-284.el9|linux|rpm', record)).toBe('likely');
  expect(level('Red Hat|kernel-core|5.14.0-503.el9|linux|rpm', record)).toBe('outside');
  expect(level('Ubuntu|linux-image-5.15.0-91-generic|5.15.0-91.101|linux|deb', record)).toBe(
    'possible',
  );
});
