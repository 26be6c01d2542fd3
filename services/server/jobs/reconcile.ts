import type { Task } from './task';

export const reconcile: Task = { concurrency: 1, due: async () => [], run: async () => {} };
