import { DAY, shift, utcDay } from './time';

export const REPORT_SECTIONS = [
  'tiers',
  'top_cves',
  'movement',
  'overdue_kev',
  'zero_days',
  'fleet',
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const SECTION_LABELS: Record<ReportSection, string> = {
  tiers: 'Findings by tier',
  top_cves: 'Top 10 CVEs',
  movement: 'New and resolved',
  overdue_kev: 'Overdue KEV',
  zero_days: 'Zero-days',
  fleet: 'Fleet health',
};

const EARLIEST_DAY = '2000-01-01';

/** Why these days, written YYYY-MM-DD, are no range to report on; null when they are one. */
export function rangeProblem(from: string, to: string, today: string): string | null {
  if (!from || !to) return 'Choose a start date and an end date';
  if (from > to) return 'The start date is after the end date';
  if (from > today) return 'The start date is in the future';
  return from < EARLIEST_DAY ? 'The start date is before the year 2000' : null;
}

/** The calendar day of an instant in a time zone (by default the local one), as YYYY-MM-DD. */
export function dayIn(timeZone: string | undefined, instant: Date): string {
  const parts = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year = ''] = instant
    .toLocaleDateString('en-US', { ...parts, timeZone })
    .split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** That many days, ending with `today`. */
export function lastDays(days: number, today: string): { rangeFrom: string; rangeTo: string } {
  return { rangeFrom: utcDay(shift(new Date(today), (1 - days) * DAY)), rangeTo: today };
}
