import { z } from 'zod';
import { CAUSES, RESOLUTIONS } from '../domain/finding-lifecycle';
import {
  ASSET_TYPES,
  FINDING_KINDS,
  FINDING_STATUSES,
  MATURITIES,
  SEVERITIES,
  TIERS,
  TOOLS,
} from '../domain/vocabulary';
import { commaList, day, id, instant, orgParams, pageOf, pageQuery } from './common';
import { host } from './fleet';
import { tool } from './integrations';
import { route } from './route';

const MAX_NOTE_LENGTH = 1000;

const status = z.enum(FINDING_STATUSES, `must be one of ${FINDING_STATUSES.join(', ')}`);
const groupKey = z.string().regex(/^[\w-]{1,60}$/, 'is not the key of a group');

/** Shared by the list, counts, groups, CSV and a group's status change. Parts combine with AND. */
const findingFilter = z.object({
  tool: commaList(TOOLS).optional(),
  tier: commaList(TIERS).optional(),
  severity: commaList(SEVERITIES).optional(),
  maturity: commaList(MATURITIES).optional(),
  /** Without it: all but resolved. */
  status: commaList(FINDING_STATUSES).optional(),
  kind: commaList(FINDING_KINDS).optional(),
  /** Part of an asset's name, a title or a CVE id. */
  q: z.string().max(200).optional(),
  assetId: id.optional(),
  /** A group's `key`. */
  group: groupKey.optional(),
  /** A tool's default view applies when no tier, severity or maturity is given. */
  defaults: z.enum(['on', 'off'], 'must be on or off').optional(),
});
export type FindingFilter = z.output<typeof findingFilter>;

const rated = z.object({
  tool,
  kind: z.enum(FINDING_KINDS),
  title: z.string(),
  /** The worst of its CVEs. */
  cveId: z.string().nullable(),
  tier: z.enum(TIERS),
  score: z.number(),
  severity: z.enum(SEVERITIES),
  exploitMaturity: z.enum(MATURITIES),
  kev: z.boolean(),
  /** Earns the "Exploited" mark, whatever the tier. */
  exploited: z.boolean(),
  stale: z.boolean(),
});
export type Rated = z.infer<typeof rated>;

const finding = rated.extend({
  id,
  orgId: id,
  externalId: z.string(),
  assetId: id,
  assetName: z.string(),
  assetType: z.enum(ASSET_TYPES),
  status,
  resolution: z.enum(RESOLUTIONS).nullable(),
  firstSeen: instant,
  lastSeen: instant,
});
export type Finding = z.infer<typeof finding>;

const findingDetail = finding.extend({
  cveIds: z.array(z.string()),
  /** Such as "P0: on KEV, critical, confirmed on this host". */
  reason: z.string(),
  kevDueDate: day.nullable(),
  resolvedAt: instant.nullable(),
  /** False once the tool has closed it. */
  canSetStatus: z.boolean(),
  host: host.nullable(),
  /** The vendor's own words. */
  details: z
    .object({
      description: z.string(),
      product: z.string(),
      fix: z.string(),
      fixUrl: z.string(),
      consoleUrl: z.string(),
      tactic: z.string(),
      technique: z.string(),
      outcome: z.string(),
      exposure: z.string(),
      criticality: z.string(),
    })
    .partial(),
  /** The latest 100 changes, newest first. `by` is null for the tool's; see `CAUSE_LABELS`. */
  history: z.array(
    z.object({
      at: instant,
      status,
      cause: z.enum(CAUSES),
      by: z.string().nullable(),
      note: z.string().nullable(),
    }),
  ),
});
export type FindingDetail = z.infer<typeof findingDetail>;

/** One tool's findings of one CVE or, with no CVE, of one title. It is rated as its worst. */
const findingGroup = rated.extend({
  key: z.string(),
  findingCount: z.number(),
  assetCount: z.number(),
  /** False when a search matches too many findings to count: show the counts as "12+". */
  exact: z.boolean(),
});
export type FindingGroup = z.infer<typeof findingGroup>;

const findingCounts = z.object({
  total: z.number(),
  /** Under every filter but the tier. */
  tiers: z.record(z.enum(TIERS), z.number()),
  /** Findings of the same tool, asset and group that the other filters and the default view hide. */
  hidden: z.number(),
  /** The default view, when it applies: a finding shows if it has any of these. */
  defaultView: z
    .object({ severities: z.array(z.enum(SEVERITIES)), maturities: z.array(z.enum(MATURITIES)) })
    .nullable(),
  /** False when a search matches too many findings to count: show "2,000+", and no `hidden`. */
  exact: z.boolean(),
});
export type FindingCounts = z.infer<typeof findingCounts>;

const statusChange = z.object({
  status,
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `must be at most ${MAX_NOTE_LENGTH} characters`)
    .nullish(),
});
export type StatusChange = z.output<typeof statusChange>;

const inOrg = { access: 'member', params: orgParams } as const;
const findingParams = orgParams.extend({ fid: id });
const pagedFilter = findingFilter.extend(pageQuery.shape);

export const listFindings = route({
  ...inOrg,
  method: 'GET',
  path: '/orgs/:id/findings',
  summary: 'Findings by tier, then score',
  query: pagedFilter,
  reply: pageOf(finding),
});

export const countFindings = route({
  ...inOrg,
  method: 'GET',
  path: '/orgs/:id/findings/counts',
  summary: 'How many findings the filters show, by tier, and how many they hide',
  query: findingFilter,
  reply: findingCounts,
});

export const listFindingGroups = route({
  ...inOrg,
  method: 'GET',
  path: '/orgs/:id/findings/groups',
  summary: 'Findings grouped by CVE, worst first',
  query: pagedFilter,
  reply: pageOf(findingGroup),
});

export const exportFindings = route({
  ...inOrg,
  method: 'GET',
  path: '/orgs/:id/findings/export',
  summary: 'The filtered list as CSV',
  query: findingFilter,
  produces: 'text/csv; charset=utf-8',
});

export const getFinding = route({
  method: 'GET',
  path: '/orgs/:id/findings/:fid',
  summary: 'One finding, with the reason for its tier and its history',
  access: 'member',
  params: findingParams,
  reply: findingDetail,
});

export const setFindingStatus = route({
  method: 'PATCH',
  path: '/orgs/:id/findings/:fid',
  summary: "Set a finding's status",
  access: 'member',
  params: findingParams,
  body: statusChange,
  reply: findingDetail,
});

export const setGroupStatus = route({
  method: 'PATCH',
  path: '/orgs/:id/findings/groups/:key',
  summary: "Set the status of a group's findings that match the filters",
  access: 'member',
  params: orgParams.extend({ key: groupKey }),
  query: findingFilter.omit({ group: true }),
  body: statusChange,
  reply: z.object({ changed: z.number() }),
});
