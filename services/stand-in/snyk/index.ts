import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal, tenantAt, tenantSpecs } from '../vendors';
import type { World } from '../world';
import { SnykTenant, type Resource, type SnykSpec } from './tenant';

export type SnykOptions = {
  corpus?: string;
  /** Changes the two organizations, by place, and adds more. */
  tenants?: Partial<SnykSpec>[];
  /** The most records in a page, so that a short list takes several. */
  pageSize?: number;
};
export type SnykControls = { tenant(index?: number): SnykTenant };

const API_HOSTS = {
  'us-01': 'api.snyk.io',
  'us-02': 'api.us.snyk.io',
  'eu-01': 'api.eu.snyk.io',
  'au-01': 'api.au.snyk.io',
};
const TENANTS: [SnykSpec, SnykSpec] = [
  {
    region: 'us-01',
    repositories: [
      'acme/storefront',
      'acme/payments-api',
      'acme/billing-jobs',
      'acme/admin-portal',
    ],
    issues: 24,
  },
  { region: 'eu-01', repositories: ['freight/route-planner', 'freight/driver-app'], issues: 11 },
];
const PARAMETERS = {
  projects: ['version', 'limit', 'starting_after', 'expand'],
  issues: ['version', 'limit', 'starting_after'],
};
const JSON_API = 'application/vnd.api+json';

type List = keyof typeof PARAMETERS;
type Route = { Params: { orgId: string }; Querystring: Record<string, string | undefined> };

function checkQuery(list: List, query: Route['Querystring']): void {
  const unknown = Object.keys(query).find((name) => !PARAMETERS[list].includes(name));
  if (unknown) throw new Refusal(400, `Unknown query parameter "${unknown}"`);
  if (!/^\d{4}-\d\d-\d\d$/.test(query.version ?? '')) throw new Refusal(400, 'version is required');
  if (!/^(10|[1-9])0$/.test(query.limit ?? '10')) {
    throw new Refusal(400, 'limit must be a multiple of 10, from 10 to 100');
  }
}

/** A target's name comes only when it is asked for. */
function withoutTargetName(project: Resource): Resource {
  const { id, type } = (project.relationships as { target: { data: Resource } }).target.data;
  return { ...project, relationships: { target: { data: { id, type } } } };
}

export function registerSnyk(
  app: FastifyInstance,
  world: World,
  { corpus, tenants: given, pageSize = Infinity }: SnykOptions,
): SnykControls {
  let made: SnykTenant[] | undefined;
  const tenants = () =>
    (made ??= tenantSpecs(TENANTS, given).map(
      (spec, index) => new SnykTenant(world, index, spec, corpus),
    ));

  function answer(region: string, list: List, { headers, params, query }: FastifyRequest<Route>) {
    const tenant = tenants().find(
      ({ connection }) =>
        connection.region === region &&
        headers.authorization === `token ${connection.credentials.token}`,
    );
    if (!tenant) throw new Refusal(401, 'Unauthorized');
    if (!/^[\da-f-]{36}$/.test(params.orgId)) throw new Refusal(400, 'org_id is not a valid uuid');
    if (params.orgId !== tenant.connection.credentials.orgId) throw new Refusal(404, 'Not found');
    if (tenant.denied.has(list)) throw new Refusal(403, 'Forbidden');
    checkQuery(list, query);

    const [prefix, after = ''] = query.starting_after?.split('+=') ?? ['v1'];
    if (prefix !== 'v1') throw new Refusal(400, 'starting_after is not a cursor');
    const rest = (list === 'issues' ? [...tenant.issues.values()] : tenant.projects)
      .filter(({ id }) => id > after)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const data = rest.slice(0, Math.min(Number(query.limit ?? 10), pageSize));
    const next = new URLSearchParams({ ...query, starting_after: `v1+=${data.at(-1)?.id}` });
    return {
      jsonapi: { version: '1.0' },
      data: list === 'projects' && query.expand !== 'target' ? data.map(withoutTargetName) : data,
      links:
        rest.length > data.length ? { next: `/rest/orgs/${params.orgId}/${list}?${next}` } : {},
    };
  }

  void app.register(async (snyk) => {
    snyk.setErrorHandler((error, _, reply) => {
      if (!(error instanceof Refusal)) throw error;
      const errors = [{ status: String(error.status), detail: error.message }];
      return reply.status(error.status).type(JSON_API).send({ errors });
    });
    for (const [region, host] of Object.entries(API_HOSTS)) {
      for (const list of ['projects', 'issues'] as const) {
        snyk.get<Route>(`/${host}/rest/orgs/:orgId/${list}`, (request, reply) =>
          reply.type(JSON_API).send(answer(region, list, request)),
        );
      }
    }
  });

  return { tenant: (index = 0) => tenantAt(tenants(), index) };
}
