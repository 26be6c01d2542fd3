import type { Context } from '../context';
import type { OrgTx } from '../db/database';
import { vacuumChanged } from '../db/vacuum';
import { pruneChats } from '../features/analyst/chats';
import { pruneExpired } from '../features/auth/prune';
import { pruneFindings } from '../features/findings/prune';
import { pruneUnnamedReports } from '../features/intel/unnamed-reports';
import { pruneNotifications } from '../features/notifications/prune';
import { pruneAudit } from '../features/orgs/audit';
import { inEachOrg } from '../features/orgs/each-org';
import { pruneReports } from '../features/reports/records';
import type { Task } from './task';

type Chore = (ctx: Context) => Promise<unknown>;

function inEveryOrg(prune: (tx: OrgTx, now: Date) => Promise<void>): Chore {
  return (ctx) => inEachOrg(ctx, (tx) => prune(tx, ctx.now()).then(() => []));
}

const EVERY_MINUTE: Record<string, Chore> = {
  vacuum: (ctx) => vacuumChanged(ctx.db.engine),
  'sign-ins': pruneExpired,
};

/** Retention is counted in days, so an hour that is missed loses nothing. */
const EVERY_HOUR: Record<string, Chore> = {
  findings: pruneFindings,
  notifications: pruneNotifications,
  news: pruneUnnamedReports,
  audit: inEveryOrg(pruneAudit),
  chats: inEveryOrg(pruneChats),
  reports: inEveryOrg(pruneReports),
};

const CHORES = { ...EVERY_MINUTE, ...EVERY_HOUR };

export const tidy: Task = {
  concurrency: 1,
  due: async (ctx) => Object.keys(ctx.now().getUTCMinutes() === 0 ? CHORES : EVERY_MINUTE),
  async run(ctx, chore) {
    await CHORES[chore]?.(ctx);
  },
};
