import { listen } from '@/services/server/commands/serve';
import { readConfig } from '@/services/server/config';
import type { TaskName } from '@/services/server/context';
import { openRuntime } from '@/services/server/runtime';
import { startStandIn, type StandInOptions } from '@/services/stand-in/server';
import { apiClient, signInWith } from './api';
import { testClock } from './clock';
import { freshDatabase } from './database';

export type TestServerOptions = {
  /** Variables for the server, given the stand-in's address. */
  env?: (standInUrl: string) => Record<string, string>;
  standIn?: Partial<StandInOptions>;
  /** Where the clock starts. */
  at?: Date;
  webRoot?: string;
  /** In place of an empty one. It is dropped at `close`. */
  database?: Awaited<ReturnType<typeof freshDatabase>>;
};

/**
 * The real server over HTTP, with a database of its own and the stand-in as its mirror. Nothing is
 * scheduled: tasks run when a request wakes them or the test calls `runDue`.
 */
export async function startServer(options: TestServerOptions = {}) {
  const clock = testClock(options.at);
  const standIn = await startStandIn({ now: clock.now, ...options.standIn });
  const database = options.database ?? (await freshDatabase());
  const printed: string[] = [];
  const logs: string[] = [];
  const failures: unknown[] = [];
  const env = {
    ...database.env,
    PORT: '0',
    UPSTREAM_MIRROR: standIn.url,
    ...options.env?.(standIn.url),
  };
  const machine = {
    now: clock.now,
    sleep: async () => {},
    print: (line: string) => void printed.push(line),
    logs: {
      write(line: string) {
        logs.push(line);
        if (line.includes('A request failed')) console.error(line);
      },
    },
  };
  const runtime = await openRuntime(readConfig(env), machine, ({ error }) => failures.push(error));
  const listener = await listen(runtime.ctx, options.webRoot ?? null);
  const anonymous = apiClient(listener.url);

  /** Waits for the background work, and throws what a task threw. */
  async function settle() {
    await runtime.runner.idle();
    if (failures.length > 0) throw failures.splice(0)[0];
  }

  const signIn = (email: string) => signInWith(listener.url, printed, email);

  return {
    url: listener.url,
    ctx: runtime.ctx,
    env,
    machine,
    clock,
    standIn,
    printed,
    logs,
    anonymous,
    signIn,
    settle,
    /** What the minute's tick does, for all tasks or those named. */
    async runDue(...tasks: TaskName[]) {
      await runtime.runner.wakeDue(tasks.length > 0 ? tasks : undefined);
      await settle();
    },
    /** A signed-in Owner of a new organization; `path` is `/orgs/<id>`. */
    async createOrg(email: string, org: { name: string; domain?: string } = { name: 'Test Org' }) {
      const owner = await signIn(email);
      const { id } = await owner.post('/orgs', org);
      return { id: id as string, path: `/orgs/${id}`, owner };
    },
    async close() {
      await listener.close();
      await runtime.close();
      await standIn.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
