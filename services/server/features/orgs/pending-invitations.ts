import type { ReceivedInvitation } from '@/lib/contract/account';
import type { IdentityDb } from '../../db/identity';
import { ApiError } from '../../errors';

/** One organization's invitations, or one address's. */
type Filter = { id?: string; orgId?: string; email?: string } & (
  { orgId: string } | { email: string }
);

export type PendingInvitation = ReceivedInvitation & { orgId: string };

/** By address, and then newest first. */
export async function pendingInvitations(
  db: IdentityDb,
  now: Date,
  { id, orgId, email }: Filter,
  { after = '', limit }: { after?: string; limit: number },
): Promise<PendingInvitation[]> {
  const rows = await db
    .selectFrom('invitations as it')
    .innerJoin('users as sender', 'sender.id', 'it.invited_by')
    .innerJoin('organizations as org', 'org.id', 'it.org_id')
    .select(['it.id', 'it.email', 'role', 'sender.email as invitedBy', 'it.created_at'])
    .select(['expires_at', 'org.id as orgId', 'org.name as orgName'])
    .where((eb) => eb.and({ 'it.id': id, 'org.id': orgId, 'it.email': email }))
    .where('it.email', '>', after)
    .where('expires_at', '>', now)
    .orderBy('it.email')
    .orderBy('it.created_at', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ created_at, expires_at, ...row }) => ({
    ...row,
    createdAt: created_at.toISOString(),
    expiresAt: expires_at.toISOString(),
  }));
}

export async function pendingInvitation(
  db: IdentityDb,
  now: Date,
  filter: Filter,
): Promise<PendingInvitation> {
  const [invitation] = await pendingInvitations(db, now, filter, { limit: 1 });
  if (!invitation)
    throw new ApiError('not_found', 'Invitation not found; it may have expired or been withdrawn');
  return invitation;
}

export async function deleteInvitation(
  db: IdentityDb,
  { id, orgId }: PendingInvitation,
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where((eb) => eb.and({ id, org_id: orgId }))
    .execute();
}
