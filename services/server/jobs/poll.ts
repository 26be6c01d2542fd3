import { duePolls, POLL_CONCURRENCY, runPoll } from '../features/intel/poll';
import type { Task } from './task';

export const poll: Task = { concurrency: POLL_CONCURRENCY, due: duePolls, run: runPoll };
