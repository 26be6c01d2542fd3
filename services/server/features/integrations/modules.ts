import { sql, type Updateable } from 'kysely';
import type { ModuleStatus } from '@/lib/contract/integrations';
import type { Tool } from '@/lib/domain/vocabulary';
import type { OrgTx, TenantTables } from '../../db/database';
import type { UpstreamFailure } from '../../net/upstream-error';
import { insertRows } from '../findings/sql';
import type { ModuleRow } from './state';

export type Failure = { kind: UpstreamFailure; message: string };
export type Health = { status: 'ok' | 'failing'; last_error: string | null };

/** Adds the modules that a tool has named, in its order. */
export async function registerModules(
  tx: OrgTx,
  tool: Tool,
  modules: { id: string; label: string; provides?: ModuleRow['provides'] }[],
): Promise<void> {
  await insertRows(
    tx,
    'integration_modules',
    modules.map(({ id, label, provides = null }, position) => ({
      tool,
      module: id,
      position,
      label,
      provides,
      status: 'pending',
    })),
    sql`on conflict (org_id, tool, module) do update set position = excluded.position,
      label = excluded.label, provides = coalesce(excluded.provides, integration_modules.provides)`,
  );
}

/** Updates one module, or all of the tool's when `module` is null. */
export async function updateModule(
  tx: OrgTx,
  tool: Tool,
  module: string | null,
  columns: Updateable<TenantTables['integration_modules']>,
): Promise<void> {
  await tx.db
    .updateTable('integration_modules')
    .set(columns)
    .where((eb) => eb.and({ org_id: tx.orgId, tool, module: module ?? undefined }))
    .execute();
}

const SMALL_MODULE = 100_000;

/** Has the next sync read small modules completely. A large one waits for its daily read. */
export async function askForCompleteReads(tx: OrgTx, tool?: Tool): Promise<void> {
  await tx.db
    .updateTable('integration_modules')
    .set({ complete_wanted: true })
    .where((eb) => eb.and({ org_id: tx.orgId, tool }))
    .where('size', '<=', SMALL_MODULE)
    .execute();
}

export async function updateIntegration(
  tx: OrgTx,
  tool: Tool,
  columns: Updateable<TenantTables['integrations']>,
): Promise<void> {
  await tx.db
    .updateTable('integrations')
    .set(columns)
    .where('org_id', '=', tx.orgId)
    .where('tool', '=', tool)
    .execute();
}

/** Vendors' words can hold a NUL, which the database refuses. */
export function failedModule({ kind, message }: Failure): { status: ModuleStatus; error: string } {
  return {
    status: kind === 'permission' ? 'unavailable' : 'failing',
    error: message.replaceAll('\0', ''),
  };
}

/** A module that is denied leaves the integration working, unless all of them are. */
export function healthOf(outcomes: (Failure | null)[]): Health {
  const fatal = outcomes.every(Boolean)
    ? outcomes[0]
    : outcomes.find((failure) => failure && failure.kind !== 'permission');
  return fatal
    ? { status: 'failing', last_error: failedModule(fatal).error }
    : { status: 'ok', last_error: null };
}
