import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCpe } from './cpe';
import { describeAffected, productNames } from './describe';
import { parseRanges } from './prose';
import { spanInWords } from './span';

test.each([
  ['before 5.14.0', ['before 5.14.0']],
  ['Versions prior to v2.1.', ['before 2.1']],
  ['2.6.9 and earlier', ['2.6.9 and earlier']],
  ['3.0 or later', ['3.0 and later']],
  ['6.2.0 through 6.2.9, 7.0.0 - 7.0.3', ['6.2.0 through 6.2.9', '7.0.0 through 7.0.3']],
  ['>= 1.2, < 1.4', ['from 1.2 before 1.4']],
  ['>1.2 and <=1.4', ['after 1.2 through 1.4']],
  ['1.0 and prior to 2.0', ['1.0', 'before 2.0']],
  ['7.41.0 to and including 7.73.0', ['7.41.0 through 7.73.0']],
  ['15.x before 15.2; 14.x', ['from 15 before 15.2', '14.x']],
  ['= 2.45.0', ['2.45.0']],
  ['Loom 7.0.2, 7.0.1', ['7.0.2', '7.0.1']],
  ['Fixed in Loom 1.1.1m (Affected 1.1.1-1.1.1l)', ['1.1.1 through 1.1.1l']],
  ['8.1.17 LTS', ['8.1.17']],
  ['see references', null],
  ['not 1.2', null],
  ['1.2 on routers', null],
  ['before', null],
  ['', null],
  ['1.0, '.repeat(1000), null],
])('the range %j', (text, expected) => {
  expect(parseRanges(text, 'Tessel Loom')?.map(spanInWords) ?? null).toEqual(expected);
});

test('a range in words reads back as itself', () => {
  const version = fc
    .array(fc.integer({ min: 1, max: 300 }), { minLength: 2, maxLength: 4 })
    .map((parts) => parts.join('.'));
  const span = fc.record(
    { from: fc.option(version), to: version, toInclusive: fc.boolean() },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(span, (one) => void expect(parseRanges(spanInWords(one))).toEqual([one])),
    { seed: 6, numRuns: 500 },
  );
});

test('a CPE is read in both forms', () => {
  expect(parseCpe('cpe:2.3:a:notepad-plus-plus:notepad\\+\\+:6.5:-:*:*:lts:windows:*:*')).toEqual({
    part: 'a',
    vendor: 'notepad-plus-plus',
    product: 'notepad++',
    version: '6.5',
    update: '',
    swEdition: 'lts',
    targetSw: 'windows',
  });
  expect(parseCpe(' CPE:/o:redhat:a%3ab:9::baseos')).toMatchObject({
    product: 'a:b',
    version: '9',
  });
  expect(['', 'cpe:2.3:a:vendor:*', 'pkg:npm/left-pad'].map(parseCpe)).toEqual([null, null, null]);
});

test('any product name survives escaping in a CPE', () => {
  const name = fc.string({ unit: fc.constantFrom(...'ab1:\\+/._'), minLength: 1 });
  fc.assert(
    fc.property(name, (product) => {
      const escaped = product.replace(/[^\w.]/g, '\\$&');
      expect(parseCpe(`cpe:2.3:a:vendor:${escaped}:1.0`)).toMatchObject({
        product,
        version: '1.0',
      });
    }),
    { seed: 6 },
  );
});

test('a record is described once for each product, by its most trusted author', () => {
  const criteria = (name, vulnerable = true) => ({
    vulnerable,
    criteria: `cpe:2.3:${name}`,
    versionEndExcluding: '9',
  });
  const affected = {
    cna: [
      {
        vendor: 'Tessel, Inc.',
        product: 'Loom',
        platforms: ['Windows'],
        versions: [{ version: '1.0', lessThan: '1.4', status: 'affected' }],
      },
      { vendor: 'Tessel', product: 'Safe Product', defaultStatus: 'unaffected' },
      { vendor: 'n/a', product: 'n/a' },
    ],
    cpe: [
      {
        nodes: [
          {
            cpeMatch: [
              criteria('a:tessel:loom'),
              criteria('a:tessel:spindle_server'),
              criteria('o:microsoft:windows', false),
            ],
          },
        ],
      },
    ],
  };
  expect(productNames(affected)).toEqual(['Tessel Loom', 'Tessel Spindle Server']);
  expect(describeAffected(affected)).toEqual([
    { name: 'Tessel Loom', affected: ['from 1.0 before 1.4 (Windows)'], fixedIn: ['1.4'] },
    { name: 'Tessel Spindle Server', affected: ['before 9'], fixedIn: ['9'] },
  ]);
});
