import { sql, type Expression, type SqlBool } from 'kysely';
import { anyOf, PRESENT } from '../findings/sql';
import { chunksOf } from './chunks';
import type { Run } from './run-context';
import { raiseInventoryRevision, removeSoftware, type Installed } from './store-software';

/** An asset stands for its programs too, which number about a hundred. */
const RECORDS_PER_ASSET = 10;

/** The tool's assets that are not retired. */
export async function activeAssets(
  run: Run,
  condition: Expression<SqlBool> = sql`true`,
): Promise<string[]> {
  const rows = await run.write((tx) =>
    tx.db
      .selectFrom('assets')
      .select('id')
      .where('org_id', '=', tx.orgId)
      .where('tool', '=', run.tool)
      .where('retired_at', 'is', null)
      .where(condition)
      .execute(),
  );
  return rows.map(({ id }) => id);
}

/** They leave the fleet and the inventory. Their findings wait for the tool's word. */
export async function retireAssets(run: Run, ids: string[]): Promise<void> {
  for (const chunk of chunksOf(ids, run.batchSize / RECORDS_PER_ASSET)) {
    await run.write(async (tx) => {
      await tx.db
        .updateTable('assets')
        .set({ retired_at: run.ctx.now(), liveness: null })
        .where('org_id', '=', tx.orgId)
        .where('id', '=', anyOf(chunk))
        .execute();
      const { numDeletedRows } = await tx.db
        .deleteFrom('asset_software')
        .where('org_id', '=', tx.orgId)
        .where('asset_id', '=', anyOf(chunk))
        .executeTakeFirstOrThrow();
      if (numDeletedRows > 0) await raiseInventoryRevision(tx);
    });
  }
}

/** Retires the assets that no listing vouches for, once nothing is reported on them. */
export async function retireIdleAssets(run: Run, origin: string): Promise<void> {
  const idle = sql<SqlBool>`(not listed or origin <> ${origin})
    and not exists (
      select from findings
      where org_id = ${run.orgId} and asset_id = assets.id and state = ${anyOf(PRESENT)} offset 0)
    and not exists (
      select from asset_software where org_id = ${run.orgId} and asset_id = assets.id offset 0)`;
  await retireAssets(run, await activeAssets(run, idle));
}

/** The programs that a module has reported, some assets at a time. */
export async function* installedBy(run: Run, module: string): AsyncGenerator<Installed[]> {
  for (const ids of chunksOf(await activeAssets(run), run.batchSize / RECORDS_PER_ASSET)) {
    const rows = await run.write((tx) =>
      tx.db
        .selectFrom('asset_software')
        .select(['asset_id', 'software_id'])
        .where('org_id', '=', tx.orgId)
        .where('asset_id', '=', anyOf(ids))
        .where('module', '=', module)
        .execute(),
    );
    if (rows.length > 0) yield rows;
  }
}

/** Removes the programs that a complete read no longer holds. */
export async function sweepSoftware(
  run: Run,
  module: string,
  wasSeen: (installed: Installed) => boolean,
): Promise<void> {
  for await (const rows of installedBy(run, module)) {
    const gone = rows.filter((row) => !wasSeen(row));
    if (gone.length > 0) await run.write((tx) => removeSoftware(tx, module, gone));
  }
}
