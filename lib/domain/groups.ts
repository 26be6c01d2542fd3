export const GROUPS = ['all', 'environment', 'kev', 'critical', 'zero_day', 'high_epss'] as const;
export type Group = (typeof GROUPS)[number];

export const GROUP_LABELS: Record<Group, string> = {
  all: 'All',
  environment: 'In Your Environment',
  kev: 'KEV',
  critical: 'Critical',
  zero_day: 'Zero-Days',
  high_epss: 'High EPSS',
};

/** The groups that are the same for every organization. */
export type PublicGroup = Exclude<Group, 'environment'>;

const CRITICAL_CVSS = 9;
const HIGH_EPSS = 0.1;

export type GroupInput = {
  cvss: number | null;
  epss: number | null;
  kev: boolean;
  isZeroDay: boolean;
};

export function publicGroups({ cvss, epss, kev, isZeroDay }: GroupInput): PublicGroup[] {
  const groups: PublicGroup[] = ['all'];
  if (kev) groups.push('kev');
  if ((cvss ?? 0) >= CRITICAL_CVSS) groups.push('critical');
  if (isZeroDay) groups.push('zero_day');
  if ((epss ?? 0) >= HIGH_EPSS) groups.push('high_epss');
  return groups;
}
