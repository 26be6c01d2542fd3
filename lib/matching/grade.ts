import type { Confidence } from '../domain/vocabulary';
import type { Verdict } from './matcher';

export type Grade = { confidence: Exclude<Confidence, 'confirmed'>; reason: string };

/** A record with no versions says nothing of today's release once it is this many years old. */
const OLD_AFTER_YEARS = 2;

/** What a verdict is worth for one CVE today; null when there is nothing to show. */
export function gradeOf(
  verdict: Verdict | null,
  cve: { id: string; currentZeroDay: boolean },
  now: Date,
): Grade | null {
  if (!verdict || verdict.level === 'outside') return null;
  const { level, reason, vague } = verdict;
  const age = now.getUTCFullYear() - Number(cve.id.split('-')[1]);
  if (vague && age > OLD_AFTER_YEARS && !cve.currentZeroDay) return null;
  if (level !== 'unverified') return { confidence: level, reason };
  return cve.currentZeroDay
    ? { confidence: level, reason: `${reason}: version unverified` }
    : { confidence: 'possible', reason: `${reason}: check the version` };
}
