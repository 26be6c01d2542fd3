import type { CveDetail } from '@/lib/contract/cve-detail';
import type { Cve } from '@/lib/contract/cves';
import { vectorInWords } from '@/lib/domain/cvss';
import { mergeClaims, type MergedCve } from '@/lib/domain/merge';
import { formatPercent } from '@/lib/domain/percent';
import { SCORE_WEIGHTS, scoreParts } from '@/lib/domain/score';
import { describeAffected, productNames } from '@/lib/matching/describe';
import type { OrgTx, PublicDb } from '../../db/database';
import { notFound } from '../../errors';
import { orgCards, publicCards } from './cards';
import { heldClaim, readClaimRows } from './claims';
import { hasPage } from './cve-rows';
import { originOf, timelineOf } from './timeline';

const MOST_PER_LIST = 100;

const MATCH_ORIGINS = {
  confirmed: 'Your tools report it',
  likely: 'An affected version is installed',
  unverified: 'The product is installed, version unverified',
};

function distinct<T>(items: T[], keyOf: (item: T) => string): T[] {
  const seen = new Set<string>();
  return items
    .filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)))
    .slice(0, MOST_PER_LIST);
}

function explainScore(card: Cve, { cvss: [metric] }: MergedCve): CveDetail['scoreParts'] {
  const { epss, kev, confidence, assetCount } = card;
  const origins = {
    cvss: metric
      ? `CVSS ${metric.version} score of ${metric.score.toFixed(1)} from ${metric.provider}`
      : 'No CVSS score yet',
    epss:
      epss === null
        ? 'No EPSS score yet'
        : `${formatPercent(epss)} chance of attacks within 30 days, from FIRST`,
    kev: kev ? "On CISA's KEV catalog" : "Not on CISA's KEV catalog",
    environment: confidence
      ? `${MATCH_ORIGINS[confidence]} on ${assetCount.toLocaleString('en')} ${assetCount === 1 ? 'asset' : 'assets'}`
      : 'Added when one of your assets matches',
  };
  const points = scoreParts(card);
  return (['cvss', 'epss', 'kev', 'environment'] as const).map((part) => ({
    part,
    points: points[part],
    max: SCORE_WEIGHTS[part],
    pending: (part === 'cvss' || part === 'epss') && card[part] === null,
    origin: origins[part],
  }));
}

async function withDetail(db: PublicDb, card: Cve): Promise<CveDetail> {
  const rows = (await readClaimRows(db, [card.id])).get(card.id) ?? [];
  const cve = mergeClaims(rows.map((row) => heldClaim(row)));
  const { claims } = cve;
  const byTime = (a: { at: string }, b: { at: string }) => a.at.localeCompare(b.at);
  const affected = describeAffected(cve.affected);
  const fixes = claims.flatMap((claim) => claim.fixes ?? []);
  return {
    ...card,
    state: cve.state,
    description: cve.description,
    products: productNames(cve.affected),
    sources: claims
      .filter(hasPage)
      .map(originOf)
      .map(({ sourceName, url }) => ({ name: sourceName, url })),
    scoreParts: explainScore(card, cve),
    cvssMetrics: cve.cvss,
    vectorInWords: vectorInWords(card.cvssVector ?? ''),
    cwes: [...new Set(claims.flatMap(({ cwes }) => cwes ?? []))],
    zeroDayEvidence: cve.zeroDay
      .map(({ claim, ...said }) => ({ ...originOf(claim), ...said }))
      .sort(byTime),
    exploitationReports: claims
      .flatMap((claim) =>
        claim.report?.kind === 'exploited'
          ? { ...originOf(claim), at: claim.report.at, sentence: claim.report.sentence }
          : [],
      )
      .sort(byTime),
    kevEntry: cve.kev,
    ssvc: claims.find(({ ssvc }) => ssvc)?.ssvc ?? null,
    exploits: claims.flatMap((claim) =>
      claim.exploit ? { ...originOf(claim), ...claim.exploit } : [],
    ),
    affected: affected.map(({ name, affected: versions, fixedIn }) => ({
      product: name,
      versions,
      fixedIn,
    })),
    fixes: distinct(fixes, ({ product, fix }) => `${product} ${fix}`).map((fix) => ({
      ...fix,
      url: fix.url ?? null,
    })),
    timeline: timelineOf(claims),
    references: distinct(
      claims.flatMap(({ references }) => references ?? []),
      ({ url }) => url,
    ),
    shareUrl: `https://www.cve.org/CVERecord?id=${card.id}`,
  };
}

/** A CVE with nothing of any organization in it; null when no source names it. */
export async function readPublicDetail(
  db: PublicDb,
  cveId: string,
  now: Date,
): Promise<CveDetail | null> {
  const card = (await publicCards(db, [cveId], now)).get(cveId);
  return card ? withDetail(db, card) : null;
}

export async function readOrgDetail(tx: OrgTx, cveId: string, now: Date): Promise<CveDetail> {
  const [card] = await orgCards(tx, [cveId], now);
  if (!card) throw notFound(cveId);
  return withDetail(tx.public, card);
}
