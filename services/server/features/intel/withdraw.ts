import type { Claim } from '@/lib/domain/claim';
import type { PublicDb } from '../../db/database';
import type { Rejected } from '../../net/io';
import { UpstreamError } from '../../net/upstream-error';
import { readClaimRows } from './claims';
import type { SourceState } from './source-states';

/** One read may withdraw this many claims, or this share of the source's if that is more. */
const CEILING = { claims: 10, share: 0.1 };
/** About a day of polls, after which a larger loss is taken as meant. */
const READS_TO_BELIEVE = 100;
/** Only catalogs are listed whole. A longer read is not remembered, and withdraws nothing. */
const LONGEST_LISTING = 100_000;

/** Remembers what one read of a source listed, to tell what the source has dropped. */
export class Listing {
  private keys: Set<string> | null = new Set();
  /** Records that could not be read may be ones that are held. */
  private readonly unreadable = new Set<string>();

  constructor(private readonly state: SourceState) {}

  add(claims: Claim[], rejected: Rejected[]): void {
    if (!this.keys) return;
    for (const { cveId, ref } of claims) this.keys.add(`${cveId} ${ref}`);
    for (const { ref } of rejected) if (ref) this.unreadable.add(ref);
    if (this.keys.size > LONGEST_LISTING) this.keys = null;
  }

  /** The held claims that were not listed, marked as withdrawn. Refuses to drop too many at once. */
  async dropped(db: PublicDb): Promise<Claim[]> {
    const { keys, unreadable, state } = this;
    const source = state.id;
    if (!keys?.size) return [];
    const held = await db
      .selectFrom('cve_claims')
      .select(['cve_id', 'ref'])
      .where('source', '=', source)
      .where('withdrawn', '=', false)
      .execute();
    const gone = held.filter(
      ({ cve_id, ref }) =>
        !keys.has(`${cve_id} ${ref}`) && !unreadable.has(cve_id) && !unreadable.has(ref),
    );
    const refusal = `It no longer lists ${gone.length} of its ${held.length} records, which looks like a fault, so none was removed`;
    const hasLasted = state.error === refusal && state.failures >= READS_TO_BELIEVE;
    if (gone.length > Math.max(CEILING.claims, CEILING.share * held.length) && !hasLasted) {
      throw new UpstreamError('bad-response', refusal);
    }
    const rows = await readClaimRows(
      db,
      gone.map(({ cve_id }) => cve_id),
    );
    return gone.flatMap(({ cve_id, ref }) => {
      const row = rows.get(cve_id)?.find((other) => other.source === source && other.ref === ref);
      return row ? { ...(JSON.parse(row.body) as Claim), withdrawn: true as const } : [];
    });
  }
}
