import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { signInWith } from '../support/api';
import { temporaryFolder } from '../support/database';
import { spawnCli } from '../support/process';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

let home: string;
beforeAll(async () => {
  home = await temporaryFolder();
  const [{ filename }] = JSON.parse(
    (await npm('.', 'pack', '--json', '--pack-destination', home)).stdout,
  );
  await fs.writeFile(path.join(home, 'package.json'), '{}');
  await npm(home, 'install', '--no-audit', '--prefer-offline', `./${filename}`);
});
afterAll(() => fs.rm(home, { recursive: true }));

async function start(command: string) {
  // Nothing listens on port 9, so the server has no network at all.
  const cli = spawnCli(
    [command],
    { UPSTREAM_MIRROR: 'http://127.0.0.1:9' },
    { cli: 'node_modules/.bin/vuln-intel', cwd: home },
  );
  onTestFinished(async () => expect(await cli.stop()).toBe(0));
  const [url] = /http:\S+/.exec(await cli.line(/Open http/));
  return { url, printed: cli.printed };
}

test('the packed install needs no React', async () => {
  expect(await fs.readdir(path.join(home, 'node_modules'))).not.toContain('react');
});

test('its demo has findings, matches and a report', async () => {
  const { url, printed } = await start('demo');
  const director = await signInWith(url, printed, 'director@acme-test.dev');
  const [{ id, role }] = (await director.get('/me')).orgs;
  expect(role).toBe('director');
  expect((await director.get(`/orgs/${id}/findings?tier=P0`)).items).not.toEqual([]);
  expect((await director.all(`/orgs/${id}/impact`)).map(({ cveId }) => cveId)).toContain(
    'CVE-2099-0001',
  );
});

test('it serves the app, and starts with no network', async () => {
  const { url, printed } = await start('serve');
  const page = await (await fetch(`${url}/feed`, { headers: { accept: 'text/html' } })).text();
  const script = await fetch(url + /src="([^"]+\.js)"/.exec(page)[1]);
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'gzip']);
  const user = await signInWith(url, printed, 'owner@acme-test.dev');
  expect((await user.get('/sources')).items).toHaveLength(20);
});
