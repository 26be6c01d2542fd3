import pLimit from 'p-limit';
import type { Claim } from '@/lib/domain/claim';
import { HOUR, MINUTE, shift } from '@/lib/domain/time';
import { startOfDay } from '@/lib/domain/zero-day';
import type { Context } from '../../context';
import { UpstreamError } from '../../net/upstream-error';
import { cvelist } from '../../sources/cvelist';
import { inPieces } from '../../sources/shared/pages';
import { wakeFollowers } from './follow-up';
import { sourceIo } from './run-source';
import { storeRecords } from './store-page';

const MOST_PER_RUN = 200;
const PER_COMMIT = 20;
const AT_ONCE = 4;
const RETRY = { unreachable: 5 * MINUTE, unreadable: 6 * HOUR };

/** Notes that the CVE Program had no record. Its date lets any real record replace it. */
function absent(cveId: string): Claim {
  return {
    cveId,
    ref: '',
    updatedAt: startOfDay('1970-01-01'),
    url: cvelist.homepage,
    state: 'reserved',
  };
}

export function dueLookups(
  ctx: Context,
  limit: number,
): Promise<{ cve_id: string; historic: boolean }[]> {
  return ctx.db.public
    .selectFrom('cve_lookups')
    .select(['cve_id', 'historic'])
    .where('due_at', '<=', ctx.now())
    .orderBy('named_at', 'desc')
    .limit(limit)
    .execute();
}

async function postpone(ctx: Context, ms: number, cveId?: string): Promise<void> {
  const until = shift(ctx.now(), ms);
  const later = ctx.db.public
    .updateTable('cve_lookups')
    .set({ due_at: until })
    .where('due_at', '<', until);
  await (cveId ? later.where('cve_id', '=', cveId) : later).execute();
}

/** Fetches the CVE Program's records of CVEs that KEV or the news names, newest first. */
export async function runLookups(ctx: Context, signal: AbortSignal): Promise<void> {
  const io = sourceIo(ctx, signal);
  const limit = pLimit(AT_ONCE);
  let unreachable = false;

  async function fetchRecord(cveId: string): Promise<Claim[]> {
    if (unreachable) return [];
    try {
      return [(await cvelist.lookup?.(io, cveId)) ?? absent(cveId)];
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      ctx.log.warn({ cveId, reason: error.message }, 'A CVE record could not be fetched');
      if (error.kind === 'bad-response') await postpone(ctx, RETRY.unreadable, cveId);
      else unreachable = true;
      return [];
    }
  }

  for (const batch of inPieces(await dueLookups(ctx, MOST_PER_RUN), PER_COMMIT)) {
    const found = await Promise.all(batch.map(({ cve_id }) => limit(() => fetchRecord(cve_id))));
    const answered = batch.filter((_, index) => found[index]?.length).map(({ cve_id }) => cve_id);
    const { revised } = await storeRecords(
      ctx,
      cvelist.id,
      { claims: found.flat() },
      {
        signal,
        isHistoric: ({ cveId }) =>
          batch.some(({ cve_id, historic }) => cve_id === cveId && historic),
        async andThen({ db }) {
          if (answered.length > 0)
            await db.deleteFrom('cve_lookups').where('cve_id', 'in', answered).execute();
        },
      },
    );
    if (revised) await wakeFollowers(ctx);
    if (unreachable) return postpone(ctx, RETRY.unreachable);
  }
}
