import { sql } from 'kysely';
import { z } from 'zod';
import { id, type Page } from '@/lib/contract/common';
import type { Fleet, Host, listHosts } from '@/lib/contract/fleet';
import type { Parsed } from '@/lib/contract/route';
import { UNKNOWN } from '@/lib/domain/fleet';
import { DAY, shift, utcDay } from '@/lib/domain/time';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { searchable } from '../findings/sql';
import { connectedTools, isStale } from '../integrations/state';
import { countHosts } from './snapshot';

const TREND_DAYS = 30;
const NO_FLEET: Fleet = {
  ...countHosts([]),
  takenAt: null,
  outOfDate: false,
  outdatedIsEstimate: false,
  trend: [],
  byPlatform: [],
  bySensorVersion: [],
};

export async function readFleet(tx: OrgTx, now: Date): Promise<Fleet> {
  const tool = (await connectedTools(tx)).get('endpoint');
  const listing = tool?.modules.find(({ provides }) => provides === 'assets');
  const snapshots = tx.db.selectFrom('fleet_snapshots').where('org_id', '=', tx.orgId);
  const latest = await snapshots.selectAll().orderBy('day', 'desc').limit(1).executeTakeFirst();
  const outOfDate = listing !== undefined && isStale(tool, listing.module, now);
  if (!listing?.read_at || !latest) return { ...NO_FLEET, outOfDate };

  const trend = await snapshots
    .select(['day', 'counts'])
    .where('day', '>', utcDay(shift(now, -TREND_DAYS * DAY)))
    .orderBy('day')
    .execute();
  return {
    ...latest.counts,
    ...latest.splits,
    takenAt: latest.taken_at.toISOString(),
    outOfDate,
    trend: trend.map(({ day, counts }) => ({ day, ...counts })),
  };
}

function hostsOf(tx: OrgTx) {
  return tx.db
    .selectFrom('assets')
    .select(['id', 'name', 'platform', 'os_version as osVersion', 'role', 'last_seen as lastSeen'])
    .select(['sensor_version as sensorVersion', 'liveness', 'outdated', 'contained'])
    .select('reduced_functionality as reducedFunctionality')
    .where('org_id', '=', tx.orgId)
    .where('tool', '=', 'endpoint');
}

function toHost(row: Omit<Host, 'lastSeen'> & { lastSeen: Date | null }): Host {
  return { ...row, lastSeen: row.lastSeen?.toISOString() ?? null };
}

export async function readHost(tx: OrgTx, assetId: string): Promise<Host | null> {
  const row = await hostsOf(tx).where('id', '=', assetId).executeTakeFirst();
  return row ? toHost(row) : null;
}

/** A name can be longer than a cursor, so the cursor holds the host's id alone. */
export async function readHosts(
  tx: OrgTx,
  { cursor, limit, state, platform, sensorVersion, q }: Parsed<typeof listHosts, 'query'>,
): Promise<Page<Host>> {
  const after = readCursor(cursor, z.tuple([id]))?.[0];
  const is = (column: string, value: string) =>
    sql<boolean>`coalesce(${sql.id(column)}, ${UNKNOWN}) = ${value.replaceAll('\0', '')}`;

  let query = hostsOf(tx).where('liveness', 'is not', null);
  if (state === 'outdated' || state === 'contained' || state === 'reduced_functionality')
    query = query.where(state, '=', true);
  else if (state) query = query.where('liveness', '=', state);
  if (platform) query = query.where(is('platform', platform));
  if (sensorVersion) query = query.where(is('sensor_version', sensorVersion));
  if (q) query = query.where(sql<boolean>`strpos(search, ${searchable(q)}) > 0`);
  if (after) {
    const name = sql`(select name from assets where org_id = ${tx.orgId} and id = ${after})`;
    query = query.where(sql<boolean>`(name, id) > (${name}, ${after})`);
  }
  const rows = await query
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.id], toHost);
}
