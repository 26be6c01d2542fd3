import type { Organization } from '@/lib/contract/orgs';
import type { Context } from '../../context';
import type { OrgTx } from '../../db/database';
import { identityOf, type IdentityDb } from '../../db/identity';
import { notFound } from '../../errors';
import type { SignedInUser } from '../auth/authenticate';

async function select(db: IdentityDb, userId: string, orgId?: string): Promise<Organization[]> {
  let query = db
    .selectFrom('memberships as mine')
    .innerJoin('organizations as org', 'org.id', 'mine.org_id')
    .innerJoin('memberships as owner', (join) =>
      join.onRef('owner.org_id', '=', 'org.id').on('owner.role', '=', 'owner'),
    )
    .select(['org.id', 'name', 'domain', 'accent', 'time_zone as timeZone', 'logo_version'])
    .select(['org.created_at', 'mine.role', 'owner.user_id as ownerId'])
    .where('mine.user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .orderBy('mine.created_at')
    .orderBy('org.id');
  if (orgId) query = query.where('org.id', '=', orgId);
  return (await query.execute()).map(({ logo_version, created_at, ...org }) => ({
    ...org,
    logoUrl: logo_version && `/orgs/${org.id}/logo?v=${logo_version}`,
    createdAt: created_at.toISOString(),
  }));
}

export function orgsOf(ctx: Context, user: SignedInUser): Promise<Organization[]> {
  return select(identityOf(ctx.db), user.id);
}

export async function readOrg(tx: OrgTx, user: SignedInUser): Promise<Organization> {
  const [org] = await select(identityOf(tx), user.id, tx.orgId);
  if (!org) throw notFound('Organization');
  return org;
}
