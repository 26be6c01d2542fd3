import type { Context } from '../../context';
import { activeOrgIds } from '../orgs/directory';

/** Wakes the work that follows a commit that changed CVEs. */
export async function wakeFollowers(ctx: Context): Promise<void> {
  await ctx.queue.wake('reconcile', await activeOrgIds(ctx));
}
