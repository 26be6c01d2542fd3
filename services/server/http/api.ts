import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { errorReply } from '@/lib/contract/common';
import type { Parsed, Route, Sent } from '@/lib/contract/route';
import type { Role } from '@/lib/domain/roles';
import type { Context } from '../context';
import type { SignedInUser } from '../features/auth/authenticate';
import { admit, type Caller, type OrgAccess } from './access';

export type Call<R extends Route> = {
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: Parsed<R, 'body'>;
  user: R['access'] extends 'public' ? undefined : SignedInUser;
  org: R['access'] extends Role ? OrgAccess : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A route that `produces` another media type returns a Buffer or a stream. */
type Result<R extends Route> = R extends { reply: z.ZodType }
  ? Sent<R, 'reply'>
  : R extends { produces: string }
    ? Buffer | NodeJS.ReadableStream
    : void;

/** The only way to add a route, so that none can skip the access check that its contract names. */
export type Serve = <R extends Route>(
  route: R,
  handler: (call: Call<R>) => Promise<Result<R>>,
) => void;

function successOf({ status, reply, produces }: Route): { status: number; schema: unknown } {
  if (reply) return { status: status ?? 200, schema: reply };
  if (!produces) return { status: status ?? 204, schema: z.undefined() };
  return { status: status ?? 200, schema: { content: { [produces]: { schema: z.unknown() } } } };
}

export function createServe(app: FastifyInstance, ctx: Context): Serve {
  const callers = new WeakMap<FastifyRequest, Caller>();
  return <R extends Route>(route: R, handler: (call: Call<R>) => Promise<Result<R>>) => {
    const success = successOf(route);
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit,
      schema: {
        summary: route.summary,
        description: `Access: ${route.access}`,
        security: route.access === 'public' ? [] : [{ bearer: [] }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { [success.status]: success.schema, '4xx': errorReply, '5xx': errorReply },
      },
      // Before the body is read, so that an outsider learns nothing from how it would be refused.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        callers.set(request, await admit(ctx, route.access, request));
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const result = await handler({
          params,
          query,
          body,
          ...callers.get(request),
          request,
          reply,
        } as Call<R>);
        if (route.produces) reply.type(route.produces);
        return reply.status(success.status).send(result);
      },
    });
  };
}
