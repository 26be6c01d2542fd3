import { sql } from 'kysely';
import type { FindingDetail } from '@/lib/contract/findings';
import { isPresent } from '@/lib/domain/finding-lifecycle';
import { tierReason } from '@/lib/domain/tiers';
import type { OrgTx } from '../../db/database';
import { notFound } from '../../errors';
import { readHost } from '../fleet/read';
import { connectedTools } from '../integrations/state';
import { findingRows, toFinding, type FindingRow } from './present';
import { anyOf } from './sql';

const HISTORY_SHOWN = 100;

export async function findingRow(tx: OrgTx, findingId: string): Promise<FindingRow> {
  const { rows } = await findingRows(tx, sql`select ${findingId}::uuid as id`).execute(tx.db);
  if (!rows[0]) throw notFound('Finding');
  return rows[0];
}

export async function readFinding(tx: OrgTx, findingId: string, now: Date): Promise<FindingDetail> {
  const row = await findingRow(tx, findingId);
  const text = await tx.db
    .selectFrom('finding_texts')
    .select('details')
    .where('org_id', '=', tx.orgId)
    .where('id', '=', row.text_id)
    .executeTakeFirst();
  const kev = await tx.db
    .selectFrom('cves')
    .select((eb) => eb.fn.min('kev_due_date').as('dueDate'))
    .where('id', '=', anyOf(row.cve_ids))
    .where('kev', '=', true)
    .executeTakeFirst();
  const history = await tx.db
    .selectFrom('finding_history')
    .select(['at', 'status', 'cause', 'actor_email as by', 'note'])
    .where('org_id', '=', tx.orgId)
    .where('finding_id', '=', findingId)
    .orderBy('number', 'desc')
    .limit(HISTORY_SHOWN)
    .execute();
  return {
    ...toFinding(row, await connectedTools(tx), now),
    cveIds: row.cve_ids,
    reason: tierReason(row, row.asset_type),
    kevDueDate: kev?.dueDate ?? null,
    resolvedAt: row.resolved_at?.toISOString() ?? null,
    canSetStatus: isPresent(row.state),
    host: await readHost(tx, row.asset_id),
    details: { ...text?.details, ...row.details },
    history: history.map((entry) => ({ ...entry, at: entry.at.toISOString() })),
  };
}
