import pg from 'pg';
import type { Context } from '../../context';
import { identityOf, type IdentityDb } from '../../db/identity';
import { ApiError } from '../../errors';
import type { SignedInUser } from '../auth/authenticate';
import { changeOrg, type Change } from './change';
import { unlessOrgDeleted } from './each-org';
import { isPublicMail } from './public-mail';

const UNIQUE_VIOLATION = '23505';

export function domainOf(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

async function refuseUnclaimable({ db, user }: Change, domain: string): Promise<void> {
  if (isPublicMail(domain)) {
    throw new ApiError(
      'invalid_request',
      `${domain} is a public mail domain, so anyone could join. Leave the domain empty and invite people instead.`,
    );
  }
  if (domain !== domainOf(user.email)) {
    throw new ApiError(
      'invalid_request',
      `You can claim only the domain of your own address, ${domainOf(user.email)}.`,
    );
  }
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('domain_trusted', '=', true)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'conflict',
          `Too many wrong codes were tried for addresses on ${domain}. Sign in again tomorrow to claim the domain.`,
        ),
    );
}

/** Claims the auto-join domain, or with null gives it up. Those who joined by it stay. */
export async function setDomain(change: Change, domain: string | null): Promise<void> {
  if (domain) await refuseUnclaimable(change, domain);
  try {
    await change.db
      .updateTable('organizations')
      .set({ domain })
      .where('id', '=', change.orgId)
      .execute();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error;
    throw new ApiError(
      'conflict',
      `Another organization has already claimed the domain ${domain}.`,
    );
  }
}

/** The organization that has claimed the user's domain, if they have never been its member. */
function orgToJoin(db: IdentityDb, user: SignedInUser): Promise<{ id: string } | undefined> {
  const rowsIn = (table: 'memberships' | 'departures') =>
    db.selectFrom(table).select('org_id').where('user_id', '=', user.id);
  return db
    .selectFrom(['organizations', 'users'])
    .select('organizations.id')
    .where('users.id', '=', user.id)
    .where('domain_trusted', '=', true)
    .where('domain', '=', domainOf(user.email))
    .where('organizations.id', 'not in', rowsIn('memberships').unionAll(rowsIn('departures')))
    .executeTakeFirst();
}

export async function joinByDomain(ctx: Context, user: SignedInUser): Promise<void> {
  const org = await orgToJoin(identityOf(ctx.db), user);
  if (!org) return;
  const join = async ({ db, orgId, at, audit }: Change) => {
    if ((await orgToJoin(db, user))?.id !== orgId) return;
    await db
      .insertInto('memberships')
      .values({
        org_id: orgId,
        user_id: user.id,
        role: 'member',
        joined_via: 'domain',
        created_at: at,
      })
      .execute();
    // An invitation to a higher role still waits for its answer.
    await db
      .deleteFrom('invitations')
      .where((eb) => eb.and({ org_id: orgId, email: user.email, role: 'member' }))
      .execute();
    await audit('membership', `Joined as Member by the domain ${domainOf(user.email)}`);
  };
  await unlessOrgDeleted(() => changeOrg(ctx, { user, org }, 'anyone', join));
}
