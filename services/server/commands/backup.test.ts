import fs from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { rowsOf } from '@/tests/isolation/tables';
import { createTenant, fill, plant, startWithCves } from '@/tests/isolation/tenants';
import { freshDatabase, temporaryFolder } from '@/tests/support/database';
import { syncOrg } from '@/tests/support/integrations';
import { startServer } from '@/tests/support/server';
import { readConfig } from '../config';
import { writeBackup } from '../db/backup/write';
import { checkSecretKey } from '../features/auth/key-check';
import { backup, restore } from './backup';

let source, tenants, folder, file;
beforeAll(async () => {
  source = await startWithCves();
  await checkSecretKey(source.ctx);
  tenants = [];
  for (const [account, marker] of ['tenant-a', 'tenant-b'].entries()) {
    tenants.push(await fill(source, await createTenant(source, marker, account)));
    await plant(source, tenants[account]);
  }
  folder = await temporaryFolder();
  file = path.join(folder, 'backup.gz');
  await writeBackup(source.ctx.db.engine, file);
});
afterAll(async () => {
  await source.close();
  await fs.rm(folder, { recursive: true });
});

async function restored(from, database) {
  await restore(readConfig(database.env), source.machine, from);
  const server = await startServer({ database });
  onTestFinished(server.close);
  return server;
}

test('every row returns in the embedded database, whichever engine wrote the backup', async () => {
  const server = await restored(file, await freshDatabase(null));
  for (const tenant of tenants)
    expect(await rowsOf(server, tenant)).toEqual(await rowsOf(source, tenant));
  const feed = `${tenants[0].path}/cves`;
  expect(await (await server.signIn(tenants[0].owner.email)).all(feed)).toEqual(
    await tenants[0].owner.all(feed),
  );
});

test('the file is for its owner alone, and holds neither the key nor a credential', async () => {
  expect((await fs.stat(file)).mode & 0o777).toBe(0o600);
  expect(gunzipSync(await fs.readFile(file)).toString()).not.toMatch(
    new RegExp(`${source.ctx.secretKey}|stand-in-falcon-secret`),
  );
});

test('under another key all returns but the credentials, which an Admin is asked for', async () => {
  const database = await freshDatabase();
  database.env.SECRET_KEY = 'another-key-for-tests-0123456789abcdef';
  const server = await restored(file, database);
  expect(source.printed.at(-1)).toMatch(/enter the integration credentials again/);

  const [{ path, owner }] = tenants;
  await syncOrg(server, tenants[0]);
  const admin = await server.signIn(owner.email);
  const cards = await admin.all(`${path}/integrations`);
  expect(cards.find(({ tool }) => tool === 'endpoint').lastError).toMatch(/again/);
  expect(await admin.all(`${path}/findings`)).toHaveLength(
    (await owner.all(`${path}/findings`)).length,
  );
});

test('a damaged file restores nothing, and a database with data is never written over', async () => {
  const database = await freshDatabase();
  onTestFinished(database.drop);
  const config = readConfig(database.env);
  const whole = await fs.readFile(file);
  const lines = gunzipSync(whole).toString().trimEnd().split('\n');
  const lostBatch = lines.findIndex((line) => line.startsWith('{"table":"audit_log"'));
  const damaged = path.join(folder, 'damaged.gz');
  for (const [bytes, cause] of [
    [whole.subarray(0, whole.length >> 1), 'not a whole vuln-intel backup'],
    ['plain text', 'not a whole vuln-intel backup'],
    [gzipSync(lines.toSpliced(lostBatch, 1).join('\n')), 'audit_log has'],
  ]) {
    await fs.writeFile(damaged, bytes);
    await expect(restore(config, source.machine, damaged)).rejects.toThrow(cause);
  }
  await expect(backup(config, source.machine, file)).rejects.toThrow('the database is empty');
  await restore(config, source.machine, file);
  await expect(restore(config, source.machine, file)).rejects.toThrow('the database is not empty');
});
