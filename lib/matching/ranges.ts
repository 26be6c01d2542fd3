import type { Installed } from './installed';
import type { Statement } from './records/statement';
import { MAX_VERSION_LENGTH, spanInWords, type Span } from './span';
import { compareDotted } from './versions/dotted';
import { compareNumbers, leadingNumbers, type Comparator, type Order } from './versions/order';

/**
 * Where a version stands among one author's ranges. `doubtful` has readable ranges that do not
 * settle it; `unreadable` has none, or none that compare. `why` follows "<program> <version>".
 */
export type Placement = {
  is: 'inside' | 'outside' | 'doubtful' | 'unreadable';
  why: string;
  /** The range that decided it. */
  span?: Span;
};

export type Subject = Pick<Installed, 'compare' | 'isWindows'> & {
  version: string;
  /** Whether a listed version stands for all earlier ones of its line too. */
  listsNewest: boolean;
};

type Position = 'before' | 'inside' | 'after' | 'near' | 'unknown';

function sharedNumbers(a: string, b: string): number {
  const [left, right] = [leadingNumbers(a), leadingNumbers(b)];
  const differs = left.findIndex((part, at) => !right[at] || compareNumbers(part, right[at]) !== 0);
  return differs < 0 ? left.length : differs;
}

/** A record may write a package's version in a way that its registry would not. */
function order(compare: Comparator, version: string, bound: string): Order {
  return compare(version, bound) ?? compareDotted(version, bound);
}

function position({ version, compare, isWindows }: Subject, span: Span): Position {
  const { from, to } = span;
  if (Math.max(from?.length ?? 0, to?.length ?? 0) > MAX_VERSION_LENGTH) return 'unknown';
  // A range that ends before it starts holds a typing mistake, and clears nothing.
  if (from && to && !span.single && !to.endsWith('.*') && order(compare, from, to) === 1)
    return 'unknown';
  const start = from ? order(compare, version, from) : 1;
  if (start === -1 || (start === 0 && span.fromExclusive)) return 'before';
  if (!to) return start === null ? 'unknown' : 'inside';
  const [given, wanted] = [leadingNumbers(version), leadingNumbers(to)];
  const shared = sharedNumbers(version, to);
  if (to.endsWith('.*') && shared >= wanted.length) return start === null ? 'unknown' : 'inside';
  const end = order(compare, version, to.replace('.*', ''));
  if (compare === compareDotted) {
    // 5.17.34827 has a build number where 5.17.10 has a patch level.
    if (shared === 2 && given.length === 3 && Number(given[2]) >= 10_000 && Number(wanted[2]) < 100)
      return 'unknown';
    // Only part of the version is known, such as macOS 13 against a fix in 13.6.
    if (shared === given.length && end === -1 && (shared === 1 || (isWindows && shared === 3)))
      return 'unknown';
    // 7.2.4.0972 is a build of 7.2.4, but 7.2.4 may or may not be meant by 7.2.
    if (
      span.toInclusive &&
      end === 1 &&
      shared === wanted.length &&
      (given.length > shared || /^[\d._-]+$/.test(version)) &&
      /^[\d.]+$/.test(to)
    )
      return shared >= 3 ? 'inside' : 'near';
    // Nothing tells whether build 15.4.2.126 comes before or after 15.4.2 hotfix 1.
    if (
      shared === wanted.length &&
      given.length > shared &&
      shared >= 3 &&
      /-(hf|hotfix|patch)/.test(to)
    )
      return 'near';
  }
  if (end === 1 || (end === 0 && !span.toInclusive)) return 'after';
  return end === null || start === null ? 'unknown' : 'inside';
}

/** How much of a release line two versions share. Builds 15.0.2120 and 15.0.4390 are two lines. */
function nearnessOf(version: string, bound: string): number {
  const shared = sharedNumbers(version, bound);
  const [own = '', other = ''] = [version, bound].map((one) => leadingNumbers(one)[shared]);
  const sameThousand =
    shared === 2 && own.length === 4 && other.length === 4 && own[0] === other[0];
  return sameThousand ? shared + 0.5 : shared;
}

/**
 * Fixes that share a start are parallel release lines: only those nearest the version apply. A fix
 * on the version's own line also outranks a range that only passes over that line.
 */
function onOwnLine(version: string, all: Span[]): Span[] {
  const isOwn = (bound: string | null) => !!bound && sharedNumbers(version, bound) >= 2;
  const hasOwnFix = all.some(({ to, toInclusive }) => !toInclusive && isOwn(to));
  const spans = hasOwnFix ? all.filter(({ from, to }) => !to || isOwn(from) || isOwn(to)) : all;
  const nearness = spans.map(({ to }) => (to ? nearnessOf(version, to) : 0));
  const nearest = new Map<string | null, number>();
  spans.forEach(({ from }, at) =>
    nearest.set(from, Math.max(nearest.get(from) ?? 0, nearness[at] ?? 0)),
  );
  return spans.filter(({ from, to }, at) => !to || nearness[at] === nearest.get(from));
}

function insideWords(span: Span): string {
  if (span.single) return 'is listed as affected';
  if (span.to && !span.toInclusive) return `is below ${span.to}`;
  return `is in the affected range, ${spanInWords(span)}`;
}

