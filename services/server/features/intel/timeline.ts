import type { CveDetail } from '@/lib/contract/cve-detail';
import type { HeldClaim } from '@/lib/domain/claim';
import { startOfDay } from '@/lib/domain/zero-day';
import { sourceOf } from './source-of';

type Event = CveDetail['timeline'][number];
type Origin = Pick<Event, 'source' | 'sourceName' | 'url'>;

const MOST_EVENTS = 100;
const MIDNIGHT = 'T00:00:00.000Z';

export function originOf({ source, url }: HeldClaim): Origin {
  return { source, sourceName: sourceOf(source).name, url };
}

function eventsOf(claim: HeldClaim): Event[] {
  const { publishedAt, kev, exploit, report } = claim;
  const origin = originOf(claim);
  const event = (at: string | null | undefined, kind: Event['kind'], text: string): Event[] =>
    at ? [{ ...origin, at, dayOnly: at.endsWith(MIDNIGHT), kind, text }] : [];
  if (kev) return event(startOfDay(kev.dateAdded), 'kev_added', 'Added to the KEV catalog');
  if (exploit) return event(exploit.publishedAt, 'exploit', exploit.title);
  return [
    ...event(publishedAt, 'published', `Published by ${origin.sourceName}`),
    ...(report ? event(report.at, report.kind, report.title) : []),
  ];
}

/** Oldest first. Past the limit, mere mentions are the first to go. */
export function timelineOf(claims: HeldClaim[]): Event[] {
  // An event with no time of day follows that day's others: KEV lists a CVE after it is published.
  const placeOf = ({ at, dayOnly }: Event) => (dayOnly ? at.replace(MIDNIGHT, 'T24') : at);
  const byTime = (a: Event, b: Event) => placeOf(a).localeCompare(placeOf(b));
  const isMention = ({ kind }: Event) => Number(kind === 'mentioned');
  return claims
    .flatMap(eventsOf)
    .sort((a, b) => isMention(a) - isMention(b) || byTime(a, b))
    .slice(0, MOST_EVENTS)
    .sort(byTime);
}
