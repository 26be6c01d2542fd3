import { describe, expect, test } from 'vitest';
import { connectionTo } from '@/services/stand-in/demo';
import { apiClient } from '../support/api';
import { runCli, until } from '../support/process';
import { ENGINES, gateTo, serve, setUp } from './support';

async function ownerOf(server) {
  const owner = await server.signIn('owner@acme-test.dev');
  const { id } = await owner.post('/orgs', { name: 'Acme' });
  return { owner, path: `/orgs/${id}` };
}

const sourceStatus = async (client, id) =>
  (await client.get('/sources')).items.find((source) => source.id === id).status;
const feedSize = async (client, path) => (await client.get(`${path}/feed`)).counts.all;

describe.each(ENGINES)('on %s', (engine) => {
  test('kill -9 during the first load: the next start finishes it', async () => {
    const { standIn, env } = await setUp(engine, { cves: 6000 });
    const first = await serve(env);
    const { owner, path } = await ownerOf(first);
    await until('part of the load', async () => (await feedSize(owner, path)) > 1500);
    expect(await sourceStatus(owner, 'nvd')).toBe('pending');
    await first.stop('SIGKILL');

    const again = apiClient((await serve(env)).url, owner.tokens.accessToken);
    await until('NVD', async () => (await sourceStatus(again, 'nvd')) === 'ok', 150_000);
    const listed = (await again.all(`${path}/cves`)).map(({ id }) => id);
    const published = [...standIn.world.all()]
      .filter(({ rejected }) => !rejected)
      .map(({ id }) => id);
    expect(listed.sort()).toEqual(published.sort());
  });

  test('kill -9 during status changes: each acknowledged one is kept, and the counts agree', async () => {
    const { standIn, env } = await setUp(engine, { cves: 20 });
    const first = await serve(env);
    const { owner, path } = await ownerOf(first);
    await owner.put(`${path}/integrations/endpoint`, {
      ...connectionTo(standIn, 'endpoint'),
      filters: { spotlight: 'all' },
    });
    await until('the sync', async () =>
      (await owner.get(`${path}/integrations`)).items.some(({ lastSyncAt }) => lastSyncAt),
    );
    const findings = await owner.all(`${path}/findings?status=open`);

    const acknowledged: string[] = [];
    await Promise.allSettled(
      findings.map(async ({ id }) => {
        await owner.patch(`${path}/findings/${id}`, { status: 'in_progress' });
        if (acknowledged.push(id) === 10) await first.stop('SIGKILL');
      }),
    );
    expect(acknowledged.length).toBeLessThan(findings.length);

    const again = apiClient((await serve(env)).url, owner.tokens.accessToken);
    const changed = (await again.all(`${path}/findings?status=in_progress`)).map(({ id }) => id);
    expect(changed).toEqual(expect.arrayContaining(acknowledged));
    expect((await again.get(`${path}/findings/counts?status=in_progress`)).total).toBe(
      changed.length,
    );
  });
});

test('the database goes down during a load: requests get a 503, and all of it recovers', async () => {
  const { env } = await setUp('postgres', { cves: 6000 });
  const gate = await gateTo(env.DATABASE_URL);
  const server = await serve({ ...env, DATABASE_URL: gate.url });
  const { owner, path } = await ownerOf(server);
  await until('part of the load', async () => (await feedSize(owner, path)) > 500);

  gate.shut();
  expect(await owner.call('GET', '/me')).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
  expect((await server.anonymous.get('/health')).status).toBe('ok');
  await gate.reopen();

  await until('NVD', async () => (await sourceStatus(owner, 'nvd')) === 'ok', 200_000);
  expect(await server.stop()).toBe(0);
});

test('a source that hangs holds up neither the others nor a shutdown', async () => {
  const { standIn, env } = await setUp('embedded', { cves: 20 });
  standIn.inject({ match: /nvd\.nist\.gov/, network: 'hang' });
  const server = await serve(env);
  const { owner } = await ownerOf(server);
  await until('KEV', async () => (await sourceStatus(owner, 'kev')) === 'ok');
  expect(await sourceStatus(owner, 'nvd')).toBe('pending');

  const second = await runCli(['poll', 'kev'], env);
  expect(second.code).toBe(1);
  expect(second.logs.join()).toMatch(/DATA_DIR .* is in use .* stop the server first/);
  expect(await server.stop()).toBe(0);
  expect((await runCli(['poll', 'KEV'], env)).printed).toContain('Polled kev.');
});

test('a command that fails exits non-zero and names the cause', async () => {
  const { standIn, env } = await setUp('postgres', { cves: 20 });
  standIn.inject({ match: /epss/, status: 404 });
  const outcome = async (args, variables = {}) => {
    const { code, logs } = await runCli(args, { ...env, ...variables });
    return `${code} ${logs.at(-1)}`;
  };
  expect(await outcome(['poll', 'kev', 'epss'])).toMatch(/^1 epss failed: .*404/);
  expect(await outcome(['poll', 'nist'])).toMatch(/^1 There is no source "nist"/);
  expect(await outcome(['serve'], { PORT: 'http' })).toMatch(/^1 PORT must be a number/);
  expect(await outcome(['serve'], { SECRET_KEY: 'x'.repeat(32) })).toMatch(
    /^1 Set SECRET_KEY to the original/,
  );
});
