import type { Claim } from '@/lib/domain/claim';
import type { SourceId } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { Rejected } from '../../net/io';
import { inPieces } from '../../sources/shared/pages';
import type { SourcePage } from '../../sources/source';
import { checkClaims, checkEpss, checkReports } from './check-records';
import { storeClaims } from './store-claims';
import { storeEpss } from './store-epss';
import { storeReports } from './unnamed-reports';
import { writeIntel, type Write } from './write';

export type Records = Pick<SourcePage<unknown>, 'claims' | 'epss' | 'reports' | 'rejected'>;

/** Requests wait for the embedded engine's one connection, so its transactions are shorter. */
const BATCH = {
  embedded: { claims: 250, epss: 1250 },
  server: { claims: 500, epss: 5000 },
};

export type StoreOptions = {
  isHistoric(claim: Claim): boolean;
  /** Runs in the transaction of the last batch. */
  andThen?(write: Write): Promise<void>;
  signal?: AbortSignal;
};

/** Stores a source's records in batches. Storing them twice changes nothing. */
export async function storeRecords(
  ctx: Context,
  source: SourceId,
  { claims = [], epss = [], reports = [], ...records }: Records,
  { isHistoric, andThen, signal }: StoreOptions,
): Promise<{ revised: boolean; rejected: Rejected[] }> {
  const size = BATCH[ctx.db.engine.embedded ? 'embedded' : 'server'];
  const rejected = [...(records.rejected ?? [])];
  const steps: ((write: Write) => Promise<void>)[] = [];
  for (const batch of inPieces(checkClaims(claims, isHistoric, rejected), size.claims))
    steps.push((write) => storeClaims(write, source, batch));
  for (const batch of inPieces(checkEpss(epss, rejected), size.epss))
    steps.push((write) => storeEpss(write, batch));
  if (reports.length > 0)
    steps.push((write) => storeReports(write, source, checkReports(reports, rejected)));

  const last = steps.pop();
  steps.push(async (write) => {
    await last?.(write);
    await andThen?.(write);
  });
  let revised = false;
  for (const step of steps) {
    signal?.throwIfAborted();
    if (await writeIntel(ctx, step)) revised = true;
  }
  return { revised, rejected };
}
