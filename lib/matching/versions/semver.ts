import { compareLists, compareNumbers, compareValues, isNumber, type Order } from './order';

const SEMVER = /^v?(\d+(?:\.\d+)*)(?:-([^+]+))?(?:\+.*)?$/;

function compareIdentifier(a: string | undefined, b: string | undefined): Order {
  if (a === undefined || b === undefined) return a === undefined ? -1 : 1;
  if (isNumber(a) && isNumber(b)) return compareNumbers(a, b);
  if (isNumber(a) || isNumber(b)) return isNumber(a) ? -1 : 1;
  return compareValues(a, b);
}

/** Semantic Versioning with any count of numbers, which advisories use and the semver package refuses. */
export function compareSemver(a: string, b: string): Order {
  const [, leftRelease, leftPre] = SEMVER.exec(a) ?? [];
  const [, rightRelease, rightPre] = SEMVER.exec(b) ?? [];
  if (!leftRelease || !rightRelease) return null;
  const release = compareLists(leftRelease.split('.'), rightRelease.split('.'), compareNumbers);
  if (release !== 0) return release;
  if (!leftPre || !rightPre) return compareValues(Number(!leftPre), Number(!rightPre));
  return compareLists(leftPre.split('.'), rightPre.split('.'), compareIdentifier);
}

/** NuGet's order is the same but ignores letter case. */
export function compareNuget(a: string, b: string): Order {
  return compareSemver(a.toLowerCase(), b.toLowerCase());
}
