import type { CveDetail } from '@/lib/contract/cve-detail';
import type { ChatContext } from '@/lib/domain/analyst';
import type { OrgTx } from '../../db/database';
import { readFinding } from '../findings/detail';
import { readVerdict } from '../impact/verdict';
import { orgCards } from '../intel/cards';
import { readOrgDetail } from '../intel/detail';
import { listFeed } from '../intel/feed';
import { readOverview } from '../reports/overview';
import type { Facts, FindingFacts, OrganizationFacts, PublicCve } from './analyst';

// Fields are copied one by one, so that one added to a finding or a CVE does not reach the analyst.

const MOST_PER_LIST = 8;
const MAX_DESCRIPTION = 2000;
const TOP_CVES = 5;

const few = <T>(items: T[]) => items.slice(0, MOST_PER_LIST);
const namesOf = (origins: { sourceName: string }[]) => [
  ...new Set(origins.map(({ sourceName }) => sourceName)),
];

function publicCve(cve: CveDetail): PublicCve {
  return {
    id: cve.id,
    title: cve.title,
    description: cve.description.slice(0, MAX_DESCRIPTION),
    cvss: cve.cvss,
    epss: cve.epss,
    isZeroDay: cve.isZeroDay,
    exploitMaturity: cve.exploitMaturity,
    kevEntry: cve.kevEntry,
    vectorInWords: cve.vectorInWords,
    affected: few(cve.affected).map(({ product, versions, fixedIn }) => ({
      product,
      versions: few(versions),
      fixedIn: few(fixedIn),
    })),
    fixes: few(cve.fixes),
    hasMoreFixes: [cve.affected, cve.fixes, ...cve.affected.map(({ fixedIn }) => fixedIn)].some(
      ({ length }) => length > MOST_PER_LIST,
    ),
    reportedExploitedBy: namesOf([...cve.zeroDayEvidence, ...cve.exploitationReports]),
    exploitsListedBy: namesOf(cve.exploits),
    sources: [...new Set(cve.sources.map(({ name }) => name))],
  };
}

async function cveFacts(
  tx: OrgTx,
  cveId: string,
  finding: FindingFacts | null,
  now: Date,
): Promise<Facts> {
  if ((await orgCards(tx, [cveId], now)).length === 0)
    return finding ? { about: 'finding', finding } : { about: 'unknown_cve', cveId };
  const cve = await readOrgDetail(tx, cveId, now);
  const { state, headline, confidence, gaps } = await readVerdict(tx, cveId, now);
  return {
    about: 'cve',
    cve: publicCve(cve),
    score: cve.score,
    verdict: { state, headline, confidence, gaps: gaps.map(({ message }) => message) },
    finding,
  };
}

async function organizationFacts(tx: OrgTx, now: Date): Promise<OrganizationFacts> {
  const top = await listFeed(tx, { group: 'environment', limit: TOP_CVES }, now);
  return {
    about: 'organization',
    ...(await readOverview(tx, now)),
    topCves: top.items.map(({ id, title, score, kev, assetCount }) => ({
      id,
      title,
      score,
      kev,
      assetCount,
    })),
  };
}

/** The facts of the chat's context, or of `named`, a CVE that the user has asked about instead. */
export async function readFacts(
  tx: OrgTx,
  { contextType, contextId }: ChatContext,
  named: string | null,
  now: Date,
): Promise<Facts> {
  if (contextType === 'finding' && contextId) {
    const found = await readFinding(tx, contextId, now);
    if (named && !found.cveIds.includes(named)) return cveFacts(tx, named, null, now);
    const { tool, kind, tier, severity, exploitMaturity, assetType, status, stale } = found;
    const finding = { tool, kind, tier, severity, exploitMaturity, assetType, status, stale };
    const cveId = named ?? found.cveId;
    return cveId ? cveFacts(tx, cveId, finding, now) : { about: 'finding', finding };
  }
  const cveId = named ?? contextId;
  return cveId ? cveFacts(tx, cveId, null, now) : organizationFacts(tx, now);
}
