import { isDeepStrictEqual } from 'node:util';
import type { OrgTx } from '../../db/database';
import { isPresent } from '@/lib/domain/finding-lifecycle';
import { anyOf, insertRows, searchable, updateRows } from '../findings/sql';
import type { Batch, BatchAsset, Owner } from './batch';

function columnsOf({ externalId, name, type, listed, host }: BatchAsset, origin: string) {
  return {
    name: name ?? externalId,
    type,
    origin,
    listed,
    retired_at: null as Date | null,
    platform: host?.platform ?? null,
    os_version: host?.osVersion ?? null,
    role: host?.role ?? null,
    last_seen: host?.lastSeen ? new Date(host.lastSeen) : null,
    sensor_version: host?.sensorVersion ?? null,
    contained: host?.contained ?? false,
    reduced_functionality: host?.reducedFunctionality ?? false,
  };
}

export type StoredAssets = {
  written: number;
  /** Those of the batch that are retired. */
  retired: Set<string>;
  /** Whether a retired one is listed again. */
  returned: boolean;
};

/**
 * What a listing says of an asset outranks what a finding or a program says of it in passing, so the
 * `settled` ones, which are listed, need no look.
 */
export async function storeAssets(
  tx: OrgTx,
  { tool, origin }: Owner,
  { assets, findings, links }: Batch,
  settled: Set<string>,
): Promise<StoredAssets> {
  const unsettled = [...assets].filter(([id]) => !settled.has(id));
  const result = { written: 0, retired: new Set<string>(), returned: false };
  if (unsettled.length === 0) return result;
  const rows = await tx.db
    .selectFrom('assets')
    .select(['id', 'name', 'type', 'origin', 'listed', 'retired_at', 'platform', 'os_version'])
    .select(['role', 'last_seen', 'sensor_version', 'contained', 'reduced_functionality'])
    .where('org_id', '=', tx.orgId)
    .where('id', '=', anyOf(unsettled.map(([id]) => id)))
    .execute();
  const stored = new Map(rows.map(({ id, ...row }) => [id, row]));
  const inUse = new Set(
    [...findings.filter(({ state }) => isPresent(state)), ...links].map(({ assetId }) => assetId),
  );

  const [added, changed] = [[] as { id: string }[], [] as { id: string }[]];
  for (const [id, asset] of unsettled) {
    const before = stored.get(id);
    let after = columnsOf(asset, origin);
    if (before?.listed && !asset.listed) after = { ...before, origin };
    else if (before && !asset.listed) {
      after.name = asset.name ?? before.name;
      after.retired_at = inUse.has(id) ? null : before.retired_at;
    }
    if (after.retired_at) result.retired.add(id);
    if (asset.listed && before?.retired_at) result.returned = true;
    if (before && isDeepStrictEqual(before, after)) continue;

    const row = { id, search: searchable(after.name), ...after };
    const created = { tool, external_id: asset.externalId, ...row };
    if (before) changed.push(row);
    else added.push(created);
  }
  await insertRows(tx, 'assets', added);
  await updateRows(tx, 'assets', changed);
  return { ...result, written: added.length + changed.length };
}
