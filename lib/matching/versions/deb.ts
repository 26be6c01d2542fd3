import { splitPackageVersion } from './distro';
import { compareLists, compareNumbers, compareValues, type Order } from './order';

/** A tilde sorts before the end of the text, and letters before other signs. */
function weight(sign: string | undefined): number {
  if (sign === undefined) return 0;
  if (sign === '~') return -1;
  return sign.charCodeAt(0) + (/[a-z]/i.test(sign) ? 0 : 256);
}

function comparePart(a: string, b: string): Order {
  const runs = (text: string) => [...text.matchAll(/(\D*)(\d*)/g)];
  return compareLists(
    runs(a),
    runs(b),
    (left, right) =>
      compareLists([...(left?.[1] ?? '')], [...(right?.[1] ?? '')], (x, y) =>
        compareValues(weight(x), weight(y)),
      ) || compareNumbers(left?.[2], right?.[2]),
  );
}

/** The order of dpkg. */
export function compareDeb(a: string, b: string): Order {
  if (!a || !b) return null;
  const [left, right] = [splitPackageVersion(a), splitPackageVersion(b)];
  return (
    compareNumbers(left.epoch, right.epoch) ||
    comparePart(left.upstream, right.upstream) ||
    comparePart(left.revision, right.revision)
  );
}
