import { sql, type RawBuilder } from 'kysely';
import type { MergedCve } from '@/lib/domain/merge';
import { sourceKind } from '@/lib/domain/source-status';
import { isCurrentZeroDay } from '@/lib/domain/zero-day';
import type { CveRow } from './cve-rows';
import { rowsOf, type Write } from './write';

// What must follow from a changed CVE: alerts, and fetching its record.

export type Change = { cve: MergedCve; before: CveRow | undefined; after: CveRow };

function announced({ cve, before, after }: Change, now: Date): ('kev_added' | 'zero_day')[] {
  if (after.rejected) return [];
  const wasCurrent = before && isCurrent(before, now);
  // Asking where the evidence came from, and not what arrived last, makes the order of loads irrelevant.
  const kevIsNews = cve.claims.some(({ kev, historic }) => kev && !historic);
  const zeroDayIsNews = cve.zeroDay.some(
    ({ claim }) => !claim.historic && !claim.report?.retrospective,
  );
  return [
    ...(kevIsNews && !before?.kev ? ['kev_added' as const] : []),
    ...(zeroDayIsNews && isCurrent(after, now) && !wasCurrent ? ['zero_day' as const] : []),
  ];
}

function isCurrent(row: CveRow, now: Date): boolean {
  return isCurrentZeroDay({ isZeroDay: row.is_zero_day, exploitedAt: row.exploited_at }, now);
}

export function announce({ now, revision }: Write, changes: Change[]): RawBuilder<unknown> {
  const rows = changes.flatMap((change) =>
    announced(change, now).map((kind) => ({ revision, cve_id: change.after.id, kind, at: now })),
  );
  return sql`insert into cve_announcements select * from ${rowsOf('cve_announcements', rows)} on conflict do nothing`;
}

/** Queues the CVEs that KEV or the news names and of which the CVE Program has said nothing. */
export function queueLookups({ now }: Write, changes: Change[]): RawBuilder<unknown> {
  const rows = changes.flatMap(({ cve: { claims }, after }) => {
    const naming = claims.filter(({ source }) => source === 'kev' || sourceKind(source) === 'news');
    if (naming.length === 0 || claims.some(({ source }) => source === 'cvelist')) return [];
    const historic = naming.every((claim) => claim.historic);
    return { cve_id: after.id, named_at: after.activity_at, historic, due_at: now };
  });
  return sql`
    insert into cve_lookups select * from ${rowsOf('cve_lookups', rows)}
    on conflict (cve_id) do update set named_at = excluded.named_at, historic = excluded.historic`;
}
