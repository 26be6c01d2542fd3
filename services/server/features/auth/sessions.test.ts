import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '@/lib/domain/time';
import { apiClient } from '@/tests/support/api';
import { startServer, type TestServer } from '@/tests/support/server';
import { pruneExpired } from './prune';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const tokensOf = async (email = 'pat@acme-test.dev') => (await server.signIn(email)).tokens;
const as = ({ accessToken }) => apiClient(server.url, accessToken);
const meStatus = async (tokens) => (await as(tokens).call('GET', '/me')).status;
const refresh = ({ refreshToken }) =>
  server.anonymous.call('POST', '/auth/refresh', { refreshToken });
const rows = async (query) => (await server.ctx.db.engine.pool.query(query)).rows;

describe('an access token', () => {
  test('lasts fifteen minutes', async () => {
    const tokens = await tokensOf();
    server.clock.advance(14 * MINUTE);
    expect(await meStatus(tokens)).toBe(200);
    server.clock.advance(MINUTE);
    expect(await meStatus(tokens)).toBe(401);
    expect(await meStatus((await refresh(tokens)).body)).toBe(200);
  });

  test('must be one that this server signed', async () => {
    const tokens = await tokensOf();
    const claims = decodeJwt(tokens.accessToken);
    const others = [
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
      tokens.refreshToken,
      'two words',
      undefined,
    ];
    for (const accessToken of others) expect(await meStatus({ accessToken })).toBe(401);
  });
});

describe('a refresh token', () => {
  test('rotates, and is stored only as a hash', async () => {
    const first = await tokensOf();
    const second = (await refresh(first)).body;
    expect(second.refreshToken).not.toBe(first.refreshToken);
    const stored = JSON.stringify(await rows('select * from refresh_tokens'));
    for (const { refreshToken } of [first, second]) expect(stored).not.toContain(refreshToken);
  });

  test('sent from several tabs at once gives them all the same successor', async () => {
    const first = await tokensOf();
    const replies = await Promise.all([1, 2, 3, 4].map(() => refresh(first)));
    expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(replies[0].body)).status).toBe(200);
  });

  test.each([
    ['after the grace', async (second) => (server.clock.advance(MINUTE), second)],
    ['after its successor was used', async (second) => (await refresh(second)).body],
  ])('replayed %s ends its family and no other', async (_, pass) => {
    const [first, otherDevice] = [await tokensOf(), await tokensOf()];
    const latest = await pass((await refresh(first)).body);
    expect((await refresh(first)).status).toBe(401);
    expect([await meStatus(latest), (await refresh(latest)).status]).toEqual([401, 401]);
    expect(await meStatus(otherDevice)).toBe(200);
  });

  test('lasts 30 days unused, and 90 days in all', async () => {
    const idle = await tokensOf();
    let busy = await tokensOf();
    const results: number[] = [];
    for (const days of [29, 29, 29, 4]) {
      server.clock.advance(days * DAY);
      const reply = await refresh(busy);
      busy = reply.body;
      results.push(reply.status);
      if (results.length === 2) expect((await refresh(idle)).status).toBe(401);
    }
    expect(results).toEqual([200, 200, 200, 401]);
  });
});

describe('signing out', () => {
  test.each([
    ['the refresh token', (tokens) => server.anonymous.post('/auth/logout', tokens)],
    ['the bearer token alone', (tokens) => as(tokens).post('/auth/logout')],
  ])('with %s ends this device at once, and no other', async (_, signOut) => {
    const [here, there] = [await tokensOf(), await tokensOf()];
    await signOut(here);
    expect([await meStatus(here), (await refresh(here)).status]).toEqual([401, 401]);
    expect(await meStatus(there)).toBe(200);
    await signOut(here);
  });

  test('everywhere ends every device of that user, and needs a live session', async () => {
    const all = [await tokensOf(), await tokensOf(), await tokensOf('sam@acme-test.dev')];
    const everywhere = () =>
      server.anonymous.call('POST', '/auth/logout', { ...all[0], everywhere: true });
    expect((await everywhere()).status).toBe(204);
    expect(await Promise.all(all.map(meStatus))).toEqual([401, 401, 200]);

    const later = await tokensOf();
    expect([(await everywhere()).status, await meStatus(later)]).toEqual([401, 200]);
  });
});

test('a push token follows its device to the next user, and goes at sign-out', async () => {
  const [first, second] = [await tokensOf('one@push.dev'), await tokensOf('two@push.dev')];
  const pushTokens = async (tokens) => (await as(tokens).get('/me')).user.pushTokens;
  await as(first).post('/me/push-tokens', { token: 'phone' });
  expect(await pushTokens(first)).toEqual(['phone']);
  await as(second).post('/me/push-tokens', { token: 'phone' });
  expect([await pushTokens(first), await pushTokens(second)]).toEqual([[], ['phone']]);
  await as(second).post('/auth/logout');
  expect(await pushTokens(await tokensOf('two@push.dev'))).toEqual([]);
});

test('the display name is tidied, and blank clears it', async () => {
  const api = as(await tokensOf());
  const set = async (displayName) => (await api.patch('/me', { displayName })).user.displayName;
  expect([await set('  On\tCall '), await set(' ')]).toEqual(['On Call', null]);
});

test('pruning removes what has expired and nothing else', async () => {
  const org = await server.createOrg('owner@prune.dev');
  await org.owner.post(`${org.path}/invitations`, { email: 'guest@prune.dev' });
  await server.anonymous.post('/auth/code', { email: 'guest@prune.dev' });
  server.clock.advance(31 * DAY);
  const live = await tokensOf();
  await pruneExpired(server.ctx);

  const count = async (table) => (await rows(`select count(*) from ${table}`))[0].count;
  const tables = ['sign_in_codes', 'invitations', 'sessions', 'refresh_tokens'];
  expect(await Promise.all(tables.map(count))).toEqual([0, 0, 1, 1]);
  expect(await count(`rate_limits where key like 'invitations%'`)).toBe(0);
  expect(await meStatus(live)).toBe(200);
});
