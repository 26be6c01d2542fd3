import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '@/lib/domain/time';
import { apiClient, printedCode } from '@/tests/support/api';
import { startServer, type TestServer } from '@/tests/support/server';
import { listen } from '../../commands/serve';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: () => ({ TRUST_PROXY: 'true' }) });
});
afterAll(() => server.close());

const from = (client?: string) => (client ? { 'x-forwarded-for': client } : {});
const ask = (email, client?, api = server.anonymous) =>
  api.call('POST', '/auth/code', { email }, from(client));
const verify = (email, code, client?, api = server.anonymous) =>
  api.call('POST', '/auth/verify', { email, code }, from(client));
const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();
const times = <T>(count: number, make: (n: number) => T) =>
  Array.from({ length: count }, (_, n) => make(n));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(email: string) {
  expect((await ask(email)).status).toBe(200);
  return printedCode(server.printed, email)!;
}

describe('a code', () => {
  test('works once, even when sent twice at the same moment', async () => {
    const code = await codeFor('once@a.dev');
    expect(await statuses(times(3, () => verify('once@a.dev', code)))).toEqual([200, 400, 400]);
  });

  test('is in no reply, log or table', async () => {
    const reply = await ask('hidden@a.dev');
    const { rows } = await server.ctx.db.engine.pool.query('select code_hash from sign_in_codes');
    expect(reply.body).toEqual({ delivery: 'console' });
    expect(JSON.stringify([rows, server.logs])).not.toContain(
      printedCode(server.printed, 'hidden@a.dev'),
    );
  });

  test('lasts ten minutes', async () => {
    const [early, late] = [await codeFor('early@a.dev'), await codeFor('late@a.dev')];
    server.clock.advance(9 * MINUTE);
    expect((await verify('early@a.dev', early)).status).toBe(200);
    server.clock.advance(MINUTE);
    expect((await verify('late@a.dev', late)).body.error.code).toBe('invalid_code');
  });

  test('is for its own address, and a resend replaces it', async () => {
    const first = await codeFor('resend@a.dev');
    expect((await verify('neighbour@a.dev', first)).status).toBe(400);
    const second = await codeFor('resend@a.dev');
    expect((await verify('resend@a.dev', first)).status).toBe(400);
    expect((await verify('resend@a.dev', second)).status).toBe(200);
  });

  test('is taken as people type it, for the same account', async () => {
    const before = await (await server.signIn('pat@a.dev')).get('/me');
    await ask('  Pat@A.dev ');
    const code = printedCode(server.printed, 'pat@a.dev')!;
    const { body } = await verify('PAT@a.DEV\n', ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(await apiClient(server.url, body.accessToken).get('/me')).toEqual(before);
  });

  test.each(['', 'pat', 'pat@', 'a@b.dev, c@d.dev', 'a@b.dev\r\nBcc: c@d.dev', 'a\0@b.dev', 7])(
    'is not sent to %j',
    async (email) => {
      const { status, body } = await ask(email);
      expect([status, body.error.message]).toEqual([400, expect.stringContaining('email')]);
    },
  );
});

describe('an address', () => {
  test('is answered alike whether or not it has an account', async () => {
    await server.signIn('known@b.dev');
    const replies = async (email) => {
      const all = [await verify(email, '000000'), await ask(email)];
      const wrong = otherThan(printedCode(server.printed, email));
      for (let n = 0; n < 5; n++) all.push(await verify(email, wrong));
      return all.map(({ status, body }) => [status, body]);
    };
    expect(await replies('known@b.dev')).toEqual(await replies('unknown@b.dev'));
  });

  test('gets five guesses, from any number of clients and servers, and a resend adds none', async () => {
    const second = await listen(server.ctx, null);
    const apis = [server.anonymous, apiClient(second.url)];
    const wrong = otherThan(await codeFor('target@b.dev'));
    const guesses = times(20, (n) => verify('target@b.dev', wrong, `203.0.113.${n}`, apis[n % 2]));
    expect(await statuses(guesses)).toEqual([...Array(5).fill(400), ...Array(15).fill(429)]);
    await second.close();

    const refused = await verify('target@b.dev', await codeFor('target@b.dev'));
    expect(refused.body.error.message).toBe('Too many wrong codes. Try again in 15 minutes.');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
    server.clock.advance(15 * MINUTE);
    expect((await verify('target@b.dev', await codeFor('target@b.dev'))).status).toBe(200);
  });

  test('has its code voided by five misses, also when they straddle two windows', async () => {
    await verify('straddle@b.dev', '000000');
    server.clock.advance(14 * MINUTE);
    const code = await codeFor('straddle@b.dev');
    await statuses(times(4, () => verify('straddle@b.dev', otherThan(code))));
    server.clock.advance(2 * MINUTE);
    await verify('straddle@b.dev', otherThan(code));
    expect((await verify('straddle@b.dev', code)).status).toBe(400);
  });

  test('gets 25 guesses a day', async () => {
    for (let round = 0; round < 5; round++) {
      expect(await statuses(times(5, () => verify('slow@b.dev', '000000')))).toEqual(
        Array(5).fill(400),
      );
      server.clock.advance(15 * MINUTE);
    }
    expect((await verify('slow@b.dev', '000000')).body.error.message).toContain('in 23 hours');
  });

  test('is sent eight unanswered codes at most, but may sign in as often as it likes', async () => {
    expect(await statuses(times(9, () => ask('flooded@b.dev')))).toEqual([
      ...Array(8).fill(200),
      429,
    ]);
    for (let n = 0; n < 10; n++) await server.signIn('busy@b.dev');
  });
});

describe('a client', () => {
  test('gets 300 misses an hour, whatever it forges, and its neighbours are not affected', async () => {
    // The proxy appends the true address to what the client sent. One IPv6 network is one client.
    const disguise = (n) => `198.51.100.${n % 250}, 2001:db8:0:1::${n + 1}`;
    const guesses = times(301, (n) => verify(`a@spray-${n}.dev`, '000000', disguise(n)));
    expect((await statuses(guesses)).slice(-2)).toEqual([400, 429]);
    expect((await verify('a@c.dev', '000000', '[2001:db8:0:1::9]:4711')).status).toBe(429);
    expect((await verify('a@c.dev', '000000', '2001:db8:0:2::1')).status).toBe(400);
  });

  test('cannot name its own address when no proxy is trusted', async () => {
    const direct = await listen(
      { ...server.ctx, config: { ...server.ctx.config, TRUST_PROXY: [] } },
      null,
    );
    const { status } = await verify('b@c.dev', '000000', '2001:db8:0:1::1', apiClient(direct.url));
    await direct.close();
    expect(status).toBe(400);
  });

  test('may be an office in which sixty people sign in at once', async () => {
    const signIns = times(60, async (n) => {
      const email = `person-${n}@office.dev`;
      await ask(email, '192.0.2.1');
      return verify(email, printedCode(server.printed, email), '192.0.2.1');
    });
    expect(new Set(await statuses(signIns))).toEqual(new Set([200]));
  });
});

test('guessing at made-up addresses of a domain cannot win a place in its organization', async () => {
  const org = await server.createOrg('owner@guessed.dev', {
    name: 'Guessed',
    domain: 'guessed.dev',
  });
  await statuses(times(200, (n) => verify(`x${n}@guessed.dev`, '000000', `203.0.113.${n}`)));

  const lucky = await server.signIn('lucky@guessed.dev');
  expect((await lucky.get('/me')).orgs).toEqual([]);
  const claim = await lucky.call('POST', '/orgs', { name: 'Mine', domain: 'guessed.dev' });
  expect(claim.body.error.message).toContain('Too many wrong codes');
  expect((await (await server.signIn('owner@guessed.dev')).get('/me')).orgs).toHaveLength(1);

  server.clock.advance(DAY);
  const { accessToken } = await server.anonymous.post('/auth/refresh', lucky.tokens);
  expect((await apiClient(server.url, accessToken).get('/me')).orgs).toEqual([]);
  const proven = await server.signIn('lucky@guessed.dev');
  expect((await proven.get('/me')).orgs).toMatchObject([{ id: org.id }]);
});
