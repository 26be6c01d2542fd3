import { createHash } from 'node:crypto';
import pLimit, { type LimitFunction } from 'p-limit';
import { ALIASES } from '@/lib/matching/aliases';
import type { Listed } from '@/lib/matching/listed';
import { createMatcher, RULES_VERSION } from '@/lib/matching/matcher';
import type { Database } from '../../db/database';
import { readAffected } from '../intel/read';
import { chunksOf } from '../sync/chunks';

export const matcher = createMatcher();

/** Changes when stored keys and matches can no longer be trusted. */
export const RULES = createHash('sha256')
  .update(JSON.stringify([RULES_VERSION, ALIASES]))
  .digest('hex')
  .slice(0, 16);

export type WatchedCve = { id: string; revision: number; currentZeroDay: boolean };
export type ResolvedRecord = { listed: Listed[]; keys: string[] };
export type Watched = WatchedCve & ResolvedRecord;

type Cache = { turn: LimitFunction; byId: Map<string, ResolvedRecord & { revision: number }> };

/** Public data only, so one copy serves every organization. It holds the watched CVEs at most. */
const caches = new WeakMap<Database, Cache>();
const READ_AT_ONCE = 50;

/** Adds each CVE's products, read once per revision. Never call it inside a transaction. */
export function withRecords(db: Database, cves: WatchedCve[]): Promise<Watched[]> {
  const cache: Cache = caches.get(db) ?? { turn: pLimit(1), byId: new Map() };
  caches.set(db, cache);
  return cache.turn(async () => {
    const missing = cves.filter(
      ({ id, revision }) => (cache.byId.get(id)?.revision ?? -1) < revision,
    );
    for (const batch of chunksOf(missing, READ_AT_ONCE)) {
      const affected = await readAffected(
        db.public,
        batch.map(({ id }) => id),
      );
      for (const { id, revision } of batch) {
        const listed = matcher.record(affected.get(id) ?? {});
        const keys = listed.flatMap(({ identities }) =>
          identities.flatMap((one) => [...one.keys.keys()]),
        );
        cache.byId.set(id, { revision, listed, keys: [...new Set(keys)] });
      }
    }
    return cves.map((cve) => ({ listed: [], keys: [], ...cache.byId.get(cve.id), ...cve }));
  });
}