/** Windows ranges often start at 10.0.0, so the build number alone picks the release line. */
function placeWindows(subject: Subject, spans: Span[]): Placement {
  const builds = spans.map((span) => ({
    ...span,
    from: null,
    to: span.to?.replace(/\.{2,}/, '.') ?? null,
  }));
  const numbered = builds.filter(({ to }) => leadingNumbers(to ?? '').length >= 4);
  if (numbered.length === 0)
    return { is: 'unreadable', why: 'is not given by build in the record' };
  const own = numbered.filter(({ to }) => sharedNumbers(subject.version, to ?? '') >= 3);
  if (own.length > 0) return placeAmong(subject, own, 'unaffected');
  const older = numbered.some((span) => position(subject, span) === 'inside');
  return older
    ? {
        is: 'doubtful',
        why: 'is a release that the record does not list, older than one that it does',
      }
    : { is: 'outside', why: 'is newer than every affected release' };
}

function placeAmong(subject: Subject, all: Span[], otherwise: Statement['otherwise']): Placement {
  const { version } = subject;
  const placed = onOwnLine(version, all).map((span) => ({ span, at: position(subject, span) }));
  const find = (wanted: Position, also: (span: Span) => boolean = () => true) =>
    placed.find(({ span, at }) => at === wanted && also(span))?.span;

  const inside = find('inside');
  if (inside) return { is: 'inside', why: insideWords(inside), span: inside };
  const later = find(
    'before',
    ({ single, to }) => !!single && sharedNumbers(version, to ?? '') > 0,
  );
  if (later && subject.listsNewest)
    return { is: 'inside', why: `is earlier than ${later.to}, which is affected`, span: later };
  const unknown = find('unknown');
  if (unknown) return { is: 'unreadable', why: `cannot be compared with ${spanInWords(unknown)}` };
  const near = find('near');
  if (near) return { is: 'doubtful', why: `may be meant by the affected ${spanInWords(near)}` };
  if (later && (later.single === 'ambiguous' || otherwise !== 'unaffected'))
    return { is: 'doubtful', why: `is earlier than ${later.to}, which is affected` };

  const passed = placed.filter(({ at }) => at === 'after').map(({ span }) => span);
  if (passed.length === 0 && otherwise !== 'unaffected')
    return { is: 'doubtful', why: 'is older than every version that the record lists' };
  const isOnLine = (bound: string | null, depth: number) =>
    sharedNumbers(version, bound ?? '') >= depth;
  const skipped =
    !passed.some(({ to }) => isOnLine(to, 2)) && find('before', ({ from }) => isOnLine(from, 1));
  if (skipped && otherwise !== 'unaffected')
    return { is: 'doubtful', why: 'is on a release line that the record leaves out' };
  const fix = passed.sort(
    (a, b) => sharedNumbers(version, b.to ?? '') - sharedNumbers(version, a.to ?? ''),
  )[0];
  const why =
    fix && !fix.toInclusive
      ? `is at or above the fix, ${fix.to}`
      : 'is outside the affected versions';
  return { is: 'outside', why, span: fix };
}

/** Places a version among everything that one author says of its product. */
export function place(subject: Subject, statements: Statement[]): Placement {
  const affected = statements.flatMap((one) => one.affected).filter(({ from, to }) => from ?? to);
  const unaffected = statements.flatMap((one) => one.unaffected);
  // "7.19.18 and later are safe" ends where a later affected line starts.
  const isOvertaken = ({ from, to }: Span) =>
    !to &&
    affected.some(
      (span) =>
        order(subject.compare, span.from ?? '0', from ?? '0') === 1 &&
        position(subject, span) === 'inside',
    );
  const safe = unaffected.find(
    (span) => (span.from ?? span.to) && position(subject, span) === 'inside' && !isOvertaken(span),
  );
  const stances = statements.map((one) => one.otherwise);
  const otherwise = stances.includes('affected')
    ? 'affected'
    : stances.includes('unknown')
      ? 'unknown'
      : 'unaffected';

  let placement: Placement = { is: 'unreadable', why: 'has no readable range in the record' };
  if (affected.length > 0)
    placement = subject.isWindows
      ? placeWindows(subject, affected)
      : placeAmong(subject, affected, otherwise);
  // "5.1 is unaffected" does not excuse 5.1 from a range that is more exact about it.
  if (safe && !(safe.single && placement.is === 'inside'))
    return { is: 'outside', why: `is listed as unaffected (${spanInWords(safe)})` };
  if (placement.is === 'inside') return placement;

  if (otherwise === 'affected' && unaffected.length > 0) {
    const fixes = onOwnLine(
      subject.version,
      unaffected.map(({ from }) => ({ from: null, to: from, toInclusive: false })),
    );
    const fix = fixes.find((span) => span.to && position(subject, span) === 'inside');
    if (fix) return { is: 'inside', why: insideWords(fix), span: fix };
    if (fixes.every((span) => position(subject, span) === 'after'))
      return { is: 'outside', why: 'is later than the versions listed as fixed' };
  }
  const partly = statements.some((one) => one.unreadable.length > 0);
  if (placement.is === 'outside' && partly)
    return { is: 'doubtful', why: 'is outside the ranges that can be read, but not all can' };
  return placement;
}
