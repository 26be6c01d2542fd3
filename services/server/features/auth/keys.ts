import { createHash, createHmac, hkdfSync } from 'node:crypto';
import type { Context } from '../../context';

export type Keyed = Pick<Context, 'secretKey'>;
type Purpose = 'access-token' | 'refresh-token' | 'sign-in-code' | 'credentials' | 'fingerprint';

/** A 256-bit key for one use, so that no use can stand in for another. */
export function keyFor({ secretKey }: Keyed, purpose: Purpose): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, 'vuln-intel', purpose, 32));
}

export function keyedHash(ctx: Keyed, purpose: Purpose, text: string): string {
  return createHmac('sha256', keyFor(ctx, purpose)).update(text).digest('base64url');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
