import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { publishCves } from '@/tests/support/cves';
import { ask } from '@/tests/support/documents';
import { startServer, type TestServer } from '@/tests/support/server';

const KEY = 'marker-model-key';

let server: TestServer;
let org;
beforeAll(async () => {
  server = await startServer({
    env: (standIn) => ({ AI_BASE_URL: `${standIn}/v1`, AI_MODEL: 'local', AI_API_KEY: KEY }),
  });
  await publishCves(server.ctx, [{ id: 'CVE-2098-1111', cvss: 9.8 }]);
  org = await server.createOrg('owner@acme-test.dev');
});
const mend = () => {
  server.standIn.model.behave({});
  server.standIn.clearFaults();
};
beforeEach(mend);
afterAll(() => server.close());

const question = { contextType: 'cve', contextId: 'CVE-2098-1111', message: 'How bad is it?' };
const messagesOf = async (chatId: string) =>
  (await org.owner.get(`${org.path}/ai/chats/${chatId}`)).messages.map(({ text }) => text);

test("the model's reply is streamed and saved, with the verdict in place of an all clear", async () => {
  server.standIn.model.behave({ text: 'Très grave 🔥. You are not affected. Patch anyway.' });
  const { text, analyst, chatId, events } = await ask(org.owner, org, question);
  expect([analyst, events.length]).toEqual(['model', 5]);
  expect(text).toMatch(/^Très grave 🔥\. No assets were checked for this CVE\..+ Patch anyway\.$/);
  expect(await messagesOf(chatId)).toEqual([question.message, text]);
  expect(server.standIn.requests.at(-1)).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: `Bearer ${KEY}` },
  });
  expect(server.standIn.model.log.at(-1)).toMatchObject({ model: 'local', stream: true });
});

const match = /chat\/completions/;
test.each<[string, () => void]>([
  ['a refusal', () => server.standIn.model.behave({ fault: 'refuse' })],
  ['a stream that ends early', () => server.standIn.model.behave({ fault: 'break' })],
  ['an error in the stream', () => server.standIn.model.behave({ fault: 'error' })],
  ['an empty reply', () => server.standIn.model.behave({ text: ' ' })],
  ['a 401', () => server.standIn.inject({ match, status: 401, body: `Bad key ${KEY}` })],
  ['a web page', () => server.standIn.inject({ match, status: 200, body: '<html>' })],
  ['a dropped connection', () => server.standIn.inject({ match, network: 'cut' })],
])('%s keeps the question, and asking again answers it', async (_, breakIt) => {
  breakIt();
  const { end, chatId } = await ask(org.owner, org, question);
  expect(end).toEqual({ type: 'error', message: 'Analyst unavailable, try again' });
  expect(await messagesOf(chatId)).toEqual([question.message]);
  expect(server.logs.join()).not.toContain(KEY);

  mend();
  const { text } = await ask(org.owner, org, { ...question, chatId });
  expect(await messagesOf(chatId)).toEqual([question.message, text]);
});

test('a model that goes silent is given up on', async () => {
  const { http } = server.ctx;
  server.ctx.http = { ...http, request: (request) => http.request({ ...request, timeoutMs: 100 }) };
  server.standIn.model.behave({ fault: 'stall' });
  const { end } = await ask(org.owner, org, question);
  server.ctx.http = http;
  expect(end.type).toBe('error');
});

test('an endless reply is cut short, and says so', async () => {
  server.standIn.model.behave({ text: 'x'.repeat(20_000) });
  expect((await ask(org.owner, org, question)).text).toMatch(/^x{12000}\n\n.*cut short/);
});
