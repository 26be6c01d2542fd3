import type { FastifyInstance } from 'fastify';
import { Refusal, tenantAt, tenantSpecs } from '../vendors';
import type { World } from '../world';
import { endpoints } from './endpoints';
import { envelope } from './failures';
import type { FleetSpec } from './fleet';
import { API_HOSTS, Gateway, WrongRegion } from './gateway';
import { FalconTenant } from './tenant';

export type FalconOptions = {
  corpus?: string;
  /** Changes the two tenants, by place, and adds more. A fleet is made when first asked for. */
  tenants?: Partial<FleetSpec>[];
  /** The most records in a page, so that a small fleet takes several. */
  pageSize?: number;
};

export type FalconControls = {
  tenant(index?: number): FalconTenant;
  expireTokens(): void;
  expireCursors(): void;
};

const TENANTS: [FleetSpec, FleetSpec] = [
  { region: 'us-1', hosts: 48, findings: 240, programsPerHost: 6, detections: 6 },
  { region: 'eu-1', hosts: 21, findings: 90, programsPerHost: 5, detections: 3 },
];

export function registerFalcon(
  app: FastifyInstance,
  world: World,
  { corpus, tenants: given, pageSize = Infinity }: FalconOptions,
): FalconControls {
  const tenants = tenantSpecs(TENANTS, given).map(
    (spec, index) => new FalconTenant(world, index, spec, corpus),
  );
  const gateway = new Gateway(world, tenants);

  void app.register(async (falcon) => {
    falcon.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_, body, done) => done(null, new URLSearchParams(String(body))),
    );
    falcon.setErrorHandler((error, request, reply) => {
      if (error instanceof WrongRegion) {
        const location = request.url.replace(/^\/[^/]+/, `https://${API_HOSTS[error.region]}`);
        return reply.status(308).headers({ location, 'x-cs-region': error.region }).send();
      }
      if (!(error instanceof Refusal)) throw error;
      const errors = [{ code: error.status, message: error.message }];
      return reply.status(error.status).send(envelope({ errors }));
    });

    for (const [region, host] of Object.entries(API_HOSTS)) {
      falcon.post(`/${host}/oauth2/token`, ({ body }, reply) => {
        if (!(body instanceof URLSearchParams)) throw new Refusal(415, 'Send a form');
        const token = gateway.signIn(region, body);
        return reply.status(201).header('x-cs-region', region).send(token);
      });
      for (const { method, path, scope, answer } of endpoints({ world, gateway, pageSize })) {
        falcon.route({
          method,
          url: `/${host}${path}`,
          async handler({ headers, query, body }) {
            const tenant = gateway.admit(region, headers.authorization, scope);
            const { pagination, ...rest } = answer(tenant, (method === 'GET' ? query : body) ?? {});
            return envelope({ errors: [], ...rest }, pagination);
          },
        });
      }
    }
  });

  return {
    tenant: (index = 0) => tenantAt(tenants, index),
    expireTokens: () => gateway.tokens.clear(),
    expireCursors: () => gateway.cursors.clear(),
  };
}
