import type { Integration } from '@/lib/contract/integrations';
import { TOOL_LABELS, type Tool } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { ApiError } from '../../errors';
import type { SignedInUser } from '../auth/authenticate';
import { lockFindings } from '../findings/lock';
import { recordAudit } from '../orgs/audit';
import { syncKey } from '../sync/schedule';
import { readCard } from './cards';
import { connectionOf } from './connection';
import { eraseCredentials } from './erase';
import { updateIntegration, updateModule } from './modules';
import { probe, recordProbe } from './probe';
import { connectedTools, type ToolState } from './state';

/** An Admin at one card. */
export type Target = { orgId: string; tool: Tool; actor: SignedInUser };

export async function storedTool(ctx: Context, target: Target): Promise<ToolState | undefined> {
  return (await ctx.db.withOrg(target.orgId, connectedTools)).get(target.tool);
}

function configured(tool: Tool, state: ToolState | undefined): ToolState {
  if (state) return state;
  const { vendor } = TOOL_LABELS[tool];
  throw new ApiError('conflict', `${vendor} is not configured. Save its credentials first.`);
}

/** Changes a card under the lock, records what `work` says it did, and starts any sync that is due. */
export async function changeCard(
  ctx: Context,
  { orgId, tool, actor }: Target,
  work: (tx: OrgTx, state: ToolState | undefined) => Promise<string | null>,
): Promise<Integration> {
  const card = await ctx.db.withOrg(orgId, async (tx) => {
    await lockFindings(tx);
    const did = await work(tx, (await connectedTools(tx)).get(tool));
    const summary = `${did} ${TOOL_LABELS[tool].vendor}`;
    if (did) await recordAudit(tx, { actor, at: ctx.now(), action: 'credentials', summary });
    return readCard(tx, tool, ctx.now());
  });
  await ctx.queue.wake('sync', [syncKey(orgId, tool)]);
  return card;
}

export async function testConnection(ctx: Context, target: Target): Promise<Integration> {
  const { tool } = target;
  const tested = configured(tool, await storedTool(ctx, target));
  if (tested.status === 'disabled')
    throw new ApiError('conflict', `${TOOL_LABELS[tool].vendor} is disabled. Enable it first.`);
  const probed = await probe(ctx, target, () => connectionOf(ctx, tested));
  return changeCard(ctx, target, async (tx, state) => {
    // Otherwise a colleague has changed it meanwhile, and the result is of the old settings.
    if (state?.revision === tested.revision && (await recordProbe(tx, tool, state, probed)))
      await updateIntegration(tx, tool, { requested: true });
    return null;
  });
}

export function setEnabled(ctx: Context, target: Target, enabled: boolean): Promise<Integration> {
  const { tool } = target;
  return changeCard(ctx, target, async (tx, state) => {
    const { status, revision, last_error } = configured(tool, state);
    if (enabled === (status !== 'disabled')) return null;
    await updateIntegration(tx, tool, {
      status: enabled ? (last_error ? 'failing' : 'ok') : 'disabled',
      revision: revision + 1,
      running_since: null,
      requested: enabled,
    });
    if (enabled) await updateModule(tx, tool, null, { status: 'pending', error: null });
    return enabled ? 'Enabled' : 'Disabled';
  });
}

export async function remove(ctx: Context, target: Target): Promise<void> {
  await changeCard(ctx, target, async (tx, state) => {
    if (!state) return null;
    await eraseCredentials(tx, target.tool);
    // Should it be connected again before all its findings are closed, everything is read anew.
    await updateModule(tx, target.tool, null, { scope: null });
    return 'Removed';
  });
}
