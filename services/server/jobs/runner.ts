import pLimit from 'p-limit';
import { SECOND } from '@/lib/domain/time';
import type { Context, Queue, TaskName } from '../context';
import { withLease } from '../db/lease';
import { setTimeout as sleep } from 'node:timers/promises';
import { TASK_NAMES, TASKS } from './tasks';

export type Failure = { task: TaskName; key: string; error: unknown };

/** Runs tasks in this process. */
export interface Runner extends Queue {
  /** Wakes every task, or those named, for the keys that are due. */
  wakeDue(names?: TaskName[]): Promise<void>;
  /** Waits until nothing is running or waiting. */
  idle(): Promise<void>;
  /** Aborts what is running and waits for it to end. */
  stop(): Promise<void>;
}

const LEASE_RETRY_MS = 2 * SECOND;

export function createRunner(ctx: Context, onFailure: (failure: Failure) => void): Runner {
  const stopping = new AbortController();
  const limits = new Map(TASK_NAMES.map((name) => [name, pLimit(TASKS[name].concurrency)]));
  /** By lease name. `again` is set by a wake that the run under way may have missed. */
  const active = new Map<string, { again: boolean; done: Promise<void> }>();

  async function runUntilQuiet(
    task: TaskName,
    key: string,
    lease: string,
    state: { again: boolean },
  ) {
    const attempt = async () => {
      state.again = false;
      stopping.signal.throwIfAborted();
      return withLease(ctx.db.engine, lease, (lost) =>
        TASKS[task].run(ctx, key, AbortSignal.any([lost, stopping.signal])),
      );
    };
    while (state.again && !stopping.signal.aborted) {
      try {
        if (await limits.get(task)?.(attempt)) continue;
        state.again = true;
        await sleep(LEASE_RETRY_MS, null, { signal: stopping.signal });
      } catch (error) {
        if (!stopping.signal.aborted) onFailure({ task, key, error });
      }
    }
    active.delete(lease);
  }

  async function wake(task: TaskName, keys: string[]): Promise<void> {
    if (stopping.signal.aborted) return;
    for (const key of keys) {
      const lease = `${task}:${key}`;
      const running = active.get(lease);
      if (running) {
        running.again = true;
        continue;
      }
      const state = { again: true, done: Promise.resolve() };
      active.set(lease, state);
      state.done = runUntilQuiet(task, key, lease, state);
    }
  }

  async function idle(): Promise<void> {
    while (active.size > 0) await Promise.all([...active.values()].map(({ done }) => done));
  }

  return {
    wake,
    idle,
    async wakeDue(names = TASK_NAMES) {
      for (const task of names) {
        try {
          await wake(task, await TASKS[task].due(ctx));
        } catch (error) {
          onFailure({ task, key: 'due', error });
        }
      }
    },
    stop() {
      stopping.abort();
      return idle();
    },
  };
}
