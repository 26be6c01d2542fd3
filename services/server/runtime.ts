import type { DestinationStream } from 'pino';
import type { Config } from './config';
import type { Context, Queue } from './context';
import { dataDirKey } from './db/data-dir';
import { createDatabase } from './db/database';
import { openEngine } from './db/engine';
import { dropLeases } from './db/lease';
import { migrate } from './db/migrate';
import { createRunner, type Failure, type Runner } from './jobs/runner';
import { createLogger } from './log';
import { createHttpClient } from './net/http-client';
import { createMailer } from './net/mailer';

/** The clock and the terminal. */
export type Machine = {
  now(): Date;
  /** Waits between outbound requests. */
  sleep(ms: number, signal: AbortSignal): Promise<void>;
  print(line: string): void;
  logs: DestinationStream;
};

export type Runtime = { ctx: Context; runner: Runner; close(): Promise<void> };

/** Opens and migrates the database and wires the context. Woken tasks run in this process. */
export async function openRuntime(
  config: Config,
  machine: Machine,
  onFailure?: (failure: Failure) => void,
): Promise<Runtime> {
  const log = createLogger(config.LOG_LEVEL, machine.logs);
  const engine = await openEngine(config, log);
  try {
    await migrate(engine);
    if (engine.embedded) await dropLeases(engine);
    const queue: Queue = { wake: (task, keys) => runner.wake(task, keys) };
    const ctx: Context = {
      config,
      secretKey: config.SECRET_KEY ?? (await dataDirKey(config.DATA_DIR)),
      db: createDatabase(engine),
      http: createHttpClient({ mirror: config.UPSTREAM_MIRROR, sleep: machine.sleep }),
      mailer:
        config.SMTP_URL && config.MAIL_FROM
          ? createMailer(config.SMTP_URL, config.MAIL_FROM)
          : null,
      queue,
      log,
      print: machine.print,
      now: machine.now,
    };
    const runner = createRunner(ctx, (failure) => {
      log.error({ err: failure.error, task: failure.task, key: failure.key }, 'A task failed');
      onFailure?.(failure);
    });
    return {
      ctx,
      runner,
      async close() {
        await runner.stop();
        await ctx.http.close();
        await engine.close();
      },
    };
  } catch (error) {
    await engine.close();
    throw error;
  }
}
