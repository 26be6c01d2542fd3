import type { AuditAction } from '@/lib/contract/orgs';
import { hasRole, type Role } from '@/lib/domain/roles';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { identityOf, type IdentityDb } from '../../db/identity';
import { ApiError, notFound } from '../../errors';
import type { SignedInUser } from '../auth/authenticate';
import { recordAudit } from './audit';
import { roleIn } from './directory';

/** Who acts, and in which organization. */
export type Actor = { user: SignedInUser; org: { id: string } };

/** A change to an organization or its members, while no other is under way. */
export type Change = {
  tx: OrgTx;
  db: IdentityDb;
  orgId: string;
  user: SignedInUser;
  /** The user's role now that it is their turn; null for one who is about to join. */
  role: Role | null;
  at: Date;
  audit(action: AuditAction, summary: string): Promise<void>;
};

/** An outsider is told that there is no such organization; a member, that the role falls short. */
export function requireRole(role: Role | null, needed: Role): Role {
  if (!role) throw notFound('Organization');
  if (hasRole(role, needed)) return role;
  throw new ApiError('forbidden', role === 'admin' ? 'Only the Owner can do this' : 'Admins only');
}

/** Waits for its turn on the organization's row. */
export async function beginChange(ctx: Context, tx: OrgTx, user: SignedInUser): Promise<Change> {
  const { orgId } = tx;
  const db = identityOf(tx);
  // The weaker lock lets syncs go on writing rows that refer to this one.
  await db
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', orgId)
    .where('deleted_at', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('Organization'));
  const role = await roleIn(tx, orgId, user.id);
  const at = ctx.now();
  const audit: Change['audit'] = (action, summary) =>
    recordAudit(tx, { actor: user, at, action, summary });
  return { tx, db, orgId, user, role, at, audit };
}

/**
 * Changes take turns, and the role is checked again when the turn comes: of two transfers sent at
 * once, the second finds that its sender is no longer the Owner.
 */
export function changeOrg<T>(
  ctx: Context,
  { user, org }: Actor,
  needed: Role | 'anyone',
  work: (change: Change) => Promise<T>,
): Promise<T> {
  return ctx.db.withOrg(org.id, async (tx) => {
    const change = await beginChange(ctx, tx, user);
    if (needed !== 'anyone') requireRole(change.role, needed);
    return work(change);
  });
}
