import type { Placement } from './ranges';
import type { Statement } from './records/statement';
import type { Software } from './software';
import { compareDeb } from './versions/deb';
import { distroTag } from './versions/distro';
import { compareRpm } from './versions/rpm';

/**
 * Compares a distribution's package with that same distribution's fixed builds, where the record
 * lists them. This is the one comparison that a backport cannot mislead. Null when it lists none.
 */
export function placeAmongBuilds(
  { version, format }: Software,
  statements: Statement[],
): Placement | null {
  const tag = distroTag(version);
  if (!tag || (format !== 'rpm' && format !== 'deb')) return null;
  const fixes = statements.flatMap(({ affected, unaffected }) => [
    ...affected.flatMap(({ to, toInclusive }) => (to && !toInclusive ? [to] : [])),
    ...unaffected.flatMap(({ from }) => from ?? []),
  ]);
  const release = (text: string | null) => text?.split('_')[0];
  const sameRelease = fixes.filter((fix) => release(distroTag(fix)) === release(tag));
  const sameStream = sameRelease.filter((fix) => distroTag(fix) === tag);
  const own = sameStream.length > 0 ? sameStream : sameRelease;
  if (own.length === 0) return null;

  // Inventories often leave the epoch out.
  const comparable = (fix: string) => (version.includes(':') ? fix : fix.replace(/^\d+:/, ''));
  const compare = format === 'rpm' ? compareRpm : compareDeb;
  const ahead = own.filter((fix) => compare(version, comparable(fix)) === -1);
  if (ahead.length === 0)
    return { is: 'outside', why: `is at or above the fixed build, ${own[0]}` };
  return {
    is: ahead.length === own.length ? 'inside' : 'doubtful',
    why: `is below the fixed build, ${ahead[0]}`,
  };
}
