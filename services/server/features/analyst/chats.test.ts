import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SUGGESTED_PROMPTS } from '@/lib/domain/analyst';
import { DAY, shift } from '@/lib/domain/time';
import { publishCves } from '@/tests/support/cves';
import { ask } from '@/tests/support/documents';
import { connect } from '@/tests/support/integrations';
import { addMember } from '@/tests/support/members';
import { startServer, type TestServer } from '@/tests/support/server';
import { pruneChats } from './chats';

let server: TestServer;
let org;
beforeAll(async () => {
  server = await startServer({ standIn: { cves: 40 } });
  await server.runDue('poll');
  await publishCves(server.ctx, [{ id: 'CVE-2098-1111', cvss: null }]);
  org = await server.createOrg('owner@acme-test.dev');
  await connect(server, org, 'endpoint');
});
afterAll(() => server.close());

const [BRIEF, RISK, STEPS] = SUGGESTED_PROMPTS.map(({ message }) => message);
const about = (contextId: string, message: string, within = org) =>
  ask(within.owner, within, { contextType: 'cve', contextId, message });

describe('the rule-based analyst', () => {
  test("answers the three prompts from the CVE's facts, and names its sources", async () => {
    const cve = await org.owner.get(`${org.path}/cves/CVE-2099-0003`);
    const brief = await about('cve-2099-0003', BRIEF);
    expect(brief.analyst).toBe('rules');
    expect(brief.events.length).toBeGreaterThan(4);
    expect(brief.text).toContain(`score is ${cve.score} of 100`);
    expect(brief.text).toContain(`In Your Environment · ${cve.assetCount} assets`);
    expect(brief.text).toMatch(/Sources: .*National Vulnerability Database/);
    expect((await about(cve.id, RISK)).text).toContain(`KEV on ${cve.kevDateAdded}`);
    expect((await about(cve.id, STEPS)).text).toContain(`fixed in ${cve.affected[0].fixedIn[0]}`);
    expect(server.standIn.model.log).toEqual([]);
  });

  test('invents no version, and says what it cannot answer', async () => {
    const { text } = await about('CVE-2098-1111', STEPS);
    expect(text).toContain('The sources name no fixed version');
    expect(text).not.toMatch(/\d\.\d/);
    expect((await about('CVE-2098-1111', 'Who wrote Hamlet?')).text).toMatch(
      /^I cannot answer that/,
    );
  });

  test('gives the verdict with its gaps, and never an all clear', async () => {
    const empty = await server.createOrg('owner@empty.dev');
    for (const within of [org, empty]) {
      const verdict = await within.owner.get(`${within.path}/cves/CVE-2098-1111/verdict`);
      expect(verdict.gaps.length).toBeGreaterThan(1);
      for (const message of [BRIEF, RISK, STEPS, 'Are we safe?']) {
        const { text } = await about('CVE-2098-1111', message, within);
        for (const said of [verdict.headline, ...verdict.gaps.map((gap) => gap.message)])
          expect(text).toContain(said);
        expect(text).not.toMatch(/not affected|unaffected|safe/i);
      }
    }
    expect((await ask(empty.owner, empty, { message: BRIEF })).text).toContain(
      'exposure is unknown',
    );
  });

  test('turns to a CVE that the question names, and with no context stays there', async () => {
    expect((await about('CVE-2099-0003', 'And cve 2099 0004?')).text).toMatch(/^CVE-2099-0004/);
    const { chatId } = await ask(org.owner, org, { message: 'CVE-2099-0004?' });
    expect((await ask(org.owner, org, { chatId, message: STEPS })).text).toMatch(/^CVE-2099-0004/);
    expect(
      (await ask(org.owner, org, { chatId, message: 'Are we hit by CVE-2000-99999?' })).text,
    ).toContain('No source has a record');
  });
});

test('a chat is saved for its user alone, listed, and deleted', async () => {
  const member = await addMember(server, org, 'member@acme-test.dev');
  const { chatId, text } = await ask(member, org, { message: 'Brief me on db-prod-7' });
  const path = `${org.path}/ai/chats/${chatId}`;
  expect((await member.get(path)).messages).toMatchObject([
    { role: 'user', text: 'Brief me on db-prod-7' },
    { role: 'assistant', text },
  ]);
  expect((await member.get(`${path}/sent/1`)).messages.at(-1).content).toBe('Brief me on [asset]');

  const asOwner = [
    await org.owner.call('GET', path),
    await org.owner.call('GET', `${path}/sent/1`),
    await org.owner.call('DELETE', path),
    await org.owner.call('POST', `${org.path}/ai/chat`, {
      contextType: 'none',
      chatId,
      message: 'Hi',
    }),
  ];
  expect(asOwner.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(JSON.stringify(await org.owner.all(`${org.path}/ai/chats`))).not.toContain(chatId);

  const later = await ask(member, org, { message: BRIEF });
  const first = await member.get(`${org.path}/ai/chats?limit=1`);
  const second = await member.get(`${org.path}/ai/chats?limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([later.chatId, chatId]);
  await member.delete(path);
  expect((await member.call('GET', path)).status).toBe(404);
});

test.each([
  [{ message: 'x'.repeat(4001) }, 400, 'message must have at most 4000 characters'],
  [{ message: ' \n' }, 400, 'message must not be empty'],
  [{ contextType: 'cve' }, 400, 'contextId must look like CVE-2025-12345'],
  [{ contextType: 'cve', contextId: 'CVE-2000-99999' }, 404, 'CVE not found'],
  [{ contextType: 'finding', contextId: crypto.randomUUID() }, 404, 'Finding not found'],
])('bad question %# is told why, and saves nothing', async (fields, status, message) => {
  const before = await org.owner.all(`${org.path}/ai/chats`);
  const reply = await org.owner.call('POST', `${org.path}/ai/chat`, {
    contextType: 'none',
    message: 'Hi',
    ...fields,
  });
  expect([reply.status, reply.body.error.message]).toEqual([status, message]);
  expect(await org.owner.all(`${org.path}/ai/chats`)).toEqual(before);
});

test('a user may ask 100 questions in 10 minutes', async () => {
  const eager = await addMember(server, org, 'eager@acme-test.dev');
  const question = { contextType: 'none', chatId: crypto.randomUUID(), message: 'Hi' };
  const statuses: number[] = [];
  while (statuses.length < 101)
    statuses.push((await eager.call('POST', `${org.path}/ai/chat`, question)).status);
  expect(statuses.indexOf(429)).toBe(100);
});

test('a chat is kept for 180 days', async () => {
  const left = async (days: number) => {
    await server.ctx.db.withOrg(org.id, (tx) =>
      pruneChats(tx, shift(server.clock.now(), days * DAY)),
    );
    return (await org.owner.all(`${org.path}/ai/chats`)).length;
  };
  expect(await left(179)).toBeGreaterThan(0);
  expect(await left(181)).toBe(0);
});
