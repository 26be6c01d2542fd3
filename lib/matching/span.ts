/** A run of versions. A null end is open, and `to` may end in `.*` for a whole release line. */
export type Span = {
  from: string | null;
  fromExclusive?: boolean;
  to: string | null;
  toInclusive: boolean;
  /** One version. It is `ambiguous` where its author may mean "up to" it, as in "X through X". */
  single?: 'listed' | 'ambiguous';
};

/** A longer version is not compared. */
export const MAX_VERSION_LENGTH = 200;

const NO_LOWER_BOUND =
  /^(0+(\.0+)*|\*|-|n\/a|unspecified|all|any|(all )?(previous|prior|earlier)( versions)?|)$/i;
const WILDCARD = /(\.[x*]){1,4}$/i;

export function lowerBound(text: string | undefined): string | null {
  const bound = text?.trim() ?? '';
  return NO_LOWER_BOUND.test(bound) ? null : bound.replace(WILDCARD, '');
}

export function upperBound(text: string, inclusive: boolean): Pick<Span, 'to' | 'toInclusive'> {
  const to = text.replace(WILDCARD, '.*');
  return { to, toInclusive: inclusive || to.endsWith('.*') };
}

/** One version, or one release line when it is written as `7.x`. */
export function singleSpan(version: string): Span {
  if (WILDCARD.test(version)) return { from: lowerBound(version), ...upperBound(version, true) };
  return { from: version, to: version, toInclusive: true, single: 'listed' };
}

export function spanInWords({ from, fromExclusive, to, toInclusive, single }: Span): string {
  if (!to) return from ? (fromExclusive ? `after ${from}` : `${from} and later`) : 'all versions';
  if (single) return to;
  const end = to.replace('.*', '.x');
  if (to === `${from}.*`) return end;
  if (!from) return toInclusive ? `${end} and earlier` : `before ${end}`;
  if (toInclusive) return `${fromExclusive ? 'after ' : ''}${from} through ${end}`;
  return `${fromExclusive ? 'after' : 'from'} ${from} before ${end}`;
}
