import { z } from 'zod';
import { ASSET_TYPES, CONFIDENCES, TOOLS } from '../domain/vocabulary';
import { cveId, instant, orgParams, pageOf, pageQuery } from './common';
import { route } from './route';

const cveParams = orgParams.extend({ cveId });
const confidence = z.enum(CONFIDENCES);

const matchedAsset = z.object({
  assetId: z.string(),
  assetName: z.string(),
  assetType: z.enum(ASSET_TYPES),
  tool: z.enum(TOOLS),
  confidence,
  /** Such as "Google Chrome 115.0.5790.170 is below 116.0.5845.187". */
  reason: z.string(),
});
export type MatchedAsset = z.infer<typeof matchedAsset>;

export const listCveAssets = route({
  method: 'GET',
  path: '/orgs/:id/cves/:cveId/assets',
  summary: 'The assets that match a CVE, strongest evidence first',
  access: 'member',
  params: cveParams,
  query: pageQuery,
  reply: pageOf(matchedAsset),
});

/** Something that a tool could not tell us. */
const coverageGap = z.object({
  tool: z.enum(TOOLS),
  kind: z.enum([
    'not_connected',
    'not_synced',
    'out_of_scope',
    'denied',
    'stale',
    'no_inventory',
    'partial',
  ]),
  /** A whole sentence, such as "Endpoints were not checked for this CVE: … is not connected." */
  message: z.string(),
});
export type CoverageGap = z.infer<typeof coverageGap>;

export const verdict = z.object({
  /**
   * `matched` carries the badge. `possible` has only weaker evidence. `checking` is not worked out
   * yet, so ask again shortly. `not_checked` means that no asset was checked for this CVE.
   */
  state: z.enum(['matched', 'possible', 'checking', 'no_match', 'not_checked', 'rejected']),
  /** Such as "In Your Environment · 14 assets" or "No match in 1,204 assets". */
  headline: z.string(),
  /** The strongest evidence; null when no asset matches. */
  confidence: confidence.nullable(),
  /** Assets that earn the badge. */
  assetCount: z.number(),
  /** Further assets with only `possible` evidence. */
  possibleCount: z.number(),
  /** Assets that were checked for this CVE. */
  checkedAssets: z.number(),
  /** The age of the oldest data behind `checkedAssets`. */
  checkedAt: instant.nullable(),
  gaps: z.array(coverageGap),
});
export type Verdict = z.infer<typeof verdict>;

export const getVerdict = route({
  method: 'GET',
  path: '/orgs/:id/cves/:cveId/verdict',
  summary: 'Whether a CVE touches the organization, and what was not checked',
  access: 'member',
  params: cveParams,
  reply: verdict,
});

export const IMPACT_ASSETS_SHOWN = 5;

const impactItem = z.object({
  cveId: z.string(),
  title: z.string(),
  /** With the environment's 10 points. */
  score: z.number(),
  kev: z.boolean(),
  isZeroDay: z.boolean(),
  /** A zero-day first exploited within the last 30 days. */
  current: z.boolean(),
  confidence: confidence.exclude(['possible']),
  assetCount: z.number(),
  /** The first few; `listCveAssets` pages through all of them. */
  assets: z.array(matchedAsset),
});
export type ImpactItem = z.infer<typeof impactItem>;

export const listImpact = route({
  method: 'GET',
  path: '/orgs/:id/impact',
  summary: 'Zero-days and KEV CVEs that match assets: current zero-days first, then by score',
  access: 'member',
  params: orgParams,
  query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(20) }),
  reply: pageOf(impactItem),
});

const impactSummary = z.object({
  /** Matched zero-days and KEV CVEs. */
  cves: z.number(),
  currentZeroDays: z.number(),
  /** One row for each tool, connected or not. `matches` counts pairs of a CVE and an asset. */
  byTool: z.array(
    z.object({
      tool: z.enum(TOOLS),
      connected: z.boolean(),
      cves: z.number(),
      matches: z.number(),
    }),
  ),
  /** True while new CVEs or software are still being compared. */
  checking: z.boolean(),
  /** When the assets were last compared with the CVEs; null before the first time. */
  checkedAt: instant.nullable(),
  totalAssets: z.number(),
  /** Assets with no list of installed software, which only a tool's own findings can match. */
  assetsWithoutInventory: z.number(),
  gaps: z.array(coverageGap),
});
export type ImpactSummary = z.infer<typeof impactSummary>;

export const getImpactSummary = route({
  method: 'GET',
  path: '/orgs/:id/impact/summary',
  summary: 'Totals for each tool, the last check and what it could not cover',
  access: 'member',
  params: orgParams,
  reply: impactSummary,
});
