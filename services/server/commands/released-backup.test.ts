import { expect, onTestFinished, test } from 'vitest';
import { freshDatabase } from '@/tests/support/database';
import { syncOrg } from '@/tests/support/integrations';
import { startServer } from '@/tests/support/server';
import { readConfig } from '../config';
import { restore } from './backup';

// The fixture is never made again: it stands for what users have stored. Its data is invented, and
// its credentials are the stand-in's, sealed under the tests' key.
test('a backup of format 1 opens whole, and its credentials still work', async () => {
  const database = await freshDatabase();
  const printed: string[] = [];
  const machine = {
    now: () => new Date(),
    sleep: async () => {},
    print: (line) => printed.push(line),
    logs: process.stderr,
  };
  await restore(readConfig(database.env), machine, 'tests/fixtures/backup-format-1.gz');
  expect(printed).toEqual([expect.stringMatching(/^Restored/)]);

  const server = await startServer({ database, at: new Date('2027-01-06T13:00:00Z') });
  onTestFinished(server.close);
  const owner = await server.signIn('owner@tenant-a.dev');
  const [{ id }] = (await owner.get('/me')).orgs;
  const org = `/orgs/${id}`;
  const counts = {};
  for (const list of ['cves', 'findings', 'impact', 'inbox', 'members', 'ai/chats'])
    counts[list] = (await owner.all(`${org}/${list}`)).length;
  expect(counts).toEqual({
    cves: 44,
    findings: 52,
    impact: 5,
    inbox: 3,
    members: 5,
    'ai/chats': 2,
  });
  expect(await owner.get(`${org}/cves/CVE-2099-0002`)).toMatchObject({ score: 74 });
  expect(await owner.all(`${org}/findings?q=tenant-a-laptop`)).toMatchObject([
    { tier: 'P0', status: 'in_progress' },
  ]);

  await syncOrg(server, { id });
  expect((await owner.all(`${org}/integrations`)).map(({ status }) => status)).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
});
