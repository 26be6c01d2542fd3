import { sql } from 'kysely';
import { ASSIGNABLE_ROLES } from '@/lib/domain/roles';
import { pollNow } from '@/services/server/features/intel/poll';
import type { ApiClient } from '../support/api';
import { addMember } from '../support/members';
import { startServer, type TestServer, type TestServerOptions } from '../support/server';
import type { Area, Call, Row, Tenant } from './area';
import { area as account } from './routes/account';
import { area as documents } from './routes/documents';
import { area as findings } from './routes/findings';
import { area as impact } from './routes/impact';
import { area as intel } from './routes/intel';
import { area as orgs } from './routes/orgs';

const AREAS: Area[] = [account, documents, findings, impact, intel, orgs].toSorted(
  (a, b) => (a.order ?? 1) - (b.order ?? 1),
);

/** Every row of the route table, by method and path. */
export const ROWS: [string, Row][] = AREAS.flatMap(({ routes }) => Object.entries(routes));
export const ORG_ROWS = ROWS.filter(([route]) => route.includes('/orgs/:id'));

/** A server that has read a small world of CVEs. */
export async function startWithCves(env?: TestServerOptions['env']) {
  const fleet = { hosts: 12, findings: 40, programsPerHost: 1, detections: 2 };
  const server = await startServer({
    env,
    standIn: { cves: 40, falcon: { tenants: [fleet, fleet] } },
  });
  await pollNow(server.ctx, ['nvd', 'kev', 'epss', 'bleepingcomputer']);
  await server.settle();
  return server;
}

/** An empty organization with one member in each role. `people` names them, if not the marker. */
export async function createTenant(
  server: TestServer,
  marker: string,
  account: number,
  people = marker,
) {
  const org = await server.createOrg(`owner@${people}.dev`, { name: `The ${marker} company` });
  const members = { owner: org.owner } as Record<string, ApiClient>;
  for (const role of ASSIGNABLE_ROLES)
    members[role] = await addMember(server, org, `${role}@${people}.dev`, role);
  return { ...org, marker, account, ids: {}, members };
}

export async function fill<T extends Tenant>(server: TestServer, tenant: T) {
  for (const area of AREAS) {
    await area.fill?.(tenant, server);
    await server.settle();
  }
  return tenant;
}

export function plant(server: TestServer, { id }: Tenant) {
  return server.ctx.db.withOrg(id, async (tx) => {
    for (const statement of AREAS.flatMap((area) => area.plant ?? []))
      await sql.raw(statement).execute(tx.db);
  });
}

export async function observe(server: TestServer, tenant: Tenant, instant: Date) {
  const seen: unknown[] = [];
  for (const area of AREAS) seen.push(await area.observe?.(tenant, server, instant));
  return seen;
}

export async function callsOf(row: Row, tenant: Tenant, server: TestServer, caller = tenant.owner) {
  return (await row.calls?.(tenant, server, caller)) ?? [{}];
}

/** Sends a call under this organization's path. */
export function send(caller: ApiClient, route: string, { id }: { id: string }, call: Call) {
  const [method, pattern] = route.split(' ');
  const params = { id, ...call.params };
  const path = pattern.replace(/:(\w+)/g, (_, name) => {
    if (params[name] === undefined) throw new Error(`${route}: its row gives no ${name}`);
    return encodeURIComponent(params[name]);
  });
  return caller.call(method, `${path}?${new URLSearchParams(call.query)}`, call.body);
}

/** The routes that the server says it has, with the names of their query parameters. */
export async function documentedRoutes(server: TestServer) {
  const { paths } = await server.anonymous.get('/openapi.json');
  return new Map<string, string[]>(
    Object.entries<any>(paths).flatMap(([path, methods]) =>
      Object.entries<any>(methods).map(([method, { parameters = [] }]) => [
        `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
        parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
      ]),
    ),
  );
}
