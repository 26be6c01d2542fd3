import type { Affected } from '../matching/affected';
import type { CvssMetric, HeldClaim, KevEntry } from './claim';
import { excerpt, titleFromDescription } from './cve-title';
import { rankCvss } from './cvss';
import { sourceKind } from './source-status';
import { SOURCE_IDS, type Maturity, type SourceId } from './vocabulary';
import { startOfDay, zeroDayEvidence, type ZeroDayEvidence } from './zero-day';

/** One CVE, from all that its sources say. Instants are ISO 8601 in UTC. */
export type MergedCve = {
  /** The claims that stand, most trusted first. */
  claims: HeldClaim[];
  state: 'published' | 'pending' | 'rejected';
  /** Whether any source vouches for the CVE. An exploit index alone does not: they hold typing slips. */
  known: boolean;
  title: string;
  description: string;
  publishedAt: string | null;
  /** The one to use comes first. */
  cvss: CvssMetric[];
  kev: KevEntry | null;
  maturity: Maturity;
  zeroDay: ZeroDayEvidence[];
  /** The earliest evidence of attacks. */
  exploitedAt: string | null;
  activityAt: string;
  affected: Affected;
};

export const UNTITLED = 'Details not yet published';
const LONGEST_TITLE = 300;
const PRECEDENCE: SourceId[] = ['cvelist', 'nvd', 'kev', 'msrc', ...SOURCE_IDS];

type Time = string | null | undefined;
const sorted = (times: Time[]) => times.filter((time): time is string => Boolean(time)).sort();
const earliest = (times: Time[]) => sorted(times)[0] ?? null;
const latest = (times: Time[]) => sorted(times).at(-1) ?? null;

function standing(claims: HeldClaim[]): HeldClaim[] {
  return claims
    .filter((claim) => !claim.withdrawn)
    .sort(
      (a, b) =>
        PRECEDENCE.indexOf(a.source) - PRECEDENCE.indexOf(b.source) || (a.ref < b.ref ? -1 : 1),
    );
}

/** A rejection can be undone, so the record that was changed last decides. */
function stateOf(records: HeldClaim[]): MergedCve['state'] {
  if (records.length === 0) return 'pending';
  const newest = latest(records.map(({ updatedAt }) => updatedAt));
  const rejected = records.some(
    ({ state, updatedAt }) => state === 'rejected' && (updatedAt ?? newest) === newest,
  );
  return rejected ? 'rejected' : 'published';
}

function maturityOf(claims: HeldClaim[]): Maturity {
  const isMature = ({ kev, exploit, ssvc, report, source }: HeldClaim) =>
    kev ||
    exploit?.maturity === 'mature' ||
    ssvc?.exploitation === 'active' ||
    report?.kind === 'zero_day' ||
    (report?.kind === 'exploited' && sourceKind(source) !== 'news');
  if (claims.some(isMature)) return 'mature';
  if (claims.some(({ exploit, ssvc }) => exploit || ssvc?.exploitation === 'poc')) return 'poc';
  return claims.some(({ ssvc }) => ssvc?.exploitation === 'none') ? 'none' : 'unknown';
}

function affectedOf(claims: HeldClaim[]): Affected {
  const original = claims.find(({ source }) => source === 'cvelist')?.affected;
  const merged: Record<string, unknown[]> = {};
  for (const { source, affected = {} } of claims) {
    for (const [key, entries] of Object.entries<unknown[] | undefined>(affected)) {
      // NVD repeats the CVE Program's lists, and its copy can be behind.
      const isCopy = source === 'nvd' && original?.[key as keyof Affected]?.length;
      if (entries?.length && !isCopy) merged[key] = (merged[key] ?? []).concat(entries);
    }
  }
  return merged;
}

export function mergeAffected(claims: HeldClaim[]): Affected {
  return affectedOf(standing(claims));
}

function wordsOf(claims: HeldClaim[]): { title: string; description: string } {
  const title = claims.find((claim) => claim.title && !claim.exploit)?.title;
  // A headline may be about another flaw, so a CVE that only the news names goes by its own sentence.
  const description =
    claims.find((claim) => claim.description && !claim.exploit)?.description ??
    claims.find(({ report }) => report && report.kind !== 'mentioned')?.report?.sentence ??
    '';
  return {
    title: (title ? excerpt(title, LONGEST_TITLE) : titleFromDescription(description)) || UNTITLED,
    description,
  };
}

/** Depends only on the set of claims, never on their order. */
export function mergeClaims(held: HeldClaim[]): MergedCve {
  const claims = standing(held);
  const records = claims.filter(({ state }) => state === 'published' || state === 'rejected');
  const officialDate = earliest(records.map((claim) => claim.publishedAt));
  const advisories = claims.filter(
    ({ source, state }) => !state && sourceKind(source) === 'records',
  );
  const publishedAt = officialDate ?? earliest(advisories.map((claim) => claim.publishedAt));

  const kev = claims.find((claim) => claim.kev)?.kev ?? null;
  const kevAt = kev && startOfDay(kev.dateAdded);
  const reports = claims.flatMap(({ report }) => report ?? []);
  const attacks = reports.filter(({ kind }) => kind !== 'mentioned');
  // A look back at a zero-day dates the attacks no later than the publication.
  const exploitedAt = earliest([
    kevAt,
    ...attacks.map(({ at, kind, retrospective }) =>
      retrospective ? (kind === 'zero_day' && !kev ? publishedAt : null) : at,
    ),
  ]);

  return {
    claims,
    state: stateOf(records),
    known: claims.some(({ exploit, state }) => !exploit && state !== 'reserved'),
    ...wordsOf(claims),
    publishedAt,
    cvss: rankCvss(claims.flatMap(({ cvss }) => cvss ?? [])),
    kev,
    maturity: maturityOf(claims),
    zeroDay: zeroDayEvidence(claims, officialDate),
    exploitedAt,
    activityAt:
      latest([publishedAt, kevAt, exploitedAt]) ??
      earliest(reports.map(({ at }) => at)) ??
      earliest(held.map(({ updatedAt, seenAt }) => updatedAt ?? seenAt)) ??
      startOfDay('1970-01-01'),
    affected: affectedOf(claims),
  };
}
