import { z } from 'zod';
import { GROUPS } from '../domain/groups';
import { MATURITIES } from '../domain/vocabulary';
import { day, instant, orgParams, pageOf, pageQuery } from './common';
import { route } from './route';
import { sourceId, sourceStatus } from './sources';

/** A CVE as one organization sees it. A null `cvss` or `epss` is shown as "pending". */
export const cve = z.object({
  id: z.string(),
  title: z.string(),
  /** Cut short in lists. */
  description: z.string(),
  cvss: z.number().nullable(),
  cvssVector: z.string().nullable(),
  epss: z.number().nullable(),
  epssPercentile: z.number().nullable(),
  kev: z.boolean(),
  kevDateAdded: day.nullable(),
  publishedAt: instant.nullable(),
  products: z.array(z.string()),
  /** In lists, the first link of each source. */
  sources: z.array(z.object({ name: z.string(), url: z.string() })),
  isZeroDay: z.boolean(),
  /** A zero-day within 30 days of the first evidence of attacks. */
  isCurrentZeroDay: z.boolean(),
  exploitMaturity: z.enum(MATURITIES),
  score: z.number(),
  inEnvironment: z.boolean(),
  confidence: z.enum(['confirmed', 'likely', 'unverified']).nullable(),
  assetCount: z.number(),
  /** The latest of: published, added to KEV, first reported exploited. */
  activityAt: instant,
  /** When that activity reached the feed. The CVE is new if this is after the last visit's `asOf`. */
  noticedAt: instant,
});
export type Cve = z.infer<typeof cve>;

const DAYS_RULE = 'must be a whole number from 1 to 3650, or left out for all time';
const days = z.coerce
  .number<number>(DAYS_RULE)
  .int(DAYS_RULE)
  .min(1, DAYS_RULE)
  .max(3650, DAYS_RULE)
  .optional();

const group = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(GROUPS, `must be one of ${GROUPS.join(', ')}`));

export const listCves = route({
  method: 'GET',
  path: '/orgs/:id/cves',
  summary: 'The feed, highest score first',
  access: 'member',
  params: orgParams,
  /** `days` is ignored by `environment`, by a search, and when its window holds no CVE at all. */
  query: pageQuery.extend({
    group: group.default('all'),
    days,
    q: z.string().max(200, 'must have 200 characters or fewer').optional(),
  }),
  reply: pageOf(cve),
});

const feedSummary = z.object({
  /** The server's time. Keep it, to compare with `noticedAt` on the next visit. */
  asOf: instant,
  /** The window that the counts and the list use; null is all time. */
  days: z.number().nullable(),
  /** The window that was asked for held no CVE, so all time is shown. */
  fellBack: z.boolean(),
  counts: z.record(z.enum(GROUPS), z.number()),
  /** Current zero-days that match the organization, highest score first. */
  actNow: z.array(cve),
  /** Recent stories of exploited zero-days that name no CVE, newest first. */
  reportedWithoutCve: z.array(
    z.object({
      source: sourceId,
      sourceName: z.string(),
      url: z.string(),
      title: z.string(),
      sentence: z.string(),
      publishedAt: instant,
    }),
  ),
  /** The latest complete read of NVD, KEV or EPSS. */
  updatedAt: instant.nullable(),
  /** Set until NVD, KEV and EPSS have each been read once, unless those left are failing. */
  loading: z.object({ label: z.string(), done: z.number() }).nullable(),
  /** Those of NVD, KEV and EPSS that are stale or failing. */
  warnings: z.array(sourceStatus),
});
export type FeedSummary = z.infer<typeof feedSummary>;

export const getFeedSummary = route({
  method: 'GET',
  path: '/orgs/:id/feed',
  summary: 'What surrounds the feed: counts, urgent CVEs and the state of its sources',
  access: 'member',
  params: orgParams,
  query: z.object({ days }),
  reply: feedSummary,
});
