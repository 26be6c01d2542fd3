import pLimit from 'p-limit';
import type { Tool } from '@/lib/domain/vocabulary';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { lockFindings } from '../findings/lock';

/** One sync of one organization's tool. */
export type Run = {
  ctx: Context;
  orgId: string;
  tool: Tool;
  signal: AbortSignal;
  /** How many records one transaction writes. */
  batchSize: number;
  /** A short transaction under the organization's lock. Throws `Superseded` when the run is void. */
  write<T>(work: (tx: OrgTx) => Promise<T>): Promise<T>;
};

/** An Admin changed, disabled or removed the integration while it was being synced. */
export class Superseded extends Error {}

/** The embedded engine's one connection serves no request while a batch is written. */
const BATCH_SIZES = { embedded: 250, server: 1000 };

/** Syncs take turns batch by batch, so a large one delays the others and the API by one batch. */
const inTurn = pLimit(3);

export function createRun(
  ctx: Context,
  { orgId, tool, revision }: { orgId: string; tool: Tool; revision: number },
  signal: AbortSignal,
): Run {
  return {
    ctx,
    orgId,
    tool,
    signal,
    batchSize: BATCH_SIZES[ctx.db.engine.embedded ? 'embedded' : 'server'],
    write: (work) =>
      inTurn(() => {
        signal.throwIfAborted();
        return ctx.db.withOrg(orgId, async (tx) => {
          await lockFindings(tx);
          await tx.db
            .selectFrom('integrations')
            .select('revision')
            .where('org_id', '=', orgId)
            .where('tool', '=', tool)
            .where('revision', '=', revision)
            .executeTakeFirstOrThrow(() => new Superseded());
          return work(tx);
        });
      }),
  };
}
