import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SUGGESTED_PROMPTS } from '@/lib/domain/analyst';
import { apiClient } from '../support/api';
import { ask } from '../support/documents';
import { connect, syncOrg } from '../support/integrations';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let org, finding, about;
beforeAll(async () => {
  server = await startServer({
    env: (standIn) => ({ AI_BASE_URL: `${standIn}/v1`, AI_MODEL: 'local' }),
    standIn: { cves: 40, model: { pauseMs: 0 } },
  });
  await server.runDue('poll');
  org = await server.createOrg('owner@acme-test.dev', { name: 'Acme Widgets' });
  for (const tool of ['endpoint', 'code_scanner', 'cloud'] as const)
    await connect(server, org, tool);
  const findings = await org.owner.all(`${org.path}/findings?q=db-prod-7`);
  finding = findings.find(({ cveId }) => cveId === 'CVE-2099-0003');
  about = { contextType: 'finding', contextId: finding.id };
});
beforeEach(() => {
  server.standIn.model.log.length = 0;
  server.standIn.model.behave({});
});
afterAll(() => server.close());

const aiLog = async () => JSON.stringify(await apiClient(server.standIn.url).get('/ai-log'));
const lastQuestion = () => (server.standIn.model.log.at(-1) as any).messages.at(-1).content;

test('Ask AI on a finding of db-prod-7 sends the CVE id, and not the name', async () => {
  for (const { message } of SUGGESTED_PROMPTS)
    expect((await ask(org.owner, org, { ...about, message })).end).toEqual({ type: 'done' });
  const log = await aiLog();
  expect(log).toContain('CVE-2099-0003');
  for (const secret of [
    'db-prod-7',
    finding.externalId,
    finding.assetId,
    finding.id,
    'Acme',
    org.id,
  ])
    expect(log).not.toContain(secret);
});

test('nor when the user types the name in capitals, with a DNS suffix', async () => {
  await ask(org.owner, org, { ...about, message: 'is DB-PROD-7.corp.example exposed?' });
  expect(lastQuestion()).toBe('is [asset] exposed?');
  expect(await aiLog()).not.toMatch(/db-prod-7|corp\.example/i);
});

test("nor when the name is in the finding's title", async () => {
  const title = 'Password of db-prod-7 in source';
  server.standIn.snyk.tenant().addIssue({ title, severity: 'high' });
  await syncOrg(server, org);
  const [titled] = await org.owner.all(`${org.path}/findings?q=${title}`);
  expect(titled.title).toContain(title);
  await ask(org.owner, org, { contextType: 'finding', contextId: titled.id, message: 'Explain' });
  expect(await aiLog()).toContain('code_scanner');
  expect(await aiLog()).not.toMatch(/db-prod-7|Password/i);
});

test('nor when it is in an earlier turn, even one from before the asset was known', async () => {
  server.standIn.model.behave({ text: 'Look at new-box-1 first.' });
  const { chatId } = await ask(org.owner, org, { ...about, message: 'db-prod-7 or new-box-1?' });
  server.standIn.falcon.tenant().addHost('new-box-1');
  await syncOrg(server, org);
  await ask(org.owner, org, { ...about, chatId, message: 'Why?' });
  const { messages } = server.standIn.model.log.at(-1) as any;
  expect(messages.slice(1).map(({ content }) => content)).toEqual([
    '[asset] or [asset]?',
    'Look at [asset] first.',
    'Why?',
  ]);
  expect(await org.owner.get(`${org.path}/ai/chats/${chatId}/sent/2`)).toEqual({
    analyst: 'model',
    messages,
  });
});

test('nor the name of a retired asset', async () => {
  const falcon = server.standIn.falcon.tenant();
  falcon.addHost('Zoë’s MacBook Pro');
  await syncOrg(server, org);
  await server.ctx.db.withOrg(org.id, ({ db }) =>
    db.updateTable('assets').set({ retired_at: new Date() }).where('name', 'like', 'Zo%').execute(),
  );
  await ask(org.owner, org, { message: "Was zoe's macbook pro hit?" });
  expect(lastQuestion()).toBe('Was [asset] hit?');
});

test("no asset's name and no finding's id from any of the three tools gets through", async () => {
  const findings = await org.owner.all(`${org.path}/findings`);
  const secrets = [
    ...new Set<string>(findings.flatMap(({ assetName, externalId }) => [assetName, externalId])),
  ];
  expect(new Set(findings.map(({ tool }) => tool)).size).toBe(3);
  while (secrets.length > 0) {
    await ask(org.owner, org, { message: secrets.splice(0, 25).join(' ; ').toUpperCase() });
    expect(lastQuestion().replace(/\[(asset|id|arn)\]| ; /g, '')).toMatch(/^\W*$/);
  }
});

test("nor a finding's id that looks like no id", async () => {
  server.standIn.falcon.tenant().addFinding('db-prod-7', 'CVE-2099-0002', { id: 'odd-key-42' });
  await syncOrg(server, org);
  await ask(org.owner, org, { message: 'Is ODD-KEY-42 worse than odd-key-43?' });
  expect(lastQuestion()).toBe('Is [id] worse than odd-key-43?');
});
