import type { Task } from './task';

export const digest: Task = { concurrency: 1, due: async () => [], run: async () => {} };
