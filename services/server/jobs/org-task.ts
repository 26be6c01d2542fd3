import type { Context } from '../context';
import type { OrgTx } from '../db/database';
import { inEachOrg, unlessOrgDeleted } from '../features/orgs/each-org';
import type { Task } from './task';

/** A task whose keys are organizations. */
export function orgTask(
  concurrency: number,
  isDue: (tx: OrgTx, now: Date) => Promise<boolean>,
  run: (ctx: Context, orgId: string, signal: AbortSignal) => Promise<void>,
): Task {
  return {
    concurrency,
    due: (ctx) => inEachOrg(ctx, async (tx) => ((await isDue(tx, ctx.now())) ? [tx.orgId] : [])),
    run: (ctx, orgId, signal) => unlessOrgDeleted(() => run(ctx, orgId, signal)),
  };
}
