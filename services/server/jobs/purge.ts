import type { Task } from './task';

export const purge: Task = { concurrency: 1, due: async () => [], run: async () => {} };
