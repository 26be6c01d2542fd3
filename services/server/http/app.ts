import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { SECOND } from '@/lib/domain/time';
import { version } from '@/package.json';
import type { Context } from '../context';
import { createServe } from './api';
import { sendError } from './errors';
import { ROUTES } from './routes';
import { registerSecurity } from './security';
import { registerWebApp } from './web-app';

const BODY_LIMIT = 64 * 1024;

/** Many clients send this content type with every call, also one that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}

export async function buildApp(ctx: Context, webRoot: string | null): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ctx.config.TRUST_PROXY,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30 * SECOND,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  acceptEmptyJson(app);
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.debug(
      { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) },
      'Request',
    );
  });

  await registerSecurity(app, ctx);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vulnerability Intelligence API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const serve = createServe(app, ctx);
  for (const register of ROUTES) register(serve, ctx);
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  await registerWebApp(app, webRoot);
  return app;
}
