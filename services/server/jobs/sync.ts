import { TOOLS } from '@/lib/domain/vocabulary';
import { runSync } from '../features/sync/run';
import { dueSyncs } from '../features/sync/schedule';
import type { Task } from './task';

export const sync: Task = {
  // Syncs mostly wait for their vendors, and take turns at the database.
  concurrency: 16,
  due: (ctx) => dueSyncs(ctx),
  async run(ctx, key, signal) {
    const [orgId, name] = key.split(':');
    const tool = TOOLS.find((known) => known === name);
    if (orgId && tool) await runSync(ctx, orgId, tool, signal);
  },
};
