import { readInstant } from '../shared/dates';

/** Zone names that feeds use and `Date` does not know. */
const OFFSETS: Record<string, string> = {
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  IST: '+0530',
  JST: '+0900',
  AEST: '+1000',
  AEDT: '+1100',
};
const MONTH_NAME = /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const HAS_YEAR = /\b\d{4}\b|\d [a-z]+ \d\d(?: |$)/i;
const ZONED =
  /(?::\d\d(?:\.\d+)? ?(?:[AP]M )?(?:Z|[+-]\d\d(?::?\d\d)?)|\b(?:UTC?|GMT|[ECMP][SD]T)\b.*)(?: \(.*\))?$/i;

/**
 * Reads RFC 822 and ISO 8601 dates and their loose spellings. One with no zone is UTC, not the
 * server's time. Null for anything else, such as 01/02/2026, whose order is unknown.
 */
export function parseFeedDate(written: string): Date | null {
  const text = written
    .slice(0, 80)
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b| (?:at|-)(?= )/gi, '')
    .replace(/\b[A-Z]{3,4}$/, (zone) => OFFSETS[zone] ?? zone);
  const iso = readInstant(text.replace(/ (?:UTC|GMT)$/, 'Z'));
  if (iso) return new Date(iso);
  if (!MONTH_NAME.test(text) || !HAS_YEAR.test(text)) return null;
  const date = new Date(ZONED.test(text) ? text : `${text} UTC`);
  return Number.isNaN(date.getTime()) ? null : date;
}
