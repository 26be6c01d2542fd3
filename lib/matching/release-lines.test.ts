import { expect, test } from 'vitest';
import { before, cna, entry, level } from '@/tests/support/matching';

const levels = (record, ...versions) =>
  versions.map((version) => level(`Tessel|Loom|${version}`, record));
const loom = (...versions) => cna('Tessel', 'Loom', versions);
const worded = (version) => loom({ version, status: 'affected' });

test("a fix on the version's own line outranks a range that passes over it", () => {
  const record = loom(before('7.6.21', '7.6.0'), before('7.12.4', '7.0'));
  expect(levels(record, '7.6.20', '7.6.21', '7.9.0')).toEqual(['likely', 'outside', 'likely']);
});

test('a later range that starts on the same line still holds', () => {
  expect(levels(loom(before('2.3.1'), before('2.5', '2.3.5')), '2.3.2', '2.3.7')).toEqual([
    'outside',
    'likely',
  ]);
});

test('builds in different thousands are different lines', () => {
  const record = loom(before('15.0.2120.1', '15.0.0'), before('15.0.4390.2', '15.0.0'));
  expect(levels(record, '15.0.2000.5', '15.0.2130.3', '15.0.4003.1')).toEqual([
    'likely',
    'outside',
    'likely',
  ]);
});

test("a line in the product's name narrows its range", () => {
  const record = { cna: [entry('Tessel', 'Loom 8.0', [before('8.0.4', '1.0.0')])] };
  expect(levels(record, '8.0.3', '6.0.20')).toEqual(['likely', 'possible']);
});

test('a line between two listed ones is not cleared unless the record says so', () => {
  const lines = [before('7.8.16', '7.8.0'), before('7.10.9', '7.10.0')];
  expect(levels(loom(...lines), '7.9.2', '7.8.16', '7.11.0')).toEqual([
    'possible',
    'outside',
    'outside',
  ]);
  const complete = cna('Tessel', 'Loom', lines, { defaultStatus: 'unaffected' });
  expect(levels(complete, '7.9.2')).toEqual(['outside']);
});

test('a range that ends before it starts clears nothing', () => {
  expect(levels(loom(before('2.1.1', '22.0.10')), '22.0.10')).toEqual(['unverified']);
});

test('a build number cannot be placed against a hotfix of the same release', () => {
  const record = worded('15.4.2 HF 1 and previous versions');
  expect(levels(record, '15.4.1.128', '15.4.2.126', '15.5.0')).toEqual([
    'likely',
    'possible',
    'outside',
  ]);
});

test.each(['Ver5.62 and earlier', '<= ID5.62', '5.62 64bit', '5.62 (build 5.62.7758.769)'])(
  '"%s" includes 5.62',
  (text) => expect(levels(worded(text), '5.62', '5.63')).toEqual(['likely', 'outside']),
);

test('"previous versions" is no lower bound, and a word before an installed version is skipped', () => {
  expect(levels(loom(before('8.1', 'previous versions')), 'ad 8.0.8')).toEqual(['likely']);
});

test('a start and an end in two entries are one range', () => {
  const record = loom(
    before('8.5.14', 'unspecified'),
    before('unspecified', '8.6.0'),
    before('8.13.6', 'unspecified'),
  );
  expect(levels(record, '8.5.13', '8.13.5', '8.13.6', '9.0.0')).toEqual([
    'likely',
    'likely',
    'outside',
    'outside',
  ]);
});

test("an older line's fix does not clear a later affected line", () => {
  const from = (version, status) => ({ version: `>= ${version}`, status });
  const record = loom(
    from('7.13.0', 'affected'),
    from('8.0.0', 'affected'),
    from('7.19.18', 'unaffected'),
    from('8.5.5', 'unaffected'),
  );
  expect(levels(record, '7.19.17', '7.19.18', '8.5.1', '8.5.5')).toEqual([
    'likely',
    'outside',
    'likely',
    'outside',
  ]);
});
