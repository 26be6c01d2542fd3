import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '@/lib/domain/time';
import type { Context } from '../context';
import { rateLimited } from '../features/auth/rate-limit';
import { bearerOf, clientOf } from './access';

const REQUESTS_A_MINUTE = { user: 30_000, client: 6_000 };
const CALLERS_TRACKED = 50_000;

/** Counted in each process's memory: it only stops a runaway script, and must cost no database write. */
async function limitRequests(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    cache: CALLERS_TRACKED,
    async keyGenerator(request) {
      const bearer = await bearerOf(ctx, request);
      return bearer ? `user ${bearer.userId}` : `client ${clientOf(request)}`;
    },
    max: (_, key) => REQUESTS_A_MINUTE[key.startsWith('user') ? 'user' : 'client'],
  });
  const count = app.createRateLimit();
  app.addHook('onRequest', async (request) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) throw rateLimited('Too many requests', usage.ttl);
  });
}

export async function registerSecurity(app: FastifyInstance, ctx: Context): Promise<void> {
  const { config } = ctx;
  const https = config.PUBLIC_URL.startsWith('https:');
  await app.register(helmet, {
    hsts: https,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: ["'none'"],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
  });
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await limitRequests(app, ctx);
}
