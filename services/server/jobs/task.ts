import type { Context } from '../context';

/**
 * Background work, driven by what the database says is due and not by messages, so that a crash
 * loses nothing. One key never runs twice at once, in any process.
 */
export type Task = {
  /** How many keys one process runs at once. */
  concurrency: number;
  /** The keys that have work waiting. Asked at start and then every minute. */
  due(ctx: Context): Promise<string[]>;
  /** Does the work that is due for `key`, if any still is. `signal` aborts at shutdown. */
  run(ctx: Context, key: string, signal: AbortSignal): Promise<void>;
};
