import type { Task } from './task';

export const sync: Task = { concurrency: 1, due: async () => [], run: async () => {} };
