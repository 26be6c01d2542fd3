import { MINUTE, shift } from '@/lib/domain/time';
import type { Tool } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { ApiError } from '../../errors';
import { rateLimited } from '../auth/rate-limit';
import { lockFindings } from '../findings/lock';
import { requestThoroughSyncs, syncKey } from '../sync/schedule';

const PAUSE = 5 * MINUTE;

/** Null when "Sync now" is allowed. */
export async function syncAllowedAt(tx: OrgTx, now: Date): Promise<Date | null> {
  const { last } = await tx.db
    .selectFrom('integrations')
    .select((eb) => eb.fn.max('sync_now_at').as('last'))
    .where('org_id', '=', tx.orgId)
    .executeTakeFirstOrThrow();
  return last && shift(last, PAUSE) > now ? shift(last, PAUSE) : null;
}

export async function startSync(
  ctx: Context,
  orgId: string,
): Promise<{ tools: Tool[]; syncAllowedAt: string }> {
  const now = ctx.now();
  const tools = await ctx.db.withOrg(orgId, async (tx) => {
    await lockFindings(tx);
    const allowedAt = await syncAllowedAt(tx, now);
    if (allowedAt)
      throw rateLimited('Sync now works once in 5 minutes', allowedAt.getTime() - now.getTime());
    const requested = await requestThoroughSyncs(tx);
    if (requested.length === 0)
      throw new ApiError('conflict', 'There is nothing to sync. Connect or enable an integration.');
    await tx.db
      .updateTable('integrations')
      .set({ sync_now_at: now })
      .where('org_id', '=', orgId)
      .execute();
    return requested;
  });
  await ctx.queue.wake(
    'sync',
    tools.map((tool) => syncKey(orgId, tool)),
  );
  return { tools, syncAllowedAt: shift(now, PAUSE).toISOString() };
}
