import { expect, test } from 'vitest';
import { rankCvss, vectorInWords } from './cvss';

const metric = (version, author, score, vector: string | null = 'AV:N') => ({
  version,
  author,
  score,
  vector,
  provider: author,
});
const chosen = (...metrics) => rankCvss(metrics)[0]?.score ?? null;

test('the version decides first: 3.1, 4.0, 3.0, then 2', () => {
  const [v2, v30, v40, v31] = [
    metric('2.0', 'nist', 2),
    metric('3.0', 'nist', 3),
    metric('4.0', 'cna', 4),
    metric('3.1', 'other', 1),
  ];
  expect(rankCvss([v2, v30, v40, v31])).toEqual([v31, v40, v30, v2]);
});

test('within a version NIST comes first, then the CNA', () => {
  const [other, cna, nist] = [
    metric('3.1', 'other', 9),
    metric('3.1', 'cna', 8),
    metric('3.1', 'nist', 7),
  ];
  expect(rankCvss([other, cna, nist, { ...cna }])).toEqual([nist, cna, other]);
});

test('a zero never beats a real score, and is no score at all without a vector', () => {
  expect(chosen(metric('3.1', 'nist', 0), metric('2.0', 'other', 5))).toBe(5);
  expect(chosen(metric('3.1', 'nist', 0))).toBe(0);
  expect(chosen(metric('3.1', 'other', 0, null))).toBeNull();
});

test.each([
  [
    'CVSS:3.1/AV:N/AC:L/PR:H/UI:R/S:C/C:H/I:L/A:N/E:F/MAV:L',
    'Over the network|Low|An administrator|Needed|Spreads to other components|High|Low|None',
  ],
  [
    'CVSS:4.0/AV:A/AC:H/AT:P/PR:N/UI:P/VC:H/VI:N/VA:L/SC:N/SI:H/SA:N/S:P',
    'From an adjacent network|High|Needed|None|Passive|High|None|Low|None|High|None',
  ],
  ['(AV:L/AC:M/Au:S/C:P/I:C/A:N)', 'Local access|Medium|One|Partial|Complete|None'],
  ['constructor:N/AV:toString', ''],
])('%s in words', (vector, words) => {
  expect(
    vectorInWords(vector)
      .map(({ value }) => value)
      .join('|'),
  ).toBe(words);
});
