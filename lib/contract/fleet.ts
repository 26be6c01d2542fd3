import { z } from 'zod';
import { HOST_STATES, LIVENESS } from '../domain/fleet';
import { day, id, instant, orgParams, pageOf, pageQuery } from './common';
import { route } from './route';

/** `online`, `recentlyOffline` and `stale` add up to `total`; the others may overlap them. */
const fleetCounts = z.object({
  total: z.number(),
  online: z.number(),
  recentlyOffline: z.number(),
  stale: z.number(),
  outdated: z.number(),
  contained: z.number(),
  reducedFunctionality: z.number(),
});
export type FleetCounts = z.infer<typeof fleetCounts>;

const fleet = fleetCounts.extend({
  /** Null, with every count 0, until hosts have been read. */
  takenAt: instant.nullable(),
  /** Whether the latest read of the hosts failed or is overdue. */
  outOfDate: z.boolean(),
  /** Sensors were compared with the fleet's newest, because the vendor's builds cannot be read. */
  outdatedIsEstimate: z.boolean(),
  /** One for each of the last 30 days that has a snapshot, oldest first. */
  trend: z.array(fleetCounts.extend({ day })),
  byPlatform: z.array(fleetCounts.extend({ platform: z.string() })),
  bySensorVersion: z.array(
    z.object({
      platform: z.string(),
      version: z.string(),
      total: z.number(),
      outdated: z.boolean(),
    }),
  ),
});
export type Fleet = z.infer<typeof fleet>;

export const host = z.object({
  /** The asset's id: `assetId` in the findings list gives its findings. */
  id,
  name: z.string(),
  platform: z.string().nullable(),
  osVersion: z.string().nullable(),
  role: z.string().nullable(),
  lastSeen: instant.nullable(),
  sensorVersion: z.string().nullable(),
  /** Null for a host that has left the fleet. */
  liveness: z.enum(LIVENESS).nullable(),
  outdated: z.boolean(),
  contained: z.boolean(),
  reducedFunctionality: z.boolean(),
});
export type Host = z.infer<typeof host>;

export const getFleet = route({
  method: 'GET',
  path: '/orgs/:id/fleet',
  summary: 'Fleet health: counts, trend and splits',
  access: 'member',
  params: orgParams,
  reply: fleet,
});

export const listHosts = route({
  method: 'GET',
  path: '/orgs/:id/fleet/hosts',
  summary: 'The hosts behind a fleet count, by name',
  access: 'member',
  params: orgParams,
  query: pageQuery.extend({
    state: z.enum(HOST_STATES, `must be one of ${HOST_STATES.join(', ')}`).optional(),
    platform: z.string().max(200).optional(),
    sensorVersion: z.string().max(200).optional(),
    q: z.string().max(200).optional(),
  }),
  reply: pageOf(host),
});

export const getHost = route({
  method: 'GET',
  path: '/orgs/:id/fleet/hosts/:assetId',
  summary: 'One host',
  access: 'member',
  params: orgParams.extend({ assetId: id }),
  reply: host,
});
