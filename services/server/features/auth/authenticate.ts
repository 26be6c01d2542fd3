import type { Context } from '../../context';
import { ApiError } from '../../errors';

export type SignedInUser = { id: string; email: string };

export async function authenticate(
  _ctx: Context,
  _header: string | undefined,
): Promise<SignedInUser> {
  throw new ApiError('unauthenticated', 'Sign in again');
}
