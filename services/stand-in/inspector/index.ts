import type { FastifyInstance } from 'fastify';
import { Refusal, tenantAt, tenantSpecs } from '../vendors';
import type { World } from '../world';
import { signer } from './signature';
import { InspectorTenant, type Action, type InspectorSpec } from './tenant';

export type InspectorOptions = {
  corpus?: string;
  /** Changes the two accounts, by place, and adds more. */
  tenants?: Partial<InspectorSpec>[];
  /** The most findings in a page, so that a short list takes several. */
  pageSize?: number;
};
export type InspectorControls = { tenant(index?: number): InspectorTenant };

const TENANTS: [InspectorSpec, InspectorSpec] = [
  {
    region: 'us-east-1',
    resources: ['vm:bastion-1', 'image:checkout', 'function:resize-upload', 'vm:search-2'],
    findings: 18,
  },
  {
    region: 'eu-west-1',
    resources: ['image:tracking-api', 'vm:sftp-partners', 'function:customs-export'],
    findings: 9,
  },
];

type Input = { maxResults?: number; nextToken?: string };
type Answer = (tenant: InspectorTenant, status: string, input: Input) => object;

const invalid = (message: string) => new Refusal(400, message, 'ValidationException');

function listFindings(tenant: InspectorTenant, input: Input, pageSize: number): object {
  const { maxResults = 100, nextToken, ...unknown } = input;
  if (Object.keys(unknown).length) throw invalid('The stand-in neither filters nor sorts');
  if (!(maxResults >= 1 && maxResults <= 100)) throw invalid('maxResults must be from 1 to 100');
  const after = Buffer.from(nextToken ?? '', 'base64').toString();
  if (nextToken && !after.startsWith('arn:')) throw invalid('nextToken is not valid');
  const rest = [...tenant.findings.keys()].filter((arn) => arn > after).sort();
  const arns = rest.slice(0, Math.min(maxResults, pageSize));
  return {
    findings: arns.map((arn) => tenant.findings.get(arn)),
    nextToken: rest.length > arns.length ? btoa(arns.at(-1) ?? '') : undefined,
  };
}

export function registerInspector(
  app: FastifyInstance,
  world: World,
  { corpus, tenants: given, pageSize = Infinity }: InspectorOptions,
): InspectorControls {
  let made: InspectorTenant[] | undefined;
  const tenants = () =>
    (made ??= tenantSpecs(TENANTS, given).map(
      (spec, index) => new InspectorTenant(world, index, spec, corpus),
    ));

  void app.register(async (inspector) => {
    // The signature covers the body as it was sent.
    inspector.removeAllContentTypeParsers();
    inspector.addContentTypeParser('application/json', { parseAs: 'string' }, (_, body, done) =>
      done(null, body),
    );
    inspector.setErrorHandler((error, _, reply) => {
      if (!(error instanceof Refusal)) throw error;
      const { status, type, message } = error;
      return reply.status(status).header('x-amzn-errortype', type).send({ message });
    });

    const serve = (action: Action, path: string, answer: Answer) =>
      inspector.post<{ Params: { region: string }; Body: string }>(
        `/inspector2.:region(^[a-z0-9-]+).amazonaws.com${path}`,
        async (request) => {
          const { region } = request.params;
          const tenant = signer(tenants(), region, request);
          if (tenant.denied.has(action)) {
            const message = `User is not authorized to perform: inspector2:${action}`;
            throw new Refusal(403, message, 'AccessDeniedException');
          }
          const status = region === tenant.connection.region ? tenant.status : 'DISABLED';
          return answer(tenant, status, JSON.parse(request.body));
        },
      );

    serve('BatchGetAccountStatus', '/status/batch/get', ({ accountId }, status) => ({
      accounts: [
        {
          accountId,
          state: { status },
          resourceState: { ec2: { status }, ecr: { status }, lambda: { status } },
        },
      ],
      failedAccounts: [],
    }));
    serve('ListFindings', '/findings/list', (tenant, status, input) =>
      status === 'ENABLED' ? listFindings(tenant, input, pageSize) : { findings: [] },
    );
  });

  return { tenant: (index = 0) => tenantAt(tenants(), index) };
}
