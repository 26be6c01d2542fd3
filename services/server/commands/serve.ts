import type { AddressInfo } from 'node:net';
import { SECOND } from '@/lib/domain/time';
import { localUrl, type Config } from '../config';
import type { Context } from '../context';
import { messageOf, OperatorError } from '../errors';
import { checkSecretKey } from '../features/auth/key-check';
import { buildApp } from '../http/app';
import { startScheduler } from '../jobs/scheduler';
import { openRuntime, type Machine, type Runtime } from '../runtime';

export type ServeOptions = { role: 'api' | 'worker' | 'both'; webRoot: string | null };
export type Listener = { url: string; close(): Promise<void> };

/** How long open requests may go on after a shutdown begins. */
const DRAIN_MS = 5 * SECOND;

export async function listen(ctx: Context, webRoot: string | null): Promise<Listener> {
  const { HOST: host, PORT: port } = ctx.config;
  const app = await buildApp(ctx, webRoot);
  await app
    .listen({ host, port, listenTextResolver: () => 'Listening' })
    .catch((error: unknown) => {
      throw new OperatorError(
        `Cannot listen on HOST ${host} and PORT ${port}: ${messageOf(error)}`,
      );
    });
  return {
    url: localUrl(host, (app.server.address() as AddressInfo).port),
    async close() {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
      await app.close();
      clearTimeout(cutOff);
    },
  };
}

/** A running server; `url` is null for a worker. */
export type Server = { url: string | null; runtime: Runtime; close(): Promise<void> };

export async function serve(
  config: Config,
  machine: Machine,
  { role, webRoot }: ServeOptions,
): Promise<Server> {
  const runtime = await openRuntime(config, machine);
  const closers = [runtime.close];
  const close = async () => {
    for (const closer of closers.toReversed()) await closer();
  };
  try {
    await checkSecretKey(runtime.ctx);
    const scheduler = await startScheduler(runtime.ctx, role !== 'api');
    closers.push(scheduler.stop);
    const ctx = role === 'api' ? { ...runtime.ctx, queue: scheduler } : runtime.ctx;
    const listener = role === 'worker' ? null : await listen(ctx, webRoot);
    if (listener) closers.push(listener.close);
    if (role !== 'api') await scheduler.work(runtime.runner);
    return { url: listener?.url ?? null, runtime, close };
  } catch (error) {
    await close();
    throw error;
  }
}
