import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type TestServer } from '@/tests/support/server';
import { buildApp } from './app';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const appWith = (config) =>
  buildApp({ ...server.ctx, config: { ...server.ctx.config, ...config } }, null);

test('replies may not be framed, sniffed or cached, and ask for HTTPS only where there is HTTPS', async () => {
  const { headers } = await server.anonymous.call('GET', '/me');
  expect(headers.get('content-security-policy')).toMatch(
    /frame-ancestors 'none'.*script-src 'self';/,
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('strict-transport-security')).toBeNull();

  const secure = await appWith({ PUBLIC_URL: 'https://intel.acme-test.dev' });
  expect((await secure.inject('/health')).headers['strict-transport-security']).toContain(
    'max-age',
  );
});

test('no other origin may read replies, unless it is listed', async () => {
  const allowed = async (CORS_ORIGINS, origin) => {
    const reply = await (
      await appWith({ CORS_ORIGINS })
    ).inject({ url: '/health', headers: { origin } });
    return reply.headers['access-control-allow-origin'];
  };
  expect(await allowed([], 'https://a.dev')).toBeUndefined();
  expect(await allowed(['https://a.dev'], 'https://b.dev')).toBeUndefined();
  expect(await allowed(['https://a.dev'], 'https://a.dev')).toBe('https://a.dev');
});

test('a body over 64 KiB is refused', async () => {
  const { status, body } = await server.anonymous.call('POST', '/auth/code', {
    email: 'a'.repeat(70_000),
  });
  expect([status, body.error.code]).toEqual([413, 'too_large']);
});

test('an empty JSON body is no body', async () => {
  const { owner, path } = await server.createOrg('admin@acme-test.dev');
  const post = (to) => owner.call('POST', to, undefined, { 'content-type': 'application/json' });
  expect((await post(`${path}/sync`)).body.error.message).toMatch(/nothing to sync/);
  expect((await post('/orgs')).body.error.code).toBe('invalid_request');
});

test('a flood from one client is cut off, but not other clients or signed-in users beside it', async () => {
  const { tokens } = await server.signIn('pat@acme-test.dev');
  const app = await appWith({});
  const health = (request = {}) => app.inject({ url: '/health', ...request });
  for (let n = 1; n < 6000; n++) await health();
  expect((await health()).statusCode).toBe(200);

  const refused = await health();
  expect([refused.statusCode, refused.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await health({ remoteAddress: '192.0.2.9' })).statusCode).toBe(200);
  const authorization = `Bearer ${tokens.accessToken}`;
  expect((await health({ headers: { authorization } })).statusCode).toBe(200);
});
