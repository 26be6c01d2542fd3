import { sql } from 'kysely';
import { z } from 'zod';
import type { Page } from '@/lib/contract/common';
import type { listMembers, Member, Organization } from '@/lib/contract/orgs';
import type { Parsed } from '@/lib/contract/route';
import { hasRole, ROLE_LABELS, type AssignableRole, type Role } from '@/lib/domain/roles';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/cursor';
import type { OrgTx } from '../../db/database';
import { identityOf } from '../../db/identity';
import { ApiError, notFound } from '../../errors';
import { changeOrg, type Actor, type Change } from './change';
import { readOrg } from './read';

type Row = Omit<Member, 'createdAt'> & { createdAt: Date };

const toMember = (row: Row): Member => ({ ...row, createdAt: row.createdAt.toISOString() });

function members(tx: OrgTx) {
  return identityOf(tx)
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['memberships.id', 'user_id as userId', 'email', 'display_name as displayName'])
    .select(['role', 'joined_via as joinedVia', 'memberships.created_at as createdAt'])
    .where('org_id', '=', tx.orgId);
}

function findMember(tx: OrgTx, key: 'memberships.id' | 'user_id', id: string): Promise<Row> {
  return members(tx)
    .where(key, '=', id)
    .executeTakeFirstOrThrow(() => notFound('Member'));
}

export async function readMembers(
  tx: OrgTx,
  { cursor, limit, q }: Parsed<typeof listMembers, 'query'>,
): Promise<Page<Member>> {
  let query = members(tx)
    .where('email', '>', readCursor(cursor, z.email()) ?? '')
    .orderBy('email')
    .limit(limit + 1);
  if (q) {
    query = query.where(
      sql<boolean>`(strpos(email, ${q.toLowerCase()}) > 0 or strpos(lower(display_name), lower(${q})) > 0)`,
    );
  }
  return toPage(await query.execute(), limit, (row) => row.email, toMember);
}

/**
 * A later decision about a person outranks an invitation still open to them, and one who is no
 * longer an Admin must not come back through an invitation that they sent themselves.
 */
async function withdrawInvitations(change: Change, member: Row, role: Role | null): Promise<void> {
  const invitations = change.db.deleteFrom('invitations').where('org_id', '=', change.orgId);
  await invitations.where('email', '=', member.email).execute();
  if (role && hasRole(role, 'admin')) return;
  await invitations.where('invited_by', '=', member.userId).execute();
}

async function setRole(change: Change, member: Row, role: Role): Promise<void> {
  await change.db
    .updateTable('memberships')
    .set({ role })
    .where((eb) => eb.and({ org_id: change.orgId, id: member.id }))
    .execute();
  await withdrawInvitations(change, member, role);
}

function refuseOwner({ user }: Change, member: Row): void {
  if (member.role !== 'owner') return;
  throw member.userId === user.id
    ? new ApiError('conflict', 'Transfer ownership to another member first')
    : new ApiError('forbidden', 'An Admin cannot change or remove the Owner');
}

export function changeMemberRole(
  ctx: Context,
  actor: Actor,
  memberId: string,
  role: AssignableRole,
): Promise<Member> {
  return changeOrg(ctx, actor, 'admin', async (change) => {
    const member = await findMember(change.tx, 'memberships.id', memberId);
    refuseOwner(change, member);
    await setRole(change, member, role);
    if (role !== member.role) {
      const summary = `Changed ${member.email} from ${ROLE_LABELS[member.role]} to ${ROLE_LABELS[role]}`;
      await change.audit('role', summary);
    }
    return toMember({ ...member, role });
  });
}

async function endMembership(change: Change, member: Row): Promise<void> {
  const { db, orgId, user } = change;
  refuseOwner(change, member);
  const key = { org_id: orgId, user_id: member.userId };
  await db
    .deleteFrom('memberships')
    .where((eb) => eb.and(key))
    .execute();
  await db
    .insertInto('departures')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await withdrawInvitations(change, member, null);
  const summary = member.userId === user.id ? 'Left the organization' : `Removed ${member.email}`;
  await change.audit('membership', summary);
}

export function dismissMember(ctx: Context, actor: Actor, memberId: string): Promise<void> {
  return changeOrg(ctx, actor, 'admin', async (change) =>
    endMembership(change, await findMember(change.tx, 'memberships.id', memberId)),
  );
}

export function leaveOrganization(ctx: Context, actor: Actor): Promise<void> {
  return changeOrg(ctx, actor, 'member', async (change) =>
    endMembership(change, await findMember(change.tx, 'user_id', actor.user.id)),
  );
}

export function handOver(ctx: Context, actor: Actor, memberId: string): Promise<Organization> {
  return changeOrg(ctx, actor, 'owner', async (change) => {
    const successor = await findMember(change.tx, 'memberships.id', memberId);
    if (successor.role === 'owner') throw new ApiError('conflict', 'You are already the Owner');
    await setRole(change, await findMember(change.tx, 'user_id', actor.user.id), 'admin');
    await setRole(change, successor, 'owner');
    await change.audit('role', `Transferred ownership to ${successor.email}`);
    return readOrg(change.tx, actor.user);
  });
}
