import type { IconName } from '@/components/ui';
import type { Facet, FacetValue } from '@/hooks/finding-filter';
import type { FindingCounts } from '@/lib/contract/findings';
import type { AssetType } from '@/lib/domain/vocabulary';

export const FACET_LABELS: Record<Facet, string> = {
  tier: 'Tier',
  severity: 'Severity',
  maturity: 'Exploit maturity',
  status: 'Status',
  kind: 'Kind',
};

export const LABELS: Record<FacetValue, string> = {
  P0: 'P0',
  P1: 'P1',
  P2: 'P2',
  P3: 'P3',
  critical: 'Critical',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
  mature: 'Mature exploit',
  poc: 'Proof of concept',
  none: 'No known exploit',
  unknown: 'No exploit data',
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  accepted: 'Accepted',
  vulnerability: 'Vulnerability',
  detection: 'Detection',
  other: 'Other',
};

export const ASSETS: Record<AssetType, { label: string; icon: IconName }> = {
  host: { label: 'Host', icon: 'device-desktop' },
  vm: { label: 'Virtual machine', icon: 'server' },
  repo: { label: 'Repository', icon: 'repo' },
  image: { label: 'Container image', icon: 'container' },
  function: { label: 'Function', icon: 'zap' },
};

/** Critical, High or Mature exploit */
export function describeView(view: NonNullable<FindingCounts['defaultView']>): string {
  const words = [...view.severities, ...view.maturities].map((value) => LABELS[value]);
  return [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' or ');
}
