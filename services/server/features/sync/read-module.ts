import { sql } from 'kysely';
import type { Module, ReadRequest, SensorBuild } from '../../connectors/connector';
import type { OrgTx } from '../../db/database';
import { toJson } from '../../db/json';
import { vacuumChanged } from '../../db/vacuum';
import { readAhead } from '../../net/read-ahead';
import { insertRows } from '../findings/sql';
import { updateModule } from '../integrations/modules';
import { batchesOf, recordId, type Batch, type Owner } from './batch';
import type { Run } from './run-context';
import { keyOf, Seen } from './seen';
import { storeAssets } from './store-assets';
import { storeFindings } from './store-findings';
import { storeSoftware } from './store-software';
import { activeAssets } from './sweep-assets';

/** What a read met. */
export type Reading = {
  records: number;
  rejected: number;
  /** Whether a record came that cannot be told from those that are gone. */
  hasNameless: boolean;
  /** Whether a retired asset is listed again. */
  returned: boolean;
  /** Listed assets and findings, rejected ones included. */
  ids: Seen;
  /** Assets whose record was rejected, and whose software is therefore not known. */
  unread: Set<string>;
  software: Seen;
};

const FIRST_VACUUM_AT = 2000;
const LOGGED_REJECTIONS = 20;

function storeBuilds(tx: OrgTx, builds: SensorBuild[]): Promise<number> {
  const replace = sql`on conflict (org_id) do update set builds = excluded.builds`;
  return insertRows(tx, 'sensor_builds', [{ builds }], replace);
}

/** Stores a read page by page, fetching the next while one is written. Throws unless it is whole. */
export async function readModule(
  run: Run,
  module: Module,
  owner: Owner,
  request: ReadRequest,
): Promise<Reading> {
  const { ctx, orgId, tool } = run;
  const reading: Reading = {
    records: 0,
    rejected: 0,
    hasNameless: false,
    returned: false,
    ids: new Seen(),
    unread: new Set(),
    software: new Seen(),
  };
  const builds: SensorBuild[] = [];
  let total: number | null = null;
  const isListed = sql<boolean>`listed and origin = ${owner.origin}`;
  const settled = new Set(module.provides === 'assets' ? [] : await activeAssets(run, isListed));

  async function* batches(): AsyncGenerator<Batch> {
    for await (const page of module.read(request)) {
      total = page.total ?? total;
      builds.push(...(page.sensorBuilds ?? []));
      for (const { ref, reason } of page.rejected ?? []) {
        if (reading.rejected++ < LOGGED_REJECTIONS)
          ctx.log.warn({ orgId, tool, module: module.id, reason }, 'A record could not be read');
        const id = recordId(owner, module.provides === 'assets' ? 'asset' : 'finding', ref);
        reading.ids.add(keyOf(id));
        if (module.provides === 'assets') reading.unread.add(id);
        if (!ref || module.provides === 'software') reading.hasNameless = true;
      }
      yield* batchesOf(owner, page, run.batchSize);
    }
  }

  async function store(tx: OrgTx, batch: Batch): Promise<number> {
    const assets = await storeAssets(tx, owner, batch, settled);
    const findings = await storeFindings(tx, owner, batch.findings, ctx.now());
    const links = batch.links.filter(({ assetId }) => !assets.retired.has(assetId));
    const software = await storeSoftware(tx, module.id, links);

    const listed = [...batch.assets].flatMap(([id, asset]) => (asset.listed ? id : []));
    const ids = [...listed, ...batch.findings.map(({ id }) => id)];
    for (const id of ids) reading.ids.add(keyOf(id));
    for (const pair of software.installed)
      reading.software.add(keyOf(pair.asset_id, pair.software_id));
    reading.records += ids.length || batch.links.length;
    reading.returned ||= assets.returned;
    await updateModule(tx, tool, module.id, { progress: toJson({ read: reading.records, total }) });
    return assets.written + findings + software.written;
  }

  // Plans go wrong when a table has outgrown its statistics, so they are renewed as it grows.
  let [written, vacuumAt] = [0, FIRST_VACUUM_AT];
  for await (const batch of readAhead(batches())) {
    written += await run.write((tx) => store(tx, batch));
    if (written < vacuumAt) continue;
    vacuumAt = written * 3;
    await vacuumChanged(ctx.db.engine);
  }
  if (written >= FIRST_VACUUM_AT) await vacuumChanged(ctx.db.engine);
  if (module.provides === 'sensorBuilds') await run.write((tx) => storeBuilds(tx, builds));
  return reading;
}
