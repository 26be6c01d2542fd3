import PgBoss from 'pg-boss';
import type { Context, Queue, TaskName } from '../context';
import type { Runner } from './runner';

/** Carries wake-ups from API processes to workers, and ticks once a minute for all of them. */
export interface Scheduler extends Queue {
  /** Makes this process a worker. */
  work(runner: Runner): Promise<void>;
  stop(): Promise<void>;
}

const WAKE = 'wake';
const TICK = 'tick';
const KEPT_SECONDS = 600;

export async function startScheduler(ctx: Context, isWorker: boolean): Promise<Scheduler> {
  const { pool } = ctx.db.engine;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    migrate: false,
    schedule: isWorker,
    supervise: isWorker,
    archiveCompletedAfterSeconds: KEPT_SECONDS,
    deleteAfterSeconds: KEPT_SECONDS,
  });
  boss.on('error', (err) => ctx.log.warn({ err }, 'The job queue could not reach the database'));
  await boss.start();

  return {
    async wake(task, keys) {
      if (keys.length === 0) return;
      const jobs = keys.map((key) => ({
        name: WAKE,
        data: { task, key },
        singletonKey: `${task}:${key}`,
      }));
      await boss
        .insert(jobs)
        .catch((err: unknown) => ctx.log.warn({ err, task }, 'A wake-up was lost'));
    },
    async work(runner) {
      await boss.schedule(TICK, '* * * * *');
      await boss.work(TICK, () => runner.wakeDue());
      await boss.work<{ task: TaskName; key: string }>(
        WAKE,
        { batchSize: 500, pollingIntervalSeconds: 0.5 },
        async (jobs) => {
          for (const { data } of jobs) await runner.wake(data.task, [data.key]);
        },
      );
      await runner.wakeDue();
    },
    stop: () => boss.stop({ wait: true, close: false }),
  };
}
