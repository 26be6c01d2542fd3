import { z } from 'zod';
import { DAY } from '@/lib/domain/time';

const ISO = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?$/i;

/** NVD's spelling, on a day that every month has. It needs no `Date`, which is slow in bulk. */
const PLAIN_UTC =
  /^(?:19[7-9]|2\d\d)\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3])(?::[0-5]\d){2}\.\d{3}$/;

/**
 * An ISO 8601 date or time as `toISOString` writes it; null when it is not one. A time with no
 * zone is UTC, where `Date` would take it as local. Years before 1970 are placeholders for "unset".
 */
export function readInstant(text: string | null | undefined): string | null {
  if (text && PLAIN_UTC.test(text)) return `${text}Z`;
  const [, day, time = '00:00', zone = 'Z'] = ISO.exec(text?.trim() ?? '') ?? [];
  if (!day || day < '1970') return null;
  const date = new Date(`${day}T${time}${zone}`);
  if (Number.isNaN(date.getTime())) return null;
  // `Date` turns 30 February into 2 March.
  const overflows = day.slice(8) > '28' && !new Date(day).toISOString().startsWith(day);
  return overflows ? null : date.toISOString();
}

/** A date that a record must have. */
export const instant = z.string().transform((text, context) => {
  const value = readInstant(text);
  if (!value) context.addIssue({ code: 'custom', message: 'is not a date' });
  return value ?? z.NEVER;
});

/** A date that may be missing or unreadable. */
export const optionalInstant = z.string().nullish().transform(readInstant);

/** The latest of some instants from `readInstant`. */
export function latest(instants: (string | null | undefined)[]): string | undefined {
  let newest: string | undefined;
  for (const value of instants) if (value && (!newest || value > newest)) newest = value;
  return newest;
}

/** How far back a vendor's advisories are read at first. */
export const ADVISORY_HISTORY = 90 * DAY;
