import { z } from 'zod';
import type { UpstreamError } from '../../net/upstream-error';
import type { ObservedAsset, ObservedPage } from '../connector';
import { identifier, instant, lenient, readRecords, text } from '../records';
import { CursorExpired, type Call, type FalconApi, type FalconModule } from './api';
import { endedEarly } from './paging';
import { operatingSystem } from './platform';

const SCOPE = 'Hosts';
const IDS_PER_PAGE = 5000;
const HOSTS_PER_PAGE = 1000;
const SCROLL_TRIES = 3;

const device = z.object({
  device_id: identifier,
  hostname: text,
  platform_name: text,
  os_version: text,
  kernel_version: text,
  product_type_desc: text,
  last_seen: lenient(instant),
  agent_version: text,
  status: text,
  reduced_functionality_mode: text,
});

function toAsset(host: z.output<typeof device>): ObservedAsset {
  return {
    externalId: host.device_id,
    name: host.hostname || host.device_id,
    type: 'host',
    host: {
      platform: host.platform_name || null,
      osVersion: host.os_version || null,
      role: host.product_type_desc || null,
      lastSeen: host.last_seen ?? null,
      sensorVersion: host.agent_version || null,
      // A pending order has not reached the host, which is still as it was.
      contained: host.status === 'contained' || host.status === 'lift_containment_pending',
      reducedFunctionality: host.reduced_functionality_mode?.toLowerCase() === 'yes',
    },
    software: operatingSystem(host),
  };
}

const scrollCall = (limit: number, offset?: string): Call => ({
  scope: SCOPE,
  path: '/devices/queries/devices-scroll/v1',
  query: { limit, offset },
});

async function scroll(api: FalconApi): Promise<{ ids: string[]; total: number }> {
  const ids = new Set<string>();
  let total: number | undefined;
  for (let offset: string | undefined; ;) {
    const page = await api.call(scrollCall(IDS_PER_PAGE, offset));
    const before = ids.size;
    for (const id of page.resources) if (typeof id === 'string') ids.add(id);
    total ??= page.total;
    offset = page.offset;
    if (!offset || ids.size === before) return { ids: [...ids], total: total ?? ids.size };
  }
}

/** The scroll moves on at Falcon's end, so a retry after a lost reply skips a page: count them. */
async function allHostIds(api: FalconApi): Promise<string[]> {
  let failure: UpstreamError | undefined;
  for (let attempt = 0; attempt < SCROLL_TRIES; attempt++) {
    try {
      const { ids, total } = await scroll(api);
      if (ids.length < total) failure = endedEarly(SCOPE, ids.length, total);
      // An earlier try showed that there are hosts, so an empty list is not believed after it.
      else if (ids.length > 0 || !failure) return ids;
    } catch (error) {
      if (!(error instanceof CursorExpired)) throw error;
      failure = error;
    }
  }
  throw failure;
}

async function* readHosts(api: FalconApi): AsyncGenerator<ObservedPage> {
  const all = await allHostIds(api);
  for (let start = 0; start < all.length; start += HOSTS_PER_PAGE) {
    const ids = all.slice(start, start + HOSTS_PER_PAGE);
    const { resources } = await api.call({
      scope: SCOPE,
      path: '/devices/entities/devices/v2',
      body: { ids },
      allowMissing: true,
    });
    const { items, rejected } = readRecords(resources, device, 'device_id');
    const answered = new Set([
      ...items.map((host) => host.device_id),
      ...rejected.map(({ ref }) => ref),
    ]);
    for (const ref of ids) {
      if (!answered.has(ref))
        rejected.push({ ref, reason: 'listed, but its details did not come' });
    }
    yield { assets: items.map(toAsset), rejected, total: all.length };
  }
}

export function hosts(api: FalconApi): FalconModule {
  return {
    id: 'hosts',
    label: 'Hosts',
    provides: 'assets',
    incremental: false,
    probe: () => api.call(scrollCall(1)),
    read: () => readHosts(api),
  };
}
