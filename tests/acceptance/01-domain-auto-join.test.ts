import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let acme;
beforeAll(async () => {
  server = await startServer();
  acme = await server.createOrg('owner@acme-test.dev', { name: 'Acme', domain: 'acme-test.dev' });
});
afterAll(() => server.close());

test('a new user on the claimed domain joins as Member and can read the feed', async () => {
  const user = await server.signIn('user@acme-test.dev');
  expect((await user.get('/me')).orgs).toMatchObject([{ id: acme.id, role: 'member' }]);
  expect((await user.call('GET', `${acme.path}/cves`)).status).toBe(200);
});

test('a new user on another domain has no organization, and creates one', async () => {
  const user = await server.signIn('user@example.com');
  expect((await user.get('/me')).orgs).toEqual([]);
  expect((await user.call('GET', `${acme.path}/cves`)).status).toBe(404);
  expect(await user.post('/orgs', { name: 'Example' })).toMatchObject({ role: 'owner' });
});
