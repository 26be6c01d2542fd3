import type { Context } from '../context';
import { vacuumChanged } from '../db/vacuum';
import { pruneExpired } from '../features/auth/prune';
import { pruneFindings } from '../features/findings/prune';
import { pruneUnnamedReports } from '../features/intel/unnamed-reports';
import { pruneNotifications } from '../features/notifications/prune';
import { pruneAudit } from '../features/orgs/audit';
import { inEachOrg } from '../features/orgs/each-org';
import type { Task } from './task';

const EVERY_MINUTE: Record<string, (ctx: Context) => Promise<unknown>> = {
  vacuum: (ctx) => vacuumChanged(ctx.db.engine),
  'sign-ins': pruneExpired,
};

/** Retention is counted in days, so an hour that is missed loses nothing. */
const EVERY_HOUR: typeof EVERY_MINUTE = {
  findings: pruneFindings,
  notifications: pruneNotifications,
  news: pruneUnnamedReports,
  audit: (ctx) => inEachOrg(ctx, (tx) => pruneAudit(tx, ctx.now()).then(() => [])),
};

const CHORES = { ...EVERY_MINUTE, ...EVERY_HOUR };

export const tidy: Task = {
  concurrency: 1,
  due: async (ctx) => Object.keys(ctx.now().getUTCMinutes() === 0 ? CHORES : EVERY_MINUTE),
  async run(ctx, chore) {
    await CHORES[chore]?.(ctx);
  },
};
