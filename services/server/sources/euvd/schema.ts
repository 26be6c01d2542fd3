import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Claim } from '@/lib/domain/claim';
import { utcDay } from '@/lib/domain/time';
import { readInstant } from '../shared/dates';
import { cveIdsAmong, metricOfVector, optionalText, unlessEmpty } from '../shared/fields';

/** Such as "Jul 7, 2026, 12:00:00 AM", in UTC. Newer Java puts a narrow space before the AM. */
function readSpelledDate(text: string): string | null {
  const options = { zone: 'utc', locale: 'en-US' };
  const date = DateTime.fromFormat(text.replace(/\s+/g, ' '), 'LLL d, y, h:mm:ss a', options);
  return readInstant(date.toISO() ?? text);
}

const date = optionalText.transform((text, context) => {
  const value = text && readSpelledDate(text);
  if (value === null) context.addIssue({ code: 'custom', message: 'is not a date' });
  return value ?? undefined;
});

const item = z.object({
  id: z.string().regex(/^EUVD-[\d-]+$/),
  aliases: optionalText,
  description: optionalText,
  dateUpdated: date,
  exploitedSince: date,
  baseScore: z.number().nullish(),
  baseScoreVector: optionalText,
});

export const searchReply = z.object({ items: z.array(z.unknown()), total: z.number() });

export function readEuvdItem(json: unknown): { id: string; claims: Claim[] } {
  const { id, exploitedSince: at, ...entry } = item.parse(json);
  const by = { author: 'other', provider: 'ENISA' } as const;
  const claims = cveIdsAmong(entry.aliases?.split('\n') ?? []).map((cveId): Claim => ({
    cveId,
    ref: id,
    updatedAt: entry.dateUpdated ?? null,
    url: `https://euvd.enisa.europa.eu/vulnerability/${id}`,
    description: entry.description,
    cvss: unlessEmpty(metricOfVector(entry.baseScore, entry.baseScoreVector, by)),
    report: at
      ? {
          kind: 'exploited',
          at,
          title: id,
          sentence: `ENISA lists ${cveId} as exploited since ${utcDay(new Date(at))}.`,
        }
      : undefined,
  }));
  return { id, claims };
}
