import { HOUR } from '@/lib/domain/time';
import { Refusal } from '../vendors';
import type { World } from '../world';
import { parseFilter, type Wire } from './fql';
import type { Gateway } from './gateway';
import { sensorBuilds } from './hosts';
import { LISTS, type List, type Scope } from './lists';
import { stamp } from './records';
import type { Place } from './table';
import type { FalconTenant } from './tenant';

type Params = {
  filter?: string;
  sort?: string;
  limit?: string | number;
  after?: string;
  offset?: string;
  facet?: string | string[];
  platform?: string;
  ids?: unknown;
};
export type Answer = { resources: unknown[]; pagination?: Wire; errors?: Wire[] };
export type Endpoint = Pick<List, 'method' | 'path'> & {
  scope: Scope;
  answer(tenant: FalconTenant, params: Params): Answer;
};

type Shared = { world: World; gateway: Gateway; pageSize: number };

function limitOf({ limit = 100 }: Params, max: number): number {
  const size = Number(limit);
  if (Number.isInteger(size) && size >= 1 && size <= max) return size;
  throw new Refusal(400, `limit must be between 1 and ${max}`);
}

function listPage({ gateway, pageSize }: Shared, list: List, tenant: FalconTenant, params: Params) {
  const { filter, sort = `${list.sorts[0]}|asc`, after } = params;
  const limit = Math.min(limitOf(params, list.maxLimit), pageSize);
  const facets = [params.facet ?? []].flat();
  const sortBy = list.sorts.find((field) => sort === `${field}|asc`);
  if (!filter && list.needsFilter) throw new Refusal(400, 'filter is required');
  if (!sortBy) throw new Refusal(400, `Invalid sort: ${sort}`);
  if (facets.some((facet) => !list.facets.includes(facet))) throw new Refusal(400, 'Invalid facet');

  const query = [tenant.connection.credentials.clientId, list.path, filter, sort].join(' ');
  const place = after ? gateway.resume<Place | undefined>(after, query) : undefined;
  const { fleet } = tenant;
  const { rows, total, next } = list.table(fleet).select({
    filter: filter ? parseFilter(filter, list.fields) : () => true,
    sortBy,
    limit: after && !place ? 0 : limit,
    after: place,
  });
  // Falcon's last page may carry a cursor or not. Here it does when the list took several pages.
  const hasCursor = rows.length > 0 && (next || after);
  return {
    resources: rows.map((row) => list.write(row, fleet.hosts[row.host]?.record, facets)),
    pagination: {
      limit,
      total,
      after: hasCursor ? gateway.cursors.issue({ query, state: next }) : '',
    },
  };
}

/** The scroll keeps its place at this end, and answers every page with the same token. */
function scrollPage({ gateway, pageSize }: Shared, tenant: FalconTenant, params: Params): Answer {
  const limit = Math.min(limitOf(params, 10_000), pageSize);
  const query = `${tenant.connection.credentials.clientId} scroll`;
  const state = params.offset
    ? gateway.resume<{ ids: string[]; read: number }>(params.offset, query)
    : { ids: tenant.fleet.hosts.flatMap((host) => host?.record.device_id ?? []), read: 0 };
  const resources = state.ids.slice(state.read, (state.read += limit));
  if (resources.length === 0) return { resources, pagination: { total: 0, offset: '' } };
  const offset = gateway.cursors.issue({ query, state }, params.offset);
  return { resources, pagination: { total: state.ids.length, offset } };
}

function devices({ world }: Shared, tenant: FalconTenant, { ids }: Params): Answer {
  if (!Array.isArray(ids) || ids.length === 0 || ids.length > 5000) {
    throw new Refusal(400, 'ids must hold 1 to 5000 values');
  }
  const missing = new Set(ids);
  const hour = Math.floor(world.now().getTime() / HOUR) * HOUR;
  const resources = tenant.fleet.hosts.flatMap((host) =>
    host && missing.delete(host.record.device_id)
      ? { last_seen: stamp(new Date(hour - (host.silentMs ?? 0))), ...host.record }
      : [],
  );
  return {
    resources,
    errors: [...missing].map((id) => ({ code: 404, message: `${id} not found` })),
  };
}

function builds({ platform = '' }: Params): Answer {
  if (['windows', 'mac', 'linux'].includes(platform)) return { resources: sensorBuilds(platform) };
  throw new Refusal(400, 'Invalid platform');
}

export function endpoints(shared: Shared): Endpoint[] {
  return [
    ...LISTS.map((list): Endpoint => ({
      ...list,
      answer: (tenant, params) => listPage(shared, list, tenant, params),
    })),
    {
      method: 'GET',
      path: '/devices/queries/devices-scroll/v1',
      scope: 'Hosts',
      answer: (tenant, params) => scrollPage(shared, tenant, params),
    },
    {
      method: 'POST',
      path: '/devices/entities/devices/v2',
      scope: 'Hosts',
      answer: (tenant, params) => devices(shared, tenant, params),
    },
    {
      method: 'GET',
      path: '/policy/combined/sensor-update-builds/v1',
      scope: 'Sensor update policies',
      answer: (_, params) => builds(params),
    },
  ];
}
