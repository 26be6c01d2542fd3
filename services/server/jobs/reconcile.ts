import { ASK_TOOLS, needsReconciling, reconcileOrg } from '../features/impact/reconcile';
import { dueSyncs } from '../features/sync/schedule';
import { orgTask } from './org-task';

export const reconcile = orgTask(4, needsReconciling, async (ctx, key, signal) => {
  if (key === ASK_TOOLS) await ctx.queue.wake('sync', await dueSyncs(ctx));
  else await reconcileOrg(ctx, key, signal);
});
