import { counted } from '@/lib/domain/counted';
import { TIERS } from '@/lib/domain/vocabulary';
import type { OrganizationFacts } from '../analyst';
import { standingOf } from '../standing';
import { bullets, listed, steps, type Answers } from './wording';

export function organizationAnswers(facts: OrganizationFacts): Answers {
  const { tiers, topCves, totalAssets, gaps } = facts;
  const standing = standingOf(facts);
  const counts = TIERS.map((tier) => `${tiers[tier].toLocaleString('en')} ${tier}`);
  const findings = totalAssets > 0 && `Unresolved findings: ${listed(counts)}.`;
  const top =
    topCves.length > 0 &&
    `The highest scores:\n${bullets(
      topCves.map(
        ({ id, title, score, kev, assetCount }) =>
          `${id}, score ${score}${kev ? ', on KEV' : ''}, ${counted(assetCount, 'asset')}: ${title}`,
      ),
    )}`;
  const sources = 'Sources: your connected tools and the public feeds.';
  const actions = steps([
    tiers.P0 > 0 && `Fix the ${counted(tiers.P0, 'P0 finding')} first: critical, and exploited.`,
    facts.matchedKev + facts.matchedCurrentZeroDays > 0 &&
      'Work down the Impact tab, which lists the zero-days and KEV CVEs that match.',
    tiers.P1 > 0 && `Then fix the ${counted(tiers.P1, 'P1 finding')}.`,
    tiers.P2 + tiers.P3 > 0 && 'Take P2 and P3 in the regular patch cycle.',
    gaps.length > 0 && 'An Admin can widen what is checked under Settings, Integrations.',
  ]);
  return {
    brief: [standing, findings, top, sources],
    risk: [standing, top, 'Name a CVE, and I will give its evidence of attacks.', sources],
    remediation: [standing, actions, top, 'Name a CVE, and I will give its fixed versions.'],
    exposure: [
      standing,
      'I am not given asset names, so I cannot speak for one asset. Search for its name under Findings, or name a CVE here.',
    ],
  };
}
