import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';
import { startStandIn, type StandInOptions } from '@/services/stand-in/server';
import { freshDatabase } from '../support/database';
import { serveCli } from '../support/process';

export function postgresUrl() {
  if (!process.env.DATABASE_URL) throw new Error('Set DATABASE_URL to a PostgreSQL server.');
  return process.env.DATABASE_URL;
}

export const ENGINES = ['embedded', 'postgres'] as const;

/** An empty database and a stand-in, with the variables that point a process at both. */
export async function setUp(
  engine: (typeof ENGINES)[number],
  options: Partial<StandInOptions> = {},
) {
  const standIn = await startStandIn({ now: () => new Date(), ...options });
  const database = await freshDatabase(engine === 'postgres' ? postgresUrl() : null);
  onTestFinished(async () => {
    await standIn.close();
    await database.drop();
  });
  // With a key, NVD's pace allows a test several polls.
  return {
    standIn,
    env: { ...database.env, UPSTREAM_MIRROR: standIn.url, NVD_API_KEY: 'stand-in' },
  };
}

/** `serveCli`, killed when the test ends. */
export async function serve(...parameters: Parameters<typeof serveCli>) {
  const server = await serveCli(...parameters);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** A door in front of PostgreSQL. Shutting it looks to a client as the server going down does. */
export async function gateTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const { hostname, port } = target;
  const sockets = new Set<net.Socket>();
  const door = net.createServer((client) => {
    const server = net.connect(Number(port || 5432), hostname);
    for (const [from, to] of [
      [client, server],
      [server, client],
    ]) {
      sockets.add(from);
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });
  const open = (at: number) => once(door.listen(at, '127.0.0.1'), 'listening');
  const shut = () => {
    door.close();
    sockets.forEach((socket) => socket.destroy());
  };
  await open(0);
  onTestFinished(shut);
  const doorPort = (door.address() as net.AddressInfo).port;
  target.host = `127.0.0.1:${doorPort}`;
  return { url: target.href, shut, reopen: () => open(doorPort) };
}
