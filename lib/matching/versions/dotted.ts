import { compareLists, compareNumbers, compareValues, isNumber, type Order } from './order';

/** Words that come before the release, earliest first. */
const PRE_RELEASES = [
  ['dev', 'snapshot', 'ea'],
  ['alpha', 'a'],
  ['beta', 'b'],
  ['milestone', 'm'],
  ['pre', 'preview'],
  ['rc', 'cr'],
];
const PATCH = /^(p|patch|u|update|sp|h|hf|hotfix|cu|r|mr|build|post)$/;
const RELEASE = /^(final|ga|release|stable|lts|ltsr|esr)$/;

/** `letter` is OpenSSL's, where 1.1.1 < 1.1.1w < 1.1.1za. */
type Suffix = { kind: 'pre' | 'patch' | 'letter' | 'unknown'; word: string; numbers: string[] };
type Dotted = { numbers: string[]; suffixes: Suffix[] };

const preRank = (word: string) => PRE_RELEASES.findIndex((words) => words.includes(word));

function kindOf(word: string, isLetter: boolean): Suffix['kind'] {
  if (isLetter && !['dev', 'ea', 'pre', 'rc'].includes(word)) return 'letter';
  if (preRank(word) >= 0) return 'pre';
  return PATCH.test(word) ? 'patch' : 'unknown';
}

function parse(version: string): Dotted | null {
  const text = version.toLowerCase().replace(/^v/, '').replace(/\+.*/s, '');
  if (!/^\d[\da-z._~ -]*$/.test(text)) return null;
  const parsed: Dotted = { numbers: [], suffixes: [] };
  for (const { 0: token, index } of text.matchAll(/\d+|[a-z]+/g)) {
    if (isNumber(token))
      (parsed.suffixes[parsed.suffixes.length - 1] ?? parsed).numbers.push(token);
    else if (!RELEASE.test(token)) {
      const isLetter =
        token.length <= 3 &&
        isNumber(text.charAt(index - 1)) &&
        !/^\.?\d/.test(text.slice(index + token.length));
      parsed.suffixes.push({ kind: kindOf(token, isLetter), word: token, numbers: [] });
    }
  }
  return parsed;
}

/** A year against a release number, or a build number against a patch level, has no order. */
function compareRelease(a: string[], b: string[]): Order {
  const [first = 0, other = 0] = [Number(a[0]), Number(b[0])];
  const isYearLike = (value: number) => value >= 1990;
  if (
    Math.min(first, other) > 0 &&
    Math.min(first, other) < 1000 &&
    isYearLike(Math.max(first, other))
  )
    return null;
  return compareLists(a, b, compareNumbers);
}

function compareSuffix(a: Suffix | undefined, b: Suffix | undefined): Order {
  if (a && a.word === b?.word && a.kind === b.kind)
    return compareLists(a.numbers, b.numbers, compareNumbers);
  if (a?.kind === 'unknown' || b?.kind === 'unknown') return null;
  const side = (suffix?: Suffix) => (!suffix ? 0 : suffix.kind === 'pre' ? -1 : 1);
  if (!a || !b || side(a) !== side(b)) return compareValues(side(a), side(b));
  if (a.kind === 'pre')
    return (
      compareValues(preRank(a.word), preRank(b.word)) ||
      compareLists(a.numbers, b.numbers, compareNumbers)
    );
  return a.kind === 'letter' && b.kind === 'letter' ? compareValues(a.word, b.word) : null;
}

/** Numbers with dots, as most programs use, and what may follow them: 2.0-beta9, 9.7p1, 1.1.1w. */
export function compareDotted(a: string, b: string): Order {
  const [left, right] = [parse(a), parse(b)];
  if (!left || !right) return null;
  const release = compareRelease(left.numbers, right.numbers);
  return release === 0 ? compareLists(left.suffixes, right.suffixes, compareSuffix) : release;
}
