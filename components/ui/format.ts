import { DAY, HOUR, MINUTE } from '@/lib/domain/time';

export { counted as plural } from '@/lib/domain/counted';
export { formatPercent } from '@/lib/domain/percent';

/** An ISO instant, a calendar day (YYYY-MM-DD), a date, or milliseconds. */
type When = string | number | Date;

// Building a formatter is slow on a phone, so each is built once.
const COUNT = new Intl.NumberFormat('en');
const DATE_PARTS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const LOCAL_DATE = new Intl.DateTimeFormat(undefined, DATE_PARTS);
const CALENDAR_DAY = new Intl.DateTimeFormat(undefined, { ...DATE_PARTS, timeZone: 'UTC' });

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** 1,204 */
export function formatCount(count: number): string {
  return COUNT.format(count);
}

/** A calendar day is the same day in every time zone; an instant is shown in the device's. */
export function formatDate(when: When): string {
  const isDay = typeof when === 'string' && !when.includes('T');
  return (isDay ? CALENDAR_DAY : LOCAL_DATE).format(new Date(when));
}

/** 09:15 */
export function formatTime(when: When): string {
  const date = new Date(when);
  return [date.getHours(), date.getMinutes()].map((part) => `${part}`.padStart(2, '0')).join(':');
}

/** 09:15 today, and with its date on any other day. */
export function formatWhen(when: When, now: When = Date.now()): string {
  const today = new Date(when).toDateString() === new Date(now).toDateString();
  return today ? formatTime(when) : `${formatDate(when)}, ${formatTime(when)}`;
}

const AGES = [
  [365 * DAY, 'y'],
  [30 * DAY, 'mo'],
  [DAY, 'd'],
  [HOUR, 'h'],
  [MINUTE, 'm'],
] as const;

/** just now, 5m ago, 3d ago */
export function formatAge(when: When, now: When = Date.now()): string {
  const age = new Date(now).getTime() - new Date(when).getTime();
  const unit = AGES.find(([length]) => age >= length);
  return unit ? `${Math.floor(age / unit[0])}${unit[1]} ago` : 'just now';
}
