import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '@/lib/domain/time';
import { addMember } from '@/tests/support/members';
import { startServer, type TestServer } from '@/tests/support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

let made = 0;
/** An organization on a claimed domain of its own, with an Admin. */
async function team() {
  const domain = `team-${++made}.dev`;
  const org = await server.createOrg(`owner@${domain}`, { name: 'Team', domain });
  const add = (name, role?) => addMember(server, org, `${name}@${domain}`, role);
  const members = `${org.path}/members`;
  const invitations = `${org.path}/invitations`;
  const admin = await add('admin', 'admin');
  const [{ id: ownerMemberId }] = await admin.all(`${members}?q=owner`);
  return { ...org, domain, add, members, invitations, admin, ownerMemberId };
}

const status = async (user, method, path, body?) => (await user.call(method, path, body)).status;
const roles = async (user) => (await user.get('/me')).orgs.map(({ role }) => role);
const invitationsOf = async (user) => (await user.get('/me')).invitations;
const answer = (user, { id }, verb) => user.call('POST', `/me/invitations/${id}/${verb}`);

describe('members', () => {
  test('a role change and a removal hold from the next request', async () => {
    const { owner, admin, members, path } = await team();
    await owner.patch(`${members}/${admin.memberId}`, { role: 'Director' });
    expect((await admin.call('GET', members)).body.error).toEqual({
      code: 'forbidden',
      message: 'Admins only',
    });
    await owner.delete(`${members}/${admin.memberId}`);
    expect(await status(admin, 'GET', path)).toBe(404);
  });

  test('who was removed or left does not auto-join again, but can be invited back', async () => {
    const { owner, add, members, path } = await team();
    const [removed, left] = [await add('removed'), await add('left')];
    await owner.delete(`${members}/${removed.memberId}`);
    await left.post(`${path}/leave`);
    for (const { email } of [removed, left])
      expect(await roles(await server.signIn(email))).toEqual([]);
    expect(await roles(await add('removed', 'director'))).toEqual(['director']);
  });

  test('are listed by address, page by page, and found by address or name', async () => {
    const { owner, add, members } = await team();
    await (await add('zed')).patch('/me', { displayName: 'Night Shift' });
    const names = ({ items }) => items.map(({ email }) => email.split('@')[0]);
    const first = await owner.get(`${members}?limit=2`);
    expect(names(first)).toEqual(['admin', 'owner']);
    expect(names(await owner.get(`${members}?cursor=${first.nextCursor}`))).toEqual(['zed']);
    expect(names(await owner.get(`${members}?q=night`))).toEqual(['zed']);
    expect(names(await owner.get(`${members}?q=%25`))).toEqual([]);
  });
});

describe('the Owner', () => {
  test('cannot be made, changed or removed by an Admin, nor step down without a successor', async () => {
    const { owner, admin, members, path, invitations, ownerMemberId } = await team();
    expect([
      await status(admin, 'PATCH', `${members}/${admin.memberId}`, { role: 'owner' }),
      await status(admin, 'POST', invitations, { email: 'a@b.dev', role: 'owner' }),
      await status(admin, 'PATCH', `${members}/${ownerMemberId}`, { role: 'member' }),
      await status(admin, 'DELETE', `${members}/${ownerMemberId}`),
      await status(owner, 'PATCH', `${members}/${ownerMemberId}`, { role: 'admin' }),
      await status(owner, 'DELETE', `${members}/${ownerMemberId}`),
      await status(owner, 'POST', `${path}/leave`),
      await status(owner, 'POST', `${path}/transfer`, { memberId: ownerMemberId }),
    ]).toEqual([400, 400, 403, 403, 409, 409, 409, 409]);
  });

  test('becomes an Admin by a transfer, and may then leave', async () => {
    const { owner, admin, path } = await team();
    expect(await owner.post(`${path}/transfer`, { memberId: admin.memberId })).toMatchObject({
      role: 'admin',
      ownerId: admin.userId,
    });
    await owner.post(`${path}/leave`);
    expect([await roles(owner), await roles(admin)]).toEqual([[], ['owner']]);
  });

  test('hands over once when several transfers arrive together', async () => {
    const { owner, admin, add, path, members } = await team();
    const heirs = [admin, await add('a'), await add('b'), await add('c')];
    const results = await Promise.all(
      heirs.map(({ memberId }) => status(owner, 'POST', `${path}/transfer`, { memberId })),
    );
    expect(results.toSorted()).toEqual([200, 403, 403, 403]);
    const owners = (await admin.all(members)).filter(({ role }) => role === 'owner');
    expect(owners.map(({ id }) => id)).toEqual([heirs[results.indexOf(200)].memberId]);
  });

  test('is still exactly one when the heir leaves, is removed and is demoted at that moment', async () => {
    for (let round = 0; round < 6; round++) {
      const { owner, admin, add, path, members } = await team();
      const heir = await add('heir');
      const moves = [
        () => status(owner, 'POST', `${path}/transfer`, { memberId: heir.memberId }),
        () => status(heir, 'POST', `${path}/leave`),
        () => status(admin, 'DELETE', `${members}/${heir.memberId}`),
        () => status(admin, 'PATCH', `${members}/${heir.memberId}`, { role: 'director' }),
      ];
      const results = await Promise.all(moves.map((_, n) => moves[(n + round) % 4]()));
      expect(Math.max(...results)).toBeLessThan(500);
      expect((await admin.all(members)).filter(({ role }) => role === 'owner')).toHaveLength(1);
    }
  });
});

