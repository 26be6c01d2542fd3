import type { Claim } from '@/lib/domain/claim';
import { isCveId } from '@/lib/domain/cve-id';
import { startOfDay } from '@/lib/domain/zero-day';
import { toJson } from '../../db/json';
import type { Rejected } from '../../net/io';
import type { EpssScore, UnnamedReport } from '../../sources/source';
import type { Arrival } from './store-claims';

// The last check before the database, where one bad value would fail its whole batch on every poll.

const MAX_CLAIM_LENGTH = 8_000_000;
/** Keys are indexed, and an index entry holds about 2,700 bytes. */
const MAX_KEY_BYTES = 2000;

const isInstant = (text: string) => /^(19|2\d)\d\d-/.test(text) && new Date(text).toJSON() === text;
const isKey = (text: string) => Buffer.byteLength(text) <= MAX_KEY_BYTES;
const isWithin = (value: number, max: number) => value >= 0 && value <= max;

function problemOf(claim: Claim, body: string): string | null {
  const { cveId, ref, updatedAt, publishedAt, kev, report, exploit, cvss = [] } = claim;
  const days = [kev?.dateAdded, kev?.dueDate].map((day) => day && startOfDay(day));
  const instants = [updatedAt, publishedAt, report?.at, exploit?.publishedAt, ...days];
  if (!isCveId(cveId)) return 'It names no CVE id';
  if (!isKey(ref)) return `Its own id is longer than ${MAX_KEY_BYTES} bytes`;
  if (body.length > MAX_CLAIM_LENGTH) return 'It is larger than 8 MB';
  if (instants.some((instant) => typeof instant === 'string' && !isInstant(instant)))
    return 'It has an impossible date';
  return cvss.every(({ score }) => isWithin(score, 10))
    ? null
    : 'Its CVSS score is not from 0 to 10';
}

/** The claims that can be stored. The others, and those that had to be mended, join `rejected`. */
export function checkClaims(
  claims: Claim[],
  isHistoric: (claim: Claim) => boolean,
  rejected: Rejected[],
): Arrival[] {
  return claims.flatMap((given) => {
    const json = JSON.stringify(given);
    const body = json.includes('\\u') ? toJson(given) : json;
    const claim = body === json ? given : (JSON.parse(body) as Claim);
    const problem = problemOf(claim, body);
    const reason =
      problem ??
      (claim !== given && 'It held a NUL or broken character, and was stored without it');
    if (reason) rejected.push({ ref: claim.cveId, reason });
    return problem ? [] : { claim, body, historic: isHistoric(claim) };
  });
}

export function checkEpss(scores: EpssScore[], rejected: Rejected[]): EpssScore[] {
  return scores.filter(({ cveId, epss, percentile }) => {
    if (isCveId(cveId) && isWithin(epss, 1) && isWithin(percentile, 1)) return true;
    rejected.push({ ref: cveId, reason: 'It is not a CVE id with two numbers from 0 to 1' });
    return false;
  });
}

export function checkReports(reports: UnnamedReport[], rejected: Rejected[]): UnnamedReport[] {
  return reports.filter(({ url, publishedAt }) => {
    if (isKey(url) && isInstant(publishedAt)) return true;
    rejected.push({ ref: url, reason: 'Its link is too long, or its date is impossible' });
    return false;
  });
}
