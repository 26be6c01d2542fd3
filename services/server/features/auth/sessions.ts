import { randomBytes } from 'node:crypto';
import type { Tokens } from '@/lib/contract/auth';
import { DAY, MINUTE, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import { identityOf, type IdentityDb } from '../../db/identity';
import { signAccessToken, type Bearer } from './access-token';
import { signedOut } from './authenticate';
import { keyedHash, sha256 } from './keys';

const IDLE_LIFE = 30 * DAY;
/** After this, even a session in daily use must prove its address again. */
const LONGEST_LIFE = 90 * DAY;
/** How long a used refresh token may be sent again, after a lost reply or from a second tab. */
const GRACE = MINUTE;

async function storeToken(db: IdentityDb, sessionId: string, token: string): Promise<void> {
  await db
    .insertInto('refresh_tokens')
    .values({ hash: sha256(token), session_id: sessionId })
    .execute();
}

export async function startSession(ctx: Context, userId: string): Promise<Tokens> {
  const now = ctx.now();
  const refreshToken = randomBytes(32).toString('base64url');
  const sessionId = await identityOf(ctx.db)
    .transaction()
    .execute(async (trx) => {
      const { id } = await trx
        .insertInto('sessions')
        .values({ user_id: userId, created_at: now, expires_at: shift(now, IDLE_LIFE) })
        .returning('id')
        .executeTakeFirstOrThrow();
      await storeToken(trx, id, refreshToken);
      return id;
    });
  return { accessToken: await signAccessToken(ctx, { userId, sessionId }), refreshToken };
}

function sessionOf(db: IdentityDb, now: Date, refreshToken: string) {
  return db
    .selectFrom('sessions')
    .innerJoin('refresh_tokens', 'refresh_tokens.session_id', 'sessions.id')
    .select(['id as sessionId', 'user_id as userId', 'created_at as createdAt'])
    .where('hash', '=', sha256(refreshToken))
    .where('expires_at', '>', now);
}

/** When a token was exchanged: null if not yet, undefined if we never gave it. */
async function usedAt(db: IdentityDb, token: string): Promise<Date | null | undefined> {
  const row = await db
    .selectFrom('refresh_tokens')
    .select('used_at')
    .where('hash', '=', sha256(token))
    .executeTakeFirst();
  return row?.used_at;
}

/** Exchanges `token` for `next`. Gives null, and ends the session, when it is a replay. */
async function rotate(
  trx: IdentityDb,
  now: Date,
  token: string,
  next: string,
): Promise<Bearer | null> {
  const session = await sessionOf(trx, now, token).forUpdate('sessions').executeTakeFirst();
  if (!session) return null;

  const used = await usedAt(trx, token);
  if (used) {
    if (now < shift(used, GRACE) && (await usedAt(trx, next)) === null) return session;
    await trx.deleteFrom('sessions').where('id', '=', session.sessionId).execute();
    return null;
  }

  await trx
    .updateTable('refresh_tokens')
    .set({ used_at: now })
    .where('hash', '=', sha256(token))
    .execute();
  await storeToken(trx, session.sessionId, next);
  const end = Math.min(now.getTime() + IDLE_LIFE, session.createdAt.getTime() + LONGEST_LIFE);
  await trx
    .updateTable('sessions')
    .set({ expires_at: new Date(end) })
    .where('id', '=', session.sessionId)
    .execute();
  return session;
}

export async function refreshSession(ctx: Context, token: string): Promise<Tokens> {
  // Derived, so that a repeat within the grace gets the same successor and the family never forks.
  const next = keyedHash(ctx, 'refresh-token', token);
  const bearer = await identityOf(ctx.db)
    .transaction()
    .execute((trx) => rotate(trx, ctx.now(), token, next));
  if (!bearer) throw signedOut();
  return { accessToken: await signAccessToken(ctx, bearer), refreshToken: next };
}

type SignOut = { refreshToken?: string; bearer: Bearer | null; everywhere?: boolean };

/** Ending a session that is already over succeeds; ending all of a user's needs a live one. */
export async function endSessions(ctx: Context, request: SignOut): Promise<void> {
  const db = identityOf(ctx.db);
  const { refreshToken, bearer, everywhere } = request;
  if (!refreshToken && !bearer) throw signedOut();
  const session = refreshToken
    ? await sessionOf(db, ctx.now(), refreshToken).executeTakeFirst()
    : bearer;
  const ended =
    session &&
    (await db
      .deleteFrom('sessions')
      .where('id', '=', session.sessionId)
      .returning('user_id')
      .executeTakeFirst());
  if (!everywhere) return;
  if (!ended) throw signedOut();
  await db.deleteFrom('sessions').where('user_id', '=', ended.user_id).execute();
}
