import { sql } from 'kysely';
import type { Account, User } from '@/lib/contract/account';
import type { Context } from '../../context';
import { identityOf } from '../../db/identity';
import { joinByDomain } from '../orgs/domains';
import { invitationsTo } from '../orgs/invitation-replies';
import { orgsOf } from '../orgs/read';
import type { Bearer } from './access-token';
import { signedOut, type SignedInUser } from './authenticate';

function profileOf(ctx: Context, userId: string): Promise<User> {
  const pushTokens = sql<string[]>`array(
    select push_token from sessions
    where user_id = users.id and push_token is not null and expires_at > ${ctx.now()}
    order by created_at)`;
  return identityOf(ctx.db)
    .selectFrom('users')
    .select(['id', 'email', 'display_name as displayName', pushTokens.as('pushTokens')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function readAccount(ctx: Context, user: SignedInUser): Promise<Account> {
  // A colleague may have claimed the domain since this user signed in.
  await joinByDomain(ctx, user);
  return {
    user: await profileOf(ctx, user.id),
    orgs: await orgsOf(ctx, user),
    invitations: await invitationsTo(ctx, user),
  };
}

export async function setDisplayName(
  ctx: Context,
  user: SignedInUser,
  name: string | null,
): Promise<void> {
  await identityOf(ctx.db)
    .updateTable('users')
    .set({ display_name: name })
    .where('id', '=', user.id)
    .execute();
}

/** The token goes with the session, and leaves whichever one had it on that device before. */
export async function setPushToken(
  ctx: Context,
  bearer: Bearer | null,
  token: string,
): Promise<void> {
  if (!bearer) throw signedOut();
  await identityOf(ctx.db)
    .updateTable('sessions')
    .set({ push_token: sql`case when id = ${bearer.sessionId} then ${token} end` })
    .where((eb) => eb.or([eb('id', '=', bearer.sessionId), eb('push_token', '=', token)]))
    .execute();
}
