import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { orgParams } from '@/lib/contract/common';
import { route } from '@/lib/contract/route';
import { ApiError } from '@/services/server/errors';
import { createServe } from '@/services/server/http/api';
import { buildApp } from '@/services/server/http/app';
import { seeded } from '@/services/stand-in/random';
import { apiClient } from '../support/api';
import { startServer, type TestServer } from '../support/server';

const MARKERS = Array.from({ length: 50 }, (_, n) => `tenant-${100 + n}`);

/** A route as a careless change might write it: no filter, a wait, and sometimes a failure. */
const careless = route({
  method: 'POST',
  path: '/orgs/:id/careless',
  summary: 'Reads with no filter',
  access: 'member',
  params: orgParams,
  body: z.object({ fail: z.enum(['no', 'in code', 'in the database']) }),
  reply: z.object({ inside: z.array(z.string()), outside: z.array(z.string()) }),
});

let server: TestServer;
let app, orgs;
beforeAll(async () => {
  const tenants = MARKERS.map((marker) => ({
    region: 'us-01',
    repositories: [`${marker}/app`],
    issues: 3,
  }));
  server = await startServer({ standIn: { cves: 20, snyk: { tenants } } });
  const { ctx } = server;
  app = await buildApp(ctx, null);
  createServe(app, ctx)(careless, async ({ org, body }) => {
    const names = async (db) =>
      (await sql<any>`select name from assets`.execute(db)).rows.map(({ name }) => name);
    const inside = await org.run(async ({ db }) => {
      await sql`select pg_sleep(0.002)`.execute(db);
      if (body.fail === 'no') return names(db);
      await sql`insert into audit_log (org_id, at, actor_email, action, summary)
        values (current_org(), now(), '', 'export', 'never committed')`.execute(db);
      if (body.fail === 'in the database') await sql`select ${'\0'}::text`.execute(db);
      throw new ApiError('conflict', 'Failed on purpose');
    });
    return { inside, outside: await names(ctx.db.public) };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  orgs = await Promise.all(
    MARKERS.map(async (marker, n) => {
      const { path, owner } = await server.createOrg(`owner@${marker}.dev`, { name: marker });
      await owner.put(
        `${path}/integrations/code_scanner`,
        server.standIn.snyk.tenant(n).connection,
      );
      return { marker, path, api: apiClient(url, owner.tokens.accessToken) };
    }),
  );
  await server.settle();
});
afterAll(async () => {
  await app.close();
  await server.close();
});

const REQUESTS = [
  [200, 'GET', '/findings?defaults=off'],
  [200, 'GET', '/audit'],
  [200, 'GET', '/members'],
  [200, 'POST', '/careless', { fail: 'no' }],
  [409, 'POST', '/careless', { fail: 'in code' }],
  [400, 'POST', '/careless', { fail: 'in the database' }],
] as const;

test('1,000 interleaved requests over 50 organizations, a third failing mid-transaction, return no foreign row', async () => {
  const random = seeded(1);
  const plan = Array.from(
    { length: 1000 },
    () => [random.pick<any>(orgs), random.pick(REQUESTS)] as const,
  );
  const next = plan.values();
  const worker = async () => {
    for (const [{ api, path, marker }, [status, method, tail, body]] of next) {
      const reply = await api.call(method, path + tail, body);
      const text = JSON.stringify(reply.body);
      expect(reply.status, text).toBe(status);
      expect([...new Set(text.match(/tenant-\d+/g))], tail).toEqual(status === 200 ? [marker] : []);
      expect(text).not.toContain('never committed');
      expect(reply.body.outside ?? []).toEqual([]);
    }
  };
  await Promise.all(Array.from({ length: 64 }, worker));

  const { embedded, pool } = server.ctx.db.engine;
  expect(pool.totalCount).toBeGreaterThan(embedded ? 0 : 8);
});
