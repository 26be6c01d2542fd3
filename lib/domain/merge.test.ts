import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { HeldClaim } from './claim';
import { mergeClaims, UNTITLED } from './merge';
import { isCurrentZeroDay } from './zero-day';

const at = (time: string) => new Date(time.length > 10 ? `${time}Z` : time).toISOString();
const claim = (source, said = {}): HeldClaim => ({
  cveId: 'CVE-2099-0001',
  source,
  ref: '',
  url: `https://example.com/${source}`,
  updatedAt: null,
  seenAt: at('2026-03-20'),
  historic: false,
  ...said,
});
const record = (source, day, said = {}) =>
  claim(source, { state: 'published', publishedAt: at(day), updatedAt: at(day), ...said });
const kev = (dateAdded) =>
  claim('kev', { kev: { dateAdded, dueDate: null, requiredAction: 'Patch', ransomware: false } });
const news = (kind, day, more = {}, source = 'securityweek') =>
  claim(source, {
    ref: day,
    report: { kind, at: at(day), title: 'Another flaw', sentence: 'It was attacked.', ...more },
  });
const reasons = (...claims) => mergeClaims(claims).zeroDay.map(({ sentence }) => sentence);

describe('a zero-day', () => {
  test.each([
    ['2026-03-01T00:00:01', '2026-03-08', ['Added to KEV 7 days after it was published.']],
    ['2026-03-01T23:59:59', '2026-03-09', []],
    ['2026-03-01T19:00:00', '2026-03-01', ['Added to KEV on the day that it was published.']],
    ['2026-03-01T19:00:00', '2026-02-28', ['Added to KEV 1 day before it was published.']],
  ])('published at %s and added to KEV on %s', (published, added, expected) => {
    expect(reasons(record('nvd', published), kev(added))).toEqual(expected);
  });

  test("goes by the earlier of NVD's and the CVE Program's dates, and no vendor's", () => {
    expect(
      reasons(record('nvd', '2026-03-05'), record('cvelist', '2026-02-01'), kev('2026-03-06')),
    ).toEqual([]);
    expect(reasons(claim('github', { publishedAt: at('2026-03-05') }), kev('2026-03-06'))).toEqual(
      [],
    );
  });

  test('is undecided without a date, unless a recent addition is seen to have no record', () => {
    const reserved = claim('cvelist', { state: 'reserved' });
    expect(reasons(kev('2026-03-19'))).toEqual([]);
    expect(reasons(kev('2026-03-19'), reserved)).toEqual([
      'Added to KEV before its CVE record was published.',
    ]);
    expect(reasons(kev('2026-02-17'), reserved)).toEqual([]);
    expect(reasons(kev('2026-03-19'), reserved, record('nvd', '2020-01-01'))).toEqual([]);
  });

  test('lasts only while a report says that attacks came before the patch', () => {
    expect(reasons(news('zero_day', '2026-03-01'))).toEqual(['It was attacked.']);
    expect(reasons(news('exploited', '2026-03-01'), news('mentioned', '2026-03-02'))).toEqual([]);
    expect(reasons({ ...news('zero_day', '2026-03-01'), withdrawn: true })).toEqual([]);
  });

  test('is current for 30 days from the first evidence, which a later story does not renew', () => {
    const { exploitedAt, activityAt } = mergeClaims([
      record('nvd', '2026-01-01'),
      kev('2026-01-02'),
      news('zero_day', '2026-03-01'),
    ]);
    const current = (now) =>
      isCurrentZeroDay({ isZeroDay: true, exploitedAt: new Date(exploitedAt!) }, new Date(at(now)));
    expect([current('2026-02-01'), current('2026-02-01T00:00:01')]).toEqual([true, false]);
    expect(activityAt).toBe(at('2026-01-02'));
  });

  test('that only a look back tells of is dated by its publication', () => {
    const lookBack = news('zero_day', '2026-03-01', { retrospective: true });
    expect(mergeClaims([record('nvd', '2019-05-01'), lookBack])).toMatchObject({
      exploitedAt: at('2019-05-01'),
      activityAt: at('2019-05-01'),
    });
    expect(mergeClaims([lookBack]).exploitedAt).toBeNull();
  });
});

