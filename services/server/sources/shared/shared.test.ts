import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { standInFor } from '@/tests/support/sources';
import { readCveRecord } from '../cvelist/schema';
import { readEpssRow } from '../epss/schema';
import { readEuvdItem } from '../euvd/schema';
import { readAdvisory } from '../github/schema';
import { kev } from '../kev';
import { readNvdRecord } from '../nvd/schema';
import { readRedHatRow } from '../redhat/schema';
import { readInstant } from './dates';
import { downloadIfChanged, MB } from './download';
import { readRecords } from './records';

const SEEDED = { seed: 1, numRuns: 300 };

describe('readInstant', () => {
  it.each([
    ['2025-08-25T01:00:00.3075081', '2025-08-25T01:00:00.307Z'],
    ['2021-01-12T08:00:00', '2021-01-12T08:00:00.000Z'],
    ['2022-02-04T00:00:00+0000', '2022-02-04T00:00:00.000Z'],
    ['2021-10-07 12:35:53 +0200', '2021-10-07T10:35:53.000Z'],
    [' 2024-02-29 ', '2024-02-29T00:00:00.000Z'],
    ['2025-02-29T00:00:00.000', null],
    ['2025-13-01T00:00:00.000', null],
    ['0001-01-01T00:00:00', null],
    ['01/02/2024', null],
    ['', null],
  ])('reads %j as %j', (text, expected) => expect(readInstant(text)).toBe(expected));

  it('reads any time alike with and without its zone', () => {
    const dates = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        const iso = date.toISOString();
        expect([readInstant(iso), readInstant(iso.slice(0, -1))]).toEqual([iso, iso]);
      }),
      SEEDED,
    );
  });
});

describe('readRecords', () => {
  const number = (value) => z.number().parse(value);

  it('keeps every good record, in order, among any bad ones', () => {
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.integer(), fc.string(), fc.constant(null))), (others) => {
        const records = [...others, 1];
        const { items, rejected } = readRecords(records, number);
        expect(items).toEqual(records.filter((record) => typeof record === 'number'));
        expect(items.length + rejected.length).toBe(records.length);
      }),
      SEEDED,
    );
  });

  it('fails a page of which nothing can be read, and hides no fault of our own', () => {
    expect(() => readRecords(['a', 'b', 'c'], number)).toThrow('No record could be read');
    expect(() => readRecords([null], (record) => record.id)).toThrow(TypeError);
  });

  const id = 'CVE-2099-1000';
  const at = '2026-01-01T00:00:00';
  const metrics = { cvssMetricV31: [{ cvssData: { baseScore: 5 } }], ssvcV203: [{ ssvcData: {} }] };
  const cna = {
    metrics: [{ other: {} }],
    descriptions: [{ lang: 'en', value: 'a' }],
    affected: [],
  };
  it.each([
    [readNvdRecord, { cve: { id, published: at, lastModified: at, metrics, references: [] } }],
    [readCveRecord, { cveMetadata: { cveId: id, state: 'PUBLISHED' }, containers: { cna } }],
    [readAdvisory, { ghsa_id: 'GHSA-a', cve_id: id, updated_at: at, cvss_severities: {} }],
    [readRedHatRow, { CVE: id, cvss3_score: '5', affected_packages: ['a-0:1'], CWE: 'CWE-1' }],
    [readEuvdItem, { id: 'EUVD-1', aliases: id, exploitedSince: 'Jul 7, 2026, 12:00:00 AM' }],
  ])('%o reads or rejects a synthetic record with any field replaced', (read, good) => {
    const places = (node) =>
      Object.entries(node).flatMap(([key, value]) => [
        [node, key],
        ...(typeof value === 'object' ? places(value) : []),
      ]);
    fc.assert(
      fc.property(fc.nat(), fc.jsonValue(), (pick, value) => {
        const damaged = structuredClone(good);
        const all = places(damaged);
        const [node, key] = all[pick % all.length];
        node[key] = value;
        const { items, rejected } = readRecords([good, damaged], read);
        expect(items[0]).toEqual(read(good));
        expect(items.length + rejected.length).toBe(2);
      }),
      SEEDED,
    );
  });

  it('reads an EPSS row in any notation as the same numbers', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, max: 1, noNaN: true }), (epss) => {
        const row = `${id},${epss.toExponential()},${epss}`;
        expect(readEpssRow(row)).toEqual({ cveId: id, epss, percentile: epss });
      }),
      SEEDED,
    );
  });
});

describe('downloadIfChanged', () => {
  const start = standInFor(kev);
  const request = { url: 'https://feed.example/file', maxBytes: MB };

  it('sends the validators back, to their own address only', async () => {
    const { io, serve, standIn } = await start();
    const headers = { etag: '"1"', 'last-modified': 'Thu, 20 Aug 2026 10:00:00 GMT' };
    serve(/feed/, '\uFEFFtext', { headers, times: 1 });
    const { text, version } = await downloadIfChanged(io, request);
    expect(text).toBe('text');

    standIn.inject({ match: /feed/, status: 304 });
    expect(await downloadIfChanged(io, request, version)).toBeNull();
    expect(standIn.requests.at(-1).headers).toMatchObject({
      'if-none-match': '"1"',
      'if-modified-since': headers['last-modified'],
    });
    const elsewhere = { ...request, url: 'https://feed.example/other' };
    await expect(downloadIfChanged(io, elsewhere, version)).rejects.toThrow('answered 304');
    expect(standIn.requests.at(-1).headers).not.toHaveProperty('if-none-match');
  });

  it('refuses a file over its limit', async () => {
    const { io, serve } = await start();
    serve(/feed/, Buffer.alloc(MB + 1));
    await expect(downloadIfChanged(io, request)).rejects.toThrow('over the limit of 1 MB');
  });
});
