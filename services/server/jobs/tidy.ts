import { vacuumChanged } from '../db/vacuum';
import type { Task } from './task';

export const tidy: Task = {
  concurrency: 1,
  due: async () => ['database'],
  async run(ctx) {
    await vacuumChanged(ctx.db.engine);
  },
};
