import { sql, type Updateable } from 'kysely';
import type { OrgTx, TenantTables } from '../../db/database';
import { RULES } from './records';

/** How far an organization has been compared with the CVEs, and how far there is to go. */
export type Progress = {
  revision: number;
  latestRevision: number;
  /** Zero again when the matcher's rules have changed. */
  softwareId: number;
  hasSoftware: boolean;
  hasNewSoftware: boolean;
  inventoryRevision: number;
  inventoryChanged: boolean;
  hasRecounts: boolean;
  inventoriedAssets: number;
  checkedAt: Date | null;
};

export async function readProgress(tx: OrgTx): Promise<Progress> {
  const { orgId } = tx;
  const { rows } = await sql<Progress>`
    select coalesce(cursors.revision, 0) as revision, latest.revision as "latestRevision",
      resolved.id as "softwareId", newest.id > 0 as "hasSoftware", newest.id > resolved.id as "hasNewSoftware",
      inventory.revision as "inventoryRevision",
      inventory.revision <> coalesce(cursors.inventory_revision, 0) as "inventoryChanged",
      exists(select from pending_recounts where org_id = ${orgId}) as "hasRecounts",
      coalesce(cursors.inventoried_assets, 0) as "inventoriedAssets", cursors.checked_at as "checkedAt"
    from intel_revision latest
    left join impact_cursors cursors on cursors.org_id = ${orgId}
    cross join lateral (
      select case when cursors.rules = ${RULES} then cursors.software_id else 0 end as id) resolved
    cross join (select coalesce(max(revision), 0) as revision
      from inventory_revisions where org_id = ${orgId}) inventory
    cross join (select coalesce(max(id), 0) as id from software where org_id = ${orgId}) newest`.execute(
    tx.db,
  );
  const [progress] = rows;
  if (!progress) throw new Error('intel_revision has no row');
  return progress;
}

export async function saveProgress(
  tx: OrgTx,
  change: Omit<Updateable<TenantTables['impact_cursors']>, 'org_id'>,
): Promise<void> {
  await tx.db
    .insertInto('impact_cursors')
    .values({ org_id: tx.orgId, ...change })
    .onConflict((conflict) => conflict.column('org_id').doUpdateSet(change))
    .execute();
}

/**
 * Queues a recount of every CVE that software matches, since assets gained or lost programs. Gives
 * the number of assets that have an inventory.
 */
export async function followInventory(tx: OrgTx): Promise<number> {
  const { orgId } = tx;
  const { rows } = await sql<{ inventory_revision: number; inventoried_assets: number }>`
    with queued as (
      insert into pending_recounts
      select org_id, cve_id from software_matches where org_id = ${orgId}
      union select org_id, cve_id from software_totals where org_id = ${orgId}
      on conflict do nothing
    )
    select coalesce((select revision from inventory_revisions where org_id = ${orgId}), 0) as inventory_revision,
      count(*) as inventoried_assets
    from assets cross join lateral (
      select from asset_software where org_id = ${orgId} and asset_id = assets.id and module = any(array(
        select module from integration_modules where org_id = ${orgId} and provides = 'software'))
      limit 1) listed
    where assets.org_id = ${orgId} and assets.retired_at is null`.execute(tx.db);
  if (rows[0]) await saveProgress(tx, rows[0]);
  return rows[0]?.inventoried_assets ?? 0;
}
