import { expect, onTestFinished, test } from 'vitest';
import { addMember } from '../support/members';
import { startServer } from '../support/server';

test('a Member or Director who writes to the API directly gets 403, and nothing is saved', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const org = await server.createOrg('owner@acme-test.dev');
  const endpoint = `${org.path}/integrations/endpoint`;
  const { connection } = server.standIn.falcon.tenant(0);

  for (const role of ['member', 'director'] as const) {
    const user = await addMember(server, org, `${role}@acme-test.dev`, role);
    const replies = [
      await user.call('PUT', endpoint, connection),
      await user.call('POST', `${endpoint}/test`),
      await user.call('POST', `${org.path}/sync`),
      await user.call('GET', `${org.path}/integrations`),
    ];
    for (const { status, body } of replies)
      expect([status, body.error.message]).toEqual([403, 'Admins only']);
    expect((await user.call('GET', `${org.path}/findings`)).status).toBe(200);
  }
  const cards = await org.owner.all(`${org.path}/integrations`);
  expect(cards.map(({ status }) => status)).toEqual(Array(3).fill('unconfigured'));
});
