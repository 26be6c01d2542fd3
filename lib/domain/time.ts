export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant `ms` after `date`, or before it when negative. */
export function shift(date: Date, ms: number): Date {
  return new Date(date.getTime() + ms);
}

/** The UTC calendar day, as YYYY-MM-DD. */
export function utcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}
