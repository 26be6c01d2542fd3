import type { OrgTx } from '../../db/database';
import type { SignedInUser } from '../auth/authenticate';

export type AuditAction =
  'membership' | 'role' | 'organization' | 'credentials' | 'status' | 'export';

export type AuditEntry = { actor: SignedInUser; at: Date; action: AuditAction; summary: string };

/** Records an act in the transaction that does it. `summary` reads "Changed …", and holds no secret. */
export async function recordAudit(tx: OrgTx, { actor, ...entry }: AuditEntry): Promise<void> {
  await tx.db
    .insertInto('audit_log')
    .values({ org_id: tx.orgId, actor_email: actor.email, ...entry })
    .execute();
}
