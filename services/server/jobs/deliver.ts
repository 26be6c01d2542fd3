import type { Task } from './task';

export const deliver: Task = { concurrency: 1, due: async () => [], run: async () => {} };
