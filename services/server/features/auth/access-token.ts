import { jwtVerify, SignJWT } from 'jose';
import { MINUTE, shift } from '@/lib/domain/time';
import type { Context } from '../../context';
import { keyFor } from './keys';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

export type Bearer = { userId: string; sessionId: string };

export function signAccessToken(ctx: Context, { userId, sessionId }: Bearer): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(shift(ctx.now(), ACCESS_TOKEN_LIFE))
    .sign(keyFor(ctx, 'access-token'));
}

/** Whom an Authorization header names, if we signed it and it has not expired. Reads no table. */
export async function readBearer(ctx: Context, header: string | undefined): Promise<Bearer | null> {
  const token = header?.match(/^bearer +(\S+)$/i)?.[1];
  if (!token) return null;
  return jwtVerify<{ sub: string; sid: string }>(token, keyFor(ctx, 'access-token'), {
    algorithms: ['HS256'],
    currentDate: ctx.now(),
  }).then(
    ({ payload }) => ({ userId: payload.sub, sessionId: payload.sid }),
    () => null,
  );
}
