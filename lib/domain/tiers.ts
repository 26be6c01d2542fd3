import { compositeScore } from './score';
import {
  MATURITIES,
  TIERS,
  type AssetType,
  type FindingKind,
  type Maturity,
  type Severity,
  type Tier,
} from './vocabulary';

/** What the tool says of a finding. */
export type Reported = {
  kind: FindingKind;
  severity: Severity | null;
  cvss: number | null;
  maturity: Maturity;
  /** False when the tool marks it as only potential. */
  confirmed: boolean;
};

/** What the public sources say of one of its CVEs. */
export type CveFacts = {
  id: string;
  cvss: number | null;
  epss: number | null;
  kev: boolean;
  maturity: Maturity;
};

export type Rating = {
  /** The worst of its CVEs. */
  cveId: string | null;
  severity: Severity;
  maturity: Maturity;
  kev: boolean;
  tier: Tier;
  score: number;
};

type Grounds = Pick<Rating, 'severity' | 'maturity'> & Pick<Reported, 'confirmed'>;

const CVSS_OF_SEVERITY: Record<Severity, number> = { critical: 9.5, high: 8, medium: 5.5, low: 2 };
const UNRATED: Severity = 'medium';
const TOP_SCORE = 100;

export function severityOfCvss(cvss: number): Severity {
  if (cvss >= 9) return 'critical';
  if (cvss >= 7) return 'high';
  return cvss >= 4 ? 'medium' : 'low';
}

/** KEV and detections count as mature, so this covers every kind of active exploitation. */
export function isExploited({ maturity }: Pick<Rating, 'maturity'>): boolean {
  return maturity === 'mature';
}

function tierOf(grounds: Grounds): Tier {
  const exploited = isExploited(grounds);
  if (grounds.severity === 'critical') {
    if (exploited && grounds.confirmed) return 'P0';
    return exploited || grounds.maturity === 'poc' ? 'P1' : 'P2';
  }
  if (grounds.severity === 'high') return exploited ? 'P1' : 'P2';
  return 'P3';
}

function rateOne(reported: Reported, cve: CveFacts | null): Rating {
  const kev = cve?.kev ?? false;
  const cvss = cve?.cvss ?? reported.cvss;
  const severity = reported.severity ?? (cvss === null ? UNRATED : severityOfCvss(cvss));
  const maturity =
    kev || reported.kind === 'detection'
      ? 'mature'
      : (MATURITIES.find((level) => level === reported.maturity || level === cve?.maturity) ??
        'unknown');
  return {
    cveId: cve?.id ?? null,
    severity,
    maturity,
    kev,
    tier: tierOf({ severity, maturity, confirmed: reported.confirmed }),
    score: compositeScore({
      cvss: (cve && cvss) ?? CVSS_OF_SEVERITY[severity],
      epss: cve?.epss ?? null,
      kev,
      inEnvironment: true,
    }),
  };
}

/** The place in a list, lowest first: by tier, then by score. */
export function rankOf({ tier, score }: Pick<Rating, 'tier' | 'score'>): number {
  return TIERS.indexOf(tier) * (TOP_SCORE + 1) + TOP_SCORE - score;
}

/** A finding with several CVEs takes the worst. */
export function rateFinding(reported: Reported, cves: CveFacts[]): Rating {
  const ratings = cves.map((cve) => rateOne(reported, cve));
  ratings.sort(
    (a, b) =>
      rankOf(a) - rankOf(b) ||
      MATURITIES.indexOf(a.maturity) - MATURITIES.indexOf(b.maturity) ||
      String(a.cveId).localeCompare(String(b.cveId)),
  );
  return ratings[0] ?? rateOne(reported, null);
}

const EXPLOITATION: Record<Maturity, string> = {
  mature: 'mature exploit',
  poc: 'proof of concept',
  none: 'no known exploit',
  unknown: 'no exploit data',
};
const ASSET_NOUNS: Record<AssetType, string> = {
  host: 'on this host',
  vm: 'on this virtual machine',
  repo: 'in this repository',
  image: 'in this image',
  function: 'in this function',
};

/** Such as "P0: on KEV, critical, confirmed on this host". */
export function tierReason(
  finding: Grounds & Pick<Rating, 'tier' | 'kev'> & Pick<Reported, 'kind'>,
  assetType: AssetType,
): string {
  const evidence =
    finding.kind === 'detection' ? 'observed attack' : EXPLOITATION[finding.maturity];
  const presence = `${finding.confirmed ? 'confirmed' : 'only potential'} ${ASSET_NOUNS[assetType]}`;
  return `${finding.tier}: ${finding.kev ? 'on KEV' : evidence}, ${finding.severity}, ${presence}`;
}
