import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

/** Serves the app's web build, with its page at every address that a browser opens. */
export async function registerWebApp(app: FastifyInstance, root: string | null): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      wildcard: false,
      preCompressed: true,
      globIgnore: ['**/*.br', '**/*.gz'],
      cacheControl: false,
      // Every file but the page and its icon has its content's hash in its name.
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          /[0-9a-f]{32}/.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    if (root && request.method === 'GET' && request.headers.accept?.includes('text/html')) {
      return reply.sendFile('index.html');
    }
    throw notFound('Route');
  });
}
