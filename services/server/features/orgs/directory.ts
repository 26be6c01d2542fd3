import type { Role } from '@/lib/domain/roles';
import type { Context } from '../../context';
import type { Database, OrgTx } from '../../db/database';
import { identityOf } from '../../db/identity';

// What other features may know of the identity tables.

export async function roleIn(
  handle: Database | OrgTx,
  orgId: string,
  userId: string,
): Promise<Role | null> {
  const membership = await identityOf(handle)
    .selectFrom('memberships')
    .innerJoin('organizations', 'organizations.id', 'memberships.org_id')
    .select('role')
    .where('org_id', '=', orgId)
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  return membership?.role ?? null;
}

export async function activeOrgIds(ctx: Context): Promise<string[]> {
  const rows = await identityOf(ctx.db)
    .selectFrom('organizations')
    .select('id')
    .where('deleted_at', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}

type OrgProfile = { name: string; accent: string; timeZone: string; createdAt: Date };

export function orgProfile(tx: OrgTx): Promise<OrgProfile> {
  return identityOf(tx)
    .selectFrom('organizations')
    .select(['name', 'accent', 'time_zone as timeZone', 'created_at as createdAt'])
    .where('id', '=', tx.orgId)
    .executeTakeFirstOrThrow();
}

export async function setLogoVersion(tx: OrgTx, version: string | null): Promise<void> {
  await identityOf(tx)
    .updateTable('organizations')
    .set({ logo_version: version })
    .where('id', '=', tx.orgId)
    .execute();
}

type Colleague = { userId: string; email: string; role: Role; joinedAt: Date };

export function membersOf(tx: OrgTx): Promise<Colleague[]> {
  return identityOf(tx)
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['user_id as userId', 'email', 'role', 'memberships.created_at as joinedAt'])
    .where('org_id', '=', tx.orgId)
    .execute();
}
