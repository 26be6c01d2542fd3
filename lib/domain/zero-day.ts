import type { HeldClaim } from './claim';
import { DAY, shift } from './time';

const KEV_WITHIN_DAYS = 7;
const CURRENT_DAYS = 30;

export type ZeroDayEvidence = { claim: HeldClaim; at: string; sentence: string };

/** KEV gives only a date, which is read as the start of that day in UTC. */
export const startOfDay = (day: string): string => `${day}T00:00:00.000Z`;

const utcDaysBetween = (from: string, to: string) =>
  Math.floor(Date.parse(to) / DAY) - Math.floor(Date.parse(from) / DAY);

function kevSentence(
  addedAt: string,
  publishedAt: string | null,
  claims: HeldClaim[],
): string | null {
  if (publishedAt) {
    const days = utcDaysBetween(publishedAt, addedAt);
    if (days > KEV_WITHIN_DAYS) return null;
    if (days === 0) return 'Added to KEV on the day that it was published.';
    const span = Math.abs(days) === 1 ? '1 day' : `${Math.abs(days)} days`;
    return `Added to KEV ${span} ${days > 0 ? 'after' : 'before'} it was published.`;
  }
  // A record that is merely not loaded yet decides nothing: one must have been seen to be missing.
  const missing =
    !claims.some(({ state }) => state === 'published') &&
    claims.some(
      ({ state, seenAt }) =>
        state === 'reserved' && utcDaysBetween(addedAt, seenAt) <= CURRENT_DAYS,
    );
  return missing ? 'Added to KEV before its CVE record was published.' : null;
}

/** Why a CVE is a zero-day; empty when it is not. `publishedAt` is NVD's or the CVE Program's. */
export function zeroDayEvidence(
  claims: HeldClaim[],
  publishedAt: string | null,
): ZeroDayEvidence[] {
  const evidence: ZeroDayEvidence[] = [];
  for (const claim of claims) {
    const { kev, report } = claim;
    if (report?.kind === 'zero_day')
      evidence.push({ claim, at: report.at, sentence: report.sentence });
    if (!kev) continue;
    const at = startOfDay(kev.dateAdded);
    const sentence = kevSentence(at, publishedAt, claims);
    if (sentence) evidence.push({ claim, at, sentence });
  }
  return evidence;
}

/** A zero-day is current while the first evidence of attacks is no older than this. */
export function currentSince(now: Date): Date {
  return shift(now, -CURRENT_DAYS * DAY);
}

export function isCurrentZeroDay(
  { isZeroDay, exploitedAt }: { isZeroDay: boolean; exploitedAt: Date | null },
  now: Date,
): boolean {
  return isZeroDay && exploitedAt !== null && exploitedAt >= currentSince(now);
}
