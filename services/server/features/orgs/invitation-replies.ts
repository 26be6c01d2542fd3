import type { ReceivedInvitation } from '@/lib/contract/account';
import type { Organization } from '@/lib/contract/orgs';
import { hasRole, ROLE_LABELS } from '@/lib/domain/roles';
import type { Context } from '../../context';
import { identityOf } from '../../db/identity';
import type { SignedInUser } from '../auth/authenticate';
import { changeOrg, type Change } from './change';
import {
  deleteInvitation,
  pendingInvitation,
  pendingInvitations,
  type PendingInvitation,
} from './pending-invitations';
import { readOrg } from './read';

/** Older ones come into view as these are answered. */
const SHOWN_AT_ONCE = 100;

export function invitationsTo(
  ctx: Context,
  { email }: SignedInUser,
): Promise<ReceivedInvitation[]> {
  return pendingInvitations(identityOf(ctx.db), ctx.now(), { email }, { limit: SHOWN_AT_ONCE });
}

async function answer<T>(
  ctx: Context,
  user: SignedInUser,
  id: string,
  work: (change: Change, invitation: PendingInvitation) => Promise<T>,
): Promise<T> {
  const mine = { id, email: user.email };
  const { orgId } = await pendingInvitation(identityOf(ctx.db), ctx.now(), mine);
  return changeOrg(ctx, { user, org: { id: orgId } }, 'anyone', async (change) => {
    // It may have been withdrawn while this change waited for its turn.
    const invitation = await pendingInvitation(change.db, change.at, mine);
    await deleteInvitation(change.db, invitation);
    return work(change, invitation);
  });
}

/** One who has joined by domain meanwhile takes the invitation's role, if it is higher. */
export function accept(ctx: Context, user: SignedInUser, id: string): Promise<Organization> {
  return answer(ctx, user, id, async (change, { role, invitedBy }) => {
    if (!change.role || !hasRole(change.role, role)) {
      await change.db
        .insertInto('memberships')
        .values({
          org_id: change.orgId,
          user_id: user.id,
          role,
          joined_via: 'invite',
          created_at: change.at,
        })
        .onConflict((conflict) => conflict.columns(['org_id', 'user_id']).doUpdateSet({ role }))
        .execute();
    }
    const summary = `Accepted the invitation from ${invitedBy} to be ${ROLE_LABELS[role]}`;
    await change.audit(change.role ? 'role' : 'membership', summary);
    return readOrg(change.tx, user);
  });
}

export function decline(ctx: Context, user: SignedInUser, id: string): Promise<void> {
  return answer(ctx, user, id, (change, { invitedBy }) =>
    change.audit('membership', `Declined the invitation from ${invitedBy}`),
  );
}
