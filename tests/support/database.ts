import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { openEngine } from '@/services/server/db/engine';

export const SECRET_KEY = 'a-key-for-tests-only-0123456789abcdef';

export const temporaryFolder = () => fs.mkdtemp(path.join(os.tmpdir(), 'vuln-intel-'));

/** An embedded database before any migration, made once: copying it is quicker than making one. */
async function blankDataDir() {
  const manifest = await fs.readFile('node_modules/@electric-sql/pglite/package.json');
  const blank = path.resolve(
    'node_modules/.cache',
    `blank-${createHash('sha1').update(manifest).digest('hex')}`,
  );
  if (await fs.stat(blank).catch(() => null)) return blank;
  const draft = `${blank}-${randomBytes(4).toString('hex')}`;
  await (await openEngine({ DATA_DIR: draft }, pino({ level: 'silent' }))).close();
  await fs.rename(draft, blank).catch(() => fs.rm(draft, { recursive: true }));
  return blank;
}

async function onServer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The variables for an empty database of a test's own: on the PostgreSQL server at `serverUrl`
 * (DATABASE_URL by default), or embedded when there is none.
 */
export async function freshDatabase(serverUrl: string | null = process.env.DATABASE_URL ?? null) {
  if (!serverUrl) {
    const DATA_DIR = await temporaryFolder();
    await fs.cp(await blankDataDir(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR, SECRET_KEY }, drop: () => fs.rm(DATA_DIR, { recursive: true }) };
  }
  const name = `vuln_intel_test_${randomBytes(6).toString('hex')}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href, SECRET_KEY },
    drop: () => onServer(serverUrl, `drop database ${name} with (force)`),
  };
}
