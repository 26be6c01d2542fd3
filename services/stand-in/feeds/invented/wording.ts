import type { InventedCve } from '../../world';

const CWES: Record<string, number> = {
  'Heap buffer overflow': 122,
  'SQL injection': 89,
  'Path traversal': 22,
  'Authentication bypass': 287,
  'Cross-site scripting': 79,
  'Use after free': 416,
  'Command injection': 77,
  'Unsafe deserialization': 502,
  'Server-side request forgery': 918,
  'Privilege escalation': 269,
};

/** CVSS 3.1 vectors with the scores that they work out to, highest first. */
const VECTORS: [number, string][] = [
  [10, 'AV:N/AC:L/PR:N/UI:N/S:C/C:H/I:H/A:H'],
  [9.8, 'AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H'],
  [9.1, 'AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:N'],
  [8.8, 'AV:N/AC:L/PR:N/UI:R/S:U/C:H/I:H/A:H'],
  [8.1, 'AV:N/AC:H/PR:N/UI:N/S:U/C:H/I:H/A:H'],
  [7.8, 'AV:L/AC:L/PR:N/UI:R/S:U/C:H/I:H/A:H'],
  [7.5, 'AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:N/A:N'],
  [7.2, 'AV:N/AC:L/PR:H/UI:N/S:U/C:H/I:H/A:H'],
  [6.5, 'AV:N/AC:L/PR:L/UI:N/S:U/C:H/I:N/A:N'],
  [6.1, 'AV:N/AC:L/PR:N/UI:R/S:C/C:L/I:L/A:N'],
  [5.5, 'AV:L/AC:L/PR:L/UI:N/S:U/C:H/I:N/A:N'],
  [5.4, 'AV:N/AC:L/PR:L/UI:R/S:C/C:L/I:L/A:N'],
  [5.3, 'AV:N/AC:L/PR:N/UI:N/S:U/C:L/I:N/A:N'],
  [4.3, 'AV:N/AC:L/PR:L/UI:N/S:U/C:L/I:N/A:N'],
  [3.3, 'AV:L/AC:L/PR:L/UI:N/S:U/C:L/I:N/A:N'],
];

const PARTS = [
  'upload handler',
  'session manager',
  'report exporter',
  'management interface',
  'archive parser',
  'update service',
  'search endpoint',
];
const OUTCOMES = [
  'run arbitrary code with the privileges of the service',
  'read files that belong to other users',
  'take over an administrator session',
  'change stored settings without signing in',
  'make the service stop responding',
];

export const numberOf = (cve: InventedCve): number => Number(cve.id.split('-')[2]);

export const slug = (name: string, separator = '-'): string =>
  name.toLowerCase().replace(/[^a-z0-9]+/g, separator);

export const siteOf = (cve: InventedCve): string => `${slug(cve.vendor)}.example`;

export const cweOf = (cve: InventedCve): string => `CWE-${CWES[cve.weakness] ?? 20}`;

export const titleOf = (cve: InventedCve): string =>
  `${cve.weakness} in ${cve.vendor} ${cve.product}`;

export function descriptionOf(cve: InventedCve): string {
  const number = numberOf(cve);
  const versions = cve.fixedIn ? ` before ${cve.fixedIn}` : '';
  return (
    `${cve.weakness} in the ${PARTS[number % PARTS.length]} of ${cve.vendor} ${cve.product}` +
    `${versions} allows an attacker who sends crafted input to ` +
    `${OUTCOMES[number % OUTCOMES.length]}. The default configuration is affected, and the ` +
    `vendor tracks the flaw as SA-${number}.`
  );
}

export function vectorOf(score: number): string {
  return `CVSS:3.1/${(VECTORS.find(([least]) => score >= least) ?? VECTORS.at(-1))?.[1]}`;
}

export function severityOf(score: number | null): 'critical' | 'high' | 'medium' | 'low' {
  if (score === null) return 'medium';
  return score >= 9 ? 'critical' : score >= 7 ? 'high' : score >= 4 ? 'medium' : 'low';
}

/** The `affected` list of CVE JSON 5, which NVD repeats. */
export function productsOf({ vendor, product, fixedIn }: InventedCve): object[] {
  if (!fixedIn) return [{ vendor, product, defaultStatus: 'unknown' }];
  const versions = [{ version: '0', lessThan: fixedIn, versionType: 'custom', status: 'affected' }];
  return [{ vendor, product, defaultStatus: 'unaffected', versions }];
}

export function decisionsOf(cve: InventedCve): [string, string, string] {
  const severe = (cve.cvss ?? 0) >= 9;
  const exploitation = cve.kevAddedAt ? 'active' : cve.exploit ? 'poc' : 'none';
  return [exploitation, severe ? 'yes' : 'no', severe ? 'total' : 'partial'];
}

/** A record with a future publication date stays out of NVD and the CVE list until then. */
export function changedAt({ modifiedAt, publishedAt }: InventedCve): Date {
  return modifiedAt > publishedAt ? modifiedAt : publishedAt;
}

export const CISA_ORG_ID = '134c704f-9b21-4f2e-91b3-4a467353bcc0';
