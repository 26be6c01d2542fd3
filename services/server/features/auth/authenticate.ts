import type { Context } from '../../context';
import { identityOf } from '../../db/identity';
import { ApiError } from '../../errors';
import type { Bearer } from './access-token';

export type SignedInUser = { id: string; email: string };

export function signedOut(): ApiError {
  return new ApiError('unauthenticated', 'Sign in again');
}

/** The session is read on every request, so that signing out ends its access tokens at once. */
export async function authenticate(ctx: Context, bearer: Bearer | null): Promise<SignedInUser> {
  if (!bearer) throw signedOut();
  return identityOf(ctx.db)
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'email'])
    .where('sessions.id', '=', bearer.sessionId)
    .where('expires_at', '>', ctx.now())
    .executeTakeFirstOrThrow(signedOut);
}
