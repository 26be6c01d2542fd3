import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quote } from './failures';
import { toFinding, vulnerability } from './falcon/spotlight-record';
import { cveIdsAmong, instant, readRecords } from './records';

const SOUND = { id: 'a_1', aid: 'a', created_timestamp: '2025-06-16T18:47:56.231503572Z' };

test('whatever a record holds, it is read or rejected', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (records) => {
      const { items, rejected } = readRecords([...records, SOUND], vulnerability, 'id');
      expect([items.length, rejected.length]).toEqual([1, records.length]);
    }),
    { seed: 1 },
  );
});

test('junk in an optional field neither loses a finding nor closes it', () => {
  const fields = ['status', 'cve', 'apps', 'host_info', 'remediation', 'updated_timestamp'];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...fields), fc.jsonValue()), (junk) => {
      const { items } = readRecords([{ ...SOUND, ...junk }], vulnerability, 'id');
      expect(items.map(toFinding)).toMatchObject([
        { externalId: 'a_1', state: 'open', firstSeen: '2025-06-16T18:47:56.231Z' },
      ]);
    }),
    { seed: 2 },
  );
});

test('a page holds an id once', () => {
  const { items } = readRecords([SOUND, { ...SOUND, status: 'closed' }], vulnerability, 'id');
  expect(items).toMatchObject([{ status: 'closed' }]);
});

test('only CVE ids are taken as CVEs', () => {
  const ids = ['GHSA-abcd', 'cve-2021-44228', undefined, 'CVE-2021-44228', 'CVE-21-1'];
  expect(cveIdsAmong(ids)).toEqual(['CVE-2021-44228']);
});

test('a quote holds no secret, wherever it stands and however it is encoded', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 300, size: 'max' }), (before) => {
      const words = quote(`${before}marker/secret, marker%2Fsecret`, ['marker/secret']);
      expect(words).not.toContain('marker');
    }),
    { seed: 3 },
  );
});

test('a time reads the same to the second as with decimals', () => {
  const dates = { min: new Date('1990'), max: new Date('2100'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(dates), (date) => {
      const second = date.toISOString().slice(0, 19);
      expect(instant.parse(`${second}Z`)).toBe(`${second}.000Z`);
      expect(instant.parse(date.toISOString().replace('Z', '123456Z'))).toBe(date.toISOString());
    }),
    { seed: 4 },
  );
  expect(instant.safeParse('2025-13-01T00:00:00Z').success).toBe(false);
});
