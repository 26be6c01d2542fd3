import type { Task } from './task';

export const poll: Task = { concurrency: 1, due: async () => [], run: async () => {} };
