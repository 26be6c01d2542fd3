import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '@/tests/support/api';
import { startServer, type TestServer } from '@/tests/support/server';
import { startSmtp } from '@/tests/support/smtp';

let server: TestServer;
let smtp: Awaited<ReturnType<typeof startSmtp>>;
beforeAll(async () => {
  smtp = await startSmtp();
  server = await startServer({
    env: () => ({ ...smtp.env, PUBLIC_URL: 'https://intel.acme-test.dev' }),
  });
});
afterAll(() => Promise.all([server.close(), smtp.close()]));

const ask = (email) => server.anonymous.call('POST', '/auth/code', { email });

async function enterCode(email) {
  const tokens = await server.anonymous.post('/auth/verify', { email, code: smtp.codeFor(email) });
  return apiClient(server.url, tokens.accessToken);
}

test('with a mail server the code is mailed and not printed', async () => {
  expect((await ask('pat@acme-test.dev')).body).toEqual({ delivery: 'email' });
  expect((await (await enterCode('pat@acme-test.dev')).get('/me')).user.email).toBe(
    'pat@acme-test.dev',
  );
  expect(server.printed).toEqual([]);
});

test('an invitation says who sent it, and stands when it cannot be mailed', async () => {
  await ask('owner@acme-test.dev');
  const owner = await enterCode('owner@acme-test.dev');
  const { id } = await owner.post('/orgs', { name: 'Acme\r\nBcc: spy@other.dev' });
  const invite = (email) => owner.post(`/orgs/${id}/invitations`, { email, role: 'director' });

  expect(await invite('guest@other.dev')).toMatchObject({ emailed: true });
  const { to, raw } = smtp.messages.at(-1)!;
  expect(to).toEqual(['guest@other.dev']);
  expect(raw).toContain('Subject: Invitation from owner@acme-test.dev');
  expect(raw).toContain('https://intel.acme-test.dev');

  smtp.refusing = true;
  expect(await invite('second@other.dev')).toMatchObject({ emailed: false });
  smtp.refusing = false;
  expect(await owner.all(`/orgs/${id}/invitations`)).toHaveLength(2);
});

test('a mail server that refuses or is down gives 503, and the code sent before still works', async () => {
  await ask('sam@acme-test.dev');
  smtp.refusing = true;
  const refused = await ask('sam@acme-test.dev');
  await smtp.close();
  for (const { status, body } of [refused, await ask('sam@acme-test.dev')])
    expect([status, body.error.message]).toEqual([503, expect.stringContaining('mail server')]);
  expect(server.logs.join()).toContain('SMTP_URL');
  expect(server.printed).toEqual([]);
  await enterCode('sam@acme-test.dev');
});
