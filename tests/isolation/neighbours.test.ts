import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MINUTE, shift } from '@/lib/domain/time';
import { pollNow } from '@/services/server/features/intel/poll';
import { STORY_PRODUCTS } from '@/services/stand-in/world';
import { last30Days, pdfPages } from '../support/documents';
import { addMember } from '../support/members';
import type { TestServer } from '../support/server';
import type { Call } from './area';
import { rowsOf, switchPoliciesOff } from './tables';
import {
  callsOf,
  createTenant,
  documentedRoutes,
  fill,
  observe,
  ORG_ROWS,
  send,
  startWithCves,
} from './tenants';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const idsIn = (value: unknown): string[] => JSON.stringify(value ?? null).match(UUID) ?? [];
const textOf = ({ body }) =>
  Buffer.isBuffer(body) ? body.toString('latin1') : JSON.stringify(body);
const isPdf = (body) => Buffer.isBuffer(body) && body.toString('latin1', 0, 4) === '%PDF';
const READS = ORG_ROWS.filter(([route]) => route.startsWith('GET '));

/** What a new zero-day left in A and B, from the first of the two runs. */
let afterZeroDay: unknown;

describe.each(['both walls', 'the policies switched off'])('with %s', (walls) => {
  let server: TestServer;
  let a, b, filling, queries;
  const fillA = () => (filling ??= fill(server, a));
  beforeAll(async () => {
    server = await startWithCves();
    queries = await documentedRoutes(server);
    if (walls !== 'both walls') await switchPoliciesOff(server);
    b = await fill(server, await createTenant(server, 'tenant-b', 1));
    a = await createTenant(server, 'tenant-a', 0);
    // Belonging to both must not let one see A's things under B's path.
    await addMember(server, a, b.owner.email, 'admin');
  });
  afterAll(() => server.close());

  const counts = async (org) =>
    Object.entries(await rowsOf(server, org)).map(([table, rows]) => `${table} ${rows.length}`);

  /** With the server's clock stopped, so that the replies can be compared whole. */
  async function repliesAt(instant: Date, requests: [string, Call][]) {
    const { now } = server.ctx;
    server.ctx.now = () => instant;
    const replies = {};
    for (const [route, call] of requests) {
      const { status, body } = await send(b.owner, route, b, call);
      expect(status, route).toBe(200);
      replies[`${route} ${JSON.stringify(call)}`] = isPdf(body) ? await pdfPages(body) : body;
    }
    server.ctx.now = now;
    return { replies, observed: await observe(server, b, instant) };
  }

  test("B's replies and rows are the same after A and a twin of B fill with data", async () => {
    const countsAlone = await counts(b);
    const reads: [string, Call][] = [];
    const report = { body: last30Days(server.clock.now()) };
    const exports: [string, Call][] = [['POST /orgs/:id/reports', report]];
    for (const [route, row] of READS)
      for (const call of await callsOf(row, b, server))
        (row.audited ? exports : reads).push([route, call]);
    const instant = shift(server.clock.now(), 4 * MINUTE);
    const before = await repliesAt(instant, [...exports, ...reads]);
    const rowsBefore = await rowsOf(server, b);

    await fillA();
    // The twin reads the same vendor accounts as B, so every external id and name collides.
    const twin = await fill(server, await createTenant(server, b.marker, b.account, 'twin'));

    expect(await rowsOf(server, b)).toEqual(rowsBefore);
    expect(await repliesAt(instant, [...reads, ...exports])).toEqual(before);
    expect(await counts(twin), 'what the same input gives among neighbours').toEqual(countsAlone);
  });

  test('the jobs that follow a new zero-day do the same for each organization either way', async () => {
    await fillA();
    const { vendor, product } = STORY_PRODUCTS.notes;
    const [id, now] = ['CVE-2099-0900', server.clock.now()];
    server.standIn.world.publish({
      id,
      vendor,
      product,
      fixedIn: '9.0',
      cvss: 9.8,
      kevAddedAt: now,
    });
    for (const source of ['nvd', 'kev'] as const)
      await pollNow(server.ctx, [source]).then(server.settle);

    const outcome: unknown[] = [];
    for (const org of [a, b]) {
      const assets = await org.owner.all(`${org.path}/cves/${id}/assets`);
      const names = assets.map(({ assetName }) => assetName).sort();
      expect(names).toEqual(server.standIn.falcon.tenant(org.account).hostsRunning(product).sort());
      const inbox = await org.owner.all(`${org.path}/inbox`);
      outcome.push(
        await counts(org),
        inbox.map(({ title, body }) => `${title} ${body.match(/\d+/g)}`).sort(),
      );
    }
    expect(outcome).toEqual((afterZeroDay ??= outcome));
  });

  test.each(ORG_ROWS.filter(([, row]) => row.calls || !row.destructive))(
    "%s under B's path, with A's ids and cursors, shows and changes nothing of A",
    async (route, row) => {
      const calls = await callsOf(row, await fillA(), server);
      if (queries.get(route)?.includes('cursor')) {
        const page = await send(a.owner, route, a, {
          ...calls[0],
          query: { ...calls[0].query, limit: '1' },
        });
        const cursor = page.body.nextCursor;
        if (cursor) calls.push({ ...calls[0], query: { ...calls[0].query, cursor } });
      }
      await server.settle();
      const rowsOfA = await rowsOf(server, a);
      const known = new Set(idsIn(await rowsOf(server, b)));
      const foreign = new Set(idsIn(rowsOfA).filter((id) => !known.has(id)));

      for (const call of calls) {
        const reply = await send(b.owner, route, b, call);
        expect(reply.status).toBeLessThan(500);
        if (!JSON.stringify(call).includes(a.marker)) expect(textOf(reply)).not.toContain(a.marker);
        expect(idsIn(textOf(reply)).filter((id) => foreign.has(id))).toEqual([]);

        const names = (part) => idsIn(part).some((id) => foreign.has(id));
        if (names(call)) {
          expect(reply.status).toBe(names(call.params) ? 404 : (row.foreignStatus ?? 404));
          const madeUp = JSON.stringify(call).replace(UUID, (id) =>
            foreign.has(id) ? randomUUID() : id,
          );
          expect(reply.body).toEqual((await send(b.owner, route, b, JSON.parse(madeUp))).body);
        }
        await row.restore?.(b, server);
      }
      await server.settle();
      expect(await rowsOf(server, a)).toEqual(rowsOfA);
    },
  );

  test("a colleague's chat is as hidden as another organization's", async () => {
    const { admin } = b.members;
    const { chatId } = b.ids;
    const chat = `${b.path}/ai/chats/${chatId}`;
    const replies = [
      await admin.call('GET', chat),
      await admin.call('GET', `${chat}/sent/1`),
      await admin.call('DELETE', chat),
      await admin.call('POST', `${b.path}/ai/chat`, {
        contextType: 'none',
        chatId,
        message: 'Go on',
      }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect(await admin.all(`${b.path}/ai/chats`)).toEqual([]);
    expect((await b.owner.call('GET', chat)).status).toBe(200);
  });

  test('deleting B leaves no row of it in any table, and every row of A', async () => {
    const rowsOfA = await rowsOf(server, await fillA());
    await b.owner.delete(b.path);
    await server.settle();
    expect(Object.values(await rowsOf(server, b)).flat()).toEqual([]);
    expect(await rowsOf(server, a)).toEqual(rowsOfA);
  });
});
