import { DAY } from './time';
import { NEWS_SOURCE_IDS, type SourceId } from './vocabulary';

/** The sources from which the score is made, in the order of their first load. */
export const CORE_SOURCE_IDS: SourceId[] = ['kev', 'epss', 'nvd'];

const RECORD_SOURCE_IDS: SourceId[] = ['nvd', 'cvelist', 'github', 'msrc', 'redhat'];
const STALE_AFTER_DAYS: Partial<Record<SourceId, number>> = {
  nvd: 2,
  cvelist: 2,
  epss: 2,
  kev: 14,
};

export function sourceKind(id: SourceId): 'records' | 'exploitation' | 'news' {
  if (RECORD_SOURCE_IDS.includes(id)) return 'records';
  return NEWS_SOURCE_IDS.some((news) => news === id) ? 'news' : 'exploitation';
}

export function staleAfterDays(id: SourceId): number {
  return STALE_AFTER_DAYS[id] ?? 60;
}

type SourceHealth = {
  failed: boolean;
  hasSucceeded: boolean;
  /** The date of its newest record; without one, the first poll. */
  quietSince: Date;
};

export function statusOfSource(
  id: SourceId,
  { failed, hasSucceeded, quietSince }: SourceHealth,
  now: Date,
): 'pending' | 'ok' | 'stale' | 'failing' {
  if (failed) return 'failing';
  if (!hasSucceeded) return 'pending';
  return now.getTime() - quietSince.getTime() > staleAfterDays(id) * DAY ? 'stale' : 'ok';
}
