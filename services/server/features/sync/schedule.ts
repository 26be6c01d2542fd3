import type { Tool } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { derivedId } from '../findings/ids';
import { lockFindings } from '../findings/lock';
import { followsWatchlist } from '../integrations/connection';
import { askForCompleteReads } from '../integrations/modules';
import { ENABLED, type IntegrationRow } from '../integrations/state';
import { watchlist } from '../intel/read';
import { inEachOrg } from '../orgs/each-org';

export function syncKey(orgId: string, tool: Tool): string {
  return `${orgId}:${tool}`;
}

export function digestOf(cveIds: string[]): string {
  return derivedId([...cveIds].sort());
}

/** A sync that was cut short is still marked as running, and so is due again. */
export function isDue(row: IntegrationRow, now: Date, watchlistDigest: string): boolean {
  if (row.status === 'disabled') return false;
  if (row.requested || row.running_since) return true;
  if (row.status === 'unconfigured') return false;
  if (!row.due_at || row.due_at <= now) return true;
  return followsWatchlist(row.tool, row.filters) && row.watchlist_digest !== watchlistDigest;
}

function integrationsOf(tx: OrgTx): Promise<IntegrationRow[]> {
  return tx.db.selectFrom('integrations').selectAll().where('org_id', '=', tx.orgId).execute();
}

export async function dueSyncs(ctx: Context, orgIds?: string[]): Promise<string[]> {
  const rows = await inEachOrg(ctx, integrationsOf, orgIds);
  if (rows.length === 0) return [];
  const digest = digestOf(await watchlist(ctx.db.public, ctx.now()));
  return rows
    .filter((row) => isDue(row, ctx.now(), digest))
    .map((row) => syncKey(row.org_id, row.tool));
}

/** Makes the organization's enabled integrations due. Wake them after the commit. */
export async function requestSyncs(tx: OrgTx): Promise<Tool[]> {
  await lockFindings(tx);
  const rows = await tx.db
    .updateTable('integrations')
    .set({ requested: true })
    .where('org_id', '=', tx.orgId)
    .where('status', 'in', ENABLED)
    .returning('tool')
    .execute();
  return rows.map(({ tool }) => tool);
}

/** Someone who asks for a sync expects to see removals too, which only a complete read shows. */
export async function requestThoroughSyncs(tx: OrgTx): Promise<Tool[]> {
  const tools = await requestSyncs(tx);
  await askForCompleteReads(tx);
  return tools;
}

/** Starts a sync of every enabled integration, whatever the schedule. Returns how many. */
export async function requestAllSyncs(ctx: Context): Promise<number> {
  const keys = await inEachOrg(ctx, async (tx) =>
    (await requestThoroughSyncs(tx)).map((tool) => syncKey(tx.orgId, tool)),
  );
  await ctx.queue.wake('sync', keys);
  return keys.length;
}

export type FailedSync = { orgId: string; tool: Tool; error: string };

export async function failedSyncs(ctx: Context): Promise<FailedSync[]> {
  return (await inEachOrg(ctx, integrationsOf))
    .filter(({ status }) => status === 'failing')
    .map(({ org_id, tool, last_error }) => ({ orgId: org_id, tool, error: last_error ?? '' }));
}