describe('an invitation', () => {
  test('shows its sender, gives nothing until accepted, and works once for its recipient alone', async () => {
    const { admin, invitations, path } = await team();
    const sent = await admin.post(invitations, { email: ' Guest@One.dev', role: 'director' });
    const [guest, stranger] = [
      await server.signIn('guest@one.dev'),
      await server.signIn('x@one.dev'),
    ];
    expect(await invitationsOf(guest)).toMatchObject([
      { orgName: 'Team', invitedBy: admin.email, role: 'director' },
    ]);
    expect(await status(guest, 'GET', path)).toBe(404);
    for (const verb of ['accept', 'decline'])
      expect((await answer(stranger, sent, verb)).status).toBe(404);

    const replies = await Promise.all([1, 2].map(() => answer(guest, sent, 'accept')));
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 404]);
    expect(await roles(guest)).toEqual(['director']);
    expect(await status(admin, 'POST', invitations, { email: guest.email })).toBe(409);
  });

  test('never displaces auto-join, except for the role in that same organization', async () => {
    const [home, other] = [await team(), await team()];
    const email = `new@${home.domain}`;
    await other.owner.post(other.invitations, { email, role: 'admin' });
    const atHome = await home.owner.post(home.invitations, { email, role: 'director' });
    const user = await server.signIn(email);
    expect((await user.get('/me')).orgs).toMatchObject([{ id: home.id, role: 'member' }]);
    await answer(user, atHome, 'accept');
    expect([await roles(user), (await invitationsOf(user)).length]).toEqual([['director'], 1]);
  });

  test('cannot undo a later removal', async () => {
    const { owner, domain, invitations, members } = await team();
    const sent = await owner.post(invitations, { email: `new@${domain}`, role: 'admin' });
    const user = await server.signIn(`new@${domain}`);
    await owner.delete(`${members}/${(await owner.all(`${members}?q=new`))[0].id}`);
    expect((await answer(user, sent, 'accept')).status).toBe(404);
  });

  test.each([
    ['it is declined', (_, sent, guest) => answer(guest, sent, 'decline')],
    ['it is withdrawn', (t, sent) => t.owner.delete(`${t.invitations}/${sent.id}`)],
    ['another replaces it', (t, { email }) => t.owner.post(t.invitations, { email })],
    ['its sender is removed', (t) => t.owner.delete(`${t.members}/${t.admin.memberId}`)],
    [
      'its sender is demoted',
      (t) => t.owner.patch(`${t.members}/${t.admin.memberId}`, { role: 'director' }),
    ],
    ['14 days have passed', () => server.clock.advance(14 * DAY)],
  ])('is void once %s', async (_, happen) => {
    const org = await team();
    const sent = await org.admin.post(org.invitations, { email: 'guest@two.dev', role: 'admin' });
    await happen(org, sent, await server.signIn(sent.email));
    const guest = await server.signIn(sent.email);
    expect((await answer(guest, sent, 'accept')).status).toBe(404);
    expect((await invitationsOf(guest)).map(({ id }) => id)).not.toContain(sent.id);
    expect(await roles(guest)).toEqual([]);
  });
});
