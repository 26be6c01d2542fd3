import { sql } from 'kysely';
import type { FleetCounts } from '@/lib/contract/fleet';
import { livenessOf, sensorRule, UNKNOWN, type Liveness } from '@/lib/domain/fleet';
import { utcDay } from '@/lib/domain/time';
import type { OrgTx } from '../../db/database';
import { insertRows, updateRows } from '../findings/sql';
import { connectedTools } from '../integrations/state';
import { chunksOf } from '../sync/chunks';
import type { Run } from '../sync/run-context';

type JudgedHost = {
  platform: string;
  version: string;
  liveness: Liveness;
  outdated: boolean;
  contained: boolean;
  reduced_functionality: boolean;
};

export function countHosts(hosts: JudgedHost[]): FleetCounts {
  const count = (test: (host: JudgedHost) => boolean) => hosts.filter(test).length;
  return {
    total: hosts.length,
    online: count(({ liveness }) => liveness === 'online'),
    recentlyOffline: count(({ liveness }) => liveness === 'recently_offline'),
    stale: count(({ liveness }) => liveness === 'stale'),
    outdated: count((host) => host.outdated),
    contained: count((host) => host.contained),
    reducedFunctionality: count((host) => host.reduced_functionality),
  };
}

/** The largest group first. */
function groupsOf(hosts: JudgedHost[], keyOf: (host: JudgedHost) => string) {
  const groups = new Map<string, [JudgedHost, ...JudgedHost[]]>();
  for (const host of hosts) {
    if (!groups.get(keyOf(host))?.push(host)) groups.set(keyOf(host), [host]);
  }
  return [...groups]
    .sort(([a, first], [b, second]) => second.length - first.length || a.localeCompare(b))
    .map(([, group]) => group);
}

/** Null when the hosts could not be read: their last-seen times would make them all look silent. */
async function readFleet(tx: OrgTx) {
  const modules = (await connectedTools(tx)).get('endpoint')?.modules ?? [];
  const [listing, building] = ['assets', 'sensorBuilds'].map((kind) =>
    modules.find(({ provides }) => provides === kind),
  );
  if (listing?.status !== 'ok' || !listing.read_at || listing.empty_since) return null;
  const hosts = await tx.db
    .selectFrom('assets')
    .select(['id', 'platform', 'sensor_version as version', 'last_seen', 'liveness', 'outdated'])
    .select(['contained', 'reduced_functionality'])
    .where((eb) => eb.and({ org_id: tx.orgId, tool: 'endpoint', listed: true }))
    .where('retired_at', 'is', null)
    .execute();
  const known = await tx.db
    .selectFrom('sensor_builds')
    .select('builds')
    .where('org_id', '=', tx.orgId)
    .executeTakeFirst();
  const builds = building?.status === 'unavailable' ? [] : (known?.builds ?? []);
  return { hosts, builds, takenAt: listing.read_at };
}

/** Judges every host and stores the verdict with it, so that a count and its list always agree. */
export async function snapshotFleet(run: Run): Promise<void> {
  const fleet = await run.write(readFleet);
  if (!fleet) return;
  const { takenAt } = fleet;
  const rule = sensorRule(fleet.builds, fleet.hosts);
  const hosts = fleet.hosts.map((host) => ({
    id: host.id,
    before: host,
    contained: host.contained,
    reduced_functionality: host.reduced_functionality,
    platform: host.platform ?? UNKNOWN,
    version: host.version ?? UNKNOWN,
    liveness: livenessOf(host.last_seen, takenAt),
    outdated: rule.isOutdated(host),
  }));

  const changed = hosts.flatMap(({ id, liveness, outdated, before }) =>
    liveness === before.liveness && outdated === before.outdated ? [] : { id, liveness, outdated },
  );
  for (const chunk of chunksOf(changed, run.batchSize))
    await run.write((tx) => updateRows(tx, 'assets', chunk));

  const splits = {
    outdatedIsEstimate: rule.isEstimate,
    byPlatform: groupsOf(hosts, (host) => host.platform).map((group) => ({
      platform: group[0].platform,
      ...countHosts(group),
    })),
    bySensorVersion: groupsOf(hosts, (host) => `${host.platform} ${host.version}`).map((group) => {
      const { platform, version, outdated } = group[0];
      return { platform, version, outdated, total: group.length };
    }),
  };
  await run.write((tx) =>
    insertRows(
      tx,
      'fleet_snapshots',
      [{ day: utcDay(takenAt), taken_at: takenAt, counts: countHosts(hosts), splits }],
      sql`on conflict (org_id, day) do update
        set taken_at = excluded.taken_at, counts = excluded.counts, splits = excluded.splits`,
    ),
  );
}
