import type { Page } from '@/lib/contract/common';
import type { Report } from '@/lib/contract/reports';
import { DAY, shift } from '@/lib/domain/time';
import { toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { olderThan } from '../../db/time-cursor';

const RETENTION = 400 * DAY;

export async function readReports(
  tx: OrgTx,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Report>> {
  const rows = await tx.db
    .selectFrom('reports')
    .select(['id', 'created_by as createdBy', 'range_from as rangeFrom', 'range_to as rangeTo'])
    .select(['sections', 'created_at as createdAt'])
    .where('org_id', '=', tx.orgId)
    .where(olderThan('created_at', cursor))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
}

/** Drops the record of an export after 400 days. */
export async function pruneReports(tx: OrgTx, now: Date): Promise<void> {
  await tx.db
    .deleteFrom('reports')
    .where('org_id', '=', tx.orgId)
    .where('created_at', '<', shift(now, -RETENTION))
    .execute();
}
