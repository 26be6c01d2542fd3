import { z } from 'zod';
import { REPORT_SECTIONS } from '../domain/report';
import { TIERS, TOOLS } from '../domain/vocabulary';
import { day, id, instant, orgParams, pageOf, pageQuery } from './common';
import { cve } from './cves';
import { getFleet } from './fleet';
import { route } from './route';

const DAY_RULE = 'must be a date written YYYY-MM-DD';

/** A day in the organization's time zone. An instant stands for the day on which it falls there. */
const rangeDay = z
  .string(DAY_RULE)
  .trim()
  .pipe(z.union([day, z.iso.datetime({ offset: true, error: DAY_RULE })], DAY_RULE));

const range = z.object({ rangeFrom: rangeDay, rangeTo: rangeDay });
export type ReportRange = z.output<typeof range>;

const section = z.enum(REPORT_SECTIONS, `must be one of ${REPORT_SECTIONS.join(', ')}`);

const reportCve = cve.pick({
  id: true,
  title: true,
  score: true,
  cvss: true,
  epss: true,
  kev: true,
  isZeroDay: true,
  confidence: true,
  assetCount: true,
});
export type ReportCve = z.infer<typeof reportCve>;

/** The highest-scoring few of `total`, each with the day that put it in the list. */
const datedCves = z.object({ total: z.number(), items: z.array(reportCve.extend({ day })) });
export type DatedCves = z.infer<typeof datedCves>;

/** `movement` and `zeroDays` cover the range. The rest is as it stands at `generatedAt`. */
const reportFigures = z.object({
  orgName: z.string(),
  timeZone: z.string(),
  rangeFrom: day,
  rangeTo: day,
  generatedAt: instant,
  totalAssets: z.number(),
  /** CVEs that are "In Your Environment", and those of them on KEV. */
  matchedCves: z.number(),
  matchedKev: z.number(),
  /** What was not checked, in whole sentences. */
  gaps: z.array(z.string()),
  integrations: z.array(
    z.object({
      tool: z.enum(TOOLS),
      state: z.enum(['current', 'stale', 'failing', 'disabled', 'not_synced', 'not_connected']),
      lastSyncAt: instant.nullable(),
    }),
  ),
  /** Unresolved findings, accepted ones included. */
  tiers: z.record(z.enum(TIERS), z.number()),
  topCves: z.object({ scope: z.enum(['organization', 'public']), items: z.array(reportCve) }),
  movement: z.object({
    firstSeen: z.number(),
    fixed: z.number(),
    byHand: z.number(),
    outOfScope: z.number(),
  }),
  /** Matched CVEs past their KEV due date. */
  overdueKev: datedCves,
  /** Matched zero-days that are current or date from the range; `reported` counts all of the range. */
  zeroDays: datedCves.extend({ reported: z.number() }),
  fleet: getFleet.reply.omit({ trend: true, byPlatform: true, bySensorVersion: true }),
});
export type ReportFigures = z.infer<typeof reportFigures>;

const reports = { access: 'director', params: orgParams } as const;

export const previewReport = route({
  ...reports,
  method: 'GET',
  path: '/orgs/:id/reports/preview',
  summary: 'The figures from which a report is made',
  query: range,
  reply: reportFigures,
});

export const exportReport = route({
  ...reports,
  method: 'POST',
  path: '/orgs/:id/reports',
  summary: 'The leadership report as a PDF. Without `sections` it has all of them',
  body: range.extend({
    sections: z
      .array(section)
      .min(1, 'must name at least one section')
      .default([...REPORT_SECTIONS]),
  }),
  produces: 'application/pdf',
});

const report = z.object({
  id,
  /** The user's id. */
  createdBy: id,
  rangeFrom: day,
  rangeTo: day,
  sections: z.array(section),
  createdAt: instant,
});
export type Report = z.infer<typeof report>;

export const listReports = route({
  ...reports,
  method: 'GET',
  path: '/orgs/:id/reports',
  summary: 'The reports that were exported, latest first. Their files are not kept',
  query: pageQuery,
  reply: pageOf(report),
});
