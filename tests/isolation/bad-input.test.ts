import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestServer } from '../support/server';
import type { Call } from './area';
import {
  callsOf,
  createTenant,
  documentedRoutes,
  fill,
  ROWS,
  send,
  startWithCves,
} from './tenants';

const TEXTS = ['\0', "O'Brien \\ 100%_", '1e99', 'constructor', 'é'.repeat(300)];
const VALUES = [...TEXTS, '\ud800', '0000-00-00T00:00:00Z', null, -1.5, 1e30, 2 ** 40, [], {}];

let server: TestServer;
let tenant, queries;
beforeAll(async () => {
  server = await startWithCves();
  tenant = await fill(server, await createTenant(server, 'tenant-a', 0));
  queries = await documentedRoutes(server);
});
afterAll(() => server.close());

/** Copies of a JSON value, each with one part replaced by something that does not belong there. */
function spoil(value: unknown): unknown[] {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  const replace = (key, part) => Object.assign(structuredClone(value as object), { [key]: part });
  return [
    ...VALUES,
    ...parts.flatMap(([key, part]) => spoil(part).map((bad) => replace(key, bad))),
  ];
}

async function spoiltCursors(route: string, call: Call) {
  const { body } = await send(tenant.owner, route, tenant, {
    ...call,
    query: { ...call.query, limit: '1' },
  });
  const key = body.nextCursor && JSON.parse(Buffer.from(body.nextCursor, 'base64url').toString());
  return spoil(key).map((bad) => Buffer.from(JSON.stringify(bad)).toString('base64url'));
}

test.each(ROWS)('%s answers bad input with its cause, never with a 500', async (route, row) => {
  const [call] = await callsOf(row, tenant, server);
  const withText = (part, name, texts = TEXTS) =>
    texts.map((text) => ({ ...call, [part]: { ...call[part], [name]: text } }));
  const paged = queries.get(route).includes('cursor');
  const calls = [
    ...[...route.matchAll(/:(\w+)/g)].flatMap(([, name]) => withText('params', name)),
    ...queries.get(route).flatMap((name) => withText('query', name)),
    ...(paged ? withText('query', 'cursor', await spoiltCursors(route, call)) : []),
    ...(call.body ? [undefined, ...spoil(call.body)].map((body) => ({ ...call, body })) : []),
  ];

  const caller = row.access === 'public' ? server.anonymous : tenant.owner;
  for (const bad of calls) {
    const { status, body } = await send(caller, route, tenant, bad);
    expect(status, JSON.stringify(bad)).toBeLessThan(500);
    if (status >= 400) expect(body.error.message, JSON.stringify(bad)).toMatch(/\w+ \w+/);
  }
  await row.restore?.(tenant, server);
  await server.settle();
});
