/** The closed sets that the app, the server and the database share. Ranked sets list the worst first. */
export const TOOLS = ['code_scanner', 'endpoint', 'cloud'] as const;
export type Tool = (typeof TOOLS)[number];

export const SEVERITIES = ['critical', 'high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const MATURITIES = ['mature', 'poc', 'none', 'unknown'] as const;
export type Maturity = (typeof MATURITIES)[number];

export const TIERS = ['P0', 'P1', 'P2', 'P3'] as const;
export type Tier = (typeof TIERS)[number];

export const FINDING_STATUSES = ['open', 'in_progress', 'resolved', 'accepted'] as const;
export type FindingStatus = (typeof FINDING_STATUSES)[number];

export const FINDING_KINDS = ['vulnerability', 'detection', 'other'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export const ASSET_TYPES = ['repo', 'host', 'image', 'function', 'vm'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

/** All but `possible` earn the "In Your Environment" badge. */
export const CONFIDENCES = ['confirmed', 'likely', 'unverified', 'possible'] as const;
export type Confidence = (typeof CONFIDENCES)[number];

export const NEWS_SOURCE_IDS = [
  'cisa',
  'bleepingcomputer',
  'thehackernews',
  'securityweek',
  'rapid7',
  'tenable',
  'talos',
  'unit42',
  'googleti',
] as const;
export const SOURCE_IDS = [
  'nvd',
  'cvelist',
  'kev',
  'epss',
  'github',
  'msrc',
  'redhat',
  'euvd',
  'exploitdb',
  'metasploit',
  'nuclei',
  ...NEWS_SOURCE_IDS,
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const TOOL_LABELS: Record<Tool, { segment: string; vendor: string }> = {
  code_scanner: { segment: 'Code scanner', vendor: 'Snyk' },
  endpoint: { segment: 'Endpoint', vendor: 'CrowdStrike Falcon' },
  cloud: { segment: 'Cloud', vendor: 'Amazon Inspector' },
};
