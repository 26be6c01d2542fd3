import { compareLists, compareNumbers, type Order } from './order';

const PEP_440 = new RegExp(
  '^v?(?:(?<epoch>\\d+)!)?(?<release>\\d+(?:\\.\\d+)*)' +
    '(?:[-_.]?(?<pre>alpha|a|beta|b|preview|pre|rc|c)[-_.]?(?<preNumber>\\d*))?' +
    '(?:-(?<bare>\\d+)|[-_.]?(?:post|rev|r)[-_.]?(?<post>\\d*))?' +
    '(?:[-_.]?dev[-_.]?(?<dev>\\d*))?(?:\\+(?<local>[a-z\\d]+(?:[-_.][a-z\\d]+)*))?$',
);

type Parts = { epoch: string; release: string[]; stage: string[]; local: string[] };

function parse(version: string): Parts | null {
  const groups = PEP_440.exec(version.trim().toLowerCase())?.groups;
  if (!groups?.release) return null;
  const { epoch = '', pre, preNumber = '', dev, local } = groups;
  const post = groups.bare ?? groups.post;
  const devOnly = dev !== undefined && post === undefined;
  const phase = pre ? ({ a: '1', b: '2' }[pre.charAt(0)] ?? '3') : devOnly ? '0' : '4';
  return {
    epoch,
    release: groups.release.split('.'),
    stage: [
      phase,
      preNumber,
      post === undefined ? '0' : '1',
      post ?? '',
      dev === undefined ? '1' : '0',
      dev ?? '',
    ],
    local: local?.split(/[-_.]/) ?? [],
  };
}

/** In a local label a number is greater than a word. */
function compareLocal(a: string | undefined, b: string | undefined): Order {
  if (a === undefined || b === undefined) return a === undefined ? -1 : 1;
  const [leftWord, rightWord] = [/\D/.test(a), /\D/.test(b)];
  if (!leftWord && !rightWord) return compareNumbers(a, b);
  if (leftWord !== rightWord) return leftWord ? -1 : 1;
  return a === b ? 0 : a < b ? -1 : 1;
}

/** Versions from before PEP 440 are ordered only by a part in which they differ. */
function compareLegacy(a: string, b: string): Order {
  const parts = (version: string): string[] => version.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  return compareLists(parts(a), parts(b), (left, right) =>
    left && right ? compareLocal(left, right) : null,
  );
}

/** PEP 440. */
export function comparePypi(a: string, b: string): Order {
  const [left, right] = [parse(a), parse(b)];
  if (!left || !right) return compareLegacy(a, b);
  return (
    compareNumbers(left.epoch, right.epoch) ||
    compareLists(left.release, right.release, compareNumbers) ||
    compareLists(left.stage, right.stage, compareNumbers) ||
    compareLists(left.local, right.local, compareLocal)
  );
}
