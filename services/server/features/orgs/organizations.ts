import type { createOrg, Organization, updateOrg } from '@/lib/contract/orgs';
import type { Parsed } from '@/lib/contract/route';
import { DAY } from '@/lib/domain/time';
import type { Context } from '../../context';
import { enterOrg } from '../../db/database';
import { identityOf } from '../../db/identity';
import type { SignedInUser } from '../auth/authenticate';
import { spend, type Limit } from '../auth/rate-limit';
import { eraseCredentials } from '../integrations/erase';
import { beginChange, changeOrg, requireRole, type Actor } from './change';
import { setDomain } from './domains';
import { readOrg } from './read';

const CREATIONS: Limit = {
  name: 'organizations',
  max: 200,
  windowMs: DAY,
  refusal: 'You have created too many organizations',
};

export async function createOrganization(
  ctx: Context,
  user: SignedInUser,
  { name, domain, timeZone }: Parsed<typeof createOrg, 'body'>,
): Promise<Organization> {
  await spend(ctx, [CREATIONS, user.id]);
  const created_at = ctx.now();
  return identityOf(ctx.db)
    .transaction()
    .execute(async (trx) => {
      const { id } = await trx
        .insertInto('organizations')
        .values({ name, time_zone: timeZone, created_at })
        .returning('id')
        .executeTakeFirstOrThrow();
      await trx
        .insertInto('memberships')
        .values({ org_id: id, user_id: user.id, role: 'owner', joined_via: 'create', created_at })
        .execute();
      const change = await beginChange(ctx, await enterOrg(trx, id), user);
      if (domain) await setDomain(change, domain);
      const claim = domain ? `, with the auto-join domain ${domain}` : '';
      await change.audit('organization', `Created the organization${claim}`);
      return readOrg(change.tx, user);
    });
}

const SETTINGS = [
  ['name', 'name'],
  ['domain', 'auto-join domain'],
  ['timeZone', 'time zone'],
  ['accent', 'accent colour'],
] as const;

export function updateOrganization(
  ctx: Context,
  actor: Actor,
  wanted: Parsed<typeof updateOrg, 'body'>,
): Promise<Organization> {
  return changeOrg(ctx, actor, 'admin', async (change) => {
    const before = await readOrg(change.tx, actor.user);
    const after = { ...before, ...wanted };
    if (after.domain !== before.domain) {
      requireRole(change.role, 'owner');
      await setDomain(change, after.domain);
    }
    await change.db
      .updateTable('organizations')
      .set({ name: after.name, time_zone: after.timeZone, accent: after.accent })
      .where('id', '=', change.orgId)
      .execute();
    for (const [key, label] of SETTINGS.filter(([key]) => after[key] !== before[key])) {
      const summary = `Changed the ${label} from ${before[key] ?? 'none'} to ${after[key] ?? 'none'}`;
      await change.audit('organization', summary);
    }
    return after;
  });
}

/** Cuts access, frees the domain and erases the credentials now; the purge task removes the rest. */
export async function deleteOrganization(ctx: Context, actor: Actor): Promise<void> {
  await changeOrg(ctx, actor, 'owner', async ({ tx, db, orgId, at }) => {
    await eraseCredentials(tx);
    await db.deleteFrom('invitations').where('org_id', '=', orgId).execute();
    await db
      .updateTable('organizations')
      .set({ deleted_at: at, domain: null })
      .where('id', '=', orgId)
      .execute();
  });
  // The audit log goes with the organization, so this is the record that remains.
  ctx.log.info({ orgId: actor.org.id, userId: actor.user.id }, 'An organization was deleted');
  await ctx.queue.wake('purge', [actor.org.id]);
}
