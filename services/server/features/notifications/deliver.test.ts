import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '@/lib/domain/time';
import { STORY_PRODUCTS } from '@/services/stand-in/world';
import { apiClient } from '@/tests/support/api';
import { publishCves } from '@/tests/support/cves';
import { connect } from '@/tests/support/integrations';
import { startServer, type TestServer } from '@/tests/support/server';
import { startSmtp } from '@/tests/support/smtp';
import { pruneNotifications } from './prune';

const email = 'admin@acme-test.dev';
let smtp;
let server: TestServer;

const sent = () =>
  smtp.messages.splice(0).map(({ to, raw }) => ({ to, text: raw.replace(/=\r\n/g, '') }));

async function zeroDay(id, title = 'A flaw') {
  await publishCves(server.ctx, [
    {
      id,
      title,
      zeroDayReportedAt: server.clock.now(),
      affected: { named: [STORY_PRODUCTS.notes] },
    },
  ]);
  await server.settle();
}

beforeAll(async () => {
  smtp = await startSmtp();
  server = await startServer({ env: () => smtp.env, standIn: { cves: 20 } });
  await server.anonymous.post('/auth/code', { email });
  const { accessToken } = await server.anonymous.post('/auth/verify', {
    email,
    code: smtp.codeFor(email),
  });
  const owner = apiClient(server.url, accessToken);
  const { id } = await owner.post('/orgs', { name: 'Acme' });
  await connect(server, { id, path: `/orgs/${id}`, owner }, 'endpoint');
  sent();
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

test('the alerts of one cause are one e-mail, with counts and no asset names', async () => {
  await zeroDay('CVE-2099-9001', 'A flaw\r\nBcc: someone@other-test.dev');
  await server.runDue('deliver');
  const [mail, ...others] = sent();
  const falcon = server.standIn.falcon.tenant();
  expect(others).toEqual([]);
  expect(mail.to).toEqual([email]);
  expect(mail.text).toContain(
    'Subject: [Acme] Zero-day in your environment: CVE-2099-9001 (and 1 more)',
  );
  expect(mail.text).toContain(
    `Matches ${falcon.hostsRunning(STORY_PRODUCTS.notes.product).length} assets`,
  );
  for (const host of falcon.hostnames()) expect(mail.text).not.toContain(host);
});

test('mail waits while the server is down, and is then sent once', async () => {
  smtp.refusing = true;
  await zeroDay('CVE-2099-9002');
  smtp.refusing = false;
  await server.runDue('deliver');
  expect(sent()).toEqual([]);
  server.clock.advance(2 * MINUTE);
  await server.runDue('deliver');
  await server.runDue('deliver');
  expect(sent()).toMatchObject([{ text: expect.stringContaining('CVE-2099-9002') }]);
});

test('mail that could not be sent for three days is dropped', async () => {
  smtp.refusing = true;
  await zeroDay('CVE-2099-9003');
  smtp.refusing = false;
  server.clock.advance(4 * DAY);
  await pruneNotifications(server.ctx);
  await server.runDue('deliver');
  expect(sent()).toEqual([]);
});
