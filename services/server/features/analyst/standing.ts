import { counted } from '@/lib/domain/counted';
import type { CveFacts, Facts, OrganizationFacts } from './analyst';

const CAUTIONS: Record<CveFacts['verdict']['state'], string> = {
  matched: '',
  possible: 'The evidence is weak, so check those assets by hand.',
  checking: 'Ask again in a minute.',
  no_match: 'That covers only the assets that were checked.',
  not_checked: 'Your exposure is unknown.',
  rejected: 'The CVE Program has withdrawn it.',
};

function organizationStanding(facts: OrganizationFacts): string {
  if (facts.totalAssets === 0) return 'No assets are known yet, so your exposure is unknown.';
  const known = counted(facts.totalAssets, 'known asset');
  if (facts.matchedCves === 0) return `No CVE has matched so far, among ${known}.`;
  return `In Your Environment: ${counted(facts.matchedCves, 'CVE')} across ${known}, with ${facts.matchedKev.toLocaleString('en')} on KEV and ${counted(facts.matchedCurrentZeroDays, 'current zero-day')}.`;
}

/** Where the organization stands, with what was not checked. The only words in which a reply says so. */
export function standingOf(facts: Facts): string {
  if (facts.about === 'organization') return [organizationStanding(facts), ...facts.gaps].join(' ');
  if (facts.about === 'finding') return 'One of your tools reported this on one of your assets.';
  if (facts.about === 'unknown_cve')
    return `No source has a record of ${facts.cveId} yet, so your exposure to it is unknown.`;
  const { headline, state, gaps } = facts.verdict;
  return [`${headline}.`, CAUTIONS[state], ...gaps].filter(Boolean).join(' ');
}
