import { createMatcher } from '@/lib/matching/matcher';

// Short ways to write software and CVE records.

export const matcher = createMatcher();

/** "vendor|name|version|platform|format", a Windows program by default. */
export function judge(software: string, affected) {
  const [vendor, name, version, platform = 'windows', format = 'program'] = software.split('|');
  return matcher.match(
    matcher.software({ vendor, name, version, platform, format }),
    matcher.record(affected),
  );
}
export const level = (software, affected) => judge(software, affected)?.level ?? 'unrelated';

export const before = (lessThan, version = '0') => ({ version, lessThan, status: 'affected' });
export const entry = (vendor, product, versions, more = {}) => ({
  vendor,
  product,
  versions,
  ...more,
});
export const cna = (...args: Parameters<typeof entry>) => ({ cna: [entry(...args)] });
export const cpe = (name, range = {}, vulnerable = true) => ({
  vulnerable,
  criteria: `cpe:2.3:${name}`,
  ...range,
});
export const nvd = (...nodes) => ({
  cpe: [
    { operator: nodes.length > 1 ? 'AND' : 'OR', nodes: nodes.map((cpeMatch) => ({ cpeMatch })) },
  ],
});
