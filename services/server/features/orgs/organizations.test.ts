import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '@/lib/domain/time';
import { addMember } from '@/tests/support/members';
import { startServer, type TestServer } from '@/tests/support/server';
import { pruneAudit } from './audit';
import { setLogoVersion } from './directory';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const refusal = ({ status, body }) => `${status} ${body.error?.message}`;
const orgIds = async (user) => (await user.get('/me')).orgs.map(({ id }) => id);
const claiming = (domain) => server.createOrg(`owner@${domain}`, { name: 'Claimed', domain });

test('a user can own several organizations, each with its own settings', async () => {
  const user = await server.signIn('pat@several.dev');
  const first = await user.post('/orgs', { name: ' First  One ', timeZone: 'europe/berlin' });
  const second = await user.post('/orgs', { name: 'Second', domain: '' });
  await user.patch(`/orgs/${second.id}`, { name: 'Renamed', accent: '0F766E' });
  await server.ctx.db.withOrg(second.id, (tx) => setLogoVersion(tx, 'abc'));

  const me = await user.get('/me');
  const common = { role: 'owner', ownerId: me.user.id, domain: null };
  expect(me.orgs).toMatchObject([
    { ...common, name: 'First One', timeZone: 'Europe/Berlin', logoUrl: null },
    {
      ...common,
      name: 'Renamed',
      timeZone: 'UTC',
      accent: '#0f766e',
      logoUrl: `/orgs/${second.id}/logo?v=abc`,
    },
  ]);
  expect(await user.get(`/orgs/${first.id.toUpperCase()}`)).toEqual(first);
});

test.each([
  [{ name: 'x' }, 'name must have 2 to 60 characters'],
  [{ name: 'x'.repeat(61) }, 'name must have 2 to 60 characters'],
  [{}, 'name must have 2 to 60 characters'],
  [{ name: 'Acme', timeZone: 'Mars/Base' }, 'timeZone must be a time zone'],
  [{ name: 'Acme', domain: 'not a domain' }, 'domain must be a domain'],
  [{ name: 'Acme', domain: 'gmail.com' }, 'gmail.com is a public mail domain'],
  [{ name: 'Acme', domain: 'other.dev' }, 'only the domain of your own address, bad.dev'],
  [{ name: 'Acme', domain: 'mail.bad.dev' }, 'only the domain of your own address'],
])('%j is refused with its cause, and creates nothing', async (body, cause) => {
  const user = await server.signIn('pat@bad.dev');
  expect(refusal(await user.call('POST', '/orgs', body))).toMatch(new RegExp(`^400 .*${cause}`));
  expect(await orgIds(user)).toEqual([]);
});

describe('a domain', () => {
  test.each(['gmail.com', 'tuta.com', 'proton.me', 'yahoo.co.uk', 'team.mailinator.com'])(
    'of a public provider, %s, cannot be claimed by its own users',
    async (domain) => {
      await expect(claiming(domain)).rejects.toThrow('public mail domain');
    },
  );

  test('goes to one of several who claim it at once, and the others join it', async () => {
    const users = await Promise.all([1, 2, 3, 4].map((n) => server.signIn(`u${n}@race.dev`)));
    const replies = await Promise.all(
      users.map((user) => user.call('POST', '/orgs', { name: 'Race', domain: '@Race.DEV' })),
    );
    const [won, ...lost] = replies.toSorted((a, b) => a.status - b.status);
    expect(lost.map(refusal)).toEqual(
      Array(3).fill('409 Another organization has already claimed the domain race.dev.'),
    );
    expect(await Promise.all([...users, ...users].map(orgIds))).toEqual(
      Array(8).fill([won.body.id]),
    );
  });

  test('admits only an exact match', async () => {
    const org = await claiming('exact.dev');
    for (const near of ['sub.exact.dev', 'notexact.dev', 'exact.dev.other.dev'])
      expect(await orgIds(await server.signIn(`user@${near}`))).toEqual([]);
    expect(await orgIds(await server.signIn('user@exact.dev'))).toEqual([org.id]);
  });

  test('is changed by the Owner alone, and giving it up keeps those who joined', async () => {
    const org = await claiming('given-up.dev');
    const admin = await addMember(server, org, 'admin@given-up.dev', 'admin');
    expect(refusal(await admin.call('PATCH', org.path, { name: 'Taken', domain: null }))).toBe(
      '403 Only the Owner can do this',
    );
    expect(await admin.patch(org.path, { domain: 'given-up.dev' })).toMatchObject({
      name: 'Claimed',
    });

    await org.owner.patch(org.path, { domain: null });
    expect(await orgIds(admin)).toEqual([org.id]);
    expect(await orgIds(await server.signIn('late@given-up.dev'))).toEqual([]);
  });
});

test('deleting an organization cuts access, withdraws its invitations and frees its domain', async () => {
  const org = await claiming('deleted.dev');
  const member = await server.signIn('member@deleted.dev');
  await org.owner.post(`${org.path}/invitations`, { email: 'guest@elsewhere.dev' });
  await org.owner.delete(org.path);

  for (const user of [org.owner, member]) {
    expect(refusal(await user.call('GET', org.path))).toBe(
      refusal(await user.call('GET', `/orgs/${randomUUID()}`)),
    );
    expect(await orgIds(user)).toEqual([]);
  }
  expect((await (await server.signIn('guest@elsewhere.dev')).get('/me')).invitations).toEqual([]);
  await claiming('deleted.dev');
  await server.settle();
});

test('the audit log tells who did what, newest first, page by page, for two years', async () => {
  const org = await claiming('audit.dev');
  await server.signIn('pat@audit.dev');
  const [{ id }] = await org.owner.all(`${org.path}/members?q=pat`);
  await org.owner.patch(`${org.path}/members/${id}`, { role: 'director' });
  await org.owner.patch(org.path, { name: 'Claimed', timeZone: 'Asia/Kolkata' });
  await org.owner.delete(`${org.path}/members/${id}`);

  const events = await org.owner.all(`${org.path}/audit`);
  expect(events.map(({ actorEmail, summary }) => `${actorEmail}: ${summary}`)).toEqual([
    'owner@audit.dev: Removed pat@audit.dev',
    'owner@audit.dev: Changed the time zone from UTC to Asia/Kolkata',
    'owner@audit.dev: Changed pat@audit.dev from Member to Director',
    'pat@audit.dev: Joined as Member by the domain audit.dev',
    'owner@audit.dev: Created the organization, with the auto-join domain audit.dev',
  ]);
  const { nextCursor } = await org.owner.get(`${org.path}/audit?limit=2`);
  expect((await org.owner.get(`${org.path}/audit?cursor=${nextCursor}`)).items).toEqual(
    events.slice(2),
  );
  expect(await org.owner.all(`${org.path}/audit?action=role`)).toEqual([events[2]]);

  for (const [days, left] of [
    [729, 5],
    [731, 0],
  ]) {
    await server.ctx.db.withOrg(org.id, (tx) => pruneAudit(tx, new Date(Date.now() + days * DAY)));
    expect(await org.owner.all(`${org.path}/audit`)).toHaveLength(left);
  }
});
