import type { Context } from '../../context';
import { identityOf } from '../../db/identity';

/** Removes codes, sessions with their tokens, invitations and counters once they have expired. */
export async function pruneExpired(ctx: Context): Promise<void> {
  const db = identityOf(ctx.db);
  const now = ctx.now();
  for (const table of ['sign_in_codes', 'sessions', 'invitations'] as const)
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  // A sign-in locks several counters in turn; waiting for it here could deadlock.
  const over = db.selectFrom('rate_limits').select('key').where('resets_at', '<=', now);
  await db.deleteFrom('rate_limits').where('key', 'in', over.forUpdate().skipLocked()).execute();
}
