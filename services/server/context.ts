import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './db/database';
import type { HttpClient } from './net/http-client';
import type { Mailer } from './net/mailer';

export type TaskName = 'poll' | 'sync' | 'reconcile' | 'digest' | 'deliver' | 'purge' | 'tidy';

export interface Queue {
  /**
   * Asks for a task to run soon for each key. Call it after the commit, never inside a transaction.
   * A lost call only delays the work: every minute each task is asked what is due.
   */
  wake(task: TaskName, keys: string[]): Promise<void>;
}

/** Everything outside the code that a feature may use. */
export type Context = {
  config: Config;
  /** The root of the signing and encryption keys. */
  secretKey: string;
  db: Database;
  http: HttpClient;
  /** Null when no SMTP server is set. */
  mailer: Mailer | null;
  queue: Queue;
  log: Logger;
  /** Writes one line for the person at the terminal. */
  print(line: string): void;
  now(): Date;
};
