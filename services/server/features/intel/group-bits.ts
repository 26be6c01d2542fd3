import { sql, type RawBuilder } from 'kysely';
import { publicGroups, type GroupInput, type PublicGroup } from '@/lib/domain/groups';

/** The bits of `cves.groups`. The partial indexes in the migration name the same numbers. */
export const GROUP_BITS: Record<PublicGroup, number> = {
  all: 1,
  kev: 2,
  critical: 4,
  zero_day: 8,
  high_epss: 16,
};

export function groupBits(cve: GroupInput): number {
  return publicGroups(cve).reduce((bits, group) => bits | GROUP_BITS[group], 0);
}

/** The test for a row aliased `c`. The bit is a literal, or no partial index could be used. */
export function inGroup(group: PublicGroup): RawBuilder<boolean> {
  return sql<boolean>`c.groups & ${sql.lit(GROUP_BITS[group])} <> 0`;
}
