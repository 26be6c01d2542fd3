import type { Page } from '@/lib/contract/common';
import type { AuditAction, AuditEvent, listAudit } from '@/lib/contract/orgs';
import type { Parsed } from '@/lib/contract/route';
import { DAY, shift } from '@/lib/domain/time';
import { toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { olderThan } from '../../db/time-cursor';
import type { SignedInUser } from '../auth/authenticate';

const RETENTION = 730 * DAY;

type AuditEntry = { actor: SignedInUser; at: Date; action: AuditAction; summary: string };

/** Records an act in the transaction that does it. `summary` reads "Changed …", and holds no secret. */
export async function recordAudit(tx: OrgTx, { actor, ...entry }: AuditEntry): Promise<void> {
  await tx.db
    .insertInto('audit_log')
    .values({ org_id: tx.orgId, actor_email: actor.email, ...entry })
    .execute();
}

export async function readAudit(
  tx: OrgTx,
  { cursor, limit, action }: Parsed<typeof listAudit, 'query'>,
): Promise<Page<AuditEvent>> {
  let query = tx.db
    .selectFrom('audit_log')
    .select(['id', 'at', 'actor_email as actorEmail', 'action', 'summary'])
    .where('org_id', '=', tx.orgId)
    .where(olderThan('at', cursor))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (action) query = query.where('action', '=', action);
  return toPage(
    await query.execute(),
    limit,
    (row) => [row.at, row.id],
    (row) => ({ ...row, at: row.at.toISOString() }),
  );
}

/** Keeps two years. */
export async function pruneAudit(tx: OrgTx, now: Date): Promise<void> {
  await tx.db
    .deleteFrom('audit_log')
    .where('org_id', '=', tx.orgId)
    .where('at', '<', shift(now, -RETENTION))
    .execute();
}
