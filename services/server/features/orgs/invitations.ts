import { z } from 'zod';
import type { Page, pageQuery } from '@/lib/contract/common';
import type { Invitation, invite } from '@/lib/contract/orgs';
import type { Parsed } from '@/lib/contract/route';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { DAY, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { identityOf } from '../../db/identity';
import { ApiError } from '../../errors';
import { spend, type Limit } from '../auth/rate-limit';
import { changeOrg, type Actor, type Change } from './change';
import {
  deleteInvitation,
  pendingInvitation,
  pendingInvitations,
  type PendingInvitation,
} from './pending-invitations';

// The Admin's side; the recipient's is in invitation-replies.ts.

const INVITATION_DAYS = 14;

const SENT: Limit = {
  name: 'invitations',
  max: 500,
  windowMs: DAY,
  refusal: 'You have sent too many invitations',
};
const SENT_TO_ONE: Limit = {
  name: 'invitations-to-one',
  max: 20,
  windowMs: DAY,
  refusal: 'You have invited this address too often',
};

type Wanted = Parsed<typeof invite, 'body'>;

async function store(change: Change, { email, role }: Wanted): Promise<PendingInvitation> {
  const { db, orgId, user, at } = change;
  const member = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select('role')
    .where((eb) => eb.and({ org_id: orgId, email }))
    .executeTakeFirst();
  if (member) throw new ApiError('conflict', `${email} is already a member`);

  const key = { org_id: orgId, email };
  await db
    .deleteFrom('invitations')
    .where((eb) => eb.and(key))
    .execute();
  const expires_at = shift(at, INVITATION_DAYS * DAY);
  await db
    .insertInto('invitations')
    .values({ ...key, role, invited_by: user.id, created_at: at, expires_at })
    .execute();
  await change.audit('membership', `Invited ${email} as ${ROLE_LABELS[role]}`);
  return pendingInvitation(db, at, { orgId, email });
}

/** The message holds no token: the recipient proves the address by signing in. */
async function mail(ctx: Context, invitation: PendingInvitation): Promise<boolean> {
  if (!ctx.mailer) return false;
  const { email, invitedBy, orgName, role } = invitation;
  try {
    await ctx.mailer.send({
      to: email,
      subject: `Invitation from ${invitedBy}`,
      text:
        `${invitedBy} invited you to join "${orgName}" as ${ROLE_LABELS[role]}.\n\n` +
        `To accept or decline, sign in with this address within ${INVITATION_DAYS} days:\n${ctx.config.PUBLIC_URL}\n`,
    });
    return true;
  } catch (err) {
    ctx.log.error({ err }, 'The mail server at SMTP_URL did not take an invitation');
    return false;
  }
}

export async function sendInvitation(
  ctx: Context,
  actor: Actor,
  wanted: Wanted,
): Promise<Invitation & { emailed: boolean }> {
  await spend(ctx, [SENT, actor.user.id], [SENT_TO_ONE, `${actor.user.id} ${wanted.email}`]);
  const invitation = await changeOrg(ctx, actor, 'admin', (change) => store(change, wanted));
  return { ...invitation, emailed: await mail(ctx, invitation) };
}

export async function readInvitations(
  tx: OrgTx,
  now: Date,
  { cursor, limit }: z.output<typeof pageQuery>,
): Promise<Page<Invitation>> {
  const page = { after: readCursor(cursor, z.email()) ?? '', limit: limit + 1 };
  const rows = await pendingInvitations(identityOf(tx), now, { orgId: tx.orgId }, page);
  return toPage(
    rows,
    limit,
    (row) => row.email,
    (row) => row,
  );
}

export function withdrawInvitation(ctx: Context, actor: Actor, id: string): Promise<void> {
  return changeOrg(ctx, actor, 'admin', async ({ db, orgId, at, audit }) => {
    const invitation = await pendingInvitation(db, at, { id, orgId });
    await deleteInvitation(db, invitation);
    await audit('membership', `Withdrew the invitation to ${invitation.email}`);
  });
}
