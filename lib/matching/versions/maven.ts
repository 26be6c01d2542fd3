import { compareLists, compareNumbers, compareValues, isNumber, type Order } from './order';

/** '' is the release itself. Any other word comes after all of these. */
const QUALIFIERS = ['alpha', 'beta', 'milestone', 'rc', 'snapshot', '', 'sp'];
const SYNONYMS = new Map([
  ['cr', 'rc'],
  ['ga', ''],
  ['final', ''],
  ['release', ''],
]);
const INITIALS = new Map([
  ['a', 'alpha'],
  ['b', 'beta'],
  ['m', 'milestone'],
]);

/** A hyphen, or a change between letters and digits, opens a list inside the current one. */
type Item = string | Item[];

const isNull = (item: Item) => item.length === 0 || (typeof item === 'string' && /^0+$/.test(item));

function parse(version: string): Item[] {
  const marked = version
    .toLowerCase()
    .replace(
      /(^|[^a-z])([abm])(?=\d)/g,
      (_, before: string, initial: string) => before + INITIALS.get(initial),
    )
    .replace(/([^\d.-])(?=\d)|(\d)(?=[^\d.-])/g, '$1$2-');
  return marked.split('-').reduceRight<Item[]>((inner, group, index) => {
    const items: Item[] = group
      .split('.')
      .map((word) => (word ? (SYNONYMS.get(word) ?? word) : '0'));
    while (items.length > 0 && isNull(items[items.length - 1] ?? '')) items.pop();
    if (items.length === 0 && index > 0) return inner;
    return inner.length > 0 ? [...items, inner] : items;
  }, []);
}

function compareWords(a: string, b: string): Order {
  const rank = (word: string) =>
    QUALIFIERS.includes(word) ? QUALIFIERS.indexOf(word) : QUALIFIERS.length;
  return compareValues(rank(a), rank(b)) || compareValues(a, b);
}

/** A word is less than a list, and a list is less than a number. */
const typeRank = (item: Item) => (Array.isArray(item) ? 1 : isNumber(item) ? 2 : 0);
const padding = (item: Item = ''): Item => (Array.isArray(item) ? [] : isNumber(item) ? '0' : '');

function compareItem(a: Item | undefined, b: Item | undefined): Order {
  const [left, right] = [a ?? padding(b), b ?? padding(a)];
  if (Array.isArray(left) && Array.isArray(right)) return compareLists(left, right, compareItem);
  if (Array.isArray(left) || Array.isArray(right) || typeRank(left) !== typeRank(right))
    return compareValues(typeRank(left), typeRank(right));
  return isNumber(left) ? compareNumbers(left, right) : compareWords(left, right);
}

/** Maven's version order. */
export function compareMaven(a: string, b: string): Order {
  return a && b ? compareItem(parse(a), parse(b)) : null;
}
