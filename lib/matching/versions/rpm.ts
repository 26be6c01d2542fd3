import { splitPackageVersion } from './distro';
import { compareLists, compareNumbers, compareValues, isNumber, type Order } from './order';

/** A tilde, the end of the text, a caret, letters, digits. */
function rank(segment: string | undefined): number {
  if (segment === undefined) return 1;
  return segment === '~' ? 0 : segment === '^' ? 2 : isNumber(segment) ? 4 : 3;
}

function comparePart(a: string, b: string): Order {
  const segments = (text: string): string[] => text.match(/\d+|[a-z]+|[~^]/gi) ?? [];
  return compareLists(segments(a), segments(b), (left, right) => {
    if (!left || !right || rank(left) !== rank(right))
      return compareValues(rank(left), rank(right));
    return isNumber(left) ? compareNumbers(left, right) : compareValues(left, right);
  });
}

/** The order of rpm. */
export function compareRpm(a: string, b: string): Order {
  if (!a || !b) return null;
  const [left, right] = [splitPackageVersion(a), splitPackageVersion(b)];
  return (
    compareNumbers(left.epoch, right.epoch) ||
    comparePart(left.upstream, right.upstream) ||
    comparePart(left.revision, right.revision) ||
    compareValues(Number(a.includes('-')), Number(b.includes('-')))
  );
}