test('activity is publication, KEV or the first report of attacks, and never an edit or a mention', () => {
  const old = record('nvd', '2010-01-01', { updatedAt: at('2026-03-01') });
  const activity = (...others) => mergeClaims([old, ...others]).activityAt;
  expect(activity(news('mentioned', '2026-03-02'))).toBe(at('2010-01-01'));
  expect(activity(news('exploited', '2026-03-02'), news('exploited', '2026-03-09'))).toBe(
    at('2026-03-02'),
  );
  expect(activity(news('exploited', '2026-03-02'), kev('2026-03-04'))).toBe(at('2026-03-04'));
});

test('the record that changed last says whether a CVE is rejected', () => {
  const state = (rejectedOn) =>
    mergeClaims([record('nvd', '2026-03-02'), record('cvelist', rejectedOn, { state: 'rejected' })])
      .state;
  expect([state('2026-03-03'), state('2026-03-01')]).toEqual(['rejected', 'published']);
});

test("the title is the CVE Program's, then KEV's, then made from the description, and never a headline", () => {
  const nvd = record('nvd', '2026-03-01', { description: 'Widget leaks its key. More follows.' });
  const named = { ...kev('2026-03-02'), title: 'From KEV' };
  expect(
    mergeClaims([nvd, named, record('cvelist', '2026-03-01', { title: 'From the CNA' })]).title,
  ).toBe('From the CNA');
  expect(mergeClaims([nvd, named]).title).toBe('From KEV');
  expect(mergeClaims([nvd]).title).toBe('Widget leaks its key');
  expect(mergeClaims([news('mentioned', '2026-03-01')])).toMatchObject({
    title: UNTITLED,
    known: true,
    state: 'pending',
  });
});

test('maturity is the highest that any source gives', () => {
  const exploit = (maturity) =>
    claim('metasploit', { ref: maturity, exploit: { title: 'x', maturity, publishedAt: null } });
  const ssvc = (exploitation) => record('cvelist', '2026-03-01', { ssvc: { exploitation } });
  const cases = [
    [],
    [ssvc('none')],
    [ssvc('none'), exploit('poc')],
    [ssvc('poc'), exploit('mature')],
    [ssvc('active')],
    [kev('2026-03-01')],
  ];
  expect(cases.map((claims) => mergeClaims(claims).maturity)).toEqual([
    'unknown',
    'none',
    'poc',
    'mature',
    'mature',
    'mature',
  ]);
  expect(mergeClaims([exploit('mature')]).known).toBe(false);
});

test("the CVE Program's products replace NVD's copy of them, and other lists are added", () => {
  const cpe = [{ nodes: [] }];
  const merged = mergeClaims([
    record('nvd', '2026-03-01', { affected: { cna: [{ product: 'old' }], cpe } }),
    record('cvelist', '2026-03-01', { affected: { cna: [{ product: 'new' }] } }),
    claim('kev', { affected: { named: [{ vendor: 'v', product: 'p' }] } }),
  ]);
  expect(merged.affected).toEqual({
    cna: [{ product: 'new' }],
    cpe,
    named: [{ vendor: 'v', product: 'p' }],
  });
});

test('the result is the same in any order', () => {
  const day = fc.integer({ min: 10, max: 28 }).map((n) => `2026-03-${n}`);
  const said = fc.record(
    {
      updatedAt: day.map(at),
      publishedAt: day.map(at),
      state: fc.constantFrom('published', 'reserved', 'rejected'),
      title: fc.string(),
      description: fc.string(),
      withdrawn: fc.constant(true),
      cvss: fc.array(
        fc.record({
          version: fc.constantFrom('3.1', '4.0'),
          score: fc.nat(10),
          vector: fc.constant('AV:N'),
          author: fc.constantFrom('cna', 'other'),
          provider: fc.string(),
        }),
        { maxLength: 2 },
      ),
      kev: day.map((added) => kev(added).kev),
      report: fc
        .tuple(fc.constantFrom('zero_day', 'exploited', 'mentioned'), day)
        .map(([kind, on]) => news(kind, on).report),
      affected: fc.record({ cna: fc.array(fc.record({ product: fc.string() }), { maxLength: 2 }) }),
    },
    { requiredKeys: [] },
  );
  const claims = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom('nvd', 'cvelist', 'kev', 'github', 'msrc', 'talos'),
        fc.constantFrom('', 'a', 'b'),
        said,
      )
      .map(([source, ref, rest]) => claim(source, { ref, ...rest })),
    { selector: ({ source, ref }) => source + ref },
  );
  fc.assert(
    fc.property(
      claims.chain((all) =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
      ),
      ([all, shuffled]) => void expect(mergeClaims(shuffled)).toEqual(mergeClaims(all)),
    ),
    { seed: 1, numRuns: 300 },
  );
});
