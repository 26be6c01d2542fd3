import { sql } from 'kysely';
import type { OrgTx } from '../../db/database';
import { anyOf, insertRows } from '../findings/sql';
import type { Link } from './batch';

export type Installed = { asset_id: string; software_id: number };

export async function raiseInventoryRevision(tx: OrgTx): Promise<void> {
  await insertRows(
    tx,
    'inventory_revisions',
    [{ revision: 1 }],
    sql`on conflict (org_id) do update set revision = inventory_revisions.revision + 1`,
  );
}

/** The id of each program by its hash. Those that are new are added. */
async function softwareIds(tx: OrgTx, links: Link[]): Promise<Map<string, number>> {
  const software = tx.db.selectFrom('software').where('org_id', '=', tx.orgId);
  const known = await software
    .select(['hash', 'id'])
    .where('hash', '=', anyOf(links.map(({ hash }) => hash)))
    .execute();
  const ids = new Map(known.map(({ hash, id }) => [hash, id]));
  const added = new Map(
    links.filter(({ hash }) => !ids.has(hash)).map((link) => [link.hash, link]),
  );
  if (added.size === 0) return ids;

  const last = await software.select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  const rows = [...added.values()].map(({ hash, software: program }, index) => ({
    id: (last?.id ?? 0) + index + 1,
    hash,
    ...program,
  }));
  await insertRows(tx, 'software', rows);
  for (const { hash, id } of rows) ids.set(hash, id);
  return ids;
}

/** Notes which asset has which program. Returns every pair, and how many were new. */
export async function storeSoftware(
  tx: OrgTx,
  module: string,
  links: Link[],
): Promise<{ installed: Installed[]; written: number }> {
  if (links.length === 0) return { installed: [], written: 0 };
  const ids = await softwareIds(tx, links);
  const installed = links.map(({ assetId, hash }) => ({
    asset_id: assetId,
    software_id: ids.get(hash) ?? 0,
  }));
  const { numAffectedRows } = await sql`
    insert into asset_software (org_id, module, asset_id, software_id)
    select ${tx.orgId}, ${module}, * from ${pairsOf(installed)} on conflict do nothing`.execute(
    tx.db,
  );
  if (numAffectedRows) await raiseInventoryRevision(tx);
  return { installed, written: Number(numAffectedRows) };
}

function pairsOf(installed: Installed[]) {
  return sql`unnest(${installed.map((pair) => pair.asset_id)}::uuid[],
    ${installed.map((pair) => pair.software_id)}::bigint[]) pair (asset_id, software_id)`;
}

export async function removeSoftware(tx: OrgTx, module: string, gone: Installed[]): Promise<void> {
  if (gone.length === 0) return;
  await sql`
    delete from asset_software old using ${pairsOf(gone)}
    where old.org_id = ${tx.orgId} and old.module = ${module}
      and old.asset_id = pair.asset_id and old.software_id = pair.software_id`.execute(tx.db);
  await raiseInventoryRevision(tx);
}
